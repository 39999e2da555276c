from datetime import datetime
from uuid import UUID

from firstfix.calibrations.schemas import SensorCalibrationSchema
from firstfix.commands.schemas import ConfigCommandSchema
from firstfix.devices.schemas import DeviceLinkSchema
from firstfix.diagnostics.schemas import DiagnosticRunSchema
from firstfix.handovers.schemas import HandoverSchema
from firstfix.orders.models import (
    AttachmentKind,
    FailureReason,
    NoteKind,
    OrderProgress,
    ReviewFlagKind,
)
from firstfix.orders.payloads import SignOffPayload
from firstfix.removals.schemas import DeviceRemovalSchema
from firstfix.schemas import Schema


class StepResultSchema(Schema):
    id: UUID
    work_order_id: UUID
    step_id: str
    values: dict[str, str | bool | None]
    completed_at: datetime | None


class OrderNoteSchema(Schema):
    id: UUID
    work_order_id: UUID
    kind: NoteKind
    device_id: UUID | None
    text: str
    created_at: datetime


class AttachmentSchema(Schema):
    id: UUID
    work_order_id: UUID
    kind: AttachmentKind
    file_name: str
    mime: str
    size_bytes: int
    sha256: str
    remote_key: str | None
    step_id: str | None
    requirement_id: str | None
    library_document_id: UUID | None
    created_at: datetime


class ReviewFlagSchema(Schema):
    id: UUID
    work_order_id: UUID
    kind: ReviewFlagKind
    created_at: datetime


class WorkOrderHeaderSchema(Schema):
    """The fields for which the server wins a conflict, and their version."""

    version: int
    number: str
    vehicle_id: UUID
    company_id: UUID
    carrier_id: UUID | None
    template_id: UUID
    assignee_id: UUID
    scheduled_at: datetime | None
    site_address: str | None
    instructions: str | None


class WorkOrderSchema(WorkOrderHeaderSchema):
    id: UUID
    created_at: datetime
    progress: OrderProgress
    started_at: datetime | None
    pinned_template_id: UUID | None
    cancelled_at: datetime | None
    sign_off: SignOffPayload | None
    completed_at: datetime | None
    completed_by_id: UUID | None
    completed_lat: float | None
    completed_lng: float | None
    completed_accuracy_meters: float | None
    customer_contact_name: str | None
    customer_contact_phone: str | None
    signature_media_id: UUID | None
    unsigned_reason: str | None
    failure_reason: FailureReason | None
    failure_note: str | None
    synced_at: datetime | None


class WorkOrderAggregateSchema(WorkOrderSchema):
    device_links: list[DeviceLinkSchema]
    device_removals: list[DeviceRemovalSchema]
    step_results: list[StepResultSchema]
    notes: list[OrderNoteSchema]
    attachments: list[AttachmentSchema]
    commands: list[ConfigCommandSchema]
    diagnostic_runs: list[DiagnosticRunSchema]
    sensor_calibrations: list[SensorCalibrationSchema]
    handovers: list[HandoverSchema]
    review_flags: list[ReviewFlagSchema]
