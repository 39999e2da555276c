from dataclasses import dataclass


@dataclass(frozen=True)
class Scenario:
    label: str
    firmware: str = "03.29.00_00"
    satellite_count: int = 11
    hdop: float = 0.8
    signal_level: int = 4
    supply_voltage: float = 12.6
    sleep_mode: int = 0
    latitude_offset: float = 0
    is_ignition_wire_always_live: bool = False
    are_sensors_connected: bool = True
    responds_to_commands: bool = True
    has_stopped_reporting: bool = False
    has_server_address: bool = True


DEFAULT_SCENARIO_ID = "healthy"

SCENARIOS = {
    DEFAULT_SCENARIO_ID: Scenario("Healthy"),
    "three_satellites": Scenario("3 satellites", satellite_count=3, hdop=4.1),
    "never_acknowledges": Scenario("Never acknowledges", responds_to_commands=False),
    "weak_signal": Scenario("Weak signal", signal_level=1),
    # Its last record is from a running engine, so diagnostics do not report sleep_mode.
    "silent": Scenario(
        "Silent", has_stopped_reporting=True, supply_voltage=14.1, is_ignition_wire_always_live=True
    ),
    "asleep": Scenario("Asleep", has_stopped_reporting=True, sleep_mode=2),
    "old_firmware": Scenario("Old firmware", firmware="03.18.14_04"),
    "sensor_out_of_range": Scenario("Sensor out of range", supply_voltage=9.8),
    "sensor_disconnected": Scenario("Sensor disconnected", are_sensors_connected=False),
    "ignition_stuck_on": Scenario("Ignition stuck on", is_ignition_wire_always_live=True),
    "wrong_vehicle": Scenario("Wrong vehicle", latitude_offset=0.03),
    "factory_fresh": Scenario("Factory-fresh", has_server_address=False),
}
