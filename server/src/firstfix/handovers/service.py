"""Requests handovers. `results` finishes them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.errors import DeviceNotLinkedError
from firstfix.commands.models import DeviceState
from firstfix.commands.notifications import Channel, send_notification
from firstfix.commands.template_settings import get_order_template
from firstfix.companies.models import Company
from firstfix.devices.models import DeviceLink
from firstfix.handovers.errors import FleetPlatformMissingError
from firstfix.handovers.models import Handover, HandoverErrorCode
from firstfix.handovers.results import HAS_ACTIVE_LINK, finish_handover
from firstfix.orders.models import WorkOrder
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity

HANDOVER_TIMEOUT = timedelta(minutes=15)


async def request_handovers(session: AsyncSession, order: WorkOrder, device_ids: set[UUID]) -> None:
    """`device_ids` are the trackers that the completion names. Any other must stay reachable."""
    company = await session.get_one(Company, order.company_id)
    if company.fleet_platform_address is None or order.cancelled_at:
        return
    links = await session.scalars(
        select(DeviceLink).where(
            DeviceLink.work_order_id == order.id, DeviceLink.device_id.in_(device_ids)
        )
    )
    for link in links.all():
        await _create_handover(session, link, company.fleet_platform_address)


async def return_repaired_trackers(session: AsyncSession, order: WorkOrder) -> None:
    """Request a handover of each tracker that an aborted repair redirected to the gateway."""
    company = await session.get_one(Company, order.company_id)
    template = await get_order_template(session, order)
    if company.fleet_platform_address is None or template.work_order_type != "repair":
        return
    links = await session.scalars(
        select(DeviceLink)
        .filter_by(work_order_id=order.id, unlinked_at=None)
        .join(DeviceState, DeviceState.device_id == DeviceLink.device_id)
        .where(
            DeviceState.last_seen_at >= DeviceLink.linked_at,
            DeviceLink.device_id.not_in(
                select(Handover.device_id).filter_by(work_order_id=order.id)
            ),
        )
    )
    for link in links.all():
        await _create_handover(session, link, company.fleet_platform_address)


async def release_trackers(session: AsyncSession, order: WorkOrder) -> None:
    """Deliver what follows a synced or cancelled order: the sleep restore, and any handover."""
    device_ids = await session.scalars(
        select(DeviceLink.device_id).filter_by(work_order_id=order.id)
    )
    for device_id in device_ids.all():
        await _request_delivery(session, device_id)


async def retry_handover(session: AsyncSession, handover: Handover) -> None:
    """Repeat a failed handover, with the company's current address. Others stay unchanged."""
    await session.refresh(handover, with_for_update=True)
    if handover.status != "failed":
        return
    if not await session.scalar(
        select(Handover.id).filter_by(id=handover.id).where(HAS_ACTIVE_LINK)
    ):
        raise DeviceNotLinkedError(f"device {handover.device_id} is linked to another work order")
    order = await session.get_one(WorkOrder, handover.work_order_id)
    company = await session.get_one(Company, order.company_id)
    if company.fleet_platform_address is None:
        raise FleetPlatformMissingError(f"company {company.id} has no fleet_platform_address")
    _start_attempt(handover, company.fleet_platform_address)
    record_change(session, SyncEntity.WORK_ORDER, order.id)
    await _request_delivery(session, handover.device_id)


async def _request_delivery(session: AsyncSession, device_id: UUID) -> None:
    await session.execute(
        update(DeviceState)
        .filter_by(device_id=device_id, has_sleep_restore_failed=True)
        .values(has_sleep_restore_failed=False)
    )
    await send_notification(session, Channel.DEVICE_REQUESTS, device_id)


async def _create_handover(session: AsyncSession, link: DeviceLink, address: str) -> None:
    handover = Handover(work_order_id=link.work_order_id, device_id=link.device_id)
    _start_attempt(handover, address)
    session.add(handover)
    if link.unlinked_at is not None:
        await finish_handover(session, handover, HandoverErrorCode.DEVICE_RELINKED)


def _start_attempt(handover: Handover, address: str) -> None:
    handover.address = address
    handover.requested_at = get_current_time()
    handover.deadline_at = handover.requested_at + HANDOVER_TIMEOUT
    handover.sent_at = None
    handover.finished_at = None
    handover.error_code = None
