from fastapi import Request
from sqladmin.exceptions import ModelValidationError
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile
from wtforms import BooleanField, Field, FileField

from firstfix.admin.context import get_admin_context
from firstfix.admin.pagination import SortOrder
from firstfix.admin.views import fields
from firstfix.admin.views.base import FormValues, FormView
from firstfix.documents import service
from firstfix.documents.models import LibraryDocument
from firstfix.documents.schemas import LibraryDocumentPayload


class ManualView(FormView[LibraryDocument], model=LibraryDocument):
    name = "Manual"
    list_template = "lists/manuals.html"
    sort_order = SortOrder([LibraryDocument.title, LibraryDocument.id])
    column_searchable_list = ("title",)
    form_create_rules = ("file", "title", "device_models")
    form_edit_rules = ("title", "device_models", "is_active")

    async def build_fields(self, _session: AsyncSession) -> dict[str, Field]:
        return {
            "file": FileField(
                "File",
                [fields.REQUIRED],
                description="A PDF or an image, up to 25 MB.",
                render_kw={"accept": "application/pdf,image/*"},
            ),
            "title": fields.build_required_field("Title"),
            "device_models": fields.build_required_field(
                "Device models", "Separate them with commas: Teltonika FMB130, Teltonika FMB125."
            ),
            "is_active": BooleanField(
                "Offered in the app",
                description="A withdrawn manual stays on the orders that have it.",
            ),
        }

    async def read_values(self, session: AsyncSession, record: LibraryDocument) -> FormValues:
        values = await super().read_values(session, record)
        return values | {"device_models": ", ".join(record.device_models)}

    async def create_record(
        self, request: Request, session: AsyncSession, values: FormValues
    ) -> LibraryDocument:
        if not isinstance(values["file"], UploadFile):
            raise ModelValidationError(file="Choose a file.")
        media_store = get_admin_context(request).media_store
        return await service.save_library_document(
            session, media_store, values["file"].file, _build_payload(values)
        )

    async def update_record(
        self, _request: Request, session: AsyncSession, record: LibraryDocument, values: FormValues
    ) -> None:
        await service.update_library_document(session, record, _build_payload(values))


def _build_payload(values: FormValues) -> LibraryDocumentPayload:
    device_models = [model for model in values["device_models"].split(",") if model.strip()]
    return LibraryDocumentPayload.model_validate(values | {"device_models": device_models})
