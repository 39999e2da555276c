from datetime import timedelta
from uuid import uuid4

from firstfix.clock import get_current_time
from firstfix.commands.models import DeviceState
from tests.commands.requests import get_device_state


async def test_state_of_a_device_that_never_connected_is_unknown(client, link):
    assert await get_device_state(client, link) == {
        "connection": "never_connected",
        "lastSeenAt": None,
        "firmware": None,
        "parameters": {
            "reportingIntervalSeconds": None,
            "overspeedThresholdKmh": None,
            "apn": None,
        },
    }


def test_connection_of_a_killed_gateway_is_offline_after_the_idle_timeout():
    state = DeviceState(connection_id=uuid4(), last_seen_at=get_current_time() - timedelta(hours=2))

    assert state.connection == "offline"
