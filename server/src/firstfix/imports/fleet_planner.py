from dataclasses import dataclass
from uuid import UUID, uuid4

from firstfix.companies.models import CompanyType
from firstfix.imports.companies import CompanyRecord
from firstfix.imports.errors import quote_value
from firstfix.imports.names import normalize_name
from firstfix.imports.order_lookups import OrderLookups
from firstfix.imports.order_plan import OrderPlan
from firstfix.imports.order_rows import OrderRow
from firstfix.imports.tables import Table
from firstfix.orders.models import WorkOrder
from firstfix.vehicles.schemas import VehicleSchema

_VEHICLE_DETAILS = ("vin", "make", "model")


@dataclass(frozen=True)
class FleetPlanner:
    """Finds the companies and vehicles that rows name, and adds the missing ones to `plan`."""

    table: Table
    lookups: OrderLookups
    plan: OrderPlan

    def resolve_customer(self, row: OrderRow, order: WorkOrder | None) -> CompanyRecord:
        owner_ids = self.lookups.vehicles_by_plate[row.normalized_plate]
        preferred_ids = [order.company_id] if order else list(owner_ids)
        return self._resolve_company(row, "company", CompanyType.CUSTOMER, preferred_ids)

    def resolve_carrier_id(self, row: OrderRow, order: WorkOrder | None) -> UUID | None:
        if row.carrier is None:
            return None
        preferred_ids = [order.carrier_id] if order and order.carrier_id else []
        return self._resolve_company(row, "carrier", CompanyType.CARRIER, preferred_ids).id

    def resolve_vehicle(
        self, row: OrderRow, company: CompanyRecord, order: WorkOrder | None
    ) -> VehicleSchema:
        vehicles = self.lookups.vehicles_by_plate[row.normalized_plate]
        if company.id not in vehicles:
            vehicles[company.id] = VehicleSchema(
                id=uuid4(), company_id=company.id, plate=row.plate, vin=None, make="", model=""
            )
            self.plan.new_vehicles.append(vehicles[company.id])
        vehicle = vehicles[company.id]
        for name in _VEHICLE_DETAILS:
            value, known_value = getattr(row, name), getattr(vehicle, name)
            if value and not known_value:
                setattr(vehicle, name, value)
                self.plan.vehicles_with_new_details.append(vehicle)
            elif value and normalize_name(value) != normalize_name(known_value):
                cause = f"{vehicle.plate} already has {quote_value(known_value)}"
                # Another VIN suggests a wrong plate, unless the order has that vehicle already.
                if name == "vin" and (order is None or order.vehicle_id != vehicle.id):
                    text = f"{cause}. Check the plate, or correct the VIN under Vehicles."
                    self.table.add_error(row.row_number, name, text)
                else:
                    self.table.add_warning(row.row_number, name, f"{cause}, and keeps it.")
        return vehicle

    def resolve_site_contact(self, row: OrderRow, company: CompanyRecord) -> str | None:
        """Return None if the row has no contact, and "" if its contact is the company's."""
        if not (row.contact_name or row.contact_phone):
            return None
        if not (company.contact_name or company.contact_phone):
            company.contact_name, company.contact_phone = row.contact_name, row.contact_phone
            self.plan.companies_with_new_contact.append(company)
        details = [detail for detail in (row.contact_name, row.contact_phone) if detail]
        company_keys = {normalize_name(company.contact_name), normalize_name(company.contact_phone)}
        return "" if company_keys.issuperset(map(normalize_name, details)) else ", ".join(details)

    def list_new_details(self, row: OrderRow, company: CompanyRecord) -> list[str]:
        """Return the columns whose values the row's vehicle or company does not have yet."""
        vehicle = self.lookups.vehicles_by_plate[row.normalized_plate].get(company.id)
        names = [name for name in _VEHICLE_DETAILS if vehicle and not getattr(vehicle, name)]
        if not (company.contact_name or company.contact_phone):
            names += ["contact_name", "contact_phone"]
        return [name for name in names if getattr(row, name)]

    def _resolve_company(
        self, row: OrderRow, column_name: str, company_type: CompanyType, preferred_ids: list[UUID]
    ) -> CompanyRecord:
        name = getattr(row, column_name)
        # After an error the plan is discarded, but the row's other cells are still checked.
        company = CompanyRecord(
            id=uuid4(), name=name, type=company_type, contact_name="", contact_phone=""
        )
        with self.table.collect_error(row.row_number, column_name):
            if match := self.lookups.companies.find_company(name, company_type, preferred_ids):
                setattr(row, column_name, match.name)
                return match
            self.lookups.companies.add_company(company)
            self.plan.new_companies.append(company)
        return company
