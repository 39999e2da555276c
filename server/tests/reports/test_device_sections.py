from datetime import timedelta
from typing import get_args
from uuid import uuid4

import pytest

from firstfix.commands.models import ConfigCommand
from firstfix.commands.parameters import DeviceParametersSchema
from firstfix.diagnostics.schemas import CheckName
from firstfix.reports.labels import CHECK_LABELS, PARAMETER_FORMATS
from tests.factories import create_diagnostic_run, create_link, save_record
from tests.reports.builders import COMPLETED_AT, create_note, download_text

MINUTE = timedelta(minutes=1)
TEMPLATE_COMMAND = {
    "kind": "apply_template_settings",
    "payload": {
        "parameters": [{"parameter": "reportingIntervalSeconds", "value": 30}],
        "sensors": ["temperature_1"],
        "inputs": ["door"],
        "wiredIgnition": True,
    },
}


def test_every_check_has_a_label():
    assert set(CHECK_LABELS) == set(get_args(CheckName))


def test_every_parameter_has_a_format():
    assert set(PARAMETER_FORMATS) == set(DeviceParametersSchema().model_dump(by_alias=True))


async def test_prints_a_value_beside_its_limit(session, client, order, link):
    check = {
        "name": "supply_voltage",
        "pass": True,
        "value": "12.6 V",
        "limit": "11.5 to 15.2 V",
        "numericValue": 12.6,
        "min": 11.5,
        "remediationKey": None,
    }
    await create_diagnostic_run(session, link, checks=[check])

    assert "Supply voltage 12.6 V 11.5 to 15.2 V Passed" in await download_text(client, order)


@pytest.mark.parametrize(
    "expected_text",
    ["Installed and tested, with a warning", "2.0 km away Within 500 m of the phone Warning"],
)
async def test_states_a_warning(session, client, order, link, expected_text):
    warning = {"kind": "distance", "value": "2.0 km away"}
    await create_diagnostic_run(session, link, warnings=[warning])

    assert expected_text in await download_text(client, order)


async def test_result_comes_from_the_last_run_before_completion(session, client, order, link):
    await create_diagnostic_run(session, link, ran_at=COMPLETED_AT - 2 * MINUTE, passed=False)
    await create_diagnostic_run(session, link, ran_at=COMPLETED_AT - MINUTE, passed=True)
    await create_diagnostic_run(session, link, ran_at=COMPLETED_AT + MINUTE, passed=False)

    assert "Installed and tested" in await download_text(client, order)


async def test_result_states_that_a_second_tracker_is_untested(session, client, order, link):
    await create_diagnostic_run(session, link)
    await create_link(session, order)

    assert "Installed, but not fully tested" in await download_text(client, order)


@pytest.mark.parametrize("expected_text", ["with a firmware override", "Update is booked"])
async def test_states_a_firmware_override(session, client, order, link, expected_text):
    await create_diagnostic_run(session, link)
    await create_note(session, order, "Update is booked", kind="firmware_override")

    assert expected_text in await download_text(client, order)


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"responded_at": COMPLETED_AT}, "APN: m2m.example 14 Jul 2026, 08:41 UTC Acknowledged"),
        ({"responded_at": None}, "Device did not respond"),
        ({"kind": "calibrate", "payload": {"sensor": "accelerometer"}}, "Calibrate the accelero"),
        (TEMPLATE_COMMAND, "Kit settings Reporting interval: 30 s Ignition source: wired input"),
        (TEMPLATE_COMMAND, "Readings: temperature probe 1, door switch"),
    ],
)
async def test_prints_a_command(session, client, order, link, overrides, expected_text):
    command = ConfigCommand(
        id=uuid4(),
        work_order_id=order.id,
        device_id=link.device_id,
        kind="set_param",
        payload={"parameter": "apn", "value": "m2m.example"},
        created_at=COMPLETED_AT,
        deadline_at=COMPLETED_AT + 2 * MINUTE,
    )
    await save_record(session, command, overrides)

    assert expected_text in await download_text(client, order)
