"""Checks of sensor readings against a template's ranges."""

from collections import defaultdict
from collections.abc import Sequence

from firstfix.calibrations.conversion import convert_to_litres, correct_temperature
from firstfix.calibrations.schemas import (
    FUEL_SENSOR_NAMES,
    CalibrationPointSchema,
    SensorCalibrationSchema,
)
from firstfix.diagnostics.schemas import (
    NOT_REPORTED_TEXT,
    DeviceStatusSchema,
    DiagnosticCheckSchema,
    RemediationKey,
    Unit,
)
from firstfix.templates.schemas import SensorName, SensorRangeSchema

# A fuel sensor has no unit: tanks differ, so its range applies to the raw reading.
UNITS_BY_SENSOR: dict[SensorName, Unit] = {
    "supply_voltage": "V",
    "battery_voltage": "V",
    "temperature_1": "°C",
    "temperature_2": "°C",
}


def evaluate_sensors(
    status: DeviceStatusSchema,
    sensor_ranges: Sequence[SensorRangeSchema],
    calibrations: Sequence[SensorCalibrationSchema],
) -> list[DiagnosticCheckSchema]:
    points_by_sensor: dict[SensorName, list[CalibrationPointSchema]] = {
        calibration.sensor: calibration.points for calibration in calibrations
    }
    bands_by_sensor: dict[SensorName, list[SensorRangeSchema]] = defaultdict(list)
    for sensor_range in sensor_ranges:
        bands_by_sensor[sensor_range.sensor].append(sensor_range)
    return [
        _evaluate_sensor(status, sensor, bands, points_by_sensor.get(sensor, []))
        for sensor, bands in bands_by_sensor.items()
    ]


def get_missing_reading_cause(
    status: DeviceStatusSchema, sensor: SensorName
) -> RemediationKey | None:
    if sensor not in status.readings:
        return RemediationKey.NOT_REPORTED
    return RemediationKey.SENSOR_ERROR if status.readings[sensor] is None else None


def _evaluate_sensor(
    status: DeviceStatusSchema,
    sensor: SensorName,
    bands: Sequence[SensorRangeSchema],
    points: Sequence[CalibrationPointSchema],
) -> DiagnosticCheckSchema:
    reading = status.readings.get(sensor)
    if reading is None:
        return _build_check(bands[0], None, get_missing_reading_cause(status, sensor))
    if sensor not in FUEL_SENSOR_NAMES:
        return _evaluate_reading(correct_temperature(reading, points), bands)
    check = _evaluate_reading(reading, bands)
    check.volume_litres = convert_to_litres(reading, points)
    volume = "not calibrated" if check.volume_litres is None else f"{check.volume_litres:g} L"
    check.value += f" ({volume})"
    return check


def _evaluate_reading(reading: float, bands: Sequence[SensorRangeSchema]) -> DiagnosticCheckSchema:
    nearest_band = min(bands, key=lambda band: max(band.min - reading, reading - band.max))
    remediation_key = None
    if reading < nearest_band.min:
        remediation_key = RemediationKey.BELOW_RANGE
    elif reading > nearest_band.max:
        remediation_key = RemediationKey.ABOVE_RANGE
    return _build_check(nearest_band, reading, remediation_key)


def _build_check(
    band: SensorRangeSchema, reading: float | None, remediation_key: RemediationKey | None
) -> DiagnosticCheckSchema:
    unit = UNITS_BY_SENSOR.get(band.sensor)
    suffix = f" {unit}" if unit else ""
    return DiagnosticCheckSchema(
        name=band.sensor,
        passed=remediation_key is None,
        value=NOT_REPORTED_TEXT if reading is None else f"{reading:g}{suffix}",
        limit=f"{band.min:g} to {band.max:g}{suffix}",
        numeric_value=reading,
        unit=unit,
        min=band.min,
        max=band.max,
        remediation_key=remediation_key,
    )
