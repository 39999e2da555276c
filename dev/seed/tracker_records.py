"""Inserts commands and runs as rows, because their services need a connected tracker."""

from datetime import timedelta
from uuid import uuid4

from definitions import load_test_data
from intervention import Intervention

from firstfix.commands.models import CommandKind, ConfigCommand
from firstfix.commands.parameters import DeviceParametersSchema
from firstfix.commands.schemas import DeviceStateSchema
from firstfix.diagnostics.checks import evaluate_checks
from firstfix.diagnostics.models import DiagnosticRun
from firstfix.diagnostics.schemas import DeviceStatusSchema


def add_parameter_commands(intervention: Intervention) -> None:
    parameters = intervention.template.recommended_parameters
    sent_at = intervention.current_time - timedelta(minutes=1)
    intervention.session.add_all(
        ConfigCommand(
            id=uuid4(),
            work_order_id=intervention.order.id,
            device_id=intervention.device.id,
            kind=CommandKind.SET_PARAM,
            payload={"parameter": parameter, "value": value},
            created_at=sent_at,
            deadline_at=sent_at + timedelta(minutes=2),
            responded_at=sent_at + timedelta(seconds=3),
        )
        for parameter, value in parameters.model_dump(by_alias=True, exclude_none=True).items()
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
