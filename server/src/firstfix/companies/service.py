from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import Company
from firstfix.companies.schemas import CompanyPayload, CompanyUpdatePayload, FleetPlatformPayload
from firstfix.database import set_columns
from firstfix.references import get_referenced_record
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity


async def create_company(
    session: AsyncSession, payload: CompanyPayload, company_id: UUID | None = None
) -> Company:
    """Create a company. If `company_id` exists, return that company unchanged."""
    company_id = company_id or uuid4()
    company = await session.get(Company, company_id)
    if company is None:
        company = Company(id=company_id, **payload.model_dump())
        session.add(company)
        await session.flush()
    record_change(session, SyncEntity.COMPANY, company.id)
    return company


def update_company(session: AsyncSession, company: Company, payload: CompanyUpdatePayload) -> None:
    set_columns(company, dict(payload))
    record_change(session, SyncEntity.COMPANY, company.id)


async def update_fleet_platform(
    session: AsyncSession, company_id: UUID, payload: FleetPlatformPayload
) -> None:
    company = await get_referenced_record(session, Company, company_id)
    company.fleet_platform_address = payload.address
    record_change(session, SyncEntity.COMPANY, company.id)
