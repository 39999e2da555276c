from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

from fastapi import Request, Response
from fastapi.responses import RedirectResponse
from pydantic import BaseModel
from sqladmin.templating import Jinja2Templates
from sqlalchemy import inspect
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from firstfix.admin.flash import set_flash_message
from firstfix.database import Base
from firstfix.errors import NotFoundError

RecordT = TypeVar("RecordT", bound=Base)
QueryT = TypeVar("QueryT", bound=BaseModel)


async def render_page(
    request: Request, template_name: str, *, status_code: int = HTTPStatus.OK, **context: object
) -> Response:
    templates: Jinja2Templates = request.state.templates
    return await templates.TemplateResponse(request, template_name, context, status_code)


def redirect_with_message(request: Request, url: str, message: str) -> Response:
    set_flash_message(request, message)
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)


def parse_query(request: Request, model: type[QueryT]) -> QueryT:
    """A filter form submits its empty fields too, which select nothing."""
    return model.model_validate({name: text for name, text in request.query_params.items() if text})


async def load_record(session: AsyncSession, model: type[RecordT], record_id: UUID) -> RecordT:
    """Load the subject of a page, with the records that it refers to."""
    options = [joinedload(reference.class_attribute) for reference in inspect(model).relationships]
    record = await session.get(model, record_id, options=options)
    if record is None:
        raise NotFoundError(f"{model.__name__} {record_id} not found")
    return record
