"""Lists which tracker went on which vehicle, in the order of the sync changes."""

from sqlalchemy import case, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from firstfix.devices.models import Device, DeviceLink
from firstfix.integrations.models import IntegrationKey
from firstfix.integrations.schemas import InstallationPageSchema, InstallationSchema
from firstfix.orders.models import WorkOrder
from firstfix.removals.models import DeviceRemoval
from firstfix.sync.models import SyncChange, SyncCounter, SyncEntity
from firstfix.vehicles.models import Vehicle

CURSOR_PATTERN = r"^[0-9a-f]{32}\.[0-9]{1,18}$"
PAGE_ORDER_COUNT = 200

_Successor, _SuccessorOrder = aliased(DeviceLink), aliased(WorkOrder)
# A repair takes the link over when it starts, although the tracker stays on the vehicle.
_IS_UNDER_REPAIR = exists().where(
    _Successor.device_id == DeviceLink.device_id,
    _Successor.previous_link_id == DeviceLink.id,
    _Successor.vehicle_id == DeviceLink.vehicle_id,
    _Successor.unlinked_at.is_(None),
    _SuccessorOrder.id == _Successor.work_order_id,
    _SuccessorOrder.synced_at.is_(None),
)
_INSTALLATIONS = (
    select(
        DeviceLink.id,
        DeviceLink.vehicle_id,
        case((~_IS_UNDER_REPAIR, DeviceLink.unlinked_at)).label("unlinked_at"),
        WorkOrder.number.label("order_number"),
        WorkOrder.company_id,
        WorkOrder.completed_at,
        WorkOrder.failure_reason,
        Device.imei,
        Device.serial,
        Device.model,
        Vehicle.plate,
        Vehicle.vin,
    )
    .join(WorkOrder, WorkOrder.id == DeviceLink.work_order_id)
    .join(Device, Device.id == DeviceLink.device_id)
    .join(Vehicle, Vehicle.id == DeviceLink.vehicle_id)
    # A visit that could not be completed can have taken its own tracker away again.
    .where(
        ~exists().where(
            DeviceRemoval.work_order_id == DeviceLink.work_order_id,
            DeviceRemoval.device_id == DeviceLink.device_id,
        )
    )
    .order_by(WorkOrder.synced_at, DeviceLink.linked_at)
)


async def list_installations(
    session: AsyncSession, key: IntegrationKey, cursor: str | None
) -> InstallationPageSchema:
    """An installation is listed again after each change to its order, such as a relink."""
    epoch = (await session.execute(select(SyncCounter.epoch))).scalar_one().hex
    cursor_epoch, _, cursor_number = (cursor or "").partition(".")
    # A restore from backup changes the epoch, and reuses change numbers.
    last_number = int(cursor_number) if cursor_epoch == epoch else 0
    query = (
        select(SyncChange)
        .join(WorkOrder, WorkOrder.id == SyncChange.entity_id)
        .where(
            SyncChange.entity == SyncEntity.WORK_ORDER,
            SyncChange.number > last_number,
            WorkOrder.synced_at.is_not(None),
        )
        .order_by(SyncChange.number)
        .limit(PAGE_ORDER_COUNT)
    )
    if key.company_id is not None:
        query = query.where(WorkOrder.company_id == key.company_id)
    changes = list(await session.scalars(query))
    order_ids = [change.entity_id for change in changes]
    rows = await session.execute(_INSTALLATIONS.where(WorkOrder.id.in_(order_ids)))
    return InstallationPageSchema(
        installations=[InstallationSchema.model_validate(row) for row in rows],
        cursor=f"{epoch}.{changes[-1].number if changes else last_number}",
        has_more=len(changes) == PAGE_ORDER_COUNT,
    )
