"""Admins read these messages, on the page and on the command line."""

from typing import NamedTuple

from firstfix.imports.limits import MAX_ERROR_COUNT

_MAX_QUOTED_LENGTH = 60


class Message(NamedTuple):
    """An error or a warning. One about the whole file has no `row_number`."""

    text: str
    row_number: int | None = None
    column_label: str | None = None

    def __str__(self) -> str:
        if self.row_number is None:
            return self.text
        column = f", column {self.column_label}" if self.column_label else ""
        return f"Row {self.row_number}{column}: {self.text}"


class InvalidFileError(Exception):
    def __init__(self, *errors: Message) -> None:
        self.errors = sorted(errors, key=lambda error: error.row_number or 0)[:MAX_ERROR_COUNT]
        self.is_truncated = len(errors) > MAX_ERROR_COUNT
        super().__init__("\n".join(map(str, self.errors)))


class InvalidCellError(Exception):
    """The caller adds the row and the column."""


def quote_value(value: object) -> str:
    text = " ".join(str(value).split())
    suffix = "…" if len(text) > _MAX_QUOTED_LENGTH else ""
    return f'"{text[:_MAX_QUOTED_LENGTH]}{suffix}"'
