"""The guide file format, which docs/guides.md describes for authors."""

from collections import Counter
from collections.abc import Iterable
from typing import Annotated, Self

from pydantic import BaseModel, ConfigDict, Field, field_validator, model_validator

from firstfix.commands.parameters import OverspeedThresholdKmh, ReportingIntervalSeconds
from firstfix.media.limits import MAX_PHOTO_COUNT
from firstfix.schemas import LongText, RequiredText
from firstfix.templates.schemas import (
    REMOVING_TYPES,
    GuideIcon,
    InputName,
    RequirementPrefill,
    RequirementType,
    SensorName,
    StepAction,
    WorkOrderType,
)

SLUG_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"

Slug = Annotated[str, Field(pattern=SLUG_PATTERN, max_length=64)]
ImageFileName = Annotated[str, Field(pattern=r"^[\w-]+\.(svg|png|jpg)$")]

_REQUIREMENT_TYPE_BY_FIELD: dict[str, RequirementType] = {
    "min": "number",
    "max": "number",
    "unit": "number",
    "options": "choice",
    "prefill": "serial",
}


class Definition(BaseModel):
    # Strict mode reports values that YAML converted, such as an unquoted `No` or `3.10`.
    model_config = ConfigDict(extra="forbid", strict=True, allow_inf_nan=False)


class RequirementDefinition(Definition):
    id: Slug
    type: RequirementType
    label: RequiredText
    required: bool = True
    min: float | None = None
    max: float | None = None
    unit: RequiredText | None = None
    options: list[RequiredText] = []
    internal: bool = False
    credential: bool = False
    describes_position: bool = False
    prefill: RequirementPrefill | None = None

    @model_validator(mode="after")
    def check_type_fields(self) -> Self:
        for field_name, expected_type in _REQUIREMENT_TYPE_BY_FIELD.items():
            if field_name in self.model_fields_set and self.type != expected_type:
                raise ValueError(f"{field_name} needs type {expected_type}, not {self.type}")
        if self.type == "choice" and len(self.options) < 2:
            raise ValueError("options needs at least 2 entries for type choice")
        _check_unique("option", self.options)
        _check_range(self.min, self.max)
        return self

    @model_validator(mode="after")
    def mark_credential_internal(self) -> Self:
        self.internal = self.internal or self.credential
        return self


class StepReference(Definition):
    use: Slug


class BaseReference(Definition, extra="ignore"):
    based_on: Slug


class StepDefinition(Definition):
    id: Slug
    title: RequiredText
    body: LongText
    warning: RequiredText | None = None
    images: list[ImageFileName] = []
    requirements: list[RequirementDefinition] = []
    self_install_visible: bool = True
    action: StepAction | None = None


class SensorRangeDefinition(Definition):
    sensor: SensorName
    min: float
    max: float

    @model_validator(mode="after")
    def check_range(self) -> Self:
        _check_range(self.min, self.max)
        return self


class ParametersDefinition(Definition):
    reporting_interval_seconds: ReportingIntervalSeconds | None = None
    overspeed_threshold_kmh: OverspeedThresholdKmh | None = None


class GuideDefinition(Definition):
    name: RequiredText
    work_order_type: WorkOrderType = "install"
    icon: GuideIcon
    estimated_minutes: Annotated[int, Field(ge=1, le=24 * 60)]
    applies_to_models: Annotated[list[RequiredText], Field(min_length=1)]
    min_firmware: Annotated[str, Field(pattern=r"^[0-9]+(\.[0-9]+)*$")]
    self_install_allowed: bool = False
    sensor_ranges: list[SensorRangeDefinition] = []
    input_tests: list[InputName] = []
    wired_ignition: bool = False
    recommended_parameters: ParametersDefinition = ParametersDefinition()
    steps: Annotated[list[StepDefinition], Field(min_length=1)]

    @field_validator("input_tests")
    @classmethod
    def check_input_tests(cls, input_tests: list[InputName]) -> list[InputName]:
        _check_unique("input", input_tests)
        return input_tests

    @field_validator("steps")
    @classmethod
    def check_steps(cls, steps: list[StepDefinition]) -> list[StepDefinition]:
        requirements = [requirement for step in steps for requirement in step.requirements]
        _check_unique("step id", (step.id for step in steps))
        _check_unique("requirement id", (requirement.id for requirement in requirements))
        photo_count = sum(item.type == "photo" and item.required for item in requirements)
        if photo_count > MAX_PHOTO_COUNT:
            raise ValueError(f"{photo_count} required photos exceed the limit of {MAX_PHOTO_COUNT}")
        return steps

    @model_validator(mode="after")
    def check_work_order_type(self) -> Self:
        has_removal_step = any(step.action == "remove_device" for step in self.steps)
        if self.work_order_type in REMOVING_TYPES and not has_removal_step:
            raise ValueError(f"a {self.work_order_type} needs a step with action remove_device")
        if self.self_install_allowed and (self.work_order_type != "install" or has_removal_step):
            raise ValueError("self_install_allowed is only for an install that removes no device")
        return self


def _check_range(minimum: float | None, maximum: float | None) -> None:
    if minimum is not None and maximum is not None and minimum > maximum:
        raise ValueError(f"min {minimum} exceeds max {maximum}")


def _check_unique(description: str, values: Iterable[str]) -> None:
    for value, count in Counter(values).items():
        if count > 1:
            raise ValueError(f"{description} {value} is used {count} times")
