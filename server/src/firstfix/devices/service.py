from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.devices.models import Device
from firstfix.devices.schemas import DevicePayload
from firstfix.errors import InvalidRequestError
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
