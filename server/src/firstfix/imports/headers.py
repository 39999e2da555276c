from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from firstfix.imports.cells import Cell
from firstfix.imports.columns import Column
from firstfix.imports.errors import InvalidFileError, Message
from firstfix.imports.limits import MAX_HEADER_ROW_NUMBER
from firstfix.imports.names import normalize_name


@dataclass(frozen=True)
class Header:
    row_number: int
    titles: list[str]
    indexes_by_name: dict[str, list[int]]
    missing_names: list[str]

    @property
    def score(self) -> tuple[int, int]:
        return -len(self.missing_names), len(self.indexes_by_name)

    def get_label(self, index: int) -> str:
        # openpyxl is slow to import, and a CSV file without messages does not need it.
        from openpyxl.utils import get_column_letter  # noqa: PLC0415

        title = self.titles[index] if index < len(self.titles) else ""
        return f"{get_column_letter(index + 1)} ({title or 'no name'})"


def find_header(rows: Iterable[Sequence[Cell]], columns: Sequence[Column]) -> Header:
    """Return the first of the rows that name the most columns, even if it lacks required ones."""
    names_by_key = {
        normalize_name(title): column.name
        for column in columns
        for title in (column.name, column.title, *column.synonyms)
    }

    def build_header(row_number: int, cells: Sequence[Cell]) -> Header:
        titles = [" ".join(cell.split()) if isinstance(cell, str) else "" for cell in cells]
        keys = [normalize_name(title) for title in titles]
        indexes_by_name: dict[str, list[int]] = {}
        for index, key in enumerate(keys):
            name = names_by_key.get(key)
            # A column's own name takes precedence over its synonyms.
            if name and (key == normalize_name(name) or normalize_name(name) not in keys):
                indexes_by_name.setdefault(name, []).append(index)
        required_names = [column.name for column in columns if column.is_required]
        missing_names = [name for name in required_names if name not in indexes_by_name]
        return Header(row_number, titles, indexes_by_name, missing_names)

    first_rows = list(islice(rows, MAX_HEADER_ROW_NUMBER)) or [[]]
    headers = (build_header(number, cells) for number, cells in enumerate(first_rows, start=1))
    return max(headers, key=lambda header: header.score)


def check_header(header: Header) -> None:
    if not header.indexes_by_name:
        raise InvalidFileError(
            Message(
                f"None of the first {MAX_HEADER_ROW_NUMBER} rows names the columns."
                f" Add a row above the data with at least: {', '.join(header.missing_names)}."
            )
        )
    texts = [f'The column "{name}" is missing. Add it.' for name in header.missing_names]
    texts += [
        f'Columns {" and ".join(map(header.get_label, indexes))} each mean "{name}". Keep one.'
        for name, indexes in header.indexes_by_name.items()
        if len(indexes) > 1
    ]
    if texts:
        raise InvalidFileError(*(Message(text, header.row_number) for text in texts))
