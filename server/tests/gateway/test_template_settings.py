import pytest

from firstfix.gateway.teltonika.commands import MAX_COMMAND_LENGTH
from tests.commands.orders import create_template_order
from tests.commands.requests import (
    apply_template_settings,
    build_template_settings,
    run_diagnostics,
)
from tests.factories import create_link, create_self_installer, save_record
from tests.gateway.responding_tracker import IGNITION_SOURCE, SLEEP_MODE
from tests.sync.protocol import pull_order


@pytest.fixture
async def order(session, technician):
    return await create_template_order(session, technician)


@pytest.fixture
async def self_installation(session, create_client, device):
    customer = await create_self_installer(session)
    await save_record(session, device, {"company_id": customer.company_id})
    link = await create_link(session, await create_template_order(session, customer), device)
    return await create_client(customer), link


async def test_one_command_writes_every_setting_of_the_template(client, link, responding_tracker):
    command = await apply_template_settings(client, link)

    assert command["status"] == "acknowledged"
    expected = {
        "10050": "86400",
        "11104": "110",
        "50310": "1",
        "50410": "1",
        "50270": "2",
        "50271": "5",
        IGNITION_SOURCE: "1",
        SLEEP_MODE: "0",
    }
    assert expected.items() <= responding_tracker.parameters.items()


async def test_no_tracker_command_exceeds_the_length_limit(client, link, responding_tracker):
    await apply_template_settings(client, link)

    assert max(map(len, responding_tracker.commands)) <= MAX_COMMAND_LENGTH


async def test_keeps_a_priority_that_is_already_higher(client, link, responding_tracker):
    responding_tracker.parameters["50310"] = "2"

    await apply_template_settings(client, link)

    assert responding_tracker.parameters["50310"] == "2"


@pytest.mark.parametrize("parameter_id", [SLEEP_MODE, IGNITION_SOURCE, "11104"])
async def test_fails_if_one_value_is_not_read_back(client, link, responding_tracker, parameter_id):
    responding_tracker.read_only_ids.add(parameter_id)

    assert (await apply_template_settings(client, link))["errorCode"] == "not_applied"


@pytest.mark.parametrize(
    ("parameter_id", "expected"), [("50410", "not_supported"), ("40410", None)]
)
async def test_needs_every_element_except_the_vin(
    client, link, responding_tracker, parameter_id, expected
):
    responding_tracker.unknown_ids.add(parameter_id)

    assert (await apply_template_settings(client, link))["errorCode"] == expected


async def test_self_installer_cannot_send_template_settings(self_installation):
    client, link = self_installation

    assert (await client.post("/commands", json=build_template_settings(link))).status_code == 403


async def test_runs_of_a_self_installer_apply_the_template_settings_once(
    self_installation, responding_tracker
):
    client, link = self_installation

    await run_diagnostics(client, link)
    await run_diagnostics(client, link)

    [command] = (await pull_order(client))["commands"]
    assert (command["kind"], command["status"]) == ("apply_template_settings", "acknowledged")


async def test_run_of_a_technician_enables_elements_but_keeps_parameters(
    client, link, responding_tracker
):
    await run_diagnostics(client, link)

    assert responding_tracker.parameters["50310"] == "1"
    assert "11104" not in responding_tracker.parameters
