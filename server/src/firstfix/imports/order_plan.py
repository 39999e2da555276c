"""The writes of an order import. A preview builds the plan and does not apply it."""

from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import CompanyType
from firstfix.companies.schemas import CompanyPayload, CompanyUpdatePayload
from firstfix.companies.service import create_companies, load_companies, update_company
from firstfix.imports.batches import split_batches
from firstfix.imports.companies import CompanyRecord
from firstfix.orders.payloads import WorkOrderPayload
from firstfix.orders.service import NewOrder, create_orders, update_order_headers
from firstfix.vehicles.schemas import VehiclePayload, VehicleSchema
from firstfix.vehicles.service import create_vehicles

# Other requests run between two batches.
BATCH_SIZE = 250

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
    await _save_companies(session, plan)
    vehicle_ids_by_planned_id = await _save_vehicles(session, plan)

    def remap_vehicle_id(values: HeaderValues) -> HeaderValues:
        planned_id = values.get("vehicle_id")
        if isinstance(planned_id, UUID) and planned_id in vehicle_ids_by_planned_id:
            return values | {"vehicle_id": vehicle_ids_by_planned_id[planned_id]}
        return values

    new_orders = (
        NewOrder(uuid4(), WorkOrderPayload.model_validate(remap_vehicle_id(values)), external_ref)
        for values, external_ref in plan.new_orders
    )
    for orders in split_batches(new_orders, BATCH_SIZE):
        await create_orders(session, orders)
    # Updates are last, because each locks an order that a phone may be syncing.
    for updates in split_batches(plan.changes_by_order_id.items(), BATCH_SIZE):
        await update_order_headers(
            session, {order_id: remap_vehicle_id(changes) for order_id, changes in updates}
        )


async def _save_companies(session: AsyncSession, plan: OrderPlan) -> None:
    for records in split_batches(plan.new_companies, BATCH_SIZE):
        await create_companies(
            session, {record.id: CompanyPayload(**dict(record)) for record in records}
        )
    for records in split_batches(plan.companies_with_new_contact, BATCH_SIZE):
        companies_by_id = await load_companies(session, (record.id for record in records))
        for record in records:
            payload = CompanyUpdatePayload.model_validate(companies_by_id[record.id])
            payload.contact_name, payload.contact_phone = record.contact_name, record.contact_phone
            update_company(session, companies_by_id[record.id], payload)


async def _save_vehicles(session: AsyncSession, plan: OrderPlan) -> dict[UUID, UUID]:
    """Map each planned id to the saved one, which differs if a phone has created the vehicle."""
    planned_vehicles = {
        vehicle.id: vehicle for vehicle in plan.new_vehicles + plan.vehicles_with_new_details
    }
    saved_ids: list[UUID] = []
    for vehicles in split_batches(planned_vehicles.values(), BATCH_SIZE):
        payloads_by_id = {vehicle.id: VehiclePayload(**dict(vehicle)) for vehicle in vehicles}
        saved_ids += [vehicle.id for vehicle in await create_vehicles(session, payloads_by_id)]
    return dict(zip(planned_vehicles, saved_ids, strict=True))
