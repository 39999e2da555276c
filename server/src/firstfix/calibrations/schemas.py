from datetime import datetime
from itertools import pairwise
from typing import Self, get_args
from uuid import UUID

from pydantic import Field, model_validator

from firstfix.orders.payloads import OrderChildPayload
from firstfix.schemas import Schema, Timestamp
from firstfix.templates.schemas import CalibratedSensorName, FuelSensorName

FUEL_SENSOR_NAMES = get_args(FuelSensorName)
MAX_POINT_COUNT = 50
MAX_POINT_VALUE = 1_000_000
# The report's chart cannot scale an axis to a range that is close to 0.
MIN_POINT_DELTA = 1e-6
MAX_TEMPERATURE_OFFSET = 10


class CalibrationPointSchema(Schema):
    raw_value: float = Field(ge=-MAX_POINT_VALUE, le=MAX_POINT_VALUE)
    reference_value: float = Field(
        ge=-MAX_POINT_VALUE, le=MAX_POINT_VALUE, description="In °C or in litres."
    )

    @property
    def offset(self) -> float:
        return round(self.reference_value - self.raw_value, 2)


class SensorCalibrationPayload(OrderChildPayload):
    device_id: UUID
    sensor: CalibratedSensorName
    points: list[CalibrationPointSchema] = Field(
        max_length=MAX_POINT_COUNT, description="Replaces the stored points."
    )
    calibrated_at: Timestamp

    @model_validator(mode="after")
    def check_points(self) -> Self:
        if self.sensor in FUEL_SENSOR_NAMES:
            _check_fuel_points(self.points)
        else:
            _check_temperature_points(self.points)
        return self


class SensorCalibrationSchema(Schema):
    id: UUID
    work_order_id: UUID
    device_id: UUID
    sensor: CalibratedSensorName
    points: list[CalibrationPointSchema]
    calibrated_at: datetime


def _check_fuel_points(points: list[CalibrationPointSchema]) -> None:
    if any(point.raw_value < 0 or point.reference_value < 0 for point in points):
        raise ValueError("rawValue and referenceValue of a fuel sensor must not be negative")
    for lower, upper in pairwise(points):
        deltas = upper.raw_value - lower.raw_value, upper.reference_value - lower.reference_value
        if min(deltas) < MIN_POINT_DELTA:
            raise ValueError("rawValue and referenceValue must increase from point to point")


def _check_temperature_points(points: list[CalibrationPointSchema]) -> None:
    if len(points) > 1:
        raise ValueError(f"a temperature sensor takes 1 point, not {len(points)}")
    if points and abs(points[0].offset) > MAX_TEMPERATURE_OFFSET:
        raise ValueError(
            f"offset {points[0].offset} exceeds MAX_TEMPERATURE_OFFSET {MAX_TEMPERATURE_OFFSET}"
        )
