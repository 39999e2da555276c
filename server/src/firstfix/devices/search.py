from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from firstfix.auth.models import User
from firstfix.companies.models import Company
from firstfix.devices.models import Device
from firstfix.devices.schemas import DeviceSearchSchema
from firstfix.identifiers import normalize_identifier
from firstfix.orders.access import select_visible_orders
from firstfix.orders.models import WorkOrder
from firstfix.references import load_rows
from firstfix.vehicles.models import Vehicle

MAX_RESULT_COUNT = 50
# A trigram index cannot serve a shorter substring.
MIN_SUBSTRING_LENGTH = 3


async def search_devices(session: AsyncSession, user: User, query_text: str) -> DeviceSearchSchema:
    devices_by_id = {}
    for query in _build_queries(user, normalize_identifier(query_text)):
        matches = await session.scalars(query.limit(MAX_RESULT_COUNT))
        devices_by_id.update({device.id: device for device in matches})
        if len(devices_by_id) >= MAX_RESULT_COUNT:
            break

    devices = list(devices_by_id.values())[:MAX_RESULT_COUNT]
    company_ids = {device.company_id for device in devices}
    carrier_ids = {device.carrier_id for device in devices}
    return DeviceSearchSchema.model_validate(
        {
            "devices": devices,
            "vehicles": await load_rows(
                session, Vehicle, {device.vehicle_id for device in devices}
            ),
            "companies": await load_rows(session, Company, company_ids | carrier_ids),
        }
    )


def match_identifier(term: str, *columns: QueryableAttribute[str | None]) -> ColumnElement[bool]:
    """Match the normalised `term` as a substring or, if it is too short, as the whole value."""
    if len(term) < MIN_SUBSTRING_LENGTH:
        return or_(*(column == term for column in columns))
    return or_(*(column.contains(term, autoescape=True) for column in columns))


def _build_queries(user: User, term: str) -> list[Select[Device]]:
    """Return the queries in order of relevance: exact matches come first."""
    exact_query = select(Device).where(or_(Device.imei == term, Device.serial == term))
    if user.is_self_installer:
        own_vehicle_ids = select_visible_orders(user).with_only_columns(WorkOrder.vehicle_id)
        return [
            exact_query.where(
                Device.company_id.is_not(None),
                Device.company_id == user.company_id,
                or_(Device.vehicle_id.is_(None), Device.vehicle_id.in_(own_vehicle_ids)),
            )
        ]

    plate_query = (
        select(Device).join(Vehicle).where(match_identifier(term, Vehicle.normalized_plate))
    )
    if len(term) < MIN_SUBSTRING_LENGTH:
        return [plate_query]
    return [
        exact_query,
        plate_query,
        select(Device).where(match_identifier(term, Device.imei, Device.serial)),
    ]
