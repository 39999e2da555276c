"""The settings that a tracker needs for its order's template, in terms of no protocol."""

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.commands.parameters import ParameterPayload
from firstfix.orders.models import WorkOrder
from firstfix.schemas import Schema
from firstfix.templates.models import GuideTemplate
from firstfix.templates.schemas import GuideTemplateSchema, InputName, SensorName


class ReadingSettingsSchema(Schema):
    """What the tracker must report for the template's checks."""

    sensors: list[SensorName]
    inputs: list[InputName] = Field(description="Each change of these must be sent at once.")
    wired_ignition: bool = Field(description="Whether ignition must be read from its wired input.")


class TemplateSettingsSchema(ReadingSettingsSchema):
    parameters: list[ParameterPayload]


async def get_order_template(session: AsyncSession, order: WorkOrder) -> GuideTemplateSchema:
    template = await session.get_one(GuideTemplate, order.pinned_template_id or order.template_id)
    return GuideTemplateSchema.model_validate(template)


def build_reading_settings(template: GuideTemplateSchema) -> ReadingSettingsSchema:
    return ReadingSettingsSchema(
        sensors=list(dict.fromkeys(band.sensor for band in template.sensor_ranges)),
        inputs=template.input_tests,
        wired_ignition=template.wired_ignition,
    )


def build_template_settings(template: GuideTemplateSchema) -> TemplateSettingsSchema:
    values = template.recommended_parameters.model_dump(by_alias=True, exclude_none=True)
    parameters = [{"parameter": name, "value": value} for name, value in values.items()]
    return TemplateSettingsSchema.model_validate(
        {**dict(build_reading_settings(template)), "parameters": parameters}
    )
