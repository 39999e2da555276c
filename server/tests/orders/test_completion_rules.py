from datetime import datetime

import pytest
from pydantic.alias_generators import to_snake

from firstfix.orders.completion_rules import (
    CalibrationEvidence,
    CommandEvidence,
    CompletionBlocker,
    CompletionEvidence,
    DeviceEvidence,
    RunEvidence,
    find_completion_blockers,
    get_visible_steps,
)
from firstfix.orders.requirements import parse_number_input
from firstfix.templates.schemas import StepSchema
from tests.factories import build_requirement, build_step
from tests.rule_cases import RULE_CASES


def parse_fields(record):
    return {
        to_snake(name): datetime.fromisoformat(value) if value and name.endswith("At") else value
        for name, value in record.items()
    }


def parse_step(step):
    requirements = [
        build_requirement(rule["id"], rule["type"], **rule) for rule in step["requirements"]
    ]
    return StepSchema.model_validate(
        build_step(step["id"], *requirements, self_install_visible=step["selfInstallVisible"])
    )


def build_evidence(overrides):
    base = RULE_CASES["completion"]["base"]
    case = base | overrides
    values = base["values"] | overrides.get("values", {})
    return CompletionEvidence(
        work_order_type=case["workOrderType"],
        has_removal=case["hasRemoval"],
        completed_at=datetime.fromisoformat(case["completedAt"]),
        min_firmware=case["minFirmware"],
        steps=get_visible_steps([parse_step(step) for step in case["steps"]], case["role"]),
        values_by_step_id={step["id"]: values for step in case["steps"]},
        photo_targets={(photo["stepId"], photo["requirementId"]) for photo in case["photos"]},
        devices=[DeviceEvidence(**parse_fields(device)) for device in case["devices"]],
        diagnostic_runs=[RunEvidence(**parse_fields(run)) for run in case["diagnosticRuns"]],
        commands=[
            CommandEvidence(
                fields["device_id"], fields["kind"], fields["changes_apn"], fields["finished_at"]
            )
            for fields in map(parse_fields, case["commands"])
        ],
        sensor_calibrations=[
            CalibrationEvidence(**parse_fields(item)) for item in case.get("sensorCalibrations", [])
        ],
        customer_contact_name=case["customerContactName"] or "",
        has_signature=case["hasSignature"],
        unsigned_reason=case["unsignedReason"] or "",
    )


@pytest.mark.parametrize("case", RULE_CASES["completion"]["cases"], ids=lambda case: case["name"])
def test_finds_completion_blockers(case):
    expected_blockers = [
        CompletionBlocker(blocker["code"], blocker.get("stepId") or blocker.get("deviceId"))
        for blocker in case["expected"]
    ]

    assert list(find_completion_blockers(build_evidence(case["overrides"]))) == expected_blockers


@pytest.mark.parametrize("case", RULE_CASES["numbers"], ids=str)
def test_parses_a_number_input(case):
    assert parse_number_input(case["input"]) == case["expected"]
