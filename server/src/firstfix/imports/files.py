"""Finds the table in a file. Its content decides the format, since names are often wrong."""

from collections.abc import Iterable, Sequence
from itertools import chain, islice

from firstfix.imports.cells import Cell, has_value
from firstfix.imports.columns import Column
from firstfix.imports.csv_files import decode_text, read_csv_rows
from firstfix.imports.errors import InvalidFileError, Message, quote_value
from firstfix.imports.headers import Header, check_header, find_header
from firstfix.imports.limits import MAX_FILE_BYTES, MAX_HEADER_ROW_NUMBER, MEGABYTE
from firstfix.imports.tables import NumberedRow, Table

# A ZIP archive, and the OLE container of an XLS file or an encrypted XLSX file.
_WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")


def read_table(content: bytes, columns: Sequence[Column], max_row_count: int) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise InvalidFileError(
            Message(f"The file is larger than {MAX_FILE_BYTES // MEGABYTE} MB. Split it.")
        )
    if not content:
        raise InvalidFileError(Message("The file is empty."))
    if content.startswith(_WORKBOOK_SIGNATURES):
        return _read_xlsx_table(content, columns, max_row_count)
    return _read_csv_table(content, columns, max_row_count)


def _read_csv_table(content: bytes, columns: Sequence[Column], max_row_count: int) -> Table:
    text, warnings = decode_text(content)
    rows = read_csv_rows(text, columns)
    first_rows = list(islice(rows, MAX_HEADER_ROW_NUMBER))
    header = find_header(first_rows, columns)
    check_header(header)
    data_rows = _list_data_rows(chain(first_rows, rows), header, max_row_count)
    return Table(columns, header, data_rows, warnings=warnings)


def _read_xlsx_table(content: bytes, columns: Sequence[Column], max_row_count: int) -> Table:
    # Its libraries are slow to import.
    from firstfix.imports.xlsx_files import read_workbook  # noqa: PLC0415

    sheets = read_workbook(content)
    if not sheets:
        raise InvalidFileError(Message("The workbook has no visible sheet."))
    headers = {name: find_header(rows, columns) for name, rows in sheets.items()}
    matching_names = [
        name
        for name, header in headers.items()
        if not header.missing_names and any(map(has_value, sheets[name][header.row_number :]))
    ]
    if len(matching_names) > 1:
        raise InvalidFileError(
            Message(
                f"The sheets {' and '.join(map(quote_value, matching_names))} each have these"
                " columns. Keep one, and delete or hide the rest."
            )
        )
    sheet_name = max(matching_names or headers, key=lambda name: headers[name].score)
    header = headers[sheet_name]
    check_header(header)
    return Table(columns, header, _list_data_rows(sheets[sheet_name], header, max_row_count))


def _list_data_rows(
    rows: Iterable[Sequence[Cell]], header: Header, max_row_count: int
) -> list[NumberedRow]:
    # The garbage collector stops scanning a tuple of strings, but never a list.
    numbered_rows = islice(enumerate(map(tuple, rows), start=1), header.row_number - 1, None)
    _, header_cells = next(numbered_rows)
    # Concatenated lists repeat their header.
    filled_rows = (row for row in numbered_rows if has_value(row[1]) and row[1] != header_cells)
    data_rows = list(islice(filled_rows, max_row_count + 1))
    if len(data_rows) > max_row_count:
        raise InvalidFileError(Message(f"The file has more than {max_row_count:,} rows. Split it."))
    if not data_rows:
        raise InvalidFileError(Message("The file has no rows below the column names."))
    return data_rows
