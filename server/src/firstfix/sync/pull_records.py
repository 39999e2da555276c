"""Loads the records of a pull page."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.documents.models import LibraryDocument
from firstfix.mountings.service import list_mountings
from firstfix.orders.access import select_visible_orders
from firstfix.orders.aggregates import load_aggregates
from firstfix.orders.models import WorkOrder
from firstfix.orders.schemas import WorkOrderAggregateSchema
from firstfix.references import load_rows
from firstfix.sync.models import SyncEntity, Tombstone, TombstoneEntity
from firstfix.sync.pull_references import load_references
from firstfix.sync.pull_schemas import TombstoneSchema
from firstfix.sync.streams import ChangeBatch, IdsByEntity
from firstfix.templates.models import GuideTemplate
from firstfix.templates.schemas import GuideTemplateSchema


async def load_page_records(
    session: AsyncSession, user: User, order_batch: ChangeBatch, reference_batch: ChangeBatch
) -> dict[str, object]:
    """Return the records of PullPageSchema. Orders bring the records that they refer to."""
    ids = order_batch.ids_by_entity | reference_batch.ids_by_entity
    orders, tombstones = await _load_orders(session, user, ids[SyncEntity.WORK_ORDER])
    for order in orders:
        _add_referenced_ids(ids, order)
    template_rows = await load_rows(session, GuideTemplate, ids[SyncEntity.TEMPLATE])
    templates = [GuideTemplateSchema.model_validate(row) for row in template_rows]
    if user.is_self_installer:
        _remove_technician_steps(orders, templates)
    documents = await load_rows(session, LibraryDocument, ids[SyncEntity.LIBRARY_DOCUMENT])
    tombstones += [
        TombstoneSchema(entity=TombstoneEntity.LIBRARY_DOCUMENT, entity_id=document["id"])
        for document in documents
        if not document["is_active"]
    ]
    return {
        "work_orders": orders,
        "tombstones": tombstones,
        "mountings": await list_mountings(session, user, {order.vehicle_id for order in orders}),
        "templates": templates,
        "library_documents": [document for document in documents if document["is_active"]],
        **await load_references(session, ids, reference_batch),
    }


async def _load_orders(
    session: AsyncSession, user: User, order_ids: set[UUID]
) -> tuple[list[WorkOrderAggregateSchema], list[TombstoneSchema]]:
    if not order_ids:
        return [], []
    orders = await session.scalars(select_visible_orders(user).where(WorkOrder.id.in_(order_ids)))
    aggregates = await load_aggregates(session, orders.all())
    visible_ids = {aggregate.id for aggregate in aggregates}
    # A former assignee needs these too, to drop the upload of a deleted attachment.
    deleted_children = await session.scalars(
        select(Tombstone).where(Tombstone.work_order_id.in_(order_ids))
    )
    tombstones = [TombstoneSchema.model_validate(child) for child in deleted_children]
    tombstones += [
        TombstoneSchema(entity=TombstoneEntity.WORK_ORDER, entity_id=order_id)
        for order_id in order_ids - visible_ids
    ]
    return aggregates, tombstones


def _add_referenced_ids(ids: IdsByEntity, order: WorkOrderAggregateSchema) -> None:
    ids[SyncEntity.VEHICLE].add(order.vehicle_id)
    ids[SyncEntity.COMPANY].update(filter(None, (order.company_id, order.carrier_id)))
    ids[SyncEntity.TEMPLATE].update(filter(None, (order.template_id, order.pinned_template_id)))
    ids[SyncEntity.DEVICE].update(link.device_id for link in order.device_links)
    ids[SyncEntity.DEVICE].update(removal.device_id for removal in order.device_removals)


def _remove_technician_steps(
    orders: list[WorkOrderAggregateSchema], templates: list[GuideTemplateSchema]
) -> None:
    """Also remove what a technician entered in them before an order was reassigned."""
    step_ids_by_template_id = {template.id: template.technician_step_ids for template in templates}
    for order in orders:
        step_ids = step_ids_by_template_id[order.pinned_template_id or order.template_id]
        order.step_results = [item for item in order.step_results if item.step_id not in step_ids]
        order.attachments = [item for item in order.attachments if item.step_id not in step_ids]
    for template in templates:
        template.steps = [step for step in template.steps if step.self_install_visible]
