from firstfix.devices.models import Device
from firstfix.diagnostics.schemas import CheckName

CHECK_LABELS: dict[CheckName, str] = {
    "last_report": "Last report when tested",
    "gps_fix": "GPS fix",
    "gsm_signal": "Mobile signal",
    "supply_voltage": "Supply voltage",
    "battery_voltage": "Backup battery",
    "temperature_1": "Temperature probe 1",
    "temperature_2": "Temperature probe 2",
    "fuel_level_1": "Fuel sensor 1",
    "fuel_level_2": "Fuel sensor 2",
    "ignition": "Ignition input",
    "door": "Door switch",
    "driver_key": "Driver key",
}
PARAMETER_FORMATS = {
    "reportingIntervalSeconds": "Reporting interval: {value} s",
    "overspeedThresholdKmh": "Overspeed limit: {value} km/h",
    "apn": "APN: {value}",
}


def describe_device(device: Device) -> str:
    return f"{device.model}, IMEI {device.imei}"
