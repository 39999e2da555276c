"""The simulated trackers: one for each device that is linked on an unfinished order."""

import asyncio
from contextlib import suppress

import psycopg
from scenarios import DEFAULT_SCENARIO_ID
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


class TrackerRegistry:
    def __init__(self, environment: Environment) -> None:
        self.trackers_by_imei: dict[str, SimulatedTracker] = {}
        self._environment = environment

    def set_scenario(self, imei: str, scenario_id: str) -> SimulatedTracker:
        tracker = self.trackers_by_imei.setdefault(imei, SimulatedTracker(imei, self._environment))
        tracker.start_scenario(scenario_id)
        return tracker

    async def discover_devices(self, database_url: str) -> None:
        while True:
            with suppress(psycopg.OperationalError):
                await self._watch_links(database_url)
            await asyncio.sleep(DISCOVERY_INTERVAL_SECONDS)

    async def _watch_links(self, database_url: str) -> None:
        connection = await psycopg.AsyncConnection.connect(database_url, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {Channel.DEVICE_REQUESTS}")
            while True:
                async for imei, plate in await connection.execute(LINKED_DEVICES_QUERY):
                    self._register_link(imei, plate)
                # A request ends the wait, so a run directly after linking finds its tracker.
                async for _ in connection.notifies(
                    timeout=DISCOVERY_INTERVAL_SECONDS, stop_after=1
                ):
                    pass

    def _register_link(self, imei: str, plate: str) -> None:
        tracker = self.trackers_by_imei.get(imei) or self.set_scenario(imei, DEFAULT_SCENARIO_ID)
        tracker.plate = plate
