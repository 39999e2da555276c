from ipaddress import ip_network

import pytest
from sqlalchemy import select

from firstfix.commands.models import DeviceState
from firstfix.diagnostics.models import DeviceStatus
from tests.factories import build_imei, create_device
from tests.gateway.frame_builders import (
    PING,
    build_data_frame,
    build_frame,
    build_handshake,
    build_message_frame,
    build_record,
    get_timestamp_ms,
)


async def test_records_the_peer_address_of_a_known_tracker(session, tracker, device):
    state = await session.get(DeviceState, device.id)

    assert (state.connection, state.peer_address) == ("online", "127.0.0.1")


async def test_rejects_an_unknown_imei(open_socket, port):
    tracker = await open_socket(port)

    tracker.writer.write(build_handshake(build_imei()))

    assert await tracker.read_until_closed() == b"\x00"


async def test_closes_a_connection_from_outside_the_allowed_networks(start_gateway, open_socket):
    port = await start_gateway(allowed_networks=[ip_network("127.0.1.0/24")])

    tracker = await open_socket(port)

    assert await tracker.read_until_closed() == b""


async def test_accepts_a_connection_from_an_allowed_network(start_gateway, connect_tracker, device):
    port = await start_gateway(allowed_networks=[ip_network("::1"), ip_network("127.0.0.0/24")])

    tracker = await connect_tracker(port, device)

    assert await tracker.send_records(build_record()) == 1


async def test_stores_a_record_before_acknowledging_it(session, tracker):
    await tracker.send_records(build_record(timestamp_ms=get_timestamp_ms(-5), satellite_count=17))

    assert 17 in list(await session.scalars(select(DeviceStatus.satellite_count)))


async def test_acknowledges_duplicate_and_undated_records(tracker):
    record = build_record()

    assert await tracker.send_records(record, record, build_record(timestamp_ms=0)) == 3


async def test_acknowledges_only_the_data_frames_of_one_write(tracker):
    record = build_record()
    first_frame, second_frame = build_data_frame(record), build_data_frame(record, record)

    tracker.writer.write(first_frame + PING + build_message_frame(b"\xfe") + second_frame)

    assert await tracker.read_bytes(8) == (1).to_bytes(4) + (2).to_bytes(4)


@pytest.mark.parametrize(
    "data",
    [b"not a frame", build_frame(b"\x8e\x01"), (2**32 - 1).to_bytes(8)],
    ids=["preamble", "truncated record", "oversized"],
)
async def test_invalid_frame_closes_only_its_connection(
    session, connect_tracker, port, tracker, data
):
    other_tracker = await connect_tracker(port, await create_device(session))

    tracker.writer.write(data)

    assert await tracker.read_until_closed() == b""
    assert await other_tracker.send_records(build_record()) == 1


async def test_closes_a_connection_without_a_handshake(start_gateway, open_socket):
    tracker = await open_socket(await start_gateway(handshake_timeout_seconds=0.05))

    assert await tracker.read_until_closed() == b""


async def test_closes_an_idle_connection(start_gateway, connect_tracker, device):
    tracker = await connect_tracker(await start_gateway(idle_timeout_seconds=1), device)

    assert await tracker.read_until_closed() == b""


async def test_device_is_offline_after_it_disconnects(session, tracker, device):
    tracker.writer.write_eof()
    await tracker.read_until_closed()

    assert (await session.get(DeviceState, device.id)).connection == "offline"


async def test_connection_to_another_gateway_replaces_the_previous_one(
    session, start_gateway, connect_tracker, tracker, device
):
    await connect_tracker(await start_gateway(), device)

    assert await tracker.read_until_closed() == b""
    assert (await session.get(DeviceState, device.id)).connection == "online"


async def test_closes_a_connection_past_the_limit(
    start_gateway, connect_tracker, open_socket, device
):
    port = await start_gateway(max_connection_count=1)
    first_tracker = await connect_tracker(port, device)

    second_tracker = await open_socket(port)

    assert await second_tracker.read_until_closed() == b""
    assert await first_tracker.send_records(build_record()) == 1
