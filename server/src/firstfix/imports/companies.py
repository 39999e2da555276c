from collections import defaultdict
from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import Company, CompanyType
from firstfix.companies.schemas import CompanyPayload
from firstfix.imports.errors import InvalidCellError, quote_value
from firstfix.imports.names import normalize_name


class CompanyRecord(CompanyPayload):
    """A stored or planned company. It is no ORM instance, so changing it writes nothing."""

    id: UUID


class CompanyIndex:
    def __init__(self, companies: Iterable[CompanyRecord]) -> None:
        self._companies_by_key: defaultdict[str, list[CompanyRecord]] = defaultdict(list)
        for company in companies:
            self.add_company(company)

    def add_company(self, company: CompanyRecord) -> None:
        self._companies_by_key[normalize_name(company.name)].append(company)

    def find_company(
        self,
        name: str,
        company_type: CompanyType = CompanyType.CUSTOMER,
        preferred_ids: Collection[UUID] = (),
    ) -> CompanyRecord | None:
        """Names are not unique, so `preferred_ids`, the type and the exact spelling break a tie."""
        matches = self._companies_by_key.get(normalize_name(name), [])
        # A carrier can be an order's customer, but a customer cannot be its carrier.
        if company_type == CompanyType.CARRIER:
            matches = [company for company in matches if company.type == company_type]
        matches = [company for company in matches if company.id in preferred_ids] or matches
        matches = [company for company in matches if company.type == company_type] or matches
        matches = [company for company in matches if company.name == name] or matches
        if len(matches) > 1:
            raise InvalidCellError(
                f"{len(matches)} companies are called {quote_value(name)}."
                " Give them different names under Companies."
            )
        return matches[0] if matches else None


async def load_company_index(session: AsyncSession) -> CompanyIndex:
    return CompanyIndex(map(CompanyRecord.model_validate, await session.scalars(select(Company))))
