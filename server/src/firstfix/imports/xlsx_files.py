import re
import zlib
from collections.abc import Iterator
from contextlib import closing
from io import BytesIO
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, Path, ZipFile

from openpyxl import load_workbook
from openpyxl.utils import column_index_from_string
from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from firstfix.imports.cells import MAX_EXACT_DIGIT_COUNT, Cell, UncalculatedFormula
from firstfix.imports.errors import InvalidFileError, Message
from firstfix.imports.limits import MAX_UNPACKED_BYTES, MAX_WORKBOOK_CELL_COUNT, MEGABYTE

# zipfile raises KeyError for a missing member, and RuntimeError for an encrypted one.
_ARCHIVE_ERRORS = (BadZipFile, zlib.error, KeyError, RuntimeError)
_FILLED_CELL_PATTERN = re.compile(rb' r="([A-Z]{1,3})(\d+)"[^>/]*>')
# A formula whose result is empty text has an empty value too, but its type is "str".
_UNCALCULATED_PATTERN = re.compile(rb'</f></c>|<c(?![^>]*"str")[^>]*><f[^<]*</f><v( ?/>|></v>)')
_CONSTANT_FORMULA_PATTERN = re.compile(r'="([^"]*)"')
# A number format such as 0000000000, which shows leading zeros that the value lacks.
_ZERO_PADDING_PATTERN = re.compile(rb'formatCode="00+"')

RowsBySheetName = dict[str, list[list[Cell]]]


def read_workbook(content: bytes) -> RowsBySheetName:
    """Return the visible sheets. Each starts at cell A1."""
    try:
        needs_cell_details = _inspect_archive(content)
        with CalamineWorkbook.from_filelike(BytesIO(content)) as workbook:
            sheets = {
                sheet.name: _read_rows(
                    workbook.get_sheet_by_name(sheet.name, load_merged_cells=True)
                )
                for sheet in workbook.sheets_metadata
                if (sheet.typ, sheet.visible) == (SheetTypeEnum.WorkSheet, SheetVisibleEnum.Visible)
            }
        if needs_cell_details:
            _apply_cell_details(content, sheets)
    except (*_ARCHIVE_ERRORS, CalamineError, ParseError, ValueError) as error:
        raise InvalidFileError(
            Message(
                "The file is damaged, has a password, or is in another format."
                " Save it as XLSX or CSV, without a password."
            )
        ) from error
    return sheets


def _inspect_archive(content: bytes) -> bool:
    """Check the size limits, and return whether calamine alone would misread a cell.

    It allocates a sheet's whole bounding rectangle, reads a formula without a stored result as
    empty, and ignores number formats.
    """
    cell_count = 0
    has_uncalculated_formulas = False
    for xml in _read_sheet_documents(content):
        cell_count += _count_bounded_cells(xml)
        if b"</f>" in xml and _UNCALCULATED_PATTERN.search(xml):
            has_uncalculated_formulas = True
    if cell_count > MAX_WORKBOOK_CELL_COUNT:
        raise InvalidFileError(
            Message(
                f"The workbook spans more than {MAX_WORKBOOK_CELL_COUNT:,} cells."
                " Copy only the list into a new file, or split it."
            )
        )
    return has_uncalculated_formulas or _has_zero_padding(content)


def _has_zero_padding(content: bytes) -> bool:
    with ZipFile(BytesIO(content)) as archive:
        styles = Path(archive, "xl/styles.xml")
        return styles.exists() and bool(_ZERO_PADDING_PATTERN.search(styles.read_bytes()))


def _read_sheet_documents(content: bytes) -> Iterator[bytes]:
    with ZipFile(BytesIO(content)) as archive:
        # calamine would also open ODS and XLSB files, whose size is not checked here.
        archive.getinfo("xl/workbook.xml")
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise InvalidFileError(
                Message(
                    f"The workbook is larger than {MAX_UNPACKED_BYTES // MEGABYTE} MB when"
                    " unpacked. Save the list as CSV, or split it."
                )
            )
        for name in archive.namelist():
            if name.startswith("xl/worksheets/"):
                yield archive.read(name)


def _count_bounded_cells(xml: bytes) -> int:
    column_letters = {b"A"}
    last_row_number = b"0"
    for match in _FILLED_CELL_PATTERN.finditer(xml):
        letters, last_row_number = match.groups()
        column_letters.add(letters)
    width = max(column_index_from_string(letters.decode()) for letters in column_letters)
    return width * int(last_row_number)


def _read_rows(sheet: CalamineSheet) -> list[list[Cell]]:
    rows: list[list[Cell]] = [
        [cell.value if isinstance(cell, CellError) else cell for cell in cells]
        for cells in sheet.to_python(skip_empty_area=False, preserve_errors=True)
    ]
    # A cell that is merged down several rows applies to each, but only the first one stores it.
    for (first_row_index, column_index), (last_row_index, _) in sheet.merged_cell_ranges:
        for cells in rows[first_row_index + 1 : last_row_index + 1]:
            if column_index < len(cells):
                cells[column_index] = rows[first_row_index][column_index]
    return rows


def _apply_cell_details(content: bytes, sheets: RowsBySheetName) -> None:
    with closing(load_workbook(BytesIO(content), read_only=True)) as workbook:
        for sheet_name, rows in sheets.items():
            for row_index, cells in enumerate(workbook[sheet_name].iter_rows()):
                for column_index, cell in enumerate(cells):
                    if cell.data_type == "f":
                        _fill_formula_cell(rows, row_index, column_index, str(cell.value))
                    if cell.value and set(cell.number_format) == {"0"}:
                        _pad_number(rows[row_index], column_index, len(cell.number_format))


def _pad_number(cells: list[Cell], column_index: int, digit_count: int) -> None:
    value = cells[column_index]
    is_exact = isinstance(value, float) and value.is_integer() and value < 10**MAX_EXACT_DIGIT_COUNT
    if is_exact and len(digits := f"{value:.0f}") < digit_count:
        cells[column_index] = digits.zfill(digit_count)


def _fill_formula_cell(
    rows: list[list[Cell]], row_index: int, column_index: int, formula: str
) -> None:
    rows.extend([] for _ in range(len(rows), row_index + 1))
    cells = rows[row_index]
    cells.extend("" for _ in range(len(cells), column_index + 1))
    if cells[column_index] == "":
        match = _CONSTANT_FORMULA_PATTERN.fullmatch(formula)
        cells[column_index] = match[1] if match else UncalculatedFormula()
