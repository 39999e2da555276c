"""Checks of sensor readings against a template's ranges."""

from collections import defaultdict
from collections.abc import Sequence

from firstfix.diagnostics.schemas import (
    NOT_REPORTED_TEXT,
    DeviceStatusSchema,
    DiagnosticCheckSchema,
    RemediationKey,
    Unit,
)
from firstfix.templates.schemas import SensorName, SensorRangeSchema

UNITS_BY_SENSOR: dict[SensorName, Unit] = {"supply_voltage": "V", "battery_voltage": "V"}


def evaluate_sensors(
    status: DeviceStatusSchema, sensor_ranges: Sequence[SensorRangeSchema]
) -> list[DiagnosticCheckSchema]:
    bands_by_sensor: dict[SensorName, list[SensorRangeSchema]] = defaultdict(list)
    for sensor_range in sensor_ranges:
        bands_by_sensor[sensor_range.sensor].append(sensor_range)
    return [
        _evaluate_sensor(status, _select_nearest_band(bands, status.readings.get(sensor)))
        for sensor, bands in bands_by_sensor.items()
    ]


def _select_nearest_band(
    bands: Sequence[SensorRangeSchema], reading: float | None
) -> SensorRangeSchema:
    if reading is None:
        return bands[0]
    return min(bands, key=lambda band: max(band.min - reading, reading - band.max))


def _evaluate_sensor(status: DeviceStatusSchema, band: SensorRangeSchema) -> DiagnosticCheckSchema:
    reading = status.readings.get(band.sensor)
    unit = UNITS_BY_SENSOR[band.sensor]
    remediation_key = _get_failure_cause(status, band)
    return DiagnosticCheckSchema(
        name=band.sensor,
        passed=remediation_key is None,
        value=NOT_REPORTED_TEXT if reading is None else f"{reading:g} {unit}",
        limit=f"{band.min:g} to {band.max:g} {unit}",
        numeric_value=reading,
        unit=unit,
        min=band.min,
        max=band.max,
        remediation_key=remediation_key,
    )


def _get_failure_cause(
    status: DeviceStatusSchema, band: SensorRangeSchema
) -> RemediationKey | None:
    if band.sensor not in status.readings:
        return RemediationKey.NOT_REPORTED
    reading = status.readings[band.sensor]
    if reading is None:
        return RemediationKey.SENSOR_ERROR
    if reading < band.min:
        return RemediationKey.BELOW_RANGE
    return RemediationKey.ABOVE_RANGE if reading > band.max else None
