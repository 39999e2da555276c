from typing import Any
from uuid import uuid4

from fastapi import Request
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload
from wtforms import Field

from firstfix.admin.pagination import SortOrder
from firstfix.admin.views import fields
from firstfix.admin.views.base import FormValues, FormView
from firstfix.devices.search import match_identifier
from firstfix.identifiers import normalize_identifier
from firstfix.vehicles import service
from firstfix.vehicles.errors import DuplicatePlateError
from firstfix.vehicles.models import Vehicle
from firstfix.vehicles.schemas import VehiclePayload, VehicleUpdatePayload


class VehicleView(FormView[Vehicle], model=Vehicle):
    list_template = "lists/vehicles.html"
    sort_order = SortOrder([Vehicle.normalized_plate, Vehicle.company_id])
    form_edit_rules = ("plate", "vin", "make", "model")
    form_create_rules = ("company_id", *form_edit_rules)

    def list_query(self, _request: Request) -> Select[Any]:
        return select(Vehicle).options(selectinload(Vehicle.company))

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        return stmt.where(
            match_identifier(normalize_identifier(term), Vehicle.normalized_plate, Vehicle.vin)
        )

    async def build_fields(self, session: AsyncSession) -> dict[str, Field]:
        companies = await fields.load_choices(session, fields.select_company_names())
        return {
            "company_id": fields.build_reference_field("Company", companies, is_required=True),
            "plate": fields.build_required_field("Plate"),
            "vin": fields.build_nullable_field("VIN"),
            "make": fields.build_text_field("Make"),
            "model": fields.build_text_field("Model"),
        }

    async def create_record(
        self, _request: Request, session: AsyncSession, values: FormValues
    ) -> Vehicle:
        vehicle_id = uuid4()
        vehicle = await service.create_vehicle(session, VehiclePayload(**values), vehicle_id)
        if vehicle.id != vehicle_id:
            raise DuplicatePlateError(f"vehicle {vehicle.id} already has plate {vehicle.plate}")
        return vehicle

    async def update_record(
        self, _request: Request, session: AsyncSession, record: Vehicle, values: FormValues
    ) -> None:
        await service.update_vehicle(session, record, VehicleUpdatePayload(**values))
