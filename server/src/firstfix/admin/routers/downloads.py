"""Downloads of attachments, reports and manuals."""

from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select

from firstfix.admin.context import AdminDatabaseSession, CurrentAdmin
from firstfix.admin.pages import load_record
from firstfix.documents.models import LibraryDocument
from firstfix.errors import NotFoundError
from firstfix.media.files import IMAGE_KINDS
from firstfix.media.print_images import load_print_image
from firstfix.media.responses import FILE_HEADERS, build_download_response, stream_download
from firstfix.media.storage import MediaStoreDependency
from firstfix.orders.models import Attachment
from firstfix.reports.models import Report
from firstfix.reports.service import render_report

router = APIRouter()


@router.get("/attachments/{attachment_id}")
async def download_attachment(
    session: AdminDatabaseSession, media_store: MediaStoreDependency, attachment_id: UUID
) -> Response:
    attachment = await load_record(session, Attachment, attachment_id)
    response = await build_download_response(media_store, attachment)
    if attachment.kind in IMAGE_KINDS:
        del response.headers["Content-Disposition"]
    return response


@router.get("/attachments/{attachment_id}/preview")
async def download_preview(
    session: AdminDatabaseSession, media_store: MediaStoreDependency, attachment_id: UUID
) -> Response:
    attachment = await load_record(session, Attachment, attachment_id)
    content = None
    if attachment.remote_key and attachment.kind in IMAGE_KINDS:
        content = await load_print_image(media_store, attachment.remote_key, attachment.kind)
    if content is None:
        raise NotFoundError(f"attachment {attachment.id} has no readable image")
    return Response(content, media_type="image/jpeg", headers=FILE_HEADERS)


@router.get("/manuals/{document_id}")
async def download_manual(
    session: AdminDatabaseSession, media_store: MediaStoreDependency, document_id: UUID
) -> Response:
    document = await load_record(session, LibraryDocument, document_id)
    return await build_download_response(media_store, document)


@router.get("/orders/{order_id}/report")
async def download_customer_copy(admin: CurrentAdmin, order_id: UUID) -> Response:
    customer_copy = await render_report(admin.session_factory, admin.media_store, order_id)
    return await build_download_response(admin.media_store, customer_copy)


@router.get("/orders/{order_id}/archive-report")
async def download_archive_copy(
    session: AdminDatabaseSession, admin: CurrentAdmin, order_id: UUID
) -> Response:
    customer_copy = await render_report(admin.session_factory, admin.media_store, order_id)
    reports = await session.scalars(select(Report).filter_by(customer_copy_id=customer_copy.id))
    file_name = customer_copy.file_name.replace(".pdf", " (archive copy).pdf")
    return await stream_download(
        admin.media_store, reports.one().archive_copy_key, file_name, customer_copy.mime
    )
