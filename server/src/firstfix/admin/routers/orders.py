from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import select

from firstfix.admin.context import AdminDatabaseSession
from firstfix.admin.history import load_recent_history
from firstfix.admin.pages import load_record, render_page
from firstfix.admin.views.fields import load_choices
from firstfix.admin.views.order_form import select_assignee_names
from firstfix.audit.models import AuditEvent
from firstfix.commands.models import ConfigCommand
from firstfix.commands.template_settings import get_order_template
from firstfix.devices.firmware import is_firmware_sufficient
from firstfix.devices.models import Device
from firstfix.documents.models import LibraryDocument
from firstfix.orders.aggregates import load_aggregates
from firstfix.orders.models import DOCUMENT_KINDS, Attachment, WorkOrder
from firstfix.orders.schemas import WorkOrderAggregateSchema
from firstfix.reports.models import Report

router = APIRouter(prefix="/orders")


@router.get("/{order_id}")
async def show_order(request: Request, session: AdminDatabaseSession, order_id: UUID) -> Response:
    order = await load_record(session, WorkOrder, order_id)
    [evidence] = await load_aggregates(session, [order])
    commands = await session.scalars(
        select(ConfigCommand).filter_by(work_order_id=order.id).order_by(ConfigCommand.created_at)
    )
    devices = await session.scalars(select(Device).where(Device.id.in_(_get_device_ids(evidence))))
    manuals = await session.scalars(
        select(LibraryDocument).filter_by(is_active=True).order_by(LibraryDocument.title)
    )
    documents = await session.scalars(
        select(Attachment)
        .where(Attachment.work_order_id == order.id, Attachment.kind.in_(DOCUMENT_KINDS))
        .order_by(Attachment.created_at)
    )
    return await render_page(
        request,
        "orders/detail.html",
        order=order,
        evidence=evidence,
        guide=await get_order_template(session, order),
        commands=commands.all(),
        devices_by_id={device.id: device for device in devices},
        documents=documents.all(),
        manuals=manuals.all(),
        report=await session.scalar(
            select(Report).join(Attachment).filter_by(work_order_id=order.id)
        ),
        follow_up=await session.scalar(select(WorkOrder).filter_by(id=order.follow_up_id)),
        assignees=await load_choices(session, select_assignee_names())
        if order.failure_reason
        else [],
        history=await load_recent_history(session, AuditEvent.work_order_id == order.id),
        is_firmware_sufficient=is_firmware_sufficient,
    )


def _get_device_ids(evidence: WorkOrderAggregateSchema) -> set[UUID]:
    return {
        *(link.device_id for link in evidence.device_links),
        *(removal.device_id for removal in evidence.device_removals),
        *(run.device_id for run in evidence.diagnostic_runs),
        *(command.root.device_id for command in evidence.commands),
    }
