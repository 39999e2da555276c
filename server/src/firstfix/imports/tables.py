from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from functools import lru_cache
from typing import Any

from firstfix.imports.cells import Cell, clean_cell, has_value
from firstfix.imports.columns import Column
from firstfix.imports.errors import InvalidCellError, InvalidFileError, Message
from firstfix.imports.headers import Header
from firstfix.imports.limits import MAX_ERROR_COUNT

NumberedRow = tuple[int, tuple[Cell, ...]]
RowValues = dict[str, Any]


@dataclass
class Table:
    """A file's rows with their row numbers, and the messages that refer to its cells."""

    columns: Sequence[Column]
    header: Header
    rows: list[NumberedRow]
    errors: list[Message] = field(default_factory=list)
    warnings: list[Message] = field(default_factory=list)

    def parse_rows(self, **parser_overrides: Callable[[Cell], object]) -> Iterator[RowValues]:
        """Yield each valid row's `row_number` and non-empty values. Other rows add errors."""
        parsers = [
            (index, column, _build_cell_parser(parser_overrides.get(column.name, column.parse)))
            for column in self.columns
            for index in self.header.indexes_by_name.get(column.name, [])
        ]
        header_width = len(self.header.titles)
        # Some programs end every row with a delimiter. In a single row it is a split value.
        max_width = max(header_width, min(len(cells) for _, cells in self.rows))
        for row_number, cells in self.rows:
            if len(cells) > max_width or (
                max_width > header_width and has_value(cells[header_width:])
            ):
                text = "This row has too many values. Put quotation marks around text with a comma."
                self.add_error(row_number, None, text)
                continue
            previous_error_count = len(self.errors)
            values: RowValues = {"row_number": row_number}
            for index, column, parse in parsers:
                try:
                    if index < len(cells) and (value := parse(cells[index])):
                        values[column.name] = value
                    elif column.is_required:
                        self.add_error(row_number, column.name, "This cell needs a value.")
                except InvalidCellError as error:
                    self.add_error(row_number, column.name, str(error))
            if len(self.errors) == previous_error_count:
                yield values

    def list_cells(self, column_name: str) -> list[Cell]:
        indexes = self.header.indexes_by_name.get(column_name, [])
        return [cell for index in indexes for cell in self._iterate_cells(index)]

    def list_ignored_columns(self) -> list[str]:
        """Return the labels of the unknown columns that have a value."""
        known_indexes = {indexes[0] for indexes in self.header.indexes_by_name.values()}
        return [
            self.header.get_label(index)
            for index in range(len(self.header.titles))
            if index not in known_indexes and has_value(self._iterate_cells(index))
        ]

    def add_error(self, row_number: int, column_name: str | None, text: str) -> None:
        """Raises InvalidFileError as soon as there are more than MAX_ERROR_COUNT errors."""
        self.errors.append(self._build_message(row_number, column_name, text))
        if len(self.errors) > MAX_ERROR_COUNT:
            self.raise_errors()

    def add_warning(self, row_number: int, column_name: str | None, text: str) -> None:
        self.warnings.append(self._build_message(row_number, column_name, text))

    @contextmanager
    def collect_error(self, row_number: int, column_name: str) -> Iterator[None]:
        try:
            yield
        except InvalidCellError as error:
            self.add_error(row_number, column_name, str(error))

    def raise_errors(self) -> None:
        if self.errors:
            raise InvalidFileError(*self.errors)

    def _iterate_cells(self, index: int) -> Iterator[Cell]:
        return (cells[index] for _, cells in self.rows if index < len(cells))

    def _build_message(self, row_number: int, column_name: str | None, text: str) -> Message:
        indexes = self.header.indexes_by_name.get(column_name or "")
        return Message(text, row_number, self.header.get_label(indexes[0]) if indexes else None)


def _build_cell_parser(parse: Callable[[Cell], object]) -> Callable[[Cell], object]:
    # Most columns repeat a few values, such as a model or a company.
    @lru_cache(typed=True)
    def parse_cell(cell: Cell) -> object:
        cleaned_cell = clean_cell(cell)
        return None if cleaned_cell is None else parse(cleaned_cell)

    return parse_cell
