import re
from collections.abc import AsyncIterable, AsyncIterator, Callable
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple
from zoneinfo import ZoneInfo

import anyio
from xlsxwriter import Workbook

from firstfix.admin.labels import REVIEW_FLAG_TEXTS, STATUS_BADGES
from firstfix.exports.queries import ExportedOrder
from firstfix.orders.models import WorkOrder
from firstfix.reports.labels import FAILURE_LABELS, WORK_ORDER_TYPE_LABELS

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

_CHUNK_BYTES = 256 * 1024
_NON_XML_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

CellValue = str | float | datetime | None


class Column(NamedTuple):
    title: str
    width: int
    get_value: Callable[[ExportedOrder], CellValue]


def _get_failure_label(order: WorkOrder) -> str | None:
    return FAILURE_LABELS[order.failure_reason] if order.failure_reason else None


def _list_open_flags(order: WorkOrder) -> str:
    return ", ".join(
        REVIEW_FLAG_TEXTS[flag.kind][0] for flag in order.review_flags if not flag.resolved_at
    )


COLUMNS = (
    Column("Order", 11, lambda item: item.order.number),
    Column("Reference", 16, lambda item: item.order.external_ref),
    Column("Status", 14, lambda item: STATUS_BADGES[item.order.status][0]),
    Column("Not completed", 18, lambda item: _get_failure_label(item.order)),
    Column("Job type", 11, lambda item: WORK_ORDER_TYPE_LABELS[item.template.work_order_type]),
    Column("Company", 26, lambda item: item.order.company.name),
    Column("Carrier", 22, lambda item: item.order.carrier.name if item.order.carrier else None),
    Column("Plate", 13, lambda item: item.order.vehicle.plate),
    Column("VIN", 21, lambda item: item.order.vehicle.vin),
    Column("Make", 14, lambda item: item.order.vehicle.make),
    Column("Model", 14, lambda item: item.order.vehicle.model),
    Column("Kit", 26, lambda item: item.template.name),
    Column(
        "Installer", 20, lambda item: (item.order.completed_by or item.order.assignee).display_name
    ),
    Column("Site address", 34, lambda item: item.order.site_address),
    Column("Instructions", 34, lambda item: item.order.instructions),
    Column("Scheduled", 17, lambda item: item.order.scheduled_at),
    Column("Started", 17, lambda item: item.order.started_at),
    Column("Finished", 17, lambda item: item.order.completed_at),
    Column("IMEI", 18, lambda item: ", ".join(device.imei for device in item.devices)),
    Column("Serial", 14, lambda item: ", ".join(device.serial for device in item.devices)),
    Column(
        "Removed IMEI", 18, lambda item: ", ".join(device.imei for device in item.removed_devices)
    ),
    Column("Contact", 20, lambda item: item.order.customer_contact_name),
    Column("Contact phone", 17, lambda item: item.order.customer_contact_phone),
    Column("Latitude", 11, lambda item: item.order.completed_lat),
    Column("Longitude", 11, lambda item: item.order.completed_lng),
    Column(
        "Verification code", 18, lambda item: item.report.verification_code if item.report else None
    ),
    Column("Needs review", 26, lambda item: _list_open_flags(item.order)),
    Column("Reviewed", 17, lambda item: item.order.reviewed_at),
)


class OrderSheet:
    """Keeps the rows in a temporary file beside `path`, until `workbook` is closed."""

    def __init__(self, path: Path, time_zone: ZoneInfo) -> None:
        self.workbook = Workbook(path, {"constant_memory": True, "tmpdir": path.parent})
        self._time_zone = time_zone
        self._text_format = self.workbook.add_format({"num_format": "@"})
        self._time_format = self.workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})
        self._sheet = self.workbook.add_worksheet("Orders")
        self._sheet.freeze_panes(1, 1)
        header_format = self.workbook.add_format({"bold": True})
        for index, column in enumerate(COLUMNS):
            self._sheet.set_column(index, index, column.width)
            self._sheet.write_string(0, index, column.title, header_format)
        self._row_index = 0

    def append_orders(self, items: list[ExportedOrder]) -> None:
        for item in items:
            self._row_index += 1
            for column_index, column in enumerate(COLUMNS):
                self._write_cell(column_index, column.get_value(item))

    def _write_cell(self, column_index: int, value: CellValue) -> None:
        if value is None or value == "":
            return
        # `Worksheet.write` would turn some text into a formula or a link.
        if isinstance(value, str):
            text = _NON_XML_PATTERN.sub(" ", value)
            self._sheet.write_string(self._row_index, column_index, text, self._text_format)
        elif isinstance(value, datetime):
            local_time = value.astimezone(self._time_zone).replace(tzinfo=None)
            self._sheet.write_datetime(self._row_index, column_index, local_time, self._time_format)
        else:
            self._sheet.write_number(self._row_index, column_index, value)


async def stream_workbook(
    batches: AsyncIterable[list[ExportedOrder]], time_zone: ZoneInfo
) -> AsyncIterator[bytes]:
    with TemporaryDirectory() as directory:
        path = Path(directory, "orders.xlsx")
        sheet = OrderSheet(path, time_zone)
        # Unlike asyncio's, anyio's thread finishes before a cancellation removes `directory`.
        try:
            async for batch in batches:
                await anyio.to_thread.run_sync(sheet.append_orders, batch)
        finally:
            with anyio.CancelScope(shield=True):
                await anyio.to_thread.run_sync(sheet.workbook.close)
        async with await anyio.open_file(path, "rb") as file:
            while chunk := await file.read(_CHUNK_BYTES):
                yield chunk
