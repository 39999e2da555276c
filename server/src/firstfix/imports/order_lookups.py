"""The stored records that a file's rows can refer to, loaded with a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from firstfix.auth.models import User
from firstfix.imports.companies import CompanyIndex, load_company_index
from firstfix.imports.names import normalize_name
from firstfix.imports.order_rows import OrderRow
from firstfix.orders.models import WorkOrder
from firstfix.templates.models import GuideTemplate
from firstfix.templates.schemas import WorkOrderType
from firstfix.templates.service import select_current_templates
from firstfix.vehicles.models import Vehicle
from firstfix.vehicles.schemas import VehicleSchema


@dataclass(frozen=True)
class OrderLookups:
    companies: CompanyIndex
    users_by_email: dict[str, User]
    templates_by_slug: dict[str, GuideTemplate]
    # By normalized plate, and then by company id.
    vehicles_by_plate: defaultdict[str, dict[UUID, VehicleSchema]]
    orders_by_external_ref: dict[str, WorkOrder]
    # Without the orders that a row names by its reference.
    orders_by_vehicle_id: defaultdict[UUID, list[WorkOrder]]

    def find_templates(self, kit: str) -> list[GuideTemplate]:
        if kit in self.templates_by_slug:
            return [self.templates_by_slug[kit]]
        return [
            template
            for template in self.templates_by_slug.values()
            if normalize_name(kit) in (normalize_name(template.slug), normalize_name(template.name))
        ]

    def list_templates(self, job_type: WorkOrderType) -> list[GuideTemplate]:
        templates = self.templates_by_slug.values()
        return [template for template in templates if template.work_order_type == job_type]

    def find_template_of_type(
        self, named_template: GuideTemplate, job_type: WorkOrderType
    ) -> GuideTemplate | None:
        """For an install guide, the guide `<slug>-<job_type>`, or the only one of `job_type`."""
        if named_template.work_order_type == job_type:
            return named_template
        if named_template.work_order_type != "install":
            return None
        templates = self.list_templates(job_type)
        if len(templates) == 1:
            return templates[0]
        slug = f"{named_template.slug}-{job_type}"
        return next((template for template in templates if template.slug == slug), None)


async def load_order_lookups(session: AsyncSession, rows: Sequence[OrderRow]) -> OrderLookups:
    emails = {row.technician_email for row in rows}
    users = await session.scalars(select(User).where(User.email.in_(emails)))
    templates = await session.scalars(select_current_templates().order_by(GuideTemplate.name))
    lookups = OrderLookups(
        companies=await load_company_index(session),
        users_by_email={user.email: user for user in users},
        templates_by_slug={template.slug: template for template in templates},
        vehicles_by_plate=defaultdict(dict),
        orders_by_external_ref={},
        orders_by_vehicle_id=defaultdict(list),
    )

    has_listed_plate = Vehicle.normalized_plate.in_({row.normalized_plate for row in rows})
    for vehicle in await session.scalars(select(Vehicle).where(has_listed_plate)):
        vehicles = lookups.vehicles_by_plate[vehicle.normalized_plate]
        vehicles[vehicle.company_id] = VehicleSchema.model_validate(vehicle)

    external_refs = {row.external_ref for row in rows if row.external_ref}
    orders = await session.scalars(
        select(WorkOrder)
        .where(
            WorkOrder.external_ref.in_(external_refs)
            | WorkOrder.vehicle_id.in_(select(Vehicle.id).where(has_listed_plate))
        )
        .options(*map(selectinload, (WorkOrder.template, WorkOrder.company, WorkOrder.vehicle)))
        .order_by(WorkOrder.created_at.desc())
    )
    for order in orders:
        if order.external_ref in external_refs:
            lookups.orders_by_external_ref[order.external_ref] = order
        else:
            lookups.orders_by_vehicle_id[order.vehicle_id].append(order)
    return lookups
