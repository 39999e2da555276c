from collections.abc import Sequence
from itertools import pairwise

from firstfix.calibrations.schemas import CalibrationPointSchema

MIN_FUEL_POINT_COUNT = 2


def correct_temperature(raw_value: float, points: Sequence[CalibrationPointSchema]) -> float:
    return round(raw_value + points[0].offset, 2) if points else raw_value


def convert_to_litres(raw_value: float, points: Sequence[CalibrationPointSchema]) -> float | None:
    """Interpolate linearly. The tank's shape is unknown outside the table, so its ends apply."""
    if len(points) < MIN_FUEL_POINT_COUNT:
        return None
    for lower, upper in pairwise(points):
        if raw_value <= upper.raw_value:
            fraction = max(0, raw_value - lower.raw_value) / (upper.raw_value - lower.raw_value)
            added_litres = fraction * (upper.reference_value - lower.reference_value)
            return round(lower.reference_value + added_litres, 1)
    return points[-1].reference_value
