from datetime import date, datetime, time
from zoneinfo import ZoneInfo

import pytest

from firstfix.imports.errors import InvalidFileError
from firstfix.imports.files import read_table
from firstfix.imports.order_columns import ORDER_COLUMNS, TIME_COLUMN
from firstfix.imports.order_rows import parse_order_rows
from tests.imports.files import build_xlsx


def parse_dates(*date_cells, time_cell=None):
    header = ["company", "plate", "kit", "technician_email", "Date", "Time"]
    rows = [["Nordic", "AB 12", "kit", "sam@example.com", cell, time_cell] for cell in date_cells]
    table = read_table(build_xlsx(List=[header, *rows]), (*ORDER_COLUMNS, TIME_COLUMN), len(rows))
    order_rows = parse_order_rows(table, ZoneInfo("Europe/Paris"))
    table.raise_errors()
    return [row.format_value("scheduled_at") for row in order_rows]


@pytest.mark.parametrize(
    "cell",
    [
        datetime.fromisoformat("2027-03-24 14:00"),
        "2027-03-24 14:00",
        "2027-03-24T13:00:00.000Z",
        "2027-03-24T08:00-05:00",
        "2027-03-24 08:00:00 -0500",
        "2027-03-24 15:00 GMT+02",
        "2027/3/24 14:00:00",
        "24/03/2027 14:00",
        "24.03.2027, 14:00",
        "3/24/27 2:00 PM",
        "24-Mar-27 14:00",
        "Wednesday, March 24th, 2027 at 2pm",
        "mercredi 24 mars 2027 à 14h",
    ],
)
def test_date_spelling_gives_the_same_time(cell):
    assert parse_dates(cell) == ["2027-03-24 14:00+01:00"]


@pytest.mark.parametrize("cell", [date(2027, 8, 3), "20270803", "03.08.2027", "3 août 2027"])
def test_date_without_a_time_means_midnight(cell):
    assert parse_dates(cell) == ["2027-08-03 00:00+02:00"]


@pytest.mark.parametrize(
    ("other_cell", "expected_date"), [("24/03/2027", "2027-04-03"), ("3/24/2027", "2027-03-04")]
)
def test_other_row_determines_the_order_of_day_and_month(other_cell, expected_date):
    assert parse_dates("03/04/2027", other_cell)[0].startswith(expected_date)


def test_rows_that_disagree_do_not_determine_the_order():
    with pytest.raises(InvalidFileError, match=r"^Row 2, .*could be"):
        parse_dates("03/04/2027", "24/03/2027", "3/24/2027")


@pytest.mark.parametrize(
    ("cell", "expected_cause"),
    [
        ("03/04/2027", "could be 3 April or 4 March"),
        ("2027-03-28 02:30", "does not exist in Europe/Paris"),
        ("2027-10-31 02:30", "happens twice"),
        ("31/02/2027", "is not a date"),
        ("24 March", "is not a date"),
        ("24 jui 2027", "is not a date"),
        ("2027-03-24 14:00 CST", "is not a date"),
        (46470, "Format the column as Date"),
        ("0227-03-24", "The year 227"),
    ],
)
def test_ambiguous_or_invalid_date_is_refused(cell, expected_cause):
    with pytest.raises(InvalidFileError, match=rf"^Row 2, column E \(Date\): .*{expected_cause}"):
        parse_dates(cell)


@pytest.mark.parametrize("time_cell", [time(0, 30), "0:30", "12:30 a.m."])
def test_time_column_completes_the_date(time_cell):
    assert parse_dates("2027-03-24", time_cell=time_cell) == ["2027-03-24 00:30+01:00"]


@pytest.mark.parametrize(
    ("date_cell", "expected_cause"), [(None, "has no date"), ("2027-03-24 14:00", "time 14:00")]
)
def test_time_column_needs_a_date_without_another_time(date_cell, expected_cause):
    with pytest.raises(InvalidFileError, match=expected_cause):
        parse_dates(date_cell, time_cell="09:30")


@pytest.mark.parametrize(
    ("date_cell", "time_cell"),
    [("24/03/2027 08:00-12:00", None), ("2027-03-24", "09:00-11:00"), ("2027-03-24", "9am-11")],
)
def test_time_window_is_not_read_as_an_offset(date_cell, time_cell):
    with pytest.raises(InvalidFileError, match="looks like a time window"):
        parse_dates(date_cell, time_cell=time_cell)


def test_partly_converted_column_is_refused():
    with pytest.raises(InvalidFileError, match=r"^Row 2, .*swapped its day and month"):
        parse_dates(date(2027, 3, 4), "14/04/2027")
