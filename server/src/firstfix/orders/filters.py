"""The admin site's queries on all orders, which its lists, search and exports share."""

from datetime import date, datetime, time, timedelta
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, Select, exists, select, union_all

from firstfix.clock import get_current_time
from firstfix.devices.models import Device, LinkedIdentifiers
from firstfix.devices.search import match_identifier
from firstfix.identifiers import normalize_identifier
from firstfix.orders.models import Attachment, OrderStatus, ReviewFlag, WorkOrder
from firstfix.removals.models import DeviceRemoval
from firstfix.reports.models import Report
from firstfix.reports.verification import format_verification_code
from firstfix.schemas import ShortText
from firstfix.vehicles.models import Vehicle

NEEDS_REVIEW = exists().where(
    ReviewFlag.work_order_id == WorkOrder.id, ReviewFlag.resolved_at.is_(None)
)

FilterDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=date(3000, 1, 1))]


class OrderFilter(BaseModel):
    search: ShortText = ""
    id: UUID | None = None
    status: OrderStatus | None = None
    assignee_id: UUID | None = None
    company_id: UUID | None = None
    vehicle_id: UUID | None = None
    first_date: FilterDate | None = None
    last_date: FilterDate | None = None
    needs_review: bool = False
    is_overdue: bool = False


def select_filtered_orders(order_filter: OrderFilter, time_zone: ZoneInfo) -> Select[WorkOrder]:
    """The filter's dates are days in `time_zone`, and are compared with `listed_at`."""
    column_names = {"id", "status", "assignee_id", "vehicle_id"}
    query = select(WorkOrder).filter_by(
        **order_filter.model_dump(include=column_names, exclude_none=True)
    )
    query = filter_orders_by_text(query, order_filter.search)
    if company_id := order_filter.company_id:
        query = query.where(
            (WorkOrder.company_id == company_id) | (WorkOrder.carrier_id == company_id)
        )
    if order_filter.first_date:
        query = query.where(
            WorkOrder.listed_at >= _get_midnight(order_filter.first_date, time_zone)
        )
    if order_filter.last_date:
        next_day = order_filter.last_date + timedelta(days=1)
        query = query.where(WorkOrder.listed_at < _get_midnight(next_day, time_zone))
    if order_filter.needs_review:
        query = query.where(NEEDS_REVIEW)
    if order_filter.is_overdue:
        today = get_current_time().astimezone(time_zone).date()
        query = query.filter_by(completed_at=None, cancelled_at=None).where(
            WorkOrder.scheduled_at < _get_midnight(today, time_zone)
        )
    return query


def filter_orders_by_text(
    query: Select[WorkOrder], search_text: str, row_count: int | None = None
) -> Select[WorkOrder]:
    """With `row_count`, only that many first matches of the sorted `query` are sure to be kept.

    Each condition then has its own limit, so PostgreSQL can stop early for a common term, and
    still start from the term's index for a rare one.
    """
    if not search_text.strip():
        return query
    id_query = query.with_only_columns(WorkOrder.id).limit(row_count)
    id_queries = map(id_query.where, _build_search_conditions(search_text.strip()))
    return query.where(WorkOrder.id.in_(union_all(*id_queries)))


def _get_midnight(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone)


def _build_search_conditions(search_text: str) -> list[ColumnElement[bool]]:
    term = normalize_identifier(search_text)
    is_matching_vehicle = match_identifier(term, Vehicle.normalized_plate, Vehicle.vin)
    is_matching_link = match_identifier(term, LinkedIdentifiers.imei, LinkedIdentifiers.serial)
    is_matching_device = match_identifier(term, Device.imei, Device.serial)
    is_matching_report = Report.verification_code == format_verification_code(term)
    return [
        WorkOrder.number == f"WO-{term.removeprefix('WO')}",
        WorkOrder.external_ref == search_text,
        WorkOrder.vehicle_id.in_(select(Vehicle.id).where(is_matching_vehicle)),
        WorkOrder.id.in_(select(LinkedIdentifiers.work_order_id).where(is_matching_link)),
        WorkOrder.id.in_(
            select(DeviceRemoval.work_order_id).join(Device).where(is_matching_device)
        ),
        WorkOrder.id.in_(select(Attachment.work_order_id).join(Report).where(is_matching_report)),
    ]
