from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from firstfix.imports import files, xlsx_files
from firstfix.imports.device_rows import DEVICE_COLUMNS, parse_device_rows
from firstfix.imports.errors import InvalidFileError
from firstfix.imports.limits import MAX_ERROR_COUNT, MEGABYTE
from tests.imports.files import IMEI, OTHER_IMEI, build_workbook, build_xlsx, save_workbook

HEADER = ["imei", "serial", "model"]
ROW = [IMEI, "1102938475", "Télé 130"]
CLEAN_TEXT = f"imei,serial,model\n{IMEI},1102938475,Télé 130\n"
MAX_ROW_COUNT = 200

EQUIVALENT_FILES = {
    "semicolons": CLEAN_TEXT.replace(",", ";").encode(),
    "tabs": CLEAN_TEXT.replace(",", "\t").encode(),
    "sep line": f"sep=;\r\n{CLEAN_TEXT.replace(',', ';')}".encode("utf-8-sig"),
    "byte order mark": CLEAN_TEXT.encode("utf-8-sig"),
    "UTF-16": CLEAN_TEXT.encode("utf-16"),
    "Windows-1252": CLEAN_TEXT.encode("cp1252"),
    "decomposed accents": CLEAN_TEXT.replace("é", "e\u0301").encode(),
    "carriage returns": CLEAN_TEXT.replace("\n", "\r").encode(),
    "title": f"Delivery; March; IMEI\n\n{CLEAN_TEXT}".encode(),
    "empty rows": f"{CLEAN_TEXT}\n , ,\n".encode(),
    "concatenated lists": (CLEAN_TEXT * 2).encode(),
    "synonyms": f"Device Model , S/N,,IMEI No.\nTélé 130,1102938475,,{IMEI}".encode(),
    "numbers": build_xlsx(List=[HEADER, [int(IMEI), 1102938475, "Télé 130"]]),
    "cover sheet": build_xlsx(Cover=[["Model", "FMB130"]], List=[HEADER, ROW]),
    "unused template sheet": build_xlsx(Template=[HEADER], List=[HEADER, ROW]),
    "formula in an unknown column": build_xlsx(List=[[*HEADER, "price"], [*ROW, "=1+1"]]),
}

INVALID_FILES = {
    "The file is empty": b"",
    "no rows below": b"imei,serial,model\n",
    "rows names the columns": ",".join(ROW).encode(),
    'Row 2: The column "model" is missing': b"Stock\nimei,serial\n",
    r"Columns A \(imei\) and D \(IMEI\)": b"imei,serial,model,IMEI\n",
    "Row 3: A quotation mark": f'{CLEAN_TEXT}{IMEI},"1,2\n{IMEI},3,4\n'.encode(),
    "Row 2: This row has too many values": CLEAN_TEXT.replace(" 130", ", 130").encode(),
    "Row 3: This row has too many values": (
        f"imei,serial,model,fw\n{IMEI},SN01,FMB,\n{OTHER_IMEI},SN02,FMB, 130,\n".encode()
    ),
    "more than 200 rows": (CLEAN_TEXT + "1,2,3\n" * MAX_ROW_COUNT).encode(),
    "more than 16,384 columns": b"imei,serial,model" + b"," * 20_000,
    "is damaged": build_xlsx(List=[HEADER, ROW])[:-100],
    "another format": b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
    '"March" and "April"': build_xlsx(March=[HEADER, ROW], April=[HEADER, ROW]),
    r"Row 2, column D \(fw\): This formula": build_xlsx(List=[[*HEADER, "fw"], [*ROW, "=B9"]]),
    r"Row 3, column A \(imei\): This formula": build_xlsx(List=[HEADER, ROW, ["=A2+1"]]),
    "spreadsheet error #N/A": build_xlsx(List=[HEADER, [IMEI, "SN01", "#N/A"]]),
    "more than 10,000,000 cells": build_xlsx(List=[HEADER, *[[]] * 1000, {"XFD": "x"}]),
}


def read_table(content):
    return files.read_table(content, DEVICE_COLUMNS, MAX_ROW_COUNT)


def read_rows(content):
    table = read_table(content)
    rows = parse_device_rows(table)
    table.raise_errors()
    return [[row.imei, row.serial, row.model] for row in rows]


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_equivalent_file_gives_the_clean_result(name):
    assert read_rows(EQUIVALENT_FILES[name]) == [ROW]


