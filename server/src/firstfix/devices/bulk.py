"""Reads and writes many devices with one statement, under the rules of `service`."""

from collections.abc import Sequence
from typing import NamedTuple, cast
from uuid import UUID

from psycopg import AsyncConnection, DatabaseError, Error
from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.sync.changes import record_change, record_changes
from firstfix.sync.models import SyncEntity

# These two statements take JSON, which is much faster to serialize than array parameters.
_SELECT_DEVICES = text("""
    SELECT imei, serial, model, devices.firmware, iccid, sim_phone_number, company_id,
        vehicle_id IS NOT NULL, device_states.firmware IS NOT NULL
    FROM json_array_elements_text(CAST(:imeis AS json)) AS requested (imei)
    JOIN devices USING (imei)
    LEFT JOIN device_states ON device_id = devices.id
""")
_UPSERT_DEVICES = text("""
    INSERT INTO devices (id, imei, serial, model, firmware, iccid, sim_phone_number, company_id)
    SELECT gen_random_uuid(), imei, serial, model, firmware, iccid, sim_phone_number, company_id
    FROM json_populate_recordset(CAST(NULL AS devices), CAST(:devices AS json))
    ON CONFLICT (imei) DO UPDATE SET
        serial = excluded.serial,
        model = excluded.model,
        iccid = coalesce(excluded.iccid, devices.iccid),
        sim_phone_number = coalesce(excluded.sim_phone_number, devices.sim_phone_number),
        firmware = CASE
            WHEN (SELECT firmware FROM device_states WHERE device_id = devices.id) IS NULL
            THEN coalesce(excluded.firmware, devices.firmware) ELSE devices.firmware END,
        company_id = CASE
            WHEN devices.vehicle_id IS NULL
            THEN coalesce(excluded.company_id, devices.company_id) ELSE devices.company_id END
    RETURNING id
""")
_COPY_DEVICES = """
    COPY devices (id, imei, serial, model, firmware, iccid, sim_phone_number, company_id) FROM STDIN
"""
_GENERATE_SORTED_IDS = text("""
    SELECT replace(CAST(value AS text), '-', '')
    FROM (SELECT gen_random_uuid() AS value FROM generate_series(1, :id_count)) AS generated
    ORDER BY value
""")


class DeviceValues(NamedTuple):
    """Values that the caller has validated. None keeps the stored value."""

    imei: str
    serial: str
    model: str
    firmware: str | None
    iccid: str | None
    sim_phone_number: str | None
    company_id: UUID | None


class StoredDevice(NamedTuple):
    imei: str
    serial: str
    model: str
    firmware: str | None
    iccid: str | None
    sim_phone_number: str | None
    company_id: UUID | None
    is_installed: bool
    has_reported_firmware: bool


async def load_devices_by_imei(
    session: AsyncSession, imeis: Sequence[str]
) -> dict[str, StoredDevice]:
    result = await session.execute(_SELECT_DEVICES, {"imeis": to_json(imeis).decode()})
    return {device.imei: device for device in map(StoredDevice._make, result.all())}


async def _generate_sorted_ids(session: AsyncSession, id_count: int) -> Sequence[str]:
    """Each is a `UUID.hex`, since UUID objects are slow to create and to serialize."""
    return (await session.scalars(_GENERATE_SORTED_IDS, {"id_count": id_count})).all()


async def insert_devices(session: AsyncSession, batches: Sequence[Sequence[DeviceValues]]) -> None:
    """Faster than `upsert_devices`, but raises IntegrityError for a known IMEI."""
    # The indexes of devices, audit events and sync changes fill faster with ascending ids.
    device_ids = await _generate_sorted_ids(session, sum(map(len, batches)))
    unused_ids = iter(device_ids)
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    try:
        for batch in batches:
            async with connection.cursor() as cursor, cursor.copy(_COPY_DEVICES) as copy:
                for device in batch:
                    await copy.write_row((next(unused_ids), *device))
    except DatabaseError as error:
        # The API and the CLI handle only SQLAlchemy's exception classes.
        raise DBAPIError.instance(None, None, error, Error) from error
    record_changes(session, SyncEntity.DEVICE, device_ids)


async def upsert_devices(session: AsyncSession, devices: Sequence[DeviceValues]) -> None:
    """Create or update by IMEI. Reported firmware and an installed device's company are kept."""
    devices_json = to_json([device._asdict() for device in devices]).decode()
    device_ids = await session.scalars(_UPSERT_DEVICES, {"devices": devices_json})
    for device_id in device_ids.all():
        record_change(session, SyncEntity.DEVICE, device_id)
