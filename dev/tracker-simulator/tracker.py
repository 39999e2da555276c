import asyncio
from contextlib import closing, suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from codec import (
    IoId,
    Position,
    Record,
    encode_handshake,
    encode_record_frame,
    encode_response_frame,
    read_command,
)
from responses import FACTORY_PARAMETERS, execute_command
from scenarios import DEFAULT_SCENARIO_ID, SCENARIOS, Scenario

REPORT_INTERVAL_SECONDS = 30
RECONNECT_DELAY_SECONDS = 0.5
SILENT_RECORD_AGE = timedelta(minutes=20)
BATTERY_MILLIVOLTS = 4020


@dataclass(frozen=True)
class Environment:
    gateway_host: str
    gateway_port: int
    position: Position


class SimulatedTracker:
    def __init__(self, imei: str, environment: Environment) -> None:
        self.imei = imei
        self.plate: str | None = None
        self.scenario_id = DEFAULT_SCENARIO_ID
        self.is_connected = False
        self._environment = environment
        self._parameters = dict(FACTORY_PARAMETERS)
        self._task: asyncio.Task[None] | None = None

    def start_scenario(self, scenario_id: str) -> None:
        """Reconnect, and report as `scenario_id` defines."""
        self.stop_scenario()
        self.scenario_id = scenario_id
        self._task = asyncio.create_task(self._run_scenario(SCENARIOS[scenario_id]))

    def stop_scenario(self) -> None:
        if self._task:
            self._task.cancel()

    async def _run_scenario(self, scenario: Scenario) -> None:
        while scenario.has_server_address:
            # The gateway may be restarting, or the IMEI may not be in the database yet.
            with suppress(OSError, asyncio.IncompleteReadError):
                await self._run_connection(scenario)
                return
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _run_connection(self, scenario: Scenario) -> None:
        reader, writer = await asyncio.open_connection(
            self._environment.gateway_host, self._environment.gateway_port
        )
        with closing(writer):
            writer.write(encode_handshake(self.imei))
            if await reader.readexactly(1) != b"\x01":
                raise ConnectionRefusedError(f"the gateway rejected IMEI {self.imei}")
            if scenario.is_silent:
                writer.write(self._encode_record(scenario, age=SILENT_RECORD_AGE))
                _acknowledgement = await reader.readexactly(4)
                return
            report_task = asyncio.create_task(self._send_periodic_records(writer, scenario))
            self.is_connected = True
            try:
                while True:
                    command = await read_command(reader)
                    if scenario.responds_to_commands:
                        writer.write(self._encode_response(command, scenario))
            finally:
                self.is_connected = False
                report_task.cancel()

    async def _send_periodic_records(
        self, writer: asyncio.StreamWriter, scenario: Scenario
    ) -> None:
        while True:
            writer.write(self._encode_record(scenario))
            await asyncio.sleep(REPORT_INTERVAL_SECONDS)

    def _encode_response(self, command: str, scenario: Scenario) -> bytes:
        if command == "getrecord":
            return self._encode_record(scenario)
        return encode_response_frame(
            execute_command(command, self._parameters, self.imei, scenario.firmware)
        )

    def _encode_record(self, scenario: Scenario, age: timedelta = timedelta()) -> bytes:
        record = Record(
            timestamp=datetime.now(UTC) - age,
            position=self._environment.position,
            satellite_count=scenario.satellite_count,
            one_byte_elements={
                IoId.IGNITION: 1,
                IoId.GNSS_STATUS: 1,
                IoId.SLEEP_MODE: 0,
                IoId.SIGNAL_LEVEL: scenario.signal_level,
            },
            two_byte_elements={
                IoId.HDOP: round(scenario.hdop * 10),
                IoId.SUPPLY_VOLTAGE: round(scenario.supply_voltage * 1000),
                IoId.BATTERY_VOLTAGE: BATTERY_MILLIVOLTS,
            },
        )
        return encode_record_frame(record)
