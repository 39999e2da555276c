"""Checks the records that orders' headers refer to."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.companies.models import Company, CompanyType
from firstfix.errors import InvalidRequestError
from firstfix.orders.errors import (
    ForeignAssigneeError,
    InactiveAssigneeError,
    SelfInstallNotAllowedError,
)
from firstfix.orders.payloads import WorkOrderPayload
from firstfix.references import check_reference, get_referenced_record, match_ids
from firstfix.templates.models import GuideTemplate
from firstfix.vehicles.models import Vehicle

_FIELD_NAMES_BY_MODEL = {
    Company: ("company_id", "carrier_id"),
    Vehicle: ("vehicle_id",),
    GuideTemplate: ("template_id",),
    User: ("assignee_id",),
}


async def check_headers(session: AsyncSession, headers: Collection[WorkOrderPayload]) -> None:
    # While this list holds a record, the session's weak identity map returns it without a query.
    records: list[object] = []
    for model, field_names in _FIELD_NAMES_BY_MODEL.items():
        ids = {getattr(header, name) for header in headers for name in field_names} - {None}
        records += await session.scalars(select(model).where(match_ids(model.__table__.c.id, ids)))
    for header in headers:
        await _check_header(session, header)


async def _check_header(session: AsyncSession, header: WorkOrderPayload) -> None:
    await check_reference(session, Company, header.company_id)
    await check_reference(session, Vehicle, header.vehicle_id)
    if header.carrier_id is not None:
        carrier = await get_referenced_record(session, Company, header.carrier_id)
        if carrier.type != CompanyType.CARRIER:
            raise InvalidRequestError(f"carrierId {carrier.id} is a company of type {carrier.type}")
    template = await get_referenced_record(session, GuideTemplate, header.template_id)
    assignee = await get_referenced_record(session, User, header.assignee_id)
    if not assignee.is_active:
        raise InactiveAssigneeError(f"assignee {assignee.email} is deactivated")
    if assignee.is_self_installer and not template.self_install_allowed:
        raise SelfInstallNotAllowedError(
            f"template {template.slug} does not allow a self-installer"
        )
    if not assignee.can_work_for(header.company_id, header.carrier_id):
        raise ForeignAssigneeError(f"assignee {assignee.email} belongs to another company")
