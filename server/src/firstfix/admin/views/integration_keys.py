from typing import Any

from fastapi import Request
from sqladmin.secret import Secret
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload
from wtforms import Field, SelectField

from firstfix.admin.pagination import SortOrder
from firstfix.admin.views import fields
from firstfix.admin.views.base import FormValues, FormView
from firstfix.integrations.keys import create_key
from firstfix.integrations.models import IntegrationKey
from firstfix.integrations.schemas import IntegrationKeyPayload

_ALL_COMPANIES = "all"


class IntegrationKeyView(FormView[IntegrationKey], model=IntegrationKey):
    name = noun = "API key"
    list_template = "lists/integration_keys.html"
    sort_order = SortOrder([IntegrationKey.created_at, IntegrationKey.id], is_descending=True)
    can_edit = False
    form_create_rules = ("name", "company_id")

    def list_query(self, _request: Request) -> Select[Any]:
        return select(IntegrationKey).options(selectinload(IntegrationKey.company))

    async def build_fields(self, session: AsyncSession) -> dict[str, Field]:
        companies = await fields.load_choices(session, fields.select_company_names())
        return {
            "name": fields.build_required_field(
                "Name", "The fleet platform that will use the key."
            ),
            "company_id": SelectField(
                "Reaches the devices of",
                [fields.REQUIRED],
                choices=[("", "Choose…"), (_ALL_COMPANIES, "All companies"), *companies],
            ),
        }

    async def create_record(
        self, request: Request, session: AsyncSession, values: FormValues
    ) -> IntegrationKey:
        company_id = None if values["company_id"] == _ALL_COMPANIES else values["company_id"]
        payload = IntegrationKeyPayload(name=values["name"], company_id=company_id)
        key, token = await create_key(session, payload)
        # The page must not show a token whose transaction then fails.
        await session.commit()
        Secret.reveal_once(request, token)
        return key
