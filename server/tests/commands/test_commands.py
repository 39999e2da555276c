import asyncio
from datetime import datetime, timedelta

import pytest
from sqlalchemy import func, select

from firstfix.commands import service
from firstfix.commands.deliveries import DELIVERY_ADAPTER
from firstfix.commands.models import ConfigCommand
from firstfix.commands.results import TrackerResult, record_delivery_result
from firstfix.database import POOL_SIZE
from tests.commands.requests import build_set_param, poll_command, post_command


async def acknowledge_command(session, command):
    await record_delivery_result(
        session, DELIVERY_ADAPTER.validate_python(command), TrackerResult()
    )
    await session.commit()


def get_time_after_creation(command, seconds):
    return datetime.fromisoformat(command["createdAt"]) + timedelta(seconds=seconds)


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"),
    [(119, ("sent", None)), (120, ("failed", "Device did not respond"))],
)
async def test_command_without_a_response_fails_after_120_seconds(
    client, link, time_machine, elapsed_seconds, expected
):
    command = await post_command(client, build_set_param(link))

    time_machine.move_to(get_time_after_creation(command, elapsed_seconds))

    command = await poll_command(client, command, wait_seconds=0)
    assert (command["status"], command["error"]) == expected


async def test_result_after_the_deadline_leaves_the_command_failed(
    session, client, link, time_machine
):
    command = await post_command(client, build_set_param(link))
    time_machine.move_to(get_time_after_creation(command, 121))

    await acknowledge_command(session, command)

    command = await poll_command(client, command)
    assert (command["status"], command["finishedAt"]) == ("failed", command["deadlineAt"])


async def test_long_poll_returns_at_the_deadline(monkeypatch, client, link):
    monkeypatch.setattr(service, "COMMAND_TIMEOUT_SECONDS", 0.2)
    command = await post_command(client, build_set_param(link))

    command = await asyncio.wait_for(poll_command(client, command, wait_seconds=30), timeout=10)

    assert command["errorCode"] == "no_response"


async def test_long_polls_hold_no_database_connection(session, client, link):
    command = await post_command(client, build_set_param(link))
    polls = asyncio.gather(*(poll_command(client, command, 30) for _ in range(POOL_SIZE * 2)))
    await asyncio.sleep(0.5)

    async with asyncio.timeout(10):
        await acknowledge_command(session, command)
        results = await polls

    assert {result["status"] for result in results} == {"acknowledged"}


async def test_concurrent_requests_with_one_id_create_one_command(session, client, link):
    request = build_set_param(link)

    await asyncio.gather(*(post_command(client, request) for _ in range(5)))

    assert await session.scalar(select(func.count(ConfigCommand.id))) == 1


async def test_repeated_request_returns_the_result_of_the_first(session, client, link):
    request = build_set_param(link)
    await acknowledge_command(session, await post_command(client, request))

    assert (await post_command(client, request))["status"] == "acknowledged"


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("apn", "internet;2004:host.example"),
        ("apn", "internet\n"),
        ("apn", "a" * 33),
        ("apn", ""),
        ("reportingIntervalSeconds", 4),
        ("reportingIntervalSeconds", 86_401),
        ("overspeedThresholdKmh", 261),
        ("overspeedThresholdKmh", 90.5),
        ("serverHost", "host.example"),
    ],
)
async def test_rejects_an_invalid_parameter_value(client, link, parameter, value):
    response = await client.post("/commands", json=build_set_param(link, parameter, value))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
