from datetime import timedelta

from firstfix.clock import get_current_time
from firstfix.diagnostics.schemas import DeviceStatusSchema

VOLTAGE_RANGES = [
    {"sensor": "supply_voltage", "min": 11.5, "max": 15.2},
    {"sensor": "supply_voltage", "min": 23, "max": 30},
]


def build_status(age_seconds=0, **overrides):
    fields = {
        "timestamp": get_current_time() - timedelta(seconds=age_seconds),
        "latitude": 51.5074,
        "longitude": -0.1278,
        "satellite_count": 9,
        "hdop": 0.8,
        "signal_level": 3,
        "max_signal_level": 5,
        "sleep_mode": 0,
        "readings": {"supply_voltage": 12.6, "ignition": 1},
    }
    return DeviceStatusSchema(**fields | overrides)