@pytest.mark.parametrize("expected_pattern", INVALID_FILES)
def test_invalid_file_is_refused_with_its_cause(expected_pattern):
    with pytest.raises(InvalidFileError, match=expected_pattern):
        read_rows(INVALID_FILES[expected_pattern])


def test_csv_row_number_is_the_one_that_a_spreadsheet_shows():
    content = f'sep=,\nimei,serial,model\n{IMEI},SN01,"two\nlines"\n\n{OTHER_IMEI},,FMB130\n'

    with pytest.raises(InvalidFileError, match=r"^Row 4, column B \(serial\)"):
        read_rows(content.encode())


def test_xlsx_position_counts_leading_empty_rows_and_columns():
    content = build_xlsx(List=[[], [None, *HEADER], [None, IMEI, None, "FMB130"]])

    with pytest.raises(InvalidFileError, match=r"^Row 3, column C \(serial\)"):
        read_rows(content)


def test_unknown_columns_with_values_are_listed():
    table = read_table(f"imei,serial,model,Price,Unused,\n{IMEI},SN01,FMB130,9,,x\n".encode())

    assert table.list_ignored_columns() == ["D (Price)", "F (no name)"]


def test_column_name_takes_precedence_over_its_synonym():
    assert read_rows(build_xlsx(List=[["Device type", *HEADER], ["Tracker", *ROW]])) == [ROW]


def test_hidden_sheet_is_skipped():
    workbook = build_workbook(List=[HEADER, ROW], Old=[HEADER, [OTHER_IMEI, "SN01", "FMB130"]])
    workbook["Old"].sheet_state = "hidden"

    assert read_rows(save_workbook(workbook)) == [ROW]


def test_merged_cell_applies_to_each_of_its_rows():
    workbook = build_workbook(List=[HEADER, ROW, [OTHER_IMEI, "SN01"]])
    workbook["List"].merge_cells("C2:C3")

    assert read_rows(save_workbook(workbook)) == [ROW, [OTHER_IMEI, "SN01", "Télé 130"]]


def test_errors_are_truncated_at_the_limit():
    with pytest.raises(InvalidFileError) as raised:
        read_rows((CLEAN_TEXT + "1,SN01,FMB130\n" * (MAX_ERROR_COUNT + 1)).encode())

    assert (len(raised.value.errors), raised.value.is_truncated) == (MAX_ERROR_COUNT, True)


def test_file_above_the_byte_limit_is_refused(monkeypatch):
    monkeypatch.setattr(files, "MAX_FILE_BYTES", MEGABYTE)

    with pytest.raises(InvalidFileError, match="larger than 1 MB"):
        read_rows(CLEAN_TEXT.encode() + b"\n" * MEGABYTE)


def test_workbook_above_the_unpacked_limit_is_refused(monkeypatch):
    monkeypatch.setattr(xlsx_files, "MAX_UNPACKED_BYTES", MEGABYTE)
    file = BytesIO(build_xlsx(List=[HEADER, ROW]))
    with ZipFile(file, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", b" " * MEGABYTE)

    with pytest.raises(InvalidFileError, match="1 MB when unpacked"):
        read_rows(file.getvalue())


def test_short_utf8_file_is_not_read_as_windows_1252():
    [[_, _, model]] = read_rows(CLEAN_TEXT.replace("Télé", "€").encode())

    assert model == "€ 130"


def test_legacy_code_page_gets_a_warning_with_an_example():
    [warning] = read_table(CLEAN_TEXT.replace("Télé", "Dvořák").encode("cp1250")).warnings

    assert 'read as Western European, as in "Dvoøák"' in str(warning)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_unicode_file_gets_no_warning(encoding):
    assert read_table(CLEAN_TEXT.encode(encoding)).warnings == []


def test_number_keeps_the_leading_zeros_of_its_format():
    workbook = build_workbook(List=[[], ["", *HEADER], ["", IMEI, 2938475, "FMB130"]])
    workbook["List"]["C3"].number_format = "0000000000"

    [[_, serial, _]] = read_rows(save_workbook(workbook))

    assert serial == "0002938475"
