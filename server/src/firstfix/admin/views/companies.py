from fastapi import Request
from sqladmin.exceptions import ModelValidationError
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import Field, SelectField

from firstfix.admin.pagination import SortOrder
from firstfix.admin.views import fields
from firstfix.admin.views.base import FormValues, FormView
from firstfix.companies import service
from firstfix.companies.models import Company, CompanyType
from firstfix.companies.schemas import CompanyPayload, CompanyUpdatePayload


class CompanyView(FormView[Company], model=Company):
    name_plural = "Companies"
    list_template = "lists/companies.html"
    sort_order = SortOrder([Company.name, Company.id])
    column_searchable_list = ("name", "contact_name")
    form_edit_rules = ("name", "contact_name", "contact_phone", "fleet_platform_address")
    form_create_rules = (*form_edit_rules, "type")

    async def build_fields(self, _session: AsyncSession) -> dict[str, Field]:
        return {
            "name": fields.build_required_field("Name"),
            "type": SelectField(
                "Type",
                [fields.REQUIRED],
                choices=[(member, member.capitalize()) for member in CompanyType],
                description="A carrier is a haulier. The type cannot be changed later.",
            ),
            "contact_name": fields.build_text_field("Contact name"),
            "contact_phone": fields.build_text_field("Contact phone"),
            "fleet_platform_address": fields.build_nullable_field(
                "Fleet platform address",
                "Such as gps.example.com:5027. Trackers report there once their order is complete.",
            ),
        }

    async def create_record(
        self, request: Request, session: AsyncSession, values: FormValues
    ) -> Company:
        await _check_unique_name(session, values["name"], values["type"])
        company = await service.create_company(session, CompanyPayload(**values))
        await self.update_record(request, session, company, values)
        return company

    async def update_record(
        self, _request: Request, session: AsyncSession, record: Company, values: FormValues
    ) -> None:
        if values["name"].lower() != record.name.lower():
            await _check_unique_name(session, values["name"], record.type)
        service.update_company(session, record, CompanyUpdatePayload(**values))


async def _check_unique_name(session: AsyncSession, name: str, company_type: CompanyType) -> None:
    """Only the form refuses a duplicate `name`: an offline phone's company must be accepted."""
    id_query = select(Company.id).filter_by(type=company_type)
    if await session.scalar(id_query.where(func.lower(Company.name) == func.lower(name))):
        raise ModelValidationError(name=f"Another {company_type} already has this name.")
