"""Inserts commands and runs as rows, because their services need a connected tracker."""

from datetime import datetime, timedelta
from uuid import uuid4

from definitions import load_test_data
from intervention import Intervention
from sqlalchemy import update

from firstfix.commands.models import CommandKind, ConfigCommand, DeviceState
from firstfix.commands.parameters import DeviceParametersSchema
from firstfix.commands.schemas import DeviceStateSchema
from firstfix.commands.template_settings import build_template_settings
from firstfix.diagnostics.checks import evaluate_checks
from firstfix.diagnostics.input_checks import evaluate_input
from firstfix.diagnostics.models import DiagnosticRun
from firstfix.diagnostics.schemas import DeviceStatusSchema
from firstfix.handovers.models import Handover
from firstfix.input_tests.models import InputTest
from firstfix.input_tests.states import EXPECTED_STATES
from firstfix.templates.schemas import InputName


def add_template_settings_command(intervention: Intervention) -> None:
    sent_at = intervention.current_time - timedelta(minutes=1)
    intervention.session.add(
        ConfigCommand(
            id=uuid4(),
            work_order_id=intervention.order.id,
            device_id=intervention.device.id,
            kind=CommandKind.APPLY_TEMPLATE_SETTINGS,
            payload=build_template_settings(intervention.template).model_dump(by_alias=True),
            created_at=sent_at,
            deadline_at=sent_at + timedelta(minutes=2),
            responded_at=sent_at + timedelta(seconds=3),
        )
    )
    parameters = intervention.template.recommended_parameters.model_dump(by_alias=True)
    intervention.session.add(
        DeviceState(device_id=intervention.device.id, last_seen_at=sent_at, parameters=parameters)
    )


async def confirm_handovers(intervention: Intervention, requested_at: datetime) -> None:
    await intervention.session.execute(
        update(Handover)
        .filter_by(work_order_id=intervention.order.id)
        .values(requested_at=requested_at, finished_at=requested_at + timedelta(seconds=3))
    )


def add_diagnostic_run(intervention: Intervention) -> None:
    ran_at = intervention.current_time
    location = load_test_data().location
    status = DeviceStatusSchema(
        timestamp=ran_at - timedelta(seconds=4),
        latitude=location.latitude,
        longitude=location.longitude,
        satellite_count=11,
        hdop=0.9,
        signal_level=4,
        max_signal_level=5,
        sleep_mode=0,
        readings={
            "supply_voltage": float(intervention.values["supply-voltage"]),
            "battery_voltage": 4.02,
        },
    )
    state = DeviceStateSchema(
        connection="online",
        last_seen_at=status.timestamp,
        firmware=intervention.device.firmware,
        parameters=DeviceParametersSchema(),
    )
    checks = evaluate_checks(status, state, intervention.template.sensor_ranges, ran_at)
    for input_name in intervention.template.input_tests:
        test = _add_passed_input_test(intervention, input_name)
        checks.append(evaluate_input(input_name, test, has_report=True))
    intervention.session.add(
        DiagnosticRun(
            id=intervention.diagnostic_run_id,
            work_order_id=intervention.order.id,
            device_id=intervention.device.id,
            device_link_id=intervention.device_link_id,
            ran_at=ran_at,
            last_seen_at=state.last_seen_at,
            firmware=state.firmware,
            status=status.model_dump(mode="json", by_alias=True),
            checks=[check.model_dump(mode="json", by_alias=True) for check in checks],
            passed=all(check.passed for check in checks),
        )
    )


def _add_passed_input_test(intervention: Intervention, input_name: InputName) -> InputTest:
    test = InputTest(
        id=uuid4(),
        work_order_id=intervention.order.id,
        device_id=intervention.device.id,
        device_link_id=intervention.device_link_id,
        input=input_name,
        started_at=intervention.current_time - timedelta(seconds=30),
        deadline_at=intervention.current_time,
        observed_count=len(EXPECTED_STATES[input_name]),
        has_reading=True,
    )
    intervention.session.add(test)
    return test
