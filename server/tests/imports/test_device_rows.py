from datetime import date

import pytest

from firstfix.imports.device_rows import DEVICE_COLUMNS, parse_device_rows
from firstfix.imports.errors import InvalidFileError
from firstfix.imports.files import read_table
from tests.imports.files import ICCID, IMEI, OTHER_IMEI, build_xlsx

VALID_CELLS = {"imei": IMEI, "serial": "SN01", "model": "FMB130"}


def parse_rows(*overrides):
    rows = [VALID_CELLS | cells for cells in overrides]
    content = build_xlsx(List=[list(rows[0]), *(list(row.values()) for row in rows)])
    table = read_table(content, DEVICE_COLUMNS, len(rows))
    device_rows = parse_device_rows(table)
    table.raise_errors()
    return device_rows


@pytest.mark.parametrize(
    ("column_name", "cell", "expected_value"),
    [
        ("imei", "35 209308 145225 1", IMEI),
        ("imei", f'="{IMEI}"', IMEI),
        ("imei", f"'{IMEI}", IMEI),
        ("imei", "352,093,081,452,251", IMEI),
        ("imei", "3.52093081452251E+14", IMEI),
        ("serial", "1102938475.0", "1102938475"),
        ("serial", "1e5678", "1E5678"),
        ("firmware", "3.0", "3.0"),
        ("firmware", "n/a", None),
        ("iccid", f"{ICCID}F", ICCID),
        ("sim_phone", "'+44 7700 900123", "+447700900123"),
        ("company", "'t Hart\N{NO-BREAK SPACE}Transport ", "'t Hart Transport"),
    ],
)
def test_cell_is_normalized(column_name, cell, expected_value):
    [row] = parse_rows({column_name: cell})

    assert getattr(row, column_name) == expected_value


@pytest.mark.parametrize(
    ("column_name", "cell", "expected_cause"),
    [
        ("imei", "3.52002E+14", "digits are lost"),
        ("imei", "3,52093E+14", "digits are lost"),
        ("imei", 352002000000000, "digits are lost"),
        ("imei", IMEI[:-1], "A leading 0 or the last digit"),
        ("imei", f"{IMEI[:-1]}2", "last digit does not match"),
        ("imei", "unknown", "no letters"),
        ("serial", "1.10294E+11", "digits are lost"),
        ("model", " ", "needs a value"),
        ("model", "T\ufffdl", "unreadable character"),
        ("model", "x" * 256, "at most 255"),
        ("firmware", 3.1, "into the number 3.1"),
        ("firmware", date(2007, 3, 28), "into the date"),
        ("iccid", int(ICCID), "keeps only 15 digits"),
        ("iccid", "8944500102198300000", "digits are lost"),
        ("sim_phone", 447700900123, "drops a leading"),
    ],
)
def test_damaged_cell_is_refused(column_name, cell, expected_cause):
    with pytest.raises(InvalidFileError, match=rf"^Row 2, .*\({column_name}\).*{expected_cause}"):
        parse_rows({column_name: cell})


def test_iccid_may_end_in_zeros_if_the_list_has_no_check_digits():
    rows = parse_rows(
        {"iccid": "894450010219830999"}, {"imei": OTHER_IMEI, "iccid": "894450010219831000"}
    )

    assert rows[1].iccid == "894450010219831000"


def test_rows_with_one_imei_and_different_values_are_refused():
    with pytest.raises(InvalidFileError, match=r'^Row 3, column B \(serial\): Row 2 .*"SN01"'):
        parse_rows({}, {"serial": "SN02"})


def test_iccid_on_two_devices_is_refused():
    with pytest.raises(InvalidFileError, match="Row 2 has the same ICCID"):
        parse_rows({"iccid": ICCID}, {"imei": OTHER_IMEI, "iccid": ICCID})
