"""Selects the review flags of an accepted completion."""

from datetime import timedelta

from firstfix.clock import get_current_time
from firstfix.media.limits import MAX_PHOTO_COUNT
from firstfix.orders.completion_evidence import get_uploaded_ids
from firstfix.orders.completion_rules import CompletionEvidence
from firstfix.orders.models import AttachmentKind, ReviewFlagKind, WorkOrder
from firstfix.orders.payloads import CompletionPayload
from firstfix.orders.schemas import WorkOrderAggregateSchema
from firstfix.templates.schemas import GuideTemplateSchema

# A phone's clock drifts between the pull that measures its offset and the completion.
CLOCK_DRIFT_TOLERANCE = timedelta(seconds=5)


def get_visit_flag_kinds(
    order: WorkOrder, payload: CompletionPayload, evidence: CompletionEvidence
) -> list[ReviewFlagKind]:
    completed_at = evidence.completed_at
    ran_at = max((run.ran_at for run in evidence.diagnostic_runs), default=completed_at)
    latest_time = get_current_time() + CLOCK_DRIFT_TOLERANCE
    conditions = {
        ReviewFlagKind.CLOCK_MISMATCH: not ran_at <= completed_at <= latest_time,
        ReviewFlagKind.NO_LOCATION: None in (order.completed_lat, order.completed_lng),
        ReviewFlagKind.VEHICLE_CHANGED: payload.vehicle_id != order.vehicle_id,
    }
    return [kind for kind, applies in conditions.items() if applies]


def get_evidence_flag_kinds(
    aggregate: WorkOrderAggregateSchema,
    payload: CompletionPayload,
    evidence: CompletionEvidence,
    template: GuideTemplateSchema,
) -> list[ReviewFlagKind]:
    conditions = {
        ReviewFlagKind.DIAGNOSTICS_DEFERRED: aggregate.sign_off is not None,
        ReviewFlagKind.UNSIGNED: not evidence.has_signature,
        ReviewFlagKind.FIRMWARE_OVERRIDE: any(
            device.has_firmware_override for device in evidence.devices
        ),
        ReviewFlagKind.TEMPLATE_CHANGED: _has_missing_check(aggregate, payload, template),
        ReviewFlagKind.EVIDENCE_CHANGED: _has_evidence_changed(aggregate, payload),
    }
    return [kind for kind, applies in conditions.items() if applies]


def _has_missing_check(
    aggregate: WorkOrderAggregateSchema, payload: CompletionPayload, template: GuideTemplateSchema
) -> bool:
    """A run from before a template change can lack the sensors and inputs of `template`."""
    expected_names = {*(band.sensor for band in template.sensor_ranges), *template.input_tests}
    return any(
        not expected_names.issubset(check.name for check in run.checks)
        for run in aggregate.diagnostic_runs
        if run.id in payload.diagnostic_run_ids
    )


def _has_evidence_changed(aggregate: WorkOrderAggregateSchema, payload: CompletionPayload) -> bool:
    link_ids = {link.id for link in aggregate.device_links}
    latest_runs = {run.device_link_id: run for run in aggregate.diagnostic_runs}.values()
    photo_count = sum(item.kind == AttachmentKind.PHOTO for item in aggregate.attachments)
    return (
        link_ids != set(payload.device_link_ids)
        or link_ids != set((aggregate.sign_off or payload).device_link_ids)
        or photo_count > MAX_PHOTO_COUNT
        or not get_uploaded_ids(aggregate).issuperset(payload.attachment_ids)
        or any(not run.passed for run in latest_runs if run.device_link_id in link_ids)
    )
