"""The vehicle that a simulated tracker is wired to, and the records that result."""

from dataclasses import dataclass, field, replace
from datetime import datetime

from codec import IoId, Position, Record
from parameters import Parameters, is_element_enabled, is_ignition_wired
from scenarios import Scenario

BATTERY_MILLIVOLTS = 4020
MIN_RUNNING_ENGINE_VOLTAGE = 13.2
TEMPERATURE_DECIDEGREES = 46
TEMPERATURE_NOT_CONNECTED_CODE = 3000
FUEL_LEVEL_ERROR_CODE = -4
MIN_FUEL_LEVEL = 200
MAX_FUEL_LEVEL = 4000
FUEL_LEVEL_INCREMENT = 15
DRIVER_KEY_ID = 0x01_5A3C_9E12_0000_7B


@dataclass
class SimulatedVehicle:
    scenario: Scenario
    position: Position
    fuel_level: int = MIN_FUEL_LEVEL
    active_inputs: set[IoId] = field(default_factory=set)

    def add_fuel(self) -> None:
        self.fuel_level += FUEL_LEVEL_INCREMENT
        if self.fuel_level > MAX_FUEL_LEVEL:
            self.fuel_level = MIN_FUEL_LEVEL

    def build_record(self, parameters: Parameters, timestamp: datetime) -> Record:
        latitude = self.position.latitude + self.scenario.latitude_offset
        return Record(
            timestamp=timestamp,
            position=replace(self.position, latitude=latitude),
            satellite_count=self.scenario.satellite_count,
            elements={
                io_id: value
                for io_id, value in self.read_elements(parameters).items()
                if is_element_enabled(parameters, io_id)
            },
        )

    def read_elements(self, parameters: Parameters) -> dict[IoId, int]:
        scenario = self.scenario
        is_connected = scenario.are_sensors_connected
        temperature = TEMPERATURE_DECIDEGREES if is_connected else TEMPERATURE_NOT_CONNECTED_CODE
        fuel_level = self.fuel_level if is_connected else FUEL_LEVEL_ERROR_CODE
        active_inputs = self.active_inputs if is_connected else set()
        return {
            IoId.IGNITION: int(self._is_ignition_detected(parameters)),
            IoId.GNSS_STATUS: 1,
            IoId.SLEEP_MODE: scenario.sleep_mode,
            IoId.SIGNAL_LEVEL: scenario.signal_level,
            IoId.HDOP: round(scenario.hdop * 10),
            IoId.SUPPLY_VOLTAGE: round(scenario.supply_voltage * 1000),
            IoId.BATTERY_VOLTAGE: BATTERY_MILLIVOLTS,
            IoId.TEMPERATURE_1: temperature,
            IoId.TEMPERATURE_2: temperature,
            IoId.FUEL_LEVEL_1: fuel_level,
            IoId.FUEL_LEVEL_2: fuel_level,
            IoId.DOOR: int(IoId.DOOR in active_inputs),
            IoId.DRIVER_KEY: DRIVER_KEY_ID if IoId.DRIVER_KEY in active_inputs else 0,
        }

    def _is_ignition_detected(self, parameters: Parameters) -> bool:
        if is_ignition_wired(parameters):
            return self.scenario.is_ignition_wire_always_live or IoId.IGNITION in self.active_inputs
        return self.scenario.supply_voltage >= MIN_RUNNING_ENGINE_VOLTAGE
