"""Loads orders in batches, so that an export holds neither them all nor a connection."""

from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from firstfix.database import SessionFactory
from firstfix.devices.models import Device, DeviceLink
from firstfix.orders.models import Attachment, WorkOrder
from firstfix.references import match_ids
from firstfix.removals.models import DeviceRemoval
from firstfix.reports.models import Report
from firstfix.templates.models import GuideTemplate

BATCH_SIZE = 500


@dataclass
class ExportedOrder:
    order: WorkOrder
    devices: list[Device] = field(default_factory=list)
    removed_devices: list[Device] = field(default_factory=list)
    report: Report | None = None

    @property
    def template(self) -> GuideTemplate:
        return self.order.pinned_template or self.order.template


async def list_order_ids(session: AsyncSession, query: Select[WorkOrder]) -> Sequence[UUID]:
    id_query = query.with_only_columns(WorkOrder.id).order_by(WorkOrder.listed_at, WorkOrder.number)
    return (await session.scalars(id_query)).all()


async def read_order_batches(
    session_factory: SessionFactory, order_ids: Sequence[UUID]
) -> AsyncIterator[list[ExportedOrder]]:
    for start_index in range(0, len(order_ids), BATCH_SIZE):
        async with session_factory() as session:
            batch = await load_orders(session, order_ids[start_index : start_index + BATCH_SIZE])
        yield batch


async def load_orders(session: AsyncSession, order_ids: Sequence[UUID]) -> list[ExportedOrder]:
    shared_references = (
        *(WorkOrder.company, WorkOrder.carrier, WorkOrder.template, WorkOrder.pinned_template),
        *(WorkOrder.assignee, WorkOrder.completed_by),
    )
    orders = await session.scalars(
        select(WorkOrder)
        .where(match_ids(WorkOrder.id, order_ids))
        .options(joinedload(WorkOrder.vehicle), joinedload(WorkOrder.review_flags))
        .options(*map(selectinload, shared_references))
    )
    items_by_id = {order.id: ExportedOrder(order) for order in orders.unique()}
    for order_id, device in await session.execute(
        select(DeviceLink.work_order_id, Device)
        .join(Device)
        .where(match_ids(DeviceLink.work_order_id, order_ids))
        .order_by(DeviceLink.linked_at)
    ):
        items_by_id[order_id].devices.append(device)
    for order_id, device in await session.execute(
        select(DeviceRemoval.work_order_id, Device)
        .join(Device)
        .where(match_ids(DeviceRemoval.work_order_id, order_ids))
    ):
        item = items_by_id[order_id]
        item.devices = [linked for linked in item.devices if linked.id != device.id]
        item.removed_devices.append(device)
    for order_id, report in await session.execute(
        select(Attachment.work_order_id, Report)
        .join(Report)
        .where(match_ids(Attachment.work_order_id, order_ids))
    ):
        items_by_id[order_id].report = report
    return [items_by_id[order_id] for order_id in order_ids]
