from typing import Literal
from uuid import UUID

from firstfix.schemas import Schema

RequirementType = Literal["photo", "serial", "check", "number", "note", "choice"]
RequirementPrefill = Literal["device_serial"]
StepAction = Literal["link_device", "test_device", "locate_device", "remove_device"]
WorkOrderType = Literal["install", "swap", "removal", "repair"]
REMOVING_TYPES: tuple[WorkOrderType, ...] = ("swap", "removal")
TemperatureSensorName = Literal["temperature_1", "temperature_2"]
FuelSensorName = Literal["fuel_level_1", "fuel_level_2"]
CalibratedSensorName = Literal[TemperatureSensorName, FuelSensorName]
SensorName = Literal["supply_voltage", "battery_voltage", CalibratedSensorName]
InputName = Literal["ignition", "door", "driver_key"]
# Font Awesome solid icon names.
GuideIcon = Literal["plug", "car", "truck", "temperature-half", "gas-pump", "id-badge", "box-open"]


class RequirementSchema(Schema):
    id: str
    type: RequirementType
    label: str
    required: bool
    min: float | None
    max: float | None
    unit: str | None
    options: list[str]
    internal: bool
    credential: bool = False
    describes_position: bool = False
    prefill: RequirementPrefill | None


class StepSchema(Schema):
    id: str
    order: int
    title: str
    body: str
    warning: str | None
    image_urls: list[str]
    requirements: list[RequirementSchema]
    self_install_visible: bool
    action: StepAction | None


class SensorRangeSchema(Schema):
    """Several ranges for one sensor are alternative bands, such as 12 V and 24 V."""

    sensor: SensorName
    min: float
    max: float


class RecommendedParametersSchema(Schema):
    reporting_interval_seconds: int | None
    overspeed_threshold_kmh: int | None


class GuideContentSchema(Schema):
    """The fields whose change creates a new revision."""

    name: str
    work_order_type: WorkOrderType
    icon: GuideIcon
    estimated_minutes: int
    applies_to_models: list[str]
    min_firmware: str
    self_install_allowed: bool
    steps: list[StepSchema]
    sensor_ranges: list[SensorRangeSchema]
    input_tests: list[InputName]
    wired_ignition: bool
    recommended_parameters: RecommendedParametersSchema


class GuideTemplateSchema(GuideContentSchema):
    """One immutable revision. The highest revision of a slug is the current one."""

    id: UUID
    slug: str
    revision: int

    @property
    def technician_step_ids(self) -> set[str]:
        return {step.id for step in self.steps if not step.self_install_visible}
