"""The POST routes of the order page."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response, UploadFile
from pydantic import NaiveDatetime

from firstfix.admin.context import AdminDatabaseSession, CurrentAdmin
from firstfix.admin.pages import load_record, redirect_with_message
from firstfix.handovers import service as handovers
from firstfix.handovers.models import Handover
from firstfix.media.storage import MediaStoreDependency
from firstfix.orders import admin_records, service
from firstfix.orders.follow_up import create_follow_up
from firstfix.orders.payloads import FollowUpPayload
from firstfix.orders.review_flags import mark_order_reviewed
from firstfix.schemas import RequiredText

router = APIRouter()


@router.post("/orders/{order_id}/cancel")
async def cancel_order(request: Request, session: AdminDatabaseSession, order_id: UUID) -> Response:
    await service.cancel_order(session, order_id)
    return _confirm_action(request, order_id, "Order cancelled.")


@router.post("/orders/{order_id}/review")
async def review_order(
    request: Request,
    session: AdminDatabaseSession,
    admin: CurrentAdmin,
    order_id: UUID,
    flag_ids: Annotated[list[UUID], Form(default_factory=list)],
) -> Response:
    await mark_order_reviewed(session, order_id, admin.user, flag_ids)
    return _confirm_action(request, order_id, "Marked as reviewed.")


@router.post("/orders/{order_id}/follow-up")
async def create_follow_up_order(
    request: Request,
    session: AdminDatabaseSession,
    admin: CurrentAdmin,
    order_id: UUID,
    assignee_id: Annotated[UUID, Form()],
    flag_ids: Annotated[list[UUID], Form(default_factory=list)],
    scheduled_at: Annotated[NaiveDatetime | None, Form()] = None,
) -> Response:
    scheduled_at = scheduled_at and scheduled_at.replace(tzinfo=admin.time_zone)
    payload = FollowUpPayload(assignee_id=assignee_id, scheduled_at=scheduled_at)
    follow_up = await create_follow_up(session, order_id, payload)
    await mark_order_reviewed(session, order_id, admin.user, flag_ids)
    return _confirm_action(request, follow_up.id, "Follow-up order created.")


@router.post("/orders/{order_id}/documents")
async def attach_document(
    request: Request,
    session: AdminDatabaseSession,
    media_store: MediaStoreDependency,
    order_id: UUID,
    file: UploadFile,
) -> Response:
    file_name = (file.filename or "Document").replace("\0", "")
    await admin_records.attach_document(session, media_store, order_id, file.file, file_name)
    return _confirm_action(request, order_id, "Document attached.")


@router.post("/orders/{order_id}/manuals")
async def attach_manual(
    request: Request,
    session: AdminDatabaseSession,
    order_id: UUID,
    document_id: Annotated[UUID, Form()],
) -> Response:
    await admin_records.attach_manual(session, order_id, document_id)
    return _confirm_action(request, order_id, "Manual attached.")


@router.post("/orders/{order_id}/documents/{attachment_id}/remove")
async def remove_document(
    request: Request, session: AdminDatabaseSession, order_id: UUID, attachment_id: UUID
) -> Response:
    await admin_records.remove_document(session, order_id, attachment_id)
    return _confirm_action(request, order_id, "Document removed.")


@router.post("/orders/{order_id}/links/{link_id}/remove")
async def unlink_device(
    request: Request, session: AdminDatabaseSession, order_id: UUID, link_id: UUID
) -> Response:
    await admin_records.unlink_device(session, order_id, link_id)
    return _confirm_action(request, order_id, "Tracker unlinked.")


@router.post("/orders/{order_id}/firmware-overrides/{device_id}")
async def override_firmware(
    request: Request,
    session: AdminDatabaseSession,
    order_id: UUID,
    device_id: UUID,
    reason: Annotated[RequiredText, Form()],
) -> Response:
    await admin_records.add_firmware_override(session, order_id, device_id, reason)
    return _confirm_action(request, order_id, "Firmware accepted for this order.")


@router.post("/handovers/{handover_id}/retry")
async def retry_handover(
    request: Request, session: AdminDatabaseSession, handover_id: UUID
) -> Response:
    handover = await load_record(session, Handover, handover_id)
    await handovers.retry_handover(session, handover)
    return _confirm_action(request, handover.work_order_id, "Handover requested again.")


def _confirm_action(request: Request, order_id: UUID, message: str) -> Response:
    return redirect_with_message(request, f"/admin/orders/{order_id}", message)
