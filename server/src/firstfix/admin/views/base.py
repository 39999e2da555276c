"""sqladmin views that write through service functions, never to a model directly."""

import hashlib
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from functools import partial
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from fastapi import Request
from pydantic import TypeAdapter, ValidationError
from sqladmin import ModelView
from sqladmin.exceptions import ModelValidationError
from sqladmin.pagination import Pagination
from sqladmin.secret import Secret
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import Field, Form, HiddenField

from firstfix.admin.context import get_admin_context
from firstfix.admin.error_messages import describe_error, describe_field_errors
from firstfix.admin.error_pages import DATABASE_ERROR_MESSAGE, DATABASE_ERRORS
from firstfix.admin.flash import set_flash_message
from firstfix.admin.pagination import SortOrder, load_list_page, load_search_page
from firstfix.admin.views.fields import TextForm
from firstfix.database import Base
from firstfix.errors import ApiError
from firstfix.references import get_referenced_record

RecordT = TypeVar("RecordT", bound=Base)
FormValues = dict[str, Any]

_STALE_FORM_MESSAGE = (
    "Someone changed this record after you opened the form, so nothing was saved."
    " Open the form again to see the change."
)


class ListView(ModelView):
    can_create = False
    can_edit = False
    can_delete = False
    can_export = False
    can_view_details = False
    page_size = 50
    sort_order: ClassVar[SortOrder]

    async def list(self, request: Request) -> Pagination:
        async with self.session_maker() as session:
            return await self.load_page(session, request)

    async def load_page(self, session: AsyncSession, request: Request) -> Pagination:
        query = self.list_query(request)
        page_number = self.validate_page_number(request.query_params.get("page"), 1)
        if search_text := request.query_params.get("search"):
            query = self.sort_order.sort_query(query)
            select_matches = partial(self.select_matches, query, search_text)
            return await load_search_page(
                session, query, select_matches, page_number, self.page_size
            )
        return await load_list_page(session, query, self.sort_order, page_number, self.page_size)

    def select_matches(
        self, query: Select[Any], search_text: str, _row_count: int, /
    ) -> Select[Any]:
        """An override can leave out the matches after the first `_row_count`."""
        return self.search_query(query, search_text)


class FormView(ListView, Generic[RecordT]):
    """`form_create_rules` and `form_edit_rules` select from the result of `build_fields`."""

    can_create = True
    can_edit = True
    form = Form
    create_template = "form.html"
    edit_template = "form.html"

    @property
    def noun(self) -> str:
        return self.name.lower()

    async def build_fields(self, session: AsyncSession) -> dict[str, Field]:
        raise NotImplementedError

    async def create_record(
        self, request: Request, session: AsyncSession, values: FormValues
    ) -> RecordT:
        raise NotImplementedError

    async def update_record(
        self, request: Request, session: AsyncSession, record: RecordT, values: FormValues
    ) -> None:
        raise NotImplementedError

    async def read_values(self, _session: AsyncSession, record: RecordT) -> FormValues:
        return {str(name): getattr(record, str(name), None) for name in self.form_edit_rules}

    def get_record_url(self, _record: RecordT) -> str:
        return f"/admin/{self.identity}/list"

    async def scaffold_form(self, rules: Sequence[object] | None = None) -> type[Form]:
        async with self.session_maker() as session:
            fields = await self.build_fields(session)

        class RecordForm(TextForm):
            fingerprint = HiddenField()

        for field_name in map(str, rules or ()):
            setattr(RecordForm, field_name, fields[field_name])
        return RecordForm

    def details_query(self, request: Request) -> Select[Any]:
        """sqladmin runs this before an edit, and its own query fails on a malformed id."""
        record_id = TypeAdapter(UUID).validate_python(request.path_params["pk"])
        return select(self.model).filter_by(id=record_id)

    async def get_form_data_for_edit(self, obj: RecordT) -> FormValues:
        async with self.session_maker() as session:
            values = await self.read_values(session, obj)
        return values | {"fingerprint": _hash_values(values)}

    async def insert_model(self, request: Request, data: FormValues) -> RecordT:
        del data["fingerprint"]
        async with _begin_form_transaction(request) as session:
            record = await self.create_record(request, session, data)
        self._confirm_save(request, record, f"{self.name} created.")
        return record

    async def update_model(self, request: Request, pk: str, data: FormValues) -> RecordT:
        async with _begin_form_transaction(request) as session:
            record: RecordT = await get_referenced_record(session, self.model, UUID(pk), lock=True)
            if data.pop("fingerprint") != _hash_values(await self.read_values(session, record)):
                raise ModelValidationError(_STALE_FORM_MESSAGE)
            await self.update_record(request, session, record, data)
        self._confirm_save(request, record, f"{self.name} saved.")
        return record

    def _confirm_save(self, request: Request, record: RecordT, message: str) -> None:
        request.state.save_redirect_url = self.get_record_url(record)
        # sqladmin shows a secret on the form's page, without a redirect.
        if Secret.get(request) is None:
            set_flash_message(request, message)


def _hash_values(values: FormValues) -> str:
    return hashlib.sha256(repr(values).encode()).hexdigest()


@asynccontextmanager
async def _begin_form_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    """A failure shows the form again, with its values and the error beside its field."""
    try:
        async with get_admin_context(request).begin_transaction() as session:
            yield session
    except ValidationError as error:
        raise ModelValidationError(**describe_field_errors(error)) from error
    except ApiError as error:
        field_errors = describe_field_errors(error)
        form_errors = [] if field_errors else [describe_error(error)]
        raise ModelValidationError(*form_errors, **field_errors) from error
    except DATABASE_ERRORS as error:
        raise ModelValidationError(DATABASE_ERROR_MESSAGE) from error
