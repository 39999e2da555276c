"""The writes of an order import. A preview builds the plan and does not apply it."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import Company, CompanyType
from firstfix.companies.schemas import CompanyPayload, CompanyUpdatePayload
from firstfix.companies.service import create_company, update_company
from firstfix.imports.companies import CompanyRecord
from firstfix.orders.payloads import ExternalRefPayload, WorkOrderPayload
from firstfix.orders.service import create_order, update_external_ref, update_order_header
from firstfix.vehicles.schemas import VehiclePayload, VehicleSchema
from firstfix.vehicles.service import create_vehicle

# By field name of WorkOrderPayload.
HeaderValues = dict[str, object]


@dataclass
class OrderPlan:
    new_companies: list[CompanyRecord] = field(default_factory=list)
    companies_with_new_contact: list[CompanyRecord] = field(default_factory=list)
    new_vehicles: list[VehicleSchema] = field(default_factory=list)
    vehicles_with_new_details: list[VehicleSchema] = field(default_factory=list)
    new_orders: list[tuple[HeaderValues, str | None]] = field(default_factory=list)
    changes_by_order_id: dict[UUID, HeaderValues] = field(default_factory=dict)

    def list_new_names(self) -> dict[str, list[str]]:
        names_by_kind: dict[str, list[str]] = {"companies": [], "carriers": []}
        for company in self.new_companies:
            kind = "carriers" if company.type == CompanyType.CARRIER else "companies"
            names_by_kind[kind].append(company.name)
        names_by_kind["vehicles"] = [vehicle.plate for vehicle in self.new_vehicles]
        return {kind: names for kind, names in names_by_kind.items() if names}


async def apply_order_plan(session: AsyncSession, plan: OrderPlan) -> None:
    for record in plan.new_companies:
        await create_company(session, CompanyPayload(**dict(record)), record.id)
    for record in plan.companies_with_new_contact:
        company = await session.get_one(Company, record.id)
        payload = CompanyUpdatePayload.model_validate(company)
        payload.contact_name, payload.contact_phone = record.contact_name, record.contact_phone
        update_company(session, company, payload)

    planned_vehicles = {
        vehicle.id: vehicle for vehicle in plan.new_vehicles + plan.vehicles_with_new_details
    }
    saved_vehicles = {
        planned_id: await create_vehicle(session, VehiclePayload(**dict(vehicle)), planned_id)
        for planned_id, vehicle in planned_vehicles.items()
    }

    def remap_vehicle_id(values: HeaderValues) -> HeaderValues:
        """The id differs from the planned one if a phone has created the vehicle meanwhile."""
        planned_id = values.get("vehicle_id")
        if isinstance(planned_id, UUID) and planned_id in saved_vehicles:
            return values | {"vehicle_id": saved_vehicles[planned_id].id}
        return values

    for values, external_ref in plan.new_orders:
        header = WorkOrderPayload.model_validate(remap_vehicle_id(values))
        order = await create_order(session, header)
        await update_external_ref(session, order, ExternalRefPayload(external_ref=external_ref))
    # Updates are last, because each locks an order that a phone may be syncing.
    for order_id, changes in plan.changes_by_order_id.items():
        await update_order_header(session, order_id, **remap_vehicle_id(changes))
