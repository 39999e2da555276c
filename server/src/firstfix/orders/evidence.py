"""Step results, notes and attachments. On a completed order they can be added but not changed."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.commands.kit_settings import get_order_template
from firstfix.devices.models import Device
from firstfix.documents.models import LibraryDocument
from firstfix.errors import InvalidRequestError
from firstfix.orders.children import is_new_child
from firstfix.orders.intervention import lock_order_for_work
from firstfix.orders.models import (
    Attachment,
    AttachmentKind,
    NoteKind,
    OrderNote,
    StepResult,
    WorkOrder,
)
from firstfix.orders.payloads import (
    MAX_ATTACHMENT_COUNT,
    AttachmentPayload,
    OrderNotePayload,
    StepResultPayload,
)
from firstfix.references import check_reference, get_referenced_record

# A push runs these for each item, and building one takes about as long as executing it.
_IS_SAME_STEP = (StepResult.work_order_id == bindparam("order_id")) & (
    StepResult.step_id == bindparam("step_id")
)
_SELECT_STEP_RESULTS = select(StepResult, _IS_SAME_STEP).where(
    _IS_SAME_STEP | (StepResult.id == bindparam("result_id"))
)
_COUNT_ATTACHMENTS = select(func.count()).where(Attachment.work_order_id == bindparam("order_id"))


async def merge_step_result(
    session: AsyncSession, user: User, result_id: UUID, payload: StepResultPayload
) -> StepResult:
    """Results are keyed by order and step, so the returned id can differ from `result_id`."""
    order = await lock_order_for_work(session, user, payload.work_order_id)
    await _check_step_access(session, user, order, payload.step_id)

    parameters = {"order_id": order.id, "step_id": payload.step_id, "result_id": result_id}
    matches = (await session.execute(_SELECT_STEP_RESULTS, parameters)).all()
    result = next((match for match, is_same_step in matches if is_same_step), None)
    if result is None:
        is_id_taken = bool(matches)
        result = StepResult(id=uuid4() if is_id_taken else result_id, **payload.model_dump())
        session.add(result)
    elif order.is_completed:
        result.values = payload.values | result.values
    else:
        result.values = result.values | payload.values
        result.completed_at = payload.completed_at or result.completed_at
    return result


async def save_note(
    session: AsyncSession, user: User, note_id: UUID, payload: OrderNotePayload
) -> None:
    order = await lock_order_for_work(session, user, payload.work_order_id)
    if payload.kind == NoteKind.FIRMWARE_OVERRIDE:
        require_technician(user, "override the minimum firmware")
    if await is_new_child(session, order, OrderNote, note_id):
        await check_reference(session, Device, payload.device_id)
        session.add(OrderNote(id=note_id, created_by_id=user.id, **payload.model_dump()))


async def add_attachment(
    session: AsyncSession, user: User, attachment_id: UUID, payload: AttachmentPayload
) -> None:
    """Store the metadata, which never changes afterwards. The file follows by POST /media."""
    order = await lock_order_for_work(session, user, payload.work_order_id)
    if not await is_new_child(session, order, Attachment, attachment_id):
        return
    await _check_step_access(session, user, order, payload.step_id)
    await check_attachment_count(session, order)

    attachment = Attachment(
        id=attachment_id,
        kind=AttachmentKind(payload.kind),
        created_by_id=user.id,
        **payload.model_dump(exclude={"kind"}),
    )
    if payload.library_document_id is not None:
        require_technician(user, "attach a library document")
        document = await get_referenced_record(
            session, LibraryDocument, payload.library_document_id
        )
        attachment.remote_key = document.remote_key
        attachment.mime = document.mime
        attachment.size_bytes = document.size_bytes
        attachment.sha256 = document.sha256
    session.add(attachment)


async def _check_step_access(
    session: AsyncSession, user: User, order: WorkOrder, step_id: str | None
) -> None:
    if not user.is_self_installer:
        return
    template = await get_order_template(session, order)
    if step_id in template.technician_step_ids:
        require_technician(user, f"fill in step {step_id}")


async def check_attachment_count(session: AsyncSession, order: WorkOrder) -> None:
    result = await session.execute(_COUNT_ATTACHMENTS, {"order_id": order.id})
    if result.scalar_one() >= MAX_ATTACHMENT_COUNT:
        raise InvalidRequestError(
            f"work order {order.id} has reached MAX_ATTACHMENT_COUNT {MAX_ATTACHMENT_COUNT}"
        )
