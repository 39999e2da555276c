"""What a phone or the admin site sends to change an order."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator

from firstfix.orders.models import FailureReason, NoteKind
from firstfix.schemas import LongText, RequiredText, Schema, ShortText, Timestamp

MAX_ATTACHMENT_COUNT = 200
MAX_DEVICE_COUNT = 50
MAX_STEP_VALUE_COUNT = 100
MAX_INTEGER = 2**31 - 1

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class WorkOrderPayload(Schema):
    """The header, without `number`, which the server assigns."""

    vehicle_id: UUID
    company_id: UUID
    carrier_id: UUID | None = None
    template_id: UUID
    assignee_id: UUID
    scheduled_at: Timestamp | None = None
    site_address: LongText | None = None
    instructions: LongText | None = None


class ExternalRefPayload(Schema):
    external_ref: RequiredText | None


class FollowUpPayload(Schema):
    assignee_id: UUID
    scheduled_at: Timestamp | None


class InterventionPayload(Schema):
    started_at: Timestamp
    pinned_template_id: UUID
    vehicle_id: UUID = Field(description="The order's vehicle as the phone knew it at the start.")


class OrderChildPayload(Schema):
    work_order_id: UUID


class StepResultPayload(OrderChildPayload):
    step_id: RequiredText
    values: dict[RequiredText, LongText | StrictBool | None] = Field(
        max_length=MAX_STEP_VALUE_COUNT, description="The changed values, by requirement id."
    )
    completed_at: Timestamp | None = None


class OrderNotePayload(OrderChildPayload):
    kind: NoteKind
    device_id: UUID | None = None
    text: LongText
    created_at: Timestamp


class AttachmentPayload(OrderChildPayload):
    kind: Literal["photo", "document", "manual", "signature"]
    file_name: RequiredText
    mime: RequiredText
    size_bytes: int = Field(ge=0, le=MAX_INTEGER)
    sha256: str = Field(pattern=r"^[0-9a-f]{64}$")
    step_id: ShortText | None = None
    requirement_id: ShortText | None = None
    library_document_id: UUID | None = None
    created_at: Timestamp

    @model_validator(mode="after")
    def check_library_document_kind(self) -> Self:
        if self.library_document_id is not None and self.kind in ("photo", "signature"):
            raise ValueError(f"an attachment of kind {self.kind} cannot have a libraryDocumentId")
        return self


class IgnitionReadingPayload(Schema):
    """Voltages on the tracker's ignition wire, measured with a multimeter."""

    key_off_volts: float = Field(ge=0, le=1)
    key_on_volts: float = Field(ge=10, le=30)


class SignOffPayload(Schema):
    """The customer's acceptance at the vehicle, given before diagnostics have passed."""

    signed_at: Timestamp
    latitude: Latitude | None
    longitude: Longitude | None
    accuracy_meters: float | None
    customer_contact_name: ShortText
    customer_contact_phone: ShortText | None
    signature_media_id: UUID | None
    unsigned_reason: LongText | None
    ignition_reading: IgnitionReadingPayload | None
    device_link_ids: list[UUID] = Field(
        max_length=MAX_DEVICE_COUNT, description="The links that ignitionReading is valid for."
    )


class CompletionPayload(Schema):
    """The completion and the evidence that the phone relied on."""

    completed_at: Timestamp
    completed_lat: Latitude | None = None
    completed_lng: Longitude | None = None
    completed_accuracy_meters: float | None = None
    customer_contact_name: ShortText
    customer_contact_phone: ShortText | None = None
    signature_media_id: UUID | None = None
    unsigned_reason: LongText | None = None
    failure_reason: FailureReason | None = Field(
        default=None, description="Ends the order as not completed. No completion rule applies."
    )
    failure_note: LongText | None = None
    pinned_template_id: UUID
    vehicle_id: UUID = Field(description="The order's vehicle as the phone knew it at the end.")
    device_link_ids: list[UUID] = Field(max_length=MAX_DEVICE_COUNT)
    diagnostic_run_ids: list[UUID] = Field(max_length=MAX_DEVICE_COUNT)
    attachment_ids: list[UUID] = Field(max_length=MAX_ATTACHMENT_COUNT)
    non_local_attachment_ids: list[UUID] = Field(
        default_factory=list,
        max_length=MAX_ATTACHMENT_COUNT,
        description="Named files that this phone cannot upload, so the server does not await them.",
    )
