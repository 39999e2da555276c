from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from firstfix.identifiers import normalize_identifier
from firstfix.imports.cells import Cell
from firstfix.imports.dates import (
    has_partly_converted_dates,
    infer_date_order,
    localize_time,
    parse_date_time,
)
from firstfix.imports.errors import InvalidCellError
from firstfix.imports.results import ImportRow
from firstfix.imports.tables import Table
from firstfix.templates.schemas import WorkOrderType


@dataclass(slots=True, kw_only=True)
class OrderRow(ImportRow):
    company: str
    plate: str
    kit: str
    technician_email: str
    external_ref: str | None = None
    job_type: WorkOrderType | None = None
    scheduled_at: datetime | None = None
    scheduled_time: time | None = None
    site_address: str | None = None
    contact_name: str = ""
    contact_phone: str = ""
    carrier: str | None = None
    vin: str | None = None
    make: str = ""
    model: str = ""
    notes: str | None = None
    template_slug: str = ""

    @property
    def normalized_plate(self) -> str:
        return normalize_identifier(self.plate)


def parse_order_rows(table: Table, time_zone: ZoneInfo) -> list[OrderRow]:
    parse_date = _build_date_parser(table.list_cells("scheduled_at"))
    rows = [OrderRow(**values) for values in table.parse_rows(scheduled_at=parse_date)]
    for row in rows:
        if row.scheduled_time:
            with table.collect_error(row.row_number, "scheduled_time"):
                row.scheduled_at = _combine_date_and_time(row.scheduled_at, row.scheduled_time)
        if row.scheduled_at:
            parsed_time, row.scheduled_at = row.scheduled_at, None
            with table.collect_error(row.row_number, "scheduled_at"):
                row.scheduled_at = localize_time(parsed_time, time_zone)
    return rows


def _build_date_parser(cells: list[Cell]) -> Callable[[Cell], datetime]:
    date_order = infer_date_order(cells)
    is_partly_converted = has_partly_converted_dates(cells)

    def parse_date(cell: Cell) -> datetime:
        if is_partly_converted and isinstance(cell, date):
            raise InvalidCellError(
                f"This is stored as {cell.day} {cell:%B %Y}, but other dates in the column are"
                " text, so the spreadsheet may have swapped its day and month."
                " Write every date like 2027-03-24."
            )
        return parse_date_time(cell, date_order)

    return parse_date


def _combine_date_and_time(scheduled_at: datetime | None, time_of_day: time) -> datetime:
    if scheduled_at is None:
        raise InvalidCellError("This time has no date. Add the date, or empty this cell.")
    if scheduled_at.timetz() not in (time(), time_of_day):
        raise InvalidCellError(f"The date already has the time {scheduled_at:%H:%M}. Keep one.")
    return datetime.combine(scheduled_at, time_of_day)
