from collections.abc import Iterable, Mapping
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import Company
from firstfix.companies.schemas import CompanyPayload, CompanyUpdatePayload, FleetPlatformPayload
from firstfix.database import set_columns
from firstfix.references import get_referenced_record, match_ids
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity


async def create_company(
    session: AsyncSession, payload: CompanyPayload, company_id: UUID | None = None
) -> Company:
    """Create a company. If `company_id` exists, return that company unchanged."""
    [company] = await create_companies(session, {company_id or uuid4(): payload})
    return company


async def create_companies(
    session: AsyncSession, payloads_by_id: Mapping[UUID, CompanyPayload]
) -> list[Company]:
    companies_by_id = await load_companies(session, payloads_by_id)
    companies = [
        companies_by_id.get(company_id) or Company(id=company_id, **payload.model_dump())
        for company_id, payload in payloads_by_id.items()
    ]
    session.add_all(companies)
    await session.flush()
    for company in companies:
        record_change(session, SyncEntity.COMPANY, company.id)
    return companies


async def load_companies(session: AsyncSession, company_ids: Iterable[UUID]) -> dict[UUID, Company]:
    companies = await session.scalars(select(Company).where(match_ids(Company.id, company_ids)))
    return {company.id: company for company in companies}


def update_company(session: AsyncSession, company: Company, payload: CompanyUpdatePayload) -> None:
    set_columns(company, dict(payload))
    record_change(session, SyncEntity.COMPANY, company.id)


async def update_fleet_platform(
    session: AsyncSession, company_id: UUID, payload: FleetPlatformPayload
) -> None:
    company = await get_referenced_record(session, Company, company_id)
    company.fleet_platform_address = payload.address
    record_change(session, SyncEntity.COMPANY, company.id)
