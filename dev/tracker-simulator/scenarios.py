from dataclasses import dataclass


@dataclass(frozen=True)
class Scenario:
    label: str
    firmware: str = "03.29.00_00"
    satellite_count: int = 11
    hdop: float = 0.8
    signal_level: int = 4
    supply_voltage: float = 12.6
    responds_to_commands: bool = True
    is_silent: bool = False
    has_server_address: bool = True


DEFAULT_SCENARIO_ID = "healthy"

SCENARIOS = {
    DEFAULT_SCENARIO_ID: Scenario("Healthy"),
    "three_satellites": Scenario("3 satellites", satellite_count=3, hdop=4.1),
    "never_acknowledges": Scenario("Never acknowledges", responds_to_commands=False),
    "weak_signal": Scenario("Weak signal", signal_level=1),
    "silent": Scenario("Silent", is_silent=True),
    "old_firmware": Scenario("Old firmware", firmware="03.18.14_04"),
    "sensor_out_of_range": Scenario("Sensor out of range", supply_voltage=9.8),
    "factory_fresh": Scenario("Factory-fresh", has_server_address=False),
}
