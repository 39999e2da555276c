"""Conversion of a record's unscaled values into a DeviceStatus."""

import re
from collections.abc import Container
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from firstfix.diagnostics.schemas import DeviceStatusSchema
from firstfix.gateway.teltonika.records import Record

SIGNAL_LEVEL_IO_ID = 21
GNSS_STATUS_IO_ID = 69
DRIVER_KEY_IO_ID = 78
HDOP_IO_ID = 182
SLEEP_MODE_IO_ID = 200
VIN_IO_ID = 256

GNSS_STATUSES_WITHOUT_FIX = (2, 4)
MAX_SIGNAL_LEVEL = 5
COORDINATE_DIVISOR = 10_000_000
HDOP_DIVISOR = 10
MAX_INTEGER_BYTES = 8
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class SensorElement:
    io_id: int
    divisor: int = 1
    signed: bool = False
    error_codes: Container[int] = ()


# 850 is the probe's power-on value of 85 °C, which it returns before its first measurement.
TEMPERATURE_ERROR_CODES = (850, 2000, 3000, 4000, 5000)
FUEL_LEVEL_ERROR_CODES = range(-32_768, 0)

ELEMENTS_BY_SENSOR = {
    "supply_voltage": SensorElement(66, divisor=1000),
    "battery_voltage": SensorElement(67, divisor=1000),
    "analog_input_1": SensorElement(9, divisor=1000),
    "analog_input_2": SensorElement(6, divisor=1000),
    "ignition": SensorElement(239),
    "door": SensorElement(2),
    "temperature_1": SensorElement(72, 10, signed=True, error_codes=TEMPERATURE_ERROR_CODES),
    "temperature_2": SensorElement(73, 10, signed=True, error_codes=TEMPERATURE_ERROR_CODES),
    "fuel_level_1": SensorElement(201, signed=True, error_codes=FUEL_LEVEL_ERROR_CODES),
    "fuel_level_2": SensorElement(203, signed=True, error_codes=FUEL_LEVEL_ERROR_CODES),
}


def convert_record(record: Record) -> DeviceStatusSchema:
    has_fix = _has_fix(record)
    hdop = _get_integer(record, HDOP_IO_ID)
    return DeviceStatusSchema(
        timestamp=_convert_timestamp(record.timestamp_ms),
        latitude=record.latitude / COORDINATE_DIVISOR if has_fix else None,
        longitude=record.longitude / COORDINATE_DIVISOR if has_fix else None,
        satellite_count=record.satellite_count,
        hdop=None if hdop is None else hdop / HDOP_DIVISOR,
        signal_level=_get_byte(record, SIGNAL_LEVEL_IO_ID),
        max_signal_level=MAX_SIGNAL_LEVEL,
        sleep_mode=_get_byte(record, SLEEP_MODE_IO_ID),
        readings=_convert_readings(record),
        vin=_get_vin(record),
    )


def _get_byte(record: Record, io_id: int) -> int | None:
    # Other Teltonika platforms use some of these ids for wider values with another meaning.
    value = record.io_elements.get(io_id, b"")
    return value[0] if len(value) == 1 else None


def _get_integer(record: Record, io_id: int, *, signed: bool = False) -> int | None:
    value = record.io_elements.get(io_id)
    if not value or len(value) > MAX_INTEGER_BYTES:
        return None
    return int.from_bytes(value, signed=signed)


def _get_vin(record: Record) -> str | None:
    value = record.io_elements.get(VIN_IO_ID, b"")
    # A tracker that has not read the VIN can send padding in its place.
    return value.decode() if re.fullmatch(rb"(?!0+$)[A-Z0-9]{17}", value) else None


def _convert_timestamp(timestamp_ms: int) -> datetime | None:
    try:
        return UNIX_EPOCH + timedelta(milliseconds=timestamp_ms)
    except OverflowError:
        return None


def _has_fix(record: Record) -> bool:
    # The protocol has no validity flag, and a record without a fix repeats the last coordinates.
    return (
        record.satellite_count > 0
        and (record.latitude, record.longitude) != (0, 0)
        and abs(record.latitude) <= 90 * COORDINATE_DIVISOR
        and abs(record.longitude) <= 180 * COORDINATE_DIVISOR
        and _get_byte(record, GNSS_STATUS_IO_ID) not in GNSS_STATUSES_WITHOUT_FIX
    )


def _convert_readings(record: Record) -> dict[str, float | None]:
    readings: dict[str, float | None] = {}
    for sensor, element in ELEMENTS_BY_SENSOR.items():
        value = _get_integer(record, element.io_id, signed=element.signed)
        if value is not None:
            readings[sensor] = None if value in element.error_codes else value / element.divisor
    if (key_id := _get_integer(record, DRIVER_KEY_IO_ID)) is not None:
        readings["driver_key"] = float(key_id != 0)
    return readings
