"""Selects, from the server's records, the evidence that a completion names."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import UserRole
from firstfix.commands.models import ConfigCommand
from firstfix.devices.firmware import parse_firmware_version
from firstfix.devices.models import Device
from firstfix.diagnostics.schemas import DiagnosticRunSchema
from firstfix.orders.completion_rules import (
    CalibrationEvidence,
    CommandEvidence,
    CompletionEvidence,
    DeviceEvidence,
    RunEvidence,
    get_visible_steps,
)
from firstfix.orders.models import AttachmentKind, NoteKind
from firstfix.orders.payloads import CompletionPayload
from firstfix.orders.schemas import WorkOrderAggregateSchema
from firstfix.templates.schemas import GuideTemplateSchema


def get_uploaded_ids(order: WorkOrderAggregateSchema) -> set[UUID]:
    return {attachment.id for attachment in order.attachments if attachment.remote_key}


async def collect_evidence(
    session: AsyncSession,
    order: WorkOrderAggregateSchema,
    payload: CompletionPayload,
    template: GuideTemplateSchema,
    role: UserRole,
) -> CompletionEvidence:
    runs = [run for run in order.diagnostic_runs if run.id in payload.diagnostic_run_ids]
    commands = await session.scalars(select(ConfigCommand).filter_by(work_order_id=order.id))
    return CompletionEvidence(
        work_order_type=template.work_order_type,
        completed_at=payload.completed_at,
        min_firmware=template.min_firmware,
        steps=get_visible_steps(template.steps, role),
        values_by_step_id={result.step_id: result.values for result in order.step_results},
        photo_targets={
            (attachment.step_id, attachment.requirement_id)
            for attachment in order.attachments
            if attachment.kind == AttachmentKind.PHOTO and attachment.id in payload.attachment_ids
        },
        devices=await _collect_devices(session, order, payload, runs),
        has_removal=bool(order.device_removals),
        diagnostic_runs=[
            RunEvidence(
                run.device_id, run.device_link_id, run.ran_at, run.passed, run.calibrated_at
            )
            for run in runs
        ],
        commands=[
            CommandEvidence(
                command.device_id, command.kind, command.changes_apn, command.finished_at
            )
            for command in commands
        ],
        # A later calibration comes from another phone.
        sensor_calibrations=[
            CalibrationEvidence(calibration.device_id, calibration.calibrated_at)
            for calibration in order.sensor_calibrations
            if calibration.calibrated_at <= payload.completed_at
        ],
        customer_contact_name=payload.customer_contact_name,
        has_signature=any(
            attachment.id == payload.signature_media_id
            for attachment in order.attachments
            if attachment.kind == AttachmentKind.SIGNATURE and attachment.remote_key
        ),
        unsigned_reason=payload.unsigned_reason or "",
    )


async def _collect_devices(
    session: AsyncSession,
    order: WorkOrderAggregateSchema,
    payload: CompletionPayload,
    runs: list[DiagnosticRunSchema],
) -> list[DeviceEvidence]:
    # A run still proves a link that another phone has removed since.
    device_ids_by_link_id = {run.device_link_id: run.device_id for run in runs}
    device_ids_by_link_id |= {link.id: link.device_id for link in order.device_links}
    overridden_device_ids = {
        note.device_id
        for note in order.notes
        if note.kind == NoteKind.FIRMWARE_OVERRIDE and note.text.strip()
    }

    devices = []
    for link_id, device_id in device_ids_by_link_id.items():
        if link_id not in payload.device_link_ids:
            continue
        device = await session.get_one(Device, device_id)
        # The phone saw one of these versions, and cannot know of a later downgrade.
        versions = [device.firmware, *(run.firmware for run in runs if run.device_id == device_id)]
        firmware = max(versions, key=parse_firmware_version)
        devices.append(
            DeviceEvidence(device_id, link_id, firmware, device_id in overridden_device_ids)
        )
    return devices
