import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.imports.columns import Column
from firstfix.imports.device_rows import DEVICE_COLUMNS
from firstfix.imports.devices import import_devices
from firstfix.imports.files import read_table
from firstfix.imports.limits import MAX_DEVICE_ROW_COUNT, MAX_ORDER_ROW_COUNT
from firstfix.imports.order_columns import ORDER_COLUMNS, TIME_COLUMN
from firstfix.imports.orders import import_orders
from firstfix.imports.results import ImportResult
from firstfix.imports.tables import Table


class ImportKind(StrEnum):
    DEVICES = "devices"
    ORDERS = "orders"


@dataclass(frozen=True)
class Importer:
    import_table: Callable[[AsyncSession, Table, bool], Awaitable[ImportResult]]
    max_row_count: int
    columns: tuple[Column, ...]
    unlisted_columns: tuple[Column, ...] = ()


IMPORTERS = {
    ImportKind.DEVICES: Importer(import_devices, MAX_DEVICE_ROW_COUNT, DEVICE_COLUMNS),
    ImportKind.ORDERS: Importer(import_orders, MAX_ORDER_ROW_COUNT, ORDER_COLUMNS, (TIME_COLUMN,)),
}


async def import_file(
    session: AsyncSession, kind: ImportKind, content: bytes, *, is_dry_run: bool = False
) -> ImportResult:
    """Import a CSV or XLSX file. Raises InvalidFileError before it has written anything."""
    importer = IMPORTERS[kind]
    columns = importer.columns + importer.unlisted_columns
    table = await asyncio.to_thread(read_table, content, columns, importer.max_row_count)
    if not is_dry_run:
        # Two concurrent imports of one file would both consider its rows new.
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"import:{kind}"))))
    return await importer.import_table(session, table, is_dry_run)
