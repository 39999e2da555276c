"""Signs that the tracker that responded is not the one on the order's vehicle."""

from math import asin, cos, radians, sin, sqrt

from firstfix.diagnostics.schemas import (
    DeviceStatusSchema,
    DiagnosticWarningSchema,
    PhoneLocationSchema,
)

MAX_DISTANCE_METERS = 500
EARTH_RADIUS_METERS = 6_371_000


def evaluate_warnings(
    status: DeviceStatusSchema, phone_location: PhoneLocationSchema | None, vehicle_vin: str | None
) -> list[DiagnosticWarningSchema]:
    warnings = [_evaluate_distance(status, phone_location), _evaluate_vin(status, vehicle_vin)]
    return [warning for warning in warnings if warning]


def _evaluate_distance(
    status: DeviceStatusSchema, phone: PhoneLocationSchema | None
) -> DiagnosticWarningSchema | None:
    if phone is None or status.position is None:
        return None
    distance_meters = round(_get_distance_meters(phone, *status.position))
    # A phone that may use only its approximate location is kilometres off.
    if distance_meters - (phone.accuracy_meters or 0) <= MAX_DISTANCE_METERS:
        return None
    return DiagnosticWarningSchema(
        kind="distance",
        value=f"Tracker is {distance_meters / 1000:.1f} km from the phone",
        distance_meters=distance_meters,
    )


def _evaluate_vin(
    status: DeviceStatusSchema, vehicle_vin: str | None
) -> DiagnosticWarningSchema | None:
    if not status.vin or not vehicle_vin or status.vin == vehicle_vin:
        return None
    return DiagnosticWarningSchema(
        kind="vin_mismatch", value=f"Tracker reports VIN {status.vin}", reported_vin=status.vin
    )


def _get_distance_meters(phone: PhoneLocationSchema, latitude: float, longitude: float) -> float:
    latitude_term = sin(radians(latitude - phone.latitude) / 2) ** 2
    longitude_term = sin(radians(longitude - phone.longitude) / 2) ** 2
    longitude_scale = cos(radians(latitude)) * cos(radians(phone.latitude))
    haversine = min(1, latitude_term + longitude_scale * longitude_term)
    return 2 * EARTH_RADIUS_METERS * asin(sqrt(haversine))
