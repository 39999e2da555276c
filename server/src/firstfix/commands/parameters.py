"""The tracker parameters that the app can change, and their limits."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from firstfix.schemas import Schema

ReportingIntervalSeconds = Annotated[int, Field(strict=True, ge=5, le=86_400)]
OverspeedThresholdKmh = Annotated[int, Field(strict=True, ge=10, le=260)]
# Tracker commands have no escaping, so ";" or ":" in an APN would set a second parameter.
Apn = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._-]+$", max_length=32)]


class ReportingIntervalPayload(Schema):
    parameter: Literal["reportingIntervalSeconds"]
    value: ReportingIntervalSeconds


class OverspeedThresholdPayload(Schema):
    parameter: Literal["overspeedThresholdKmh"]
    value: OverspeedThresholdKmh


class ApnPayload(Schema):
    parameter: Literal["apn"]
    value: Apn


ParameterPayload = Annotated[
    ReportingIntervalPayload | OverspeedThresholdPayload | ApnPayload,
    Field(discriminator="parameter"),
]


class DeviceParametersSchema(Schema):
    """Values as read from the tracker. They can lie outside the limits for a new value."""

    reporting_interval_seconds: int | None = None
    overspeed_threshold_kmh: int | None = None
    apn: str | None = None
