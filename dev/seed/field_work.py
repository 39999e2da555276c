"""Follows an order's guide through the service functions that a phone's push would call."""

from datetime import timedelta
from uuid import uuid4

from attachments import attach_image, attach_manual
from definitions import WorkDefinition, load_test_data
from intervention import Intervention
from photos import draw_photo
from signature import draw_signature
from tracker_records import add_diagnostic_run, add_template_settings_command, confirm_handovers

from firstfix.companies.models import Company
from firstfix.devices.links import link_device
from firstfix.devices.schemas import DeviceLinkPayload
from firstfix.documents.models import LibraryDocument
from firstfix.orders.completion import complete_order
from firstfix.orders.evidence import merge_step_result, save_note
from firstfix.orders.intervention import start_intervention
from firstfix.orders.models import NoteKind
from firstfix.orders.payloads import (
    CompletionPayload,
    InterventionPayload,
    OrderNotePayload,
    StepResultPayload,
)
from firstfix.templates.schemas import StepSchema


async def perform_work(
    intervention: Intervention, work: WorkDefinition, manual: LibraryDocument
) -> None:
    order, template = intervention.order, intervention.template
    payload = InterventionPayload(
        started_at=intervention.current_time,
        pinned_template_id=template.id,
        vehicle_id=order.vehicle_id,
    )
    await start_intervention(intervention.session, intervention.user, order.id, payload)
    if intervention.device.model in manual.device_models:
        await attach_manual(intervention, manual)

    step_duration = timedelta(minutes=template.estimated_minutes) / len(template.steps)
    for step in template.steps[: work.step_count]:
        intervention.current_time += step_duration
        await _perform_step(intervention, step)

    if work.note:
        await _add_note(intervention, NoteKind.FREE, work.note)
    if work.firmware_override:
        await _add_note(intervention, NoteKind.FIRMWARE_OVERRIDE, work.firmware_override)
    if work.step_count is None:
        await _complete_intervention(intervention)


async def _perform_step(intervention: Intervention, step: StepSchema) -> None:
    if step.action == "link_device":
        await _link_device(intervention)
    if step.action == "test_device":
        add_template_settings_command(intervention)
        add_diagnostic_run(intervention)

    values: dict[str, str | bool | None] = {}
    for requirement in step.requirements:
        if requirement.type == "photo":
            photo = draw_photo(requirement.id, intervention)
            await attach_image(intervention, "photo", photo, step.id, requirement.id)
        elif requirement.id in intervention.values:
            values[requirement.id] = intervention.values[requirement.id]
    payload = StepResultPayload(
        work_order_id=intervention.order.id,
        step_id=step.id,
        values=values,
        completed_at=intervention.current_time,
    )
    await merge_step_result(intervention.session, intervention.user, uuid4(), payload)


async def _link_device(intervention: Intervention) -> None:
    payload = DeviceLinkPayload(
        work_order_id=intervention.order.id,
        device_id=intervention.device.id,
        linked_at=intervention.current_time,
        previous_vehicle_id=None,
    )
    await link_device(intervention.session, intervention.user, intervention.device_link_id, payload)


async def _add_note(intervention: Intervention, kind: NoteKind, text: str) -> None:
    payload = OrderNotePayload(
        work_order_id=intervention.order.id,
        kind=kind,
        device_id=None if kind == NoteKind.FREE else intervention.device.id,
        text=text,
        created_at=intervention.current_time,
    )
    await save_note(intervention.session, intervention.user, uuid4(), payload)


async def _complete_intervention(intervention: Intervention) -> None:
    company = await intervention.session.get_one(Company, intervention.order.company_id)
    signature = draw_signature(company.contact_name)
    signature_id = await attach_image(intervention, "signature", signature)
    location = load_test_data().location
    payload = CompletionPayload(
        completed_at=intervention.current_time + timedelta(minutes=2),
        completed_lat=location.latitude,
        completed_lng=location.longitude,
        completed_accuracy_meters=location.accuracy_meters,
        customer_contact_name=company.contact_name,
        customer_contact_phone=company.contact_phone,
        signature_media_id=signature_id,
        pinned_template_id=intervention.template.id,
        vehicle_id=intervention.order.vehicle_id,
        device_link_ids=[intervention.device_link_id],
        diagnostic_run_ids=[intervention.diagnostic_run_id],
        attachment_ids=intervention.attachment_ids,
    )
    await complete_order(intervention.session, intervention.user, intervention.order.id, payload)
    await confirm_handovers(intervention, payload.completed_at)
