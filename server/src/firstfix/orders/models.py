from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import Computed, ForeignKey, Index, Sequence, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.auth.models import AdminUser, User
from firstfix.clock import get_current_time
from firstfix.companies.models import Company
from firstfix.database import Base, declare_reference
from firstfix.templates.models import GuideTemplate
from firstfix.vehicles.models import Vehicle

ORDER_NUMBER_SEQUENCE = Sequence("work_order_numbers", start=1001, metadata=Base.metadata)


class OrderProgress(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"


class OrderStatus(StrEnum):
    """An order's state as the admin site shows it."""

    OPEN = "open"
    IN_PROGRESS = "in_progress"
    AWAITING_DIAGNOSTICS = "awaiting_diagnostics"
    COMPLETED = "completed"
    NOT_COMPLETED = "not_completed"
    CANCELLED = "cancelled"


class FailureReason(StrEnum):
    VEHICLE_ABSENT = "vehicle_absent"
    NO_KEYS = "no_keys"
    CUSTOMER_REFUSED = "customer_refused"
    MISSING_PART = "missing_part"
    FAULTY_DEVICE = "faulty_device"
    NO_COVERAGE = "no_coverage"
    UNSAFE = "unsafe"
    OTHER = "other"


# An offline phone can finish a cancelled order, so the outcome comes first.
_STATUS_EXPRESSION = (
    "CASE WHEN failure_reason IS NOT NULL THEN 'not_completed'"
    " WHEN progress = 'completed' THEN 'completed'"
    " WHEN cancelled_at IS NOT NULL THEN 'cancelled'"
    " WHEN sign_off IS NOT NULL THEN 'awaiting_diagnostics'"
    " ELSE progress END"
)


class WorkOrder(Base):
    __tablename__ = "work_orders"
    __table_args__ = (
        Index("ix_work_orders_list", "listed_at", "number", postgresql_include=["id"]),
        Index(
            "ix_work_orders_status_list", "status", "listed_at", "number", postgresql_include=["id"]
        ),
        Index(
            "ix_work_orders_unfinished",
            "scheduled_at",
            postgresql_where=text("completed_at IS NULL AND cancelled_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The customer's own reference, by which a repeated import finds the order.
    external_ref: Mapped[str | None] = mapped_column(unique=True)

    # `version` increases only when a field of this group, the header, changes.
    version: Mapped[int] = mapped_column(default=1)
    number: Mapped[str] = mapped_column(unique=True)
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"), index=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    carrier_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"), index=True)
    template_id: Mapped[UUID] = mapped_column(ForeignKey("guide_templates.id"))
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    scheduled_at: Mapped[datetime | None]
    site_address: Mapped[str | None]
    instructions: Mapped[str | None]

    progress: Mapped[OrderProgress] = mapped_column(default=OrderProgress.OPEN)
    started_at: Mapped[datetime | None]
    pinned_template_id: Mapped[UUID | None] = mapped_column(ForeignKey("guide_templates.id"))
    cancelled_at: Mapped[datetime | None]
    # A SignOffPayload, if the customer signed before diagnostics had passed.
    sign_off: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))

    completed_at: Mapped[datetime | None]
    completed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    completed_lat: Mapped[float | None]
    completed_lng: Mapped[float | None]
    completed_accuracy_meters: Mapped[float | None]
    customer_contact_name: Mapped[str | None]
    customer_contact_phone: Mapped[str | None]
    signature_media_id: Mapped[UUID | None]
    unsigned_reason: Mapped[str | None]
    # A visit that could not be completed ends its order too, with progress `completed`.
    failure_reason: Mapped[FailureReason | None]
    failure_note: Mapped[str | None]
    synced_at: Mapped[datetime | None]

    follow_up_id: Mapped[UUID | None] = mapped_column(ForeignKey("work_orders.id"))
    reviewed_at: Mapped[datetime | None]
    reviewed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("admin_users.id"))

    status: Mapped[OrderStatus] = mapped_column(Computed(_STATUS_EXPRESSION, persisted=True))
    # The time by which the admin site's lists sort and filter.
    listed_at: Mapped[datetime] = mapped_column(
        Computed("coalesce(completed_at, scheduled_at, started_at, created_at)", persisted=True)
    )

    vehicle: Mapped[Vehicle] = declare_reference()
    company: Mapped[Company] = declare_reference(company_id)
    carrier: Mapped[Company | None] = declare_reference(carrier_id)
    template: Mapped[GuideTemplate] = declare_reference(template_id)
    pinned_template: Mapped[GuideTemplate | None] = declare_reference(pinned_template_id)
    assignee: Mapped[User] = declare_reference(assignee_id)
    completed_by: Mapped[User | None] = declare_reference(completed_by_id)
    reviewed_by: Mapped[AdminUser | None] = declare_reference()
    review_flags: Mapped[list["ReviewFlag"]] = declare_reference()

    @property
    def is_completed(self) -> bool:
        return self.progress == OrderProgress.COMPLETED


