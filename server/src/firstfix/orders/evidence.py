"""Step results, notes and attachments. On a completed order they can be added but not changed."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.commands.template_settings import get_order_template
from firstfix.devices.models import Device
from firstfix.documents.models import LibraryDocument
from firstfix.errors import InvalidRequestError
from firstfix.orders.children import find_new_child_ids, is_new_child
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
from firstfix.references import check_reference, get_referenced_record, match_ids


async def merge_step_result(
    session: AsyncSession, user: User, result_id: UUID, payload: StepResultPayload
) -> StepResult:
    """Results are keyed by order and step, so the returned id can differ from `result_id`."""
    [result] = await merge_step_results(
        session, user, payload.work_order_id, [(result_id, payload)]
    )
    return result


async def merge_step_results(
    session: AsyncSession,
    user: User,
    order_id: UUID,
    edits: Sequence[tuple[UUID, StepResultPayload]],
) -> list[StepResult]:
    """Each edit has a result's id and a payload for `order_id`."""
    order = await lock_order_for_work(session, user, order_id)
    has_pushed_id = match_ids(StepResult.id, (result_id for result_id, _ in edits))
    query = select(StepResult).where((StepResult.work_order_id == order.id) | has_pushed_id)
    matches = (await session.scalars(query)).all()
    used_ids = {match.id for match in matches}
    results_by_step_id = {
        match.step_id: match for match in matches if match.work_order_id == order.id
    }

    for result_id, payload in edits:
        await _check_step_access(session, user, order, payload.step_id)
        if result := results_by_step_id.get(payload.step_id):
            # Otherwise, two edits of one step would share an audit event.
            await session.flush()
            _merge_values(order, result, payload)
        else:
            result = StepResult(
                id=uuid4() if result_id in used_ids else result_id, **payload.model_dump()
            )
            session.add(result)
            used_ids.add(result.id)
            results_by_step_id[result.step_id] = result
    return [results_by_step_id[payload.step_id] for _, payload in edits]


def _merge_values(order: WorkOrder, result: StepResult, payload: StepResultPayload) -> None:
    if order.is_completed:
        result.values = payload.values | result.values
    else:
        result.values = result.values | payload.values
        result.completed_at = payload.completed_at or result.completed_at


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
    await add_attachments(session, user, payload.work_order_id, [(attachment_id, payload)])


async def add_attachments(
    session: AsyncSession,
    user: User,
    order_id: UUID,
    additions: Sequence[tuple[UUID, AttachmentPayload]],
) -> None:
    """Each addition has an attachment's id and a payload for `order_id`."""
    order = await lock_order_for_work(session, user, order_id)
    new_ids = await find_new_child_ids(session, order, Attachment, set(dict(additions)))
    attachments = []
    for attachment_id, payload in additions:
        if attachment_id in new_ids:
            new_ids.remove(attachment_id)
            await _check_step_access(session, user, order, payload.step_id)
            attachments.append(await _build_attachment(session, user, attachment_id, payload))
    if attachments:
        await check_attachment_count(session, order, len(attachments))
        session.add_all(attachments)


async def _build_attachment(
    session: AsyncSession, user: User, attachment_id: UUID, payload: AttachmentPayload
) -> Attachment:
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
    return attachment


async def _check_step_access(
    session: AsyncSession, user: User, order: WorkOrder, step_id: str | None
) -> None:
    if not user.is_self_installer:
        return
    template = await get_order_template(session, order)
    if step_id in template.technician_step_ids:
        require_technician(user, f"fill in step {step_id}")


async def check_attachment_count(
    session: AsyncSession, order: WorkOrder, new_count: int = 1
) -> None:
    result = await session.execute(select(func.count()).where(Attachment.work_order_id == order.id))
    if result.scalar_one() + new_count > MAX_ATTACHMENT_COUNT:
        raise InvalidRequestError(
            f"work order {order.id} has reached MAX_ATTACHMENT_COUNT {MAX_ATTACHMENT_COUNT}"
        )
