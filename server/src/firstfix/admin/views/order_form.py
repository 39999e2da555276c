"""The order form, which names the vehicle by its plate and the template without a revision."""

from datetime import datetime
from uuid import UUID

from sqladmin.exceptions import ModelValidationError
from sqlalchemy import Select, case, select
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import DateTimeLocalField, Field, SelectField
from wtforms.validators import Optional

from firstfix.admin.views import fields
from firstfix.admin.views.base import FormValues
from firstfix.auth.models import User, UserRole
from firstfix.companies.models import CompanyType
from firstfix.local_times import describe_skipped_time
from firstfix.orders import service
from firstfix.orders.models import WorkOrder
from firstfix.orders.payloads import ExternalRefPayload, WorkOrderPayload
from firstfix.reports.installer_profile import get_time_zone
from firstfix.reports.labels import WORK_ORDER_TYPE_LABELS
from firstfix.templates.models import GuideTemplate
from firstfix.templates.service import select_current_templates
from firstfix.vehicles.models import Vehicle
from firstfix.vehicles.schemas import VehiclePayload
from firstfix.vehicles.service import create_vehicle


def select_assignee_names() -> Select[UUID, str]:
    suffix = case(
        (~User.is_active, " (deactivated)"),
        (User.role == UserRole.SELF_INSTALLER, " (self-installer)"),
        else_="",
    )
    return select(User.id, User.display_name + suffix).order_by(
        User.is_active.desc(), User.role.desc(), User.display_name
    )


async def build_order_fields(session: AsyncSession) -> dict[str, Field]:
    company_names = fields.select_company_names()
    companies = await fields.load_choices(session, company_names)
    carriers = await fields.load_choices(session, company_names.filter_by(type=CompanyType.CARRIER))
    assignees = await fields.load_choices(session, select_assignee_names())
    return {
        "company_id": fields.build_reference_field("Company", companies, is_required=True),
        "carrier_id": fields.build_reference_field("Carrier", carriers),
        "plate": fields.build_required_field("Plate"),
        "vin": fields.build_nullable_field("VIN"),
        "make": fields.build_text_field("Make"),
        "model": fields.build_text_field("Model"),
        "template_slug": SelectField(
            "Job and kit", [fields.REQUIRED], choices=await _load_template_choices(session)
        ),
        "assignee_id": fields.build_reference_field("Installer", assignees, is_required=True),
        "scheduled_at": DateTimeLocalField(
            "Scheduled for",
            [Optional()],
            format="%Y-%m-%dT%H:%M",
            description=f"In {await get_time_zone(session)} time.",
        ),
        "site_address": fields.build_text_area("Site address"),
        "instructions": fields.build_text_area(
            "Instructions", "The installer sees them in the app."
        ),
        "external_ref": fields.build_nullable_field("Customer's reference"),
    }


async def read_order_values(session: AsyncSession, order: WorkOrder) -> FormValues:
    """The vehicle's details stay empty, so that a changed plate does not inherit them."""
    return dict(WorkOrderPayload.model_validate(order)) | {
        "plate": (await session.get_one(Vehicle, order.vehicle_id)).plate,
        "template_slug": (await session.get_one(GuideTemplate, order.template_id)).slug,
        "scheduled_at": await _convert_to_form_time(session, order.scheduled_at),
        "external_ref": order.external_ref,
    }


async def save_order_form(
    session: AsyncSession, values: FormValues, order: WorkOrder | None
) -> WorkOrder:
    header = await _build_header(session, values)
    if order is None:
        order = await service.create_order(session, header)
    else:
        # The form cannot express a revision or seconds, so an untouched field keeps them.
        previous_values = await read_order_values(session, order)
        if values["template_slug"] == previous_values["template_slug"]:
            header.template_id = order.template_id
        if values["scheduled_at"] == previous_values["scheduled_at"]:
            header.scheduled_at = order.scheduled_at
        await service.update_order_header(session, order.id, **dict(header))
    await service.update_external_ref(session, order, ExternalRefPayload(**values))
    return order


async def _load_template_choices(session: AsyncSession) -> dict[str, fields.Choices]:
    templates = (
        await session.scalars(select_current_templates().order_by(GuideTemplate.name))
    ).all()
    return {"": [("", "Choose…")]} | {
        label: [(item.slug, item.name) for item in templates if item.work_order_type == order_type]
        for order_type, label in WORK_ORDER_TYPE_LABELS.items()
    }


async def _build_header(session: AsyncSession, values: FormValues) -> WorkOrderPayload:
    templates = await session.scalars(
        select_current_templates().filter_by(slug=values["template_slug"])
    )
    references = {
        "template_id": templates.one().id,
        "vehicle_id": (await _save_vehicle(session, VehiclePayload(**values))).id,
        "scheduled_at": await _convert_from_form_time(session, values["scheduled_at"]),
    }
    return WorkOrderPayload.model_validate(values | references)


async def _save_vehicle(session: AsyncSession, payload: VehiclePayload) -> Vehicle:
    vehicle = await create_vehicle(session, payload)
    for field_name in ("vin", "make", "model"):
        typed_value, stored_value = getattr(payload, field_name), getattr(vehicle, field_name)
        if typed_value and typed_value.casefold() != stored_value.casefold():
            message = (
                f"{vehicle.plate} is on record with {stored_value}."
                " Leave this empty, or correct it under Vehicles."
            )
            raise ModelValidationError(**{field_name: message})
    return vehicle


async def _convert_from_form_time(
    session: AsyncSession, local_time: datetime | None
) -> datetime | None:
    if local_time is None:
        return None
    time_zone = await get_time_zone(session)
    if message := describe_skipped_time(local_time, time_zone):
        raise ModelValidationError(scheduled_at=message)
    return local_time.replace(tzinfo=time_zone)


async def _convert_to_form_time(session: AsyncSession, time: datetime | None) -> datetime | None:
    if time is None:
        return None
    local_time = time.astimezone(await get_time_zone(session))
    return local_time.replace(tzinfo=None, second=0, microsecond=0)
