"""The office's queries on all orders, which its lists, search and exports share."""

from datetime import date, datetime, time, timedelta
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field
from sqlalchemy import CompoundSelect, Select, exists, select, union

from firstfix.clock import get_current_time
from firstfix.devices.models import Device, DeviceLink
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


def filter_orders_by_text(query: Select[WorkOrder], search_text: str) -> Select[WorkOrder]:
    if not search_text.strip():
        return query
    return query.where(WorkOrder.id.in_(_select_matching_ids(search_text.strip())))


def _get_midnight(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone)


def _select_matching_ids(search_text: str) -> CompoundSelect[UUID]:
    term = normalize_identifier(search_text)
    return union(
        select(WorkOrder.id).filter_by(number=f"WO-{term.removeprefix('WO')}"),
        select(WorkOrder.id).filter_by(external_ref=search_text),
        select(WorkOrder.id)
        .join(Vehicle)
        .where(match_identifier(term, Vehicle.normalized_plate, Vehicle.vin)),
        select(DeviceLink.work_order_id)
        .join(Device)
        .where(match_identifier(term, Device.imei, Device.serial)),
        select(DeviceRemoval.work_order_id)
        .join(Device)
        .where(match_identifier(term, Device.imei, Device.serial)),
        select(Attachment.work_order_id)
        .join(Report)
        .where(Report.verification_code == format_verification_code(term)),
    )
