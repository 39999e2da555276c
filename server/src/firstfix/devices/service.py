from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import Company
from firstfix.database import set_columns
from firstfix.devices.errors import DeviceInstalledError
from firstfix.devices.models import Device
from firstfix.devices.schemas import DevicePayload, DeviceUpdatePayload
from firstfix.errors import InvalidRequestError
from firstfix.references import check_reference
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity


async def create_device(
    session: AsyncSession, payload: DevicePayload, device_id: UUID | None = None
) -> Device:
    """Create a device. If the IMEI exists, update only the SIM fields that `payload` has."""
    await session.execute(
        insert(Device)
        .values(id=device_id or uuid4(), **payload.model_dump())
        .on_conflict_do_nothing()
    )
    device = await session.scalar(select(Device).where(Device.imei == payload.imei))
    if device is None:
        raise InvalidRequestError(f"device {device_id} has an IMEI other than {payload.imei}")
    device.sim_phone_number = payload.sim_phone_number or device.sim_phone_number
    device.iccid = payload.iccid or device.iccid
    record_change(session, SyncEntity.DEVICE, device.id)
    return device


async def update_device(
    session: AsyncSession, device: Device, payload: DeviceUpdatePayload
) -> None:
    if payload.company_id != device.company_id and device.vehicle_id is not None:
        raise DeviceInstalledError(f"device {device.id} has the company of its vehicle")
    await check_reference(session, Company, payload.company_id)
    set_columns(device, dict(payload))
    record_change(session, SyncEntity.DEVICE, device.id)
