"""Loads everything that either copy prints."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.calibrations.service import list_calibrations
from firstfix.commands.models import ConfigCommand
from firstfix.companies.models import Company
from firstfix.devices.models import Device, DeviceLink
from firstfix.diagnostics.models import DiagnosticRun
from firstfix.diagnostics.schemas import DiagnosticRunSchema
from firstfix.orders.completion_rules import DIAGNOSTICS_VALIDITY, get_visible_steps
from firstfix.orders.models import (
    DOCUMENT_KINDS,
    Attachment,
    AttachmentKind,
    OrderNote,
    ReviewFlag,
    StepResult,
    WorkOrder,
)
from firstfix.removals.models import DeviceRemoval
from firstfix.reports.data import (
    ArchiveRecord,
    CaptionedPhoto,
    InstalledDevice,
    RemovedDevice,
    ReportData,
)
from firstfix.reports.installer_profile import get_time_zone
from firstfix.reports.models import INSTALLER_PROFILE_ID, InstallerProfile
from firstfix.templates.models import GuideTemplate
from firstfix.templates.schemas import GuideTemplateSchema, StepSchema
from firstfix.vehicles.models import Vehicle

RecordT = TypeVar("RecordT", Attachment, ConfigCommand, OrderNote, ReviewFlag)


async def load_report_data(
    session: AsyncSession, order: WorkOrder, verification_code: str
) -> ReportData:
    profile = await session.get(InstallerProfile, INSTALLER_PROFILE_ID)
    completed_by = await session.get_one(User, order.completed_by_id)
    template = GuideTemplateSchema.model_validate(
        await session.get_one(GuideTemplate, order.pinned_template_id)
    )
    results = (await session.scalars(select(StepResult).filter_by(work_order_id=order.id))).all()
    attachments = await _list_order_records(session, Attachment, order.id)
    steps = _list_performed_steps(order, template, completed_by, [*results, *attachments])
    runs = await _list_runs(session, order)
    removed_devices = await _list_removed_devices(session, order)
    removed_ids = {removed.device.id for removed in removed_devices}
    linked_devices = await _list_installed_devices(session, order, runs)
    return ReportData(
        verification_code=verification_code,
        installer=profile,
        time_zone=await get_time_zone(session),
        order=order,
        customer=await session.get_one(Company, order.company_id),
        carrier=await session.get_one(Company, order.carrier_id) if order.carrier_id else None,
        vehicle=await session.get_one(Vehicle, order.vehicle_id),
        completed_by=completed_by,
        work_order_type=template.work_order_type,
        template_name=template.name,
        template_revision=template.revision,
        steps=steps,
        completed_step_ids={result.step_id for result in results if result.completed_at},
        values=_collect_values(steps, results),
        devices=[item for item in linked_devices if item.device.id not in removed_ids],
        removed_devices=removed_devices,
        commands=await _list_order_records(session, ConfigCommand, order.id),
        notes=await _list_order_records(session, OrderNote, order.id),
        signature=next((item for item in attachments if item.id == order.signature_media_id), None),
        photos=_list_captioned_photos(steps, attachments),
        documents=[item for item in attachments if item.kind in DOCUMENT_KINDS],
        archive_record=ArchiveRecord(
            review_flags=await _list_order_records(session, ReviewFlag, order.id),
            runs=sorted(runs, key=lambda run: run.ran_at),
        ),
    )


async def _list_order_records(
    session: AsyncSession, model: type[RecordT], order_id: UUID
) -> Sequence[RecordT]:
    query = select(model).filter_by(work_order_id=order_id).order_by(model.created_at, model.id)
    return (await session.scalars(query)).all()


async def _list_runs(session: AsyncSession, order: WorkOrder) -> list[DiagnosticRunSchema]:
    """A link's last run before the completion comes after all its other runs."""
    runs = await session.scalars(
        select(DiagnosticRun)
        .filter_by(work_order_id=order.id)
        .order_by(DiagnosticRun.ran_at <= order.completed_at, DiagnosticRun.ran_at)
    )
    return [DiagnosticRunSchema.model_validate(run) for run in runs]


async def _list_installed_devices(
    session: AsyncSession, order: WorkOrder, runs: list[DiagnosticRunSchema]
) -> list[InstalledDevice]:
    links = await session.execute(
        select(DeviceLink, Device)
        .join(Device, Device.id == DeviceLink.device_id)
        .where(DeviceLink.work_order_id == order.id)
        .order_by(DeviceLink.linked_at)
    )
    runs_by_link_id = {run.device_link_id: run for run in runs}
    return [
        InstalledDevice(
            device, runs_by_link_id.get(link.id), await list_calibrations(session, link)
        )
        for link, device in links
        if _is_link_installed(order, link, runs_by_link_id.get(link.id))
    ]


def _is_link_installed(order: WorkOrder, link: DeviceLink, run: DiagnosticRunSchema | None) -> bool:
    """A link that another order ended first counts only if the completion can have relied on it."""
    completed_at = order.completed_at
    if link.unlinked_at is None or completed_at is None or link.unlinked_at > completed_at:
        return True
    return run is not None and run.passed and completed_at - run.ran_at < DIAGNOSTICS_VALIDITY


async def _list_removed_devices(session: AsyncSession, order: WorkOrder) -> list[RemovedDevice]:
    rows = await session.execute(
        select(Device, DeviceRemoval.disposition)
        .join(DeviceRemoval)
        .where(DeviceRemoval.work_order_id == order.id)
        .order_by(DeviceRemoval.removed_at)
    )
    return [RemovedDevice(device, disposition) for device, disposition in rows]


def _list_performed_steps(
    order: WorkOrder,
    template: GuideTemplateSchema,
    completed_by: User,
    evidence: Sequence[StepResult | Attachment],
) -> list[StepSchema]:
    # A technician can do some steps before the order is reassigned to a self-installer.
    step_ids = {item.step_id for item in evidence}
    if order.failure_reason is None:
        step_ids.update(step.id for step in get_visible_steps(template.steps, completed_by.role))
    return [step for step in template.steps if step.id in step_ids]


def _collect_values(
    steps: list[StepSchema], results: Sequence[StepResult]
) -> dict[str, str | bool | None]:
    values_by_step_id = {result.step_id: result.values for result in results}
    return {
        requirement.id: values_by_step_id.get(step.id, {}).get(requirement.id)
        for step in steps
        for requirement in step.requirements
    }


def _list_captioned_photos(
    steps: list[StepSchema], attachments: Sequence[Attachment]
) -> list[CaptionedPhoto]:
    """List photos in the guide's order. One for another guide's requirement could be internal."""
    captions: dict[str | None, str] = {
        requirement.id: requirement.label for step in steps for requirement in step.requirements
    }
    captions[None] = "Additional photo"
    return [
        CaptionedPhoto(attachment, caption)
        for requirement_id, caption in captions.items()
        for attachment in attachments
        if attachment.kind == AttachmentKind.PHOTO and attachment.requirement_id == requirement_id
    ]
