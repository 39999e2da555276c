from firstfix.commands.models import CommandKind, ConfigCommand
from firstfix.commands.template_settings import TemplateSettingsSchema
from firstfix.devices.models import Device
from firstfix.diagnostics.schemas import CheckName
from firstfix.orders.models import FailureReason
from firstfix.removals.models import Disposition
from firstfix.templates.schemas import WorkOrderType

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
WORK_ORDER_TYPE_LABELS: dict[WorkOrderType, str] = {
    "install": "Installation",
    "swap": "Swap",
    "removal": "Removal",
    "repair": "Repair",
}
FAILURE_LABELS = {
    FailureReason.VEHICLE_ABSENT: "Vehicle absent",
    FailureReason.NO_KEYS: "No keys",
    FailureReason.CUSTOMER_REFUSED: "Customer refused",
    FailureReason.MISSING_PART: "Missing part",
    FailureReason.FAULTY_DEVICE: "Faulty device",
    FailureReason.NO_COVERAGE: "No coverage",
    FailureReason.UNSAFE: "Unsafe to work",
    FailureReason.OTHER: "Another reason",
}
DISPOSITION_LABELS = {
    Disposition.VAN_STOCK: "Van stock",
    Disposition.RETURNED_FAULTY: "Returned as faulty",
    Disposition.LEFT_WITH_CUSTOMER: "Left with the customer",
    Disposition.NOT_FOUND: "Not found",
}
PARAMETER_FORMATS = {
    "reportingIntervalSeconds": "Reporting interval: {value} s",
    "overspeedThresholdKmh": "Overspeed limit: {value} km/h",
    "apn": "APN: {value}",
}


def describe_device(device: Device) -> str:
    return f"{device.model}, IMEI {device.imei}"


def describe_command(command: ConfigCommand) -> list[str]:
    """Return a title, followed by any details."""
    if command.kind == CommandKind.FIRMWARE_CHECK:
        return ["Check the firmware"]
    if command.kind == CommandKind.CALIBRATE:
        return [f"Calibrate the {command.payload['sensor']}"]
    if command.kind == CommandKind.APPLY_TEMPLATE_SETTINGS:
        return [
            "Kit settings",
            *_list_template_settings(TemplateSettingsSchema.model_validate(command.payload)),
        ]
    parameter_format = PARAMETER_FORMATS[str(command.payload["parameter"])]
    return [parameter_format.format(value=command.payload["value"])]


def _list_template_settings(settings: TemplateSettingsSchema) -> list[str]:
    lines = [
        PARAMETER_FORMATS[item.parameter].format(value=item.value) for item in settings.parameters
    ]
    if settings.wired_ignition:
        lines.append("Ignition source: wired input")
    reading_names: list[CheckName] = [*settings.sensors, *settings.inputs]
    if reading_names:
        lines.append("Readings: " + ", ".join(CHECK_LABELS[name].lower() for name in reading_names))
    return lines
