from io import BytesIO
from typing import Literal
from uuid import UUID, uuid4

from intervention import Intervention

from firstfix.documents.models import LibraryDocument
from firstfix.media.files import read_file_metadata
from firstfix.media.service import get_writable_attachment, store_attachment_file
from firstfix.orders.evidence import add_attachment
from firstfix.orders.payloads import AttachmentPayload


async def attach_image(
    intervention: Intervention,
    kind: Literal["photo", "signature"],
    content: bytes,
    step_id: str | None = None,
    requirement_id: str | None = None,
) -> UUID:
    file = BytesIO(content)
    metadata = read_file_metadata(file)
    payload = AttachmentPayload(
        work_order_id=intervention.order.id,
        kind=kind,
        file_name=f"{requirement_id or kind}.{metadata.extension}",
        mime=metadata.mime,
        size_bytes=metadata.size_bytes,
        sha256=metadata.sha256,
        step_id=step_id,
        requirement_id=requirement_id,
        created_at=intervention.current_time,
    )
    attachment_id = await _add_metadata(intervention, payload)
    attachment = await get_writable_attachment(
        intervention.session, intervention.user, attachment_id
    )
    await store_attachment_file(intervention.session, intervention.media_store, attachment, file)
    return attachment_id


async def attach_manual(intervention: Intervention, manual: LibraryDocument) -> None:
    payload = AttachmentPayload(
        work_order_id=intervention.order.id,
        kind="manual",
        file_name=manual.file_name,
        mime=manual.mime,
        size_bytes=manual.size_bytes,
        sha256=manual.sha256,
        library_document_id=manual.id,
        created_at=intervention.current_time,
    )
    await _add_metadata(intervention, payload)


async def _add_metadata(intervention: Intervention, payload: AttachmentPayload) -> UUID:
    attachment_id = uuid4()
    await add_attachment(intervention.session, intervention.user, attachment_id, payload)
    intervention.attachment_ids.append(attachment_id)
    return attachment_id