class OrderAssignment(Base):
    """A current or former assignee. A former one can still deliver work that was done offline."""

    __tablename__ = "order_assignments"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"), primary_key=True)


class StepResult(Base):
    __tablename__ = "step_results"
    __table_args__ = (UniqueConstraint("work_order_id", "step_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"))
    step_id: Mapped[str]
    values: Mapped[dict[str, str | bool | None]] = mapped_column(JSONB)
    completed_at: Mapped[datetime | None]


class NoteKind(StrEnum):
    FREE = "free"
    RELINK = "relink"
    FIRMWARE_OVERRIDE = "firmware_override"


class OrderNote(Base):
    __tablename__ = "order_notes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"), index=True)
    kind: Mapped[NoteKind]
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


class AttachmentKind(StrEnum):
    PHOTO = "photo"
    DOCUMENT = "document"
    MANUAL = "manual"
    SIGNATURE = "signature"
    REPORT = "report"


DOCUMENT_KINDS = (AttachmentKind.DOCUMENT, AttachmentKind.MANUAL)


class Attachment(Base):
    """A file's metadata. `remote_key` is null until the file is in the media store."""

    __tablename__ = "attachments"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"), index=True)
    kind: Mapped[AttachmentKind]
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    remote_key: Mapped[str | None] = mapped_column(index=True)
    step_id: Mapped[str | None]
    requirement_id: Mapped[str | None]
    library_document_id: Mapped[UUID | None] = mapped_column(ForeignKey("library_documents.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


class ReviewFlagKind(StrEnum):
    REASSIGNED = "reassigned"
    CANCELLED = "cancelled"
    VEHICLE_CHANGED = "vehicle_changed"
    TEMPLATE_CHANGED = "template_changed"
    LINK_CONFLICT = "link_conflict"
    DEVICE_FROM_OTHER_COMPANY = "device_from_other_company"
    EVIDENCE_CHANGED = "evidence_changed"
    DIAGNOSTICS_LOST = "diagnostics_lost"
    WORK_AFTER_COMPLETION = "work_after_completion"
    CLOCK_MISMATCH = "clock_mismatch"
    FIRMWARE_OVERRIDE = "firmware_override"
    NO_LOCATION = "no_location"
    UNSIGNED = "unsigned"
    HANDOVER_FAILED = "handover_failed"
    NOT_COMPLETED = "not_completed"
    DIAGNOSTICS_DEFERRED = "diagnostics_deferred"


class ReviewFlag(Base):
    __tablename__ = "review_flags"
    __table_args__ = (
        UniqueConstraint("work_order_id", "kind"),
        Index(
            "ix_review_flags_unresolved",
            "work_order_id",
            postgresql_where=text("resolved_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"))
    kind: Mapped[ReviewFlagKind]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    resolved_at: Mapped[datetime | None]
