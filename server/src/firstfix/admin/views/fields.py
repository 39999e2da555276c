"""Form fields only collect text. The payload classes validate it."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Select, Text, cast, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData
from starlette.exceptions import HTTPException
from wtforms import FileField, Form, SelectField, StringField, TextAreaField
from wtforms.validators import DataRequired

from firstfix.companies.models import Company

Choices = list[tuple[str, str]]

REQUIRED = DataRequired("Fill in this field.")


class TextForm(Form):
    class Meta:
        def wrap_formdata(self, form: Form, formdata: FormData | None) -> FormData | None:
            """Refuse a file or U+0000 in a text field, before a filter or a query receives it."""
            for name, value in formdata.multi_items() if formdata else ():
                is_text = isinstance(value, str) and "\0" not in value
                if not is_text and not isinstance(getattr(form, name, None), FileField):
                    raise HTTPException(HTTPStatus.BAD_REQUEST)
            return formdata


def build_required_field(label: str, description: str = "") -> StringField:
    return StringField(label, [REQUIRED], description=description)


def build_text_field(label: str, description: str = "") -> StringField:
    """Its value is "" if it is left empty."""
    return StringField(label, filters=[_strip_text], description=description)


def build_nullable_field(label: str, description: str = "") -> StringField:
    """Its value is None if it is left empty."""
    return StringField(label, filters=[_strip_nullable_text], description=description)


def build_text_area(label: str, description: str = "") -> TextAreaField:
    return TextAreaField(label, filters=[_strip_nullable_text], description=description)


def build_reference_field(
    label: str, choices: Choices, *, is_required: bool = False, description: str = ""
) -> SelectField:
    return SelectField(
        label,
        [REQUIRED] if is_required else [],
        choices=[("", "Choose…" if is_required else "None"), *choices],
        coerce=lambda value: UUID(str(value)) if value else None,
        description=description,
    )


def select_company_names() -> Select[UUID, str]:
    return select(Company.id, Company.name).order_by(Company.name)


async def load_choices(session: AsyncSession, query: Select[UUID, str]) -> Choices:
    id_column, label_column = query.selected_columns
    rows = await session.execute(query.with_only_columns(cast(id_column, Text), label_column))
    return [(record_id, label) for record_id, label in rows.all()]


def _strip_text(text: str | None) -> str:
    # A browser submits each line break as CRLF.
    return (text or "").strip().replace("\r\n", "\n")


def _strip_nullable_text(text: str | None) -> str | None:
    return _strip_text(text) or None
