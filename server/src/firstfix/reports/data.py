"""The input of the report's layout."""

from collections.abc import Sequence
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from firstfix.auth.models import User
from firstfix.calibrations.schemas import SensorCalibrationSchema
from firstfix.commands.models import ConfigCommand
from firstfix.companies.models import Company
from firstfix.devices.models import Device
from firstfix.diagnostics.schemas import DiagnosticRunSchema
from firstfix.orders.models import Attachment, OrderNote, ReviewFlag, WorkOrder
from firstfix.removals.models import Disposition
from firstfix.reports.labels import WORK_ORDER_TYPE_LABELS
from firstfix.reports.models import InstallerProfile
from firstfix.templates.schemas import StepSchema, WorkOrderType
from firstfix.vehicles.models import Vehicle


@dataclass(frozen=True)
class InstalledDevice:
    device: Device
    run: DiagnosticRunSchema | None
    calibrations: list[SensorCalibrationSchema]

    @property
    def passed(self) -> bool:
        return self.run is not None and self.run.passed


@dataclass(frozen=True)
class RemovedDevice:
    device: Device
    disposition: Disposition


@dataclass(frozen=True)
class CaptionedPhoto:
    attachment: Attachment
    caption: str


@dataclass(frozen=True)
class ArchiveRecord:
    review_flags: Sequence[ReviewFlag]
    runs: list[DiagnosticRunSchema]


@dataclass(frozen=True)
class ReportData:
    verification_code: str
    installer: InstallerProfile | None
    time_zone: ZoneInfo
    order: WorkOrder
    customer: Company
    carrier: Company | None
    vehicle: Vehicle
    completed_by: User
    work_order_type: WorkOrderType
    template_name: str
    template_revision: int
    steps: list[StepSchema]
    completed_step_ids: set[str]
    # By requirement id.
    values: dict[str, str | bool | None]
    devices: list[InstalledDevice]
    removed_devices: list[RemovedDevice]
    commands: Sequence[ConfigCommand]
    notes: Sequence[OrderNote]
    signature: Attachment | None
    photos: list[CaptionedPhoto]
    documents: list[Attachment]
    archive_record: ArchiveRecord | None
    has_omitted_inputs: bool = False

    @property
    def type_label(self) -> str:
        return (
            "Visit" if self.order.failure_reason else WORK_ORDER_TYPE_LABELS[self.work_order_type]
        )

    @property
    def title(self) -> str:
        return "Visit report" if self.order.failure_reason else f"{self.type_label} certificate"

    @property
    def is_archive_copy(self) -> bool:
        return self.archive_record is not None

    @property
    def applicable_notes(self) -> list[OrderNote]:
        """The notes without those about a tracker that was removed from the order."""
        device_ids = {None, *(installed.device.id for installed in self.devices)}
        return [note for note in self.notes if note.device_id in device_ids]
