"""The simulated trackers: one for each device that is linked on an unfinished order."""

import asyncio
import logging

import psycopg
from scenarios import DEFAULT_SCENARIO_ID, SCENARIOS
from tracker import Environment, SimulatedTracker

from firstfix.commands.notifications import Channel

DISCOVERY_INTERVAL_SECONDS = 1

LINKED_DEVICES_QUERY = """
    SELECT devices.imei, vehicles.plate
    FROM device_links
    JOIN devices ON devices.id = device_links.device_id
    JOIN vehicles ON vehicles.id = device_links.vehicle_id
    JOIN work_orders ON work_orders.id = device_links.work_order_id
    WHERE device_links.unlinked_at IS NULL AND work_orders.completed_at IS NULL
    ORDER BY device_links.linked_at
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

    async def set_scenario(self, imei: str, scenario_id: str) -> SimulatedTracker:
        tracker = self.trackers_by_imei.setdefault(imei, SimulatedTracker(imei, self._environment))
        tracker.stop_scenario()
        scenario = SCENARIOS[scenario_id]
        if scenario.is_silent or not scenario.has_server_address:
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
            await connection.execute(f"LISTEN {Channel.DEVICE_REQUESTS}")
            while True:
                async for imei, plate in await connection.execute(LINKED_DEVICES_QUERY):
                    await self._register_link(imei, plate)
                # A request ends the wait, so a run directly after linking finds its tracker.
                async for _ in connection.notifies(
                    timeout=DISCOVERY_INTERVAL_SECONDS, stop_after=1
                ):
                    pass

    async def _register_link(self, imei: str, plate: str) -> None:
        if imei not in self.trackers_by_imei:
            await self.set_scenario(imei, DEFAULT_SCENARIO_ID)
        self.trackers_by_imei[imei].plate = plate
