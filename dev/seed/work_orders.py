from datetime import datetime, timedelta

from definitions import OrderDefinition
from field_work import perform_work
from intervention import Intervention
from reference_records import ReferenceRecords
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.media.storage import MediaStore
from firstfix.orders.models import WorkOrder
from firstfix.orders.payloads import WorkOrderPayload
from firstfix.orders.service import create_order


async def create_work_order(
    session: AsyncSession,
    media_store: MediaStore,
    records: ReferenceRecords,
    definition: OrderDefinition,
    default_values: dict[str, str | bool],
) -> WorkOrder:
    vehicle = records.vehicles_by_plate[definition.plate]
    template = records.templates_by_slug[definition.guide]
    assignee = records.users_by_email[definition.assignee]
    header = WorkOrderPayload(
        vehicle_id=vehicle.id,
        company_id=vehicle.company_id,
        carrier_id=records.company_ids[definition.carrier] if definition.carrier else None,
        template_id=template.id,
        assignee_id=assignee.id,
        scheduled_at=_get_scheduled_time(definition),
        site_address=definition.site_address,
        instructions=definition.instructions,
    )
    order = await create_order(session, header)
    # Today's work stays in the past even if the seed runs early in the morning.
    latest_start = get_current_time() - timedelta(minutes=template.estimated_minutes)
    started_at = min(order.scheduled_at or latest_start, latest_start)
    order.created_at = started_at - timedelta(days=3)

    if definition.work:
        device = records.devices_by_serial[definition.work.device_serial]
        device_values = {"tracker-serial": device.serial, "seal-number": f"PT{device.serial[-5:]}"}
        intervention = Intervention(
            session=session,
            media_store=media_store,
            user=assignee,
            order=order,
            plate=vehicle.plate,
            template=template,
            device=device,
            values={**default_values, **device_values, **definition.work.values},
            current_time=started_at,
        )
        await perform_work(intervention, definition.work, records.manual)
    return order


def _get_scheduled_time(definition: OrderDefinition) -> datetime | None:
    if definition.time is None:
        return None
    local_date = get_current_time().astimezone().date() + timedelta(days=definition.day)
    return datetime.combine(local_date, definition.time).astimezone()
