"""Reads and writes many devices with one statement, under the rules of `service`."""

from collections.abc import Sequence
from typing import NamedTuple, TypedDict
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity

# Both statements take JSON, which is much faster to serialize than array parameters.
_SELECT_DEVICES = text("""
    SELECT imei, serial, model, devices.firmware, iccid, sim_phone_number, company_id,
        vehicle_id IS NOT NULL, device_states.firmware IS NOT NULL
    FROM json_array_elements_text(CAST(:imeis AS json)) AS requested (imei)
    JOIN devices USING (imei)
    LEFT JOIN device_states ON device_id = devices.id
""")
_UPSERT_DEVICES = text("""
    INSERT INTO devices (id, imei, serial, model, firmware, iccid, sim_phone_number, company_id)
    SELECT id, imei, serial, model, firmware, iccid, sim_phone_number, company_id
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


class DeviceValues(TypedDict):
    """Values that the caller has validated. None keeps the stored value."""

    # Applies only to a new device.
    id: UUID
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


async def upsert_devices(session: AsyncSession, devices: Sequence[DeviceValues]) -> None:
    """Create or update by IMEI. Reported firmware and an installed device's company are kept."""
    device_ids = await session.scalars(_UPSERT_DEVICES, {"devices": to_json(devices).decode()})
    for device_id in device_ids.all():
        record_change(session, SyncEntity.DEVICE, device_id)
