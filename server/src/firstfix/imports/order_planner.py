"""Decides for each row whether it creates an order, changes one or does nothing."""

from datetime import UTC, datetime

from firstfix.auth.models import User
from firstfix.imports.companies import CompanyRecord
from firstfix.imports.fleet_planner import FleetPlanner
from firstfix.imports.order_lookups import OrderLookups
from firstfix.imports.order_plan import HeaderValues, OrderPlan
from firstfix.imports.order_rows import OrderRow
from firstfix.imports.tables import Table
from firstfix.orders.models import WorkOrder

_SITE_CONTACT_PREFIX = "Site contact: "
_COLUMN_NAMES_BY_FIELD = {
    "vehicle_id": "plate",
    "carrier_id": "carrier",
    "template_id": "kit",
    "assignee_id": "technician_email",
    "instructions": "notes",
}


class OrderPlanner:
    """Expects rows that have a `template_slug`, and a user's `technician_email`."""

    def __init__(self, table: Table, lookups: OrderLookups) -> None:
        self.plan = OrderPlan()
        self._table = table
        self._lookups = lookups
        self._fleet = FleetPlanner(table, lookups, self.plan)

    def add_row(self, row: OrderRow) -> None:
        order = self._lookups.orders_by_external_ref.get(row.external_ref or "")
        company = self._fleet.resolve_customer(row, order)
        if order is None:
            self._plan_creation(row, company)
        elif order.company_id != company.id:
            text = (
                f"{order.number} of {order.company.name} already has this reference."
                " Use another one, or change the company on that order."
            )
            self._table.add_error(row.row_number, "external_ref", text)
        elif _is_finished(order):
            status = order.status.replace("_", " ")
            self._skip_row(row, f"{order.number} is {status}, so it stays as it is.")
        elif order.started_at and order.vehicle.normalized_plate != row.normalized_plate:
            cause = f"Work on {order.number} has started on {order.vehicle.plate}"
            self._skip_row(row, f"{cause}, so it stays as it is.")
        else:
            self._plan_update(row, company, order)

    def _plan_creation(self, row: OrderRow, company: CompanyRecord) -> None:
        if order := self._find_equivalent_order(row, company):
            cause = f"{order.number} is already for this vehicle and kit"
            if row.external_ref is None:
                hint = "To add a second order, give the row a reference."
                self._skip_row(row, f"{cause}, and stays as it is. {hint}")
                return
            self._table.add_warning(row.row_number, None, f"{cause}. This row adds another order.")
        values = self._build_values(row, company, None)
        self._check_assignee(row, company.id, values.get("carrier_id"))
        self.plan.new_orders.append((values, row.external_ref))

    def _plan_update(self, row: OrderRow, company: CompanyRecord, order: WorkOrder) -> None:
        filled_column_names = self._fleet.list_new_details(row, company)
        values = self._build_values(row, company, order)
        if row.template_slug == order.template.slug:
            values["template_id"] = order.template_id
        changes = {name: value for name, value in values.items() if value != getattr(order, name)}
        column_names = [_COLUMN_NAMES_BY_FIELD.get(name, name) for name in changes]
        row.set_changes(column_names + filled_column_names)
        if changes:
            self._check_assignee(row, company.id, values.get("carrier_id", order.carrier_id))
            self.plan.changes_by_order_id[order.id] = changes
            if order.started_at:
                text = f"Work on {order.number} has started, and this row changes the order."
                self._table.add_warning(row.row_number, None, text)

    def _skip_row(self, row: OrderRow, reason: str) -> None:
        row.set_changes(())
        self._table.add_warning(row.row_number, None, reason)

    def _find_equivalent_order(self, row: OrderRow, company: CompanyRecord) -> WorkOrder | None:
        vehicle = self._lookups.vehicles_by_plate[row.normalized_plate].get(company.id)
        for order in self._lookups.orders_by_vehicle_id[vehicle.id] if vehicle else []:
            if order.template.slug == row.template_slug and not _is_scheduled_after(row, order):
                return order
        return None

    def _build_values(
        self, row: OrderRow, company: CompanyRecord, order: WorkOrder | None
    ) -> HeaderValues:
        """Omits the fields whose cells are empty, so that they keep their stored values."""
        values: HeaderValues = {
            "company_id": company.id,
            "vehicle_id": self._fleet.resolve_vehicle(row, company, order).id,
            "carrier_id": self._fleet.resolve_carrier_id(row, order),
            "template_id": self._lookups.templates_by_slug[row.template_slug].id,
            "assignee_id": self._get_assignee(row).id,
            "scheduled_at": _get_utc_time(row),
            "site_address": row.site_address,
        }
        values = {name: value for name, value in values.items() if value is not None}
        site_contact = self._fleet.resolve_site_contact(row, company)
        return values | {"instructions": _build_instructions(row.notes, site_contact, order)}

    def _get_assignee(self, row: OrderRow) -> User:
        return self._lookups.users_by_email[row.technician_email]

    def _check_assignee(self, row: OrderRow, *company_ids: object) -> None:
        assignee = self._get_assignee(row)
        template = self._lookups.templates_by_slug[row.template_slug]
        if not assignee.is_active:
            text = f"The account {assignee.email} is deactivated. Choose someone else."
            self._table.add_error(row.row_number, "technician_email", text)
        elif assignee.is_self_installer and not template.self_install_allowed:
            text = f"Customers cannot fit the kit {template.name}. Choose a technician."
            self._table.add_error(row.row_number, "technician_email", text)
        elif not assignee.can_work_for(*company_ids):
            text = f"The self-installer {assignee.email} belongs to another company."
            self._table.add_error(row.row_number, "technician_email", text)


def _is_finished(order: WorkOrder) -> bool:
    return order.is_completed or order.cancelled_at is not None


def _is_scheduled_after(row: OrderRow, order: WorkOrder) -> bool:
    scheduled_at, finished_at = _get_utc_time(row), order.completed_at or order.cancelled_at
    if scheduled_at is None or finished_at is None:
        return False
    return scheduled_at > max(finished_at, order.scheduled_at or finished_at)


def _get_utc_time(row: OrderRow) -> datetime | None:
    # In the hour that a clock change repeats, a local time equals no time of another zone.
    return row.scheduled_at.astimezone(UTC) if row.scheduled_at else None


def _build_instructions(
    notes: str | None, site_contact: str | None, order: WorkOrder | None
) -> str | None:
    """An order has no contact field, so a site contact is the last line of its instructions."""
    stored_text = (order.instructions if order else None) or ""
    stored_notes, _, last_line = stored_text.rpartition("\n")
    if not last_line.startswith(_SITE_CONTACT_PREFIX):
        stored_notes, last_line = stored_text, ""
    if site_contact is not None:
        last_line = site_contact and _SITE_CONTACT_PREFIX + site_contact
    text = notes or stored_notes
    return (text if last_line in text else f"{text}\n{last_line}".lstrip()) or None
