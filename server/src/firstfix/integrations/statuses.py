from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.device_state import upsert_state
from firstfix.devices.models import Device
from firstfix.diagnostics.schemas import DeviceStatusSchema
from firstfix.diagnostics.statuses import record_device_statuses
from firstfix.integrations.keys import select_reachable_devices
from firstfix.integrations.models import IntegrationKey
from firstfix.integrations.schemas import StatusRecordPayload


async def store_records(
    session: AsyncSession, key: IntegrationKey, records: Sequence[StatusRecordPayload]
) -> list[str]:
    """Return the IMEIs whose records were ignored, because `key` reaches no such device."""
    statuses_by_imei: dict[str, list[DeviceStatusSchema]] = defaultdict(list)
    for record in records:
        statuses_by_imei[record.imei].append(DeviceStatusSchema.model_validate(record))
    # The order prevents a deadlock between two batches.
    devices = await session.scalars(
        select_reachable_devices(key).where(Device.imei.in_(statuses_by_imei)).order_by(Device.id)
    )
    for device in devices.all():
        await upsert_state(session, device.id, integration_seen_at=get_current_time())
        await record_device_statuses(session, device.id, statuses_by_imei.pop(device.imei))
    return sorted(statuses_by_imei)
