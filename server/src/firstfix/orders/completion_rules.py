"""The completion rules, without I/O. The app applies the same rules, from `rule-cases.json`."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from firstfix.auth.models import UserRole
from firstfix.commands.models import CommandKind
from firstfix.devices.firmware import is_firmware_sufficient
from firstfix.orders.requirements import StepValue, is_requirement_met
from firstfix.templates.schemas import REMOVING_TYPES, StepSchema, WorkOrderType

DIAGNOSTICS_VALIDITY = timedelta(minutes=30)


@dataclass(frozen=True)
class DeviceEvidence:
    device_id: UUID
    device_link_id: UUID
    firmware: str | None
    has_firmware_override: bool


@dataclass(frozen=True)
class RunEvidence:
    device_id: UUID
    device_link_id: UUID
    ran_at: datetime
    passed: bool
    calibrated_at: datetime | None = None


@dataclass(frozen=True)
class CalibrationEvidence:
    device_id: UUID
    calibrated_at: datetime


@dataclass(frozen=True)
class CommandEvidence:
    device_id: UUID
    kind: CommandKind
    changes_apn: bool
    finished_at: datetime | None


@dataclass(frozen=True)
class CompletionEvidence:
    work_order_type: WorkOrderType
    completed_at: datetime
    min_firmware: str
    steps: list[StepSchema]
    values_by_step_id: dict[str, dict[str, StepValue]]
    # Pairs of step id and requirement id.
    photo_targets: set[tuple[str | None, str | None]]
    devices: list[DeviceEvidence]
    has_removal: bool
    diagnostic_runs: list[RunEvidence]
    commands: list[CommandEvidence]
    sensor_calibrations: list[CalibrationEvidence]
    customer_contact_name: str
    has_signature: bool
    unsigned_reason: str


@dataclass(frozen=True)
class CompletionBlocker:
    code: str
    # The id of the step or device that the blocker is about.
    subject_id: str | UUID | None = None

    def __str__(self) -> str:
        return f"{self.code} ({self.subject_id})" if self.subject_id else self.code


def get_visible_steps(steps: list[StepSchema], role: UserRole) -> list[StepSchema]:
    return [step for step in steps if role == UserRole.TECHNICIAN or step.self_install_visible]


def find_completion_blockers(evidence: CompletionEvidence) -> Iterator[CompletionBlocker]:
    for step in evidence.steps:
        if not _is_step_valid(step, evidence):
            yield CompletionBlocker("step_incomplete", step.id)
    yield from _find_device_blockers(evidence)
    if not evidence.customer_contact_name.strip():
        yield CompletionBlocker("contact_name_missing")
    if not evidence.has_signature and not evidence.unsigned_reason.strip():
        yield CompletionBlocker("signature_missing")


def _find_device_blockers(evidence: CompletionEvidence) -> Iterator[CompletionBlocker]:
    if evidence.work_order_type in REMOVING_TYPES and not evidence.has_removal:
        yield CompletionBlocker("removal_missing")
    if evidence.work_order_type != "removal" and not evidence.devices:
        yield CompletionBlocker("device_missing")
    for device in evidence.devices:
        if code := _get_diagnostics_blocker_code(device, evidence):
            yield CompletionBlocker(code, device.device_id)
        has_firmware = is_firmware_sufficient(device.firmware, evidence.min_firmware)
        if not has_firmware and not device.has_firmware_override:
            yield CompletionBlocker("firmware_too_old", device.device_id)


def _is_step_valid(step: StepSchema, evidence: CompletionEvidence) -> bool:
    values = evidence.values_by_step_id.get(step.id, {})
    return all(
        is_requirement_met(
            requirement,
            values.get(requirement.id),
            has_photo=(step.id, requirement.id) in evidence.photo_targets,
        )
        for requirement in step.requirements
    )


def _get_diagnostics_blocker_code(
    device: DeviceEvidence, evidence: CompletionEvidence
) -> str | None:
    runs = [run for run in evidence.diagnostic_runs if run.device_id == device.device_id]
    if not runs:
        return "diagnostics_missing"
    latest_run = max(runs, key=lambda run: run.ran_at)
    if not latest_run.passed:
        return "diagnostics_failed"
    is_relinked = latest_run.device_link_id != device.device_link_id
    is_recalibrated = _has_unapplied_calibration(latest_run, evidence)
    if is_relinked or is_recalibrated or _is_reconfigured_after(latest_run, evidence):
        return "diagnostics_stale"
    if evidence.completed_at - latest_run.ran_at >= DIAGNOSTICS_VALIDITY:
        return "diagnostics_expired"
    return None


def _is_reconfigured_after(run: RunEvidence, evidence: CompletionEvidence) -> bool:
    # A failed command counts too, because a wrong APN keeps the tracker from responding.
    return any(
        command.device_id == run.device_id
        and (command.kind == CommandKind.CALIBRATE or command.changes_apn)
        and command.finished_at is not None
        and run.ran_at < command.finished_at <= evidence.completed_at
        for command in evidence.commands
    )


def _has_unapplied_calibration(run: RunEvidence, evidence: CompletionEvidence) -> bool:
    # A phone dates a calibration, so it cannot be compared with `ran_at`, the server's time.
    return any(
        calibration.device_id == run.device_id
        and (run.calibrated_at is None or calibration.calibrated_at > run.calibrated_at)
        for calibration in evidence.sensor_calibrations
    )
