import asyncio
from functools import cache
from operator import attrgetter

from psycopg.errors import DeadlockDetected, UniqueViolation
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.devices.bulk import (
    DeviceValues,
    StoredDevice,
    insert_devices,
    load_devices_by_imei,
    upsert_devices,
)
from firstfix.imports.batches import split_batches
from firstfix.imports.companies import CompanyIndex, load_company_index
from firstfix.imports.device_rows import DeviceRow, parse_device_rows
from firstfix.imports.errors import InvalidCellError, quote_value
from firstfix.imports.results import ImportResult, RowStatus
from firstfix.imports.tables import Table

# Other requests run between two batches.
BATCH_SIZE = 2_000


async def import_devices(session: AsyncSession, table: Table, is_dry_run: bool) -> ImportResult:
    rows = await asyncio.to_thread(parse_device_rows, table)
    await asyncio.to_thread(_resolve_companies, table, rows, await load_company_index(session))
    table.raise_errors()
    await _compare_rows(session, table, rows)
    if not is_dry_run:
        await _save_rows(session, [row for row in rows if row.status != RowStatus.UNCHANGED])
    return ImportResult(rows, await asyncio.to_thread(table.list_ignored_columns), table.warnings)


async def _compare_rows(session: AsyncSession, table: Table, rows: list[DeviceRow]) -> None:
    for batch in split_batches(rows, BATCH_SIZE):
        devices = await load_devices_by_imei(session, [row.imei for row in batch])
        for row in batch:
            if device := devices.get(row.imei):
                row.set_changes(_list_changes(table, row, device))


async def _save_rows(session: AsyncSession, rows: list[DeviceRow]) -> None:
    new_batches = await asyncio.to_thread(_build_batches, rows, RowStatus.NEW)
    upserted_batches = await asyncio.to_thread(_build_batches, rows, RowStatus.CHANGED)
    try:
        async with session.begin_nested():
            await insert_devices(session, new_batches)
    except DBAPIError as error:
        if not isinstance(error.orig, UniqueViolation | DeadlockDetected):
            raise
        # A phone has created one of these devices since the comparison.
        upserted_batches += new_batches
    for batch in upserted_batches:
        await upsert_devices(session, batch)


def _build_batches(rows: list[DeviceRow], status: RowStatus) -> list[list[DeviceValues]]:
    """They are sorted by IMEI, so that PostgreSQL writes each page of that index once."""
    devices = (_build_values(row) for row in rows if row.status == status)
    return list(split_batches(sorted(devices, key=attrgetter("imei")), BATCH_SIZE))


def _resolve_companies(table: Table, rows: list[DeviceRow], companies: CompanyIndex) -> None:
    find_company = cache(companies.find_company)
    for row in rows:
        if row.company is None:
            continue
        with table.collect_error(row.row_number, "company"):
            company = find_company(row.company)
            if company is None:
                raise InvalidCellError(
                    f"No company is called {quote_value(row.company)}."
                    " Check the spelling, or add it under Companies."
                )
            row.company, row.company_id = company.name, company.id


def _list_changes(table: Table, row: DeviceRow, device: StoredDevice) -> tuple[str, ...]:
    comparisons = (
        ("serial", row.serial, device.serial),
        ("model", row.model, device.model),
        ("firmware", row.firmware, device.firmware),
        ("iccid", row.iccid, device.iccid),
        ("sim_phone", row.sim_phone, device.sim_phone_number),
        ("company", row.company_id, device.company_id),
    )
    names = [name for name, value, stored_value in comparisons if value and value != stored_value]
    if "firmware" in names and device.has_reported_firmware:
        names.remove("firmware")
        text = f"The tracker has reported its own firmware, so it keeps {device.firmware}."
        table.add_warning(row.row_number, "firmware", text)
    if "company" in names and device.is_installed:
        names.remove("company")
        text = "The tracker is fitted, so it keeps the company of its vehicle."
        table.add_warning(row.row_number, "company", text)
    has_other_sim = ("iccid" in names and device.iccid) or (
        "sim_phone" in names and device.sim_phone_number
    )
    if has_other_sim and device.is_installed:
        names = [name for name in names if name not in ("iccid", "sim_phone")]
        row.iccid = row.sim_phone = None
        text = "The tracker is fitted, so it keeps its SIM details. Change them under Devices."
        table.add_warning(row.row_number, None, text)
    return tuple(names)


def _build_values(row: DeviceRow) -> DeviceValues:
    return DeviceValues(
        imei=row.imei,
        serial=row.serial,
        model=row.model,
        firmware=row.firmware,
        iccid=row.iccid,
        sim_phone_number=row.sim_phone,
        company_id=row.company_id,
    )
