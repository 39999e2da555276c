"""The simulated trackers: one for each device that is linked on an unfinished order."""

import asyncio
import logging
from uuid import UUID

import psycopg
from codec import IoId
from scenarios import DEFAULT_SCENARIO_ID, SCENARIOS
from tracker import Environment, SimulatedTracker

from firstfix.commands.notifications import Channel

DISCOVERY_INTERVAL_SECONDS = 1
INPUT_CHANGE_DELAY_SECONDS = 0.8
IO_IDS_BY_INPUT = {"ignition": IoId.IGNITION, "door": IoId.DOOR, "driver_key": IoId.DRIVER_KEY}

LINKED_DEVICES_QUERY = """
    SELECT devices.imei, vehicles.plate, device_links.id
    FROM device_links
    JOIN devices ON devices.id = device_links.device_id
    JOIN vehicles ON vehicles.id = device_links.vehicle_id
    JOIN work_orders ON work_orders.id = device_links.work_order_id
    WHERE device_links.unlinked_at IS NULL AND work_orders.completed_at IS NULL
    ORDER BY device_links.linked_at
"""
INPUT_TESTS_QUERY = """
    SELECT input_tests.id, imei, input
    FROM input_tests JOIN devices ON devices.id = device_id WHERE deadline_at > now()
"""
DELETE_STATUSES = """
    DELETE FROM device_statuses USING devices WHERE devices.id = device_id AND imei = %s
"""
RESET_STATE = """
    UPDATE device_states SET last_seen_at = NULL, firmware = NULL, parameters = DEFAULT
    FROM devices WHERE devices.id = device_id AND imei = %s
"""

logger = logging.getLogger(__name__)


class TrackerRegistry:
    def __init__(self, environment: Environment, database_url: str) -> None:
        self.trackers_by_imei: dict[str, SimulatedTracker] = {}
        self._environment = environment
        self._database_url = database_url
        self._tasks_by_test_id: dict[UUID, asyncio.Task[None]] = {}

    async def set_scenario(self, imei: str, scenario_id: str) -> SimulatedTracker:
        tracker = self.trackers_by_imei.setdefault(imei, SimulatedTracker(imei, self._environment))
        tracker.stop_scenario()
        scenario = SCENARIOS[scenario_id]
        if scenario.has_stopped_reporting or not scenario.has_server_address:
            await self._delete_history(imei)
        tracker.start_scenario(scenario_id)
        return tracker

    async def discover_devices(self) -> None:
        while True:
            try:
                await self._watch_links()
            except psycopg.Error as error:
                # The tables are missing while the database is reset or restored.
                logger.warning("Device discovery failed: %s", str(error).partition("\n")[0])
            await asyncio.sleep(DISCOVERY_INTERVAL_SECONDS)

    async def _delete_history(self, imei: str) -> None:
        # The previous scenario's records would pass diagnostics for another 5 minutes.
        async with await psycopg.AsyncConnection.connect(self._database_url) as connection:
            await connection.execute(RESET_STATE, [imei])
            await connection.execute(DELETE_STATUSES, [imei])

    async def _watch_links(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._database_url, autocommit=True)
        async with connection:
            for channel in Channel:
                await connection.execute(f"LISTEN {channel}")
            while True:
                async for imei, plate, link_id in await connection.execute(LINKED_DEVICES_QUERY):
                    await self._register_link(imei, plate, link_id)
                async for test_id, imei, input_name in await connection.execute(INPUT_TESTS_QUERY):
                    self._register_input_test(test_id, imei, input_name)
                # A request ends the wait, so a run directly after linking finds its tracker.
                async for _ in connection.notifies(
                    timeout=DISCOVERY_INTERVAL_SECONDS, stop_after=1
                ):
                    pass

    async def _register_link(self, imei: str, plate: str, link_id: UUID) -> None:
        if imei not in self.trackers_by_imei:
            await self.set_scenario(imei, DEFAULT_SCENARIO_ID)
        tracker = self.trackers_by_imei[imei]
        if tracker.link_id != link_id and not tracker.has_gateway_address:
            # A real tracker needs the set-up SMS on its next order after a handover.
            tracker.start_scenario(tracker.scenario_id)
        tracker.plate, tracker.link_id = plate, link_id

    def _register_input_test(self, test_id: UUID, imei: str, input_name: str) -> None:
        if test_id not in self._tasks_by_test_id and imei in self.trackers_by_imei:
            operation = _operate_input(self.trackers_by_imei[imei], IO_IDS_BY_INPUT[input_name])
            self._tasks_by_test_id[test_id] = asyncio.create_task(operation)


async def _operate_input(tracker: SimulatedTracker, io_id: IoId) -> None:
    """Do what the app asks of the installer: turn the key, open the door or present the key."""
    for is_active in (True, False):
        await asyncio.sleep(INPUT_CHANGE_DELAY_SECONDS)
        tracker.set_input(io_id, is_active=is_active)
