"""Loads what the customer's copy prints. Internal inputs are removed here and nowhere else."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.commands.models import ConfigCommand
from firstfix.companies.models import Company
from firstfix.devices.models import Device, DeviceLink
from firstfix.diagnostics.models import DiagnosticRun
from firstfix.diagnostics.schemas import DiagnosticRunSchema
from firstfix.orders.completion_rules import get_visible_steps
from firstfix.orders.models import Attachment, AttachmentKind, OrderNote, StepResult, WorkOrder
from firstfix.reports.models import INSTALLER_PROFILE_ID, InstallerProfile
from firstfix.templates.models import GuideTemplate
from firstfix.templates.schemas import GuideTemplateSchema, StepSchema
from firstfix.vehicles.models import Vehicle

RecordT = TypeVar("RecordT", Attachment, ConfigCommand, OrderNote)

_DOCUMENT_KINDS = (AttachmentKind.DOCUMENT, AttachmentKind.MANUAL)


@dataclass(frozen=True)
class InstalledDevice:
    device: Device
    run: DiagnosticRunSchema | None

    @property
    def passed(self) -> bool:
        return self.run is not None and self.run.passed


@dataclass(frozen=True)
class CaptionedPhoto:
    attachment: Attachment
    caption: str


@dataclass(frozen=True)
class ReportData:
    verification_code: str
    installer_name: str | None
    time_zone: ZoneInfo
    order: WorkOrder
    customer: Company
    carrier: Company | None
    vehicle: Vehicle
    completed_by: User
    template: GuideTemplateSchema
    has_omitted_inputs: bool
    devices: list[InstalledDevice]
    commands: Sequence[ConfigCommand]
    step_results: dict[str, StepResult]
    notes: Sequence[OrderNote]
    signature: Attachment | None
    photos: list[CaptionedPhoto]
    documents: list[Attachment]


async def load_report_data(
    session: AsyncSession, order: WorkOrder, verification_code: str
) -> ReportData:
    profile = await session.get(InstallerProfile, INSTALLER_PROFILE_ID)
    completed_by = await session.get_one(User, order.completed_by_id)
    template = GuideTemplateSchema.model_validate(
        await session.get_one(GuideTemplate, order.pinned_template_id)
    )
    visible_steps = get_visible_steps(template.steps, completed_by.role)
    template.steps = [_remove_internal_inputs(step) for step in visible_steps]
    step_results = await session.scalars(select(StepResult).filter_by(work_order_id=order.id))
    attachments = await _list_order_records(session, Attachment, order.id)
    return ReportData(
        verification_code=verification_code,
        installer_name=profile.company_name if profile else None,
        time_zone=ZoneInfo(profile.time_zone if profile else "UTC"),
        order=order,
        customer=await session.get_one(Company, order.company_id),
        carrier=await session.get_one(Company, order.carrier_id) if order.carrier_id else None,
        vehicle=await session.get_one(Vehicle, order.vehicle_id),
        completed_by=completed_by,
        template=template,
        has_omitted_inputs=template.steps != visible_steps,
        devices=await _list_installed_devices(session, order),
        commands=await _list_order_records(session, ConfigCommand, order.id),
        step_results={result.step_id: result for result in step_results},
        notes=await _list_order_records(session, OrderNote, order.id),
        signature=next((item for item in attachments if item.id == order.signature_media_id), None),
        photos=_list_captioned_photos(template, attachments),
        documents=[item for item in attachments if item.kind in _DOCUMENT_KINDS],
    )


async def _list_order_records(
    session: AsyncSession, model: type[RecordT], order_id: UUID
) -> Sequence[RecordT]:
    query = select(model).filter_by(work_order_id=order_id).order_by(model.created_at, model.id)
    return (await session.scalars(query)).all()


async def _list_installed_devices(session: AsyncSession, order: WorkOrder) -> list[InstalledDevice]:
    links = await session.execute(
        select(DeviceLink.id, Device)
        .join(Device, Device.id == DeviceLink.device_id)
        .where(DeviceLink.work_order_id == order.id)
        .order_by(DeviceLink.linked_at)
    )
    # A link's last run before the completion sorts last, and so remains in the dictionary.
    runs = await session.scalars(
        select(DiagnosticRun)
        .filter_by(work_order_id=order.id)
        .order_by(DiagnosticRun.ran_at <= order.completed_at, DiagnosticRun.ran_at)
    )
    runs_by_link_id = {run.device_link_id: DiagnosticRunSchema.model_validate(run) for run in runs}
    return [InstalledDevice(device, runs_by_link_id.get(link_id)) for link_id, device in links]


def _remove_internal_inputs(step: StepSchema) -> StepSchema:
    requirements = [requirement for requirement in step.requirements if not requirement.internal]
    return step.model_copy(update={"requirements": requirements})


def _list_captioned_photos(
    template: GuideTemplateSchema, attachments: Sequence[Attachment]
) -> list[CaptionedPhoto]:
    """List photos in the guide's order. One whose requirement is not in `template` is omitted."""
    captions: dict[str | None, str] = {
        requirement.id: requirement.label
        for step in template.steps
        for requirement in step.requirements
    }
    captions[None] = "Additional photo"
    return [
        CaptionedPhoto(attachment, caption)
        for requirement_id, caption in captions.items()
        for attachment in attachments
        if attachment.kind == AttachmentKind.PHOTO and attachment.requirement_id == requirement_id
    ]
