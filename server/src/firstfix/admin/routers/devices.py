from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from firstfix.admin.context import AdminDatabaseSession
from firstfix.admin.history import load_recent_history
from firstfix.admin.pages import load_record, render_page
from firstfix.audit.models import AuditEvent
from firstfix.commands.models import DeviceState
from firstfix.devices.models import Device, DeviceLink
from firstfix.orders.models import WorkOrder
from firstfix.removals.models import DeviceRemoval
from firstfix.vehicles.models import Vehicle

router = APIRouter(prefix="/devices")


@router.get("/{device_id}")
async def show_device(request: Request, session: AdminDatabaseSession, device_id: UUID) -> Response:
    device = await load_record(session, Device, device_id)
    links = await session.execute(
        select(DeviceLink, Vehicle, WorkOrder)
        .join(Vehicle, Vehicle.id == DeviceLink.vehicle_id)
        .join(WorkOrder, WorkOrder.id == DeviceLink.work_order_id)
        .options(joinedload(Vehicle.company))
        .where(DeviceLink.device_id == device.id)
        .order_by(DeviceLink.unlinked_at.desc())
    )
    removals = await session.execute(
        select(DeviceRemoval, WorkOrder)
        .join(WorkOrder)
        .options(joinedload(WorkOrder.vehicle))
        .where(DeviceRemoval.device_id == device.id)
        .order_by(DeviceRemoval.removed_at.desc())
    )
    link_rows, removal_rows = links.all(), removals.all()
    # `unlinked_at` is the time of the sync, which can be days after the work.
    end_times_by_link_id = {link.previous_link_id: link.linked_at for link, _, _ in link_rows} | {
        removal.ended_link_id: removal.removed_at for removal, _ in removal_rows
    }
    return await render_page(
        request,
        "device.html",
        device=device,
        state=await session.get(DeviceState, device.id),
        links=link_rows,
        removals=removal_rows,
        end_times_by_link_id=end_times_by_link_id,
        history=await load_recent_history(session, AuditEvent.record_id == str(device.id)),
    )
