import asyncio
from contextlib import closing, suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from codec import (
    IoId,
    Position,
    encode_handshake,
    encode_record_frame,
    encode_response_frame,
    read_command,
)
from parameters import build_factory_parameters, is_change_sent_at_once
from responses import execute_command
from scenarios import DEFAULT_SCENARIO_ID, SCENARIOS, Scenario
from vehicle import SimulatedVehicle

REPORT_INTERVAL_SECONDS = 30
RECONNECT_DELAY_SECONDS = 0.5
STALE_RECORD_AGE = timedelta(minutes=20)


@dataclass(frozen=True)
class Environment:
    gateway_host: str
    gateway_port: int
    position: Position

    @property
    def gateway_parameters(self) -> dict[str, str]:
        return {"2004": self.gateway_host, "2005": str(self.gateway_port)}


class SimulatedTracker:
    def __init__(self, imei: str, environment: Environment) -> None:
        self.imei = imei
        self.plate: str | None = None
        self.link_id: UUID | None = None
        self.scenario_id = DEFAULT_SCENARIO_ID
        self._environment = environment
        self._parameters = build_factory_parameters() | environment.gateway_parameters
        self._vehicle = SimulatedVehicle(SCENARIOS[self.scenario_id], environment.position)
        self._writer: asyncio.StreamWriter | None = None
        self._task: asyncio.Task[None] | None = None

    @property
    def is_connected(self) -> bool:
        return self._writer is not None and not self._writer.is_closing()

    @property
    def has_gateway_address(self) -> bool:
        return self._environment.gateway_parameters.items() <= self._parameters.items()

    def start_scenario(self, scenario_id: str) -> None:
        """Reconnect to the gateway, even after a handover, and report as `scenario_id` defines."""
        self.stop_scenario()
        self.scenario_id = scenario_id
        self._vehicle.scenario = SCENARIOS[scenario_id]
        self._parameters |= self._environment.gateway_parameters
        self._task = asyncio.create_task(self._run_scenario(self._vehicle.scenario))

    def stop_scenario(self) -> None:
        if self._task:
            self._task.cancel()

    def set_input(self, io_id: IoId, *, is_active: bool) -> None:
        previous_value = self._vehicle.read_elements(self._parameters)[io_id]
        if is_active:
            self._vehicle.active_inputs.add(io_id)
        else:
            self._vehicle.active_inputs.discard(io_id)
        has_changed = self._vehicle.read_elements(self._parameters)[io_id] != previous_value
        if has_changed and is_change_sent_at_once(self._parameters, io_id):
            self._send_record()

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
            self._writer = writer
            if scenario.has_stopped_reporting:
                self._send_record(age=STALE_RECORD_AGE)
                _acknowledgement = await reader.readexactly(4)
                return
            report_task = asyncio.create_task(self._send_periodic_records())
            try:
                while self.has_gateway_address:
                    command = await read_command(reader)
                    if scenario.responds_to_commands:
                        self._send_response(writer, command, scenario)
            finally:
                report_task.cancel()

    async def _send_periodic_records(self) -> None:
        while True:
            self._send_record()
            await asyncio.sleep(REPORT_INTERVAL_SECONDS)

    def _send_response(
        self, writer: asyncio.StreamWriter, command: str, scenario: Scenario
    ) -> None:
        if command == "getrecord":
            # A fuel calibration needs a higher reading for each row.
            self._vehicle.add_fuel()
            self._send_record()
        else:
            response = execute_command(command, self._parameters, self.imei, scenario.firmware)
            writer.write(encode_response_frame(response))

    def _send_record(self, age: timedelta = timedelta()) -> None:
        if self._writer and self.is_connected:
            record = self._vehicle.build_record(self._parameters, datetime.now(UTC) - age)
            self._writer.write(encode_record_frame(record))
