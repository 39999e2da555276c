"""The code on every page of a report, by which an admin finds the stored copies."""

import secrets
from dataclasses import dataclass
from textwrap import wrap

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import Company
from firstfix.errors import NotFoundError
from firstfix.identifiers import normalize_identifier
from firstfix.orders.models import Attachment, WorkOrder
from firstfix.reports.models import Report
from firstfix.vehicles.models import Vehicle

_CODE_BYTES = 6
_GROUP_LENGTH = 4


@dataclass(frozen=True)
class VerifiedReport:
    report: Report
    customer_copy: Attachment
    order: WorkOrder
    customer: Company
    vehicle: Vehicle


def generate_verification_code() -> str:
    return format_verification_code(secrets.token_hex(_CODE_BYTES))


async def find_report(session: AsyncSession, verification_code: str) -> VerifiedReport:
    """Case and separators in `verification_code` are ignored."""
    formatted_code = format_verification_code(verification_code)
    report = await session.get(Report, formatted_code)
    if report is None:
        raise NotFoundError(f"no report has verification code {formatted_code}")
    customer_copy = await session.get_one(Attachment, report.customer_copy_id)
    order = await session.get_one(WorkOrder, customer_copy.work_order_id)
    return VerifiedReport(
        report=report,
        customer_copy=customer_copy,
        order=order,
        customer=await session.get_one(Company, order.company_id),
        vehicle=await session.get_one(Vehicle, order.vehicle_id),
    )


def format_verification_code(text: str) -> str:
    return "-".join(wrap(normalize_identifier(text), _GROUP_LENGTH))
