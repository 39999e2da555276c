import asyncio
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Request, Response, UploadFile
from sqlalchemy import select

from firstfix.admin.context import AdminDatabaseSession
from firstfix.admin.pages import load_record, redirect_with_message, render_page
from firstfix.admin.staging import load_staged_files, stage_files
from firstfix.templates import service
from firstfix.templates.loader import IMAGE_URL_PREFIX, InvalidGuideError
from firstfix.templates.models import GuideImage, GuideTemplate
from firstfix.templates.schemas import GuideContentSchema, GuideTemplateSchema
from firstfix.templates.uploads import load_uploaded_guide

OptionalFiles = Annotated[list[UploadFile], File(default_factory=list)]

router = APIRouter(prefix="/guides")


@router.get("/upload")
async def show_upload_form(request: Request) -> Response:
    return await render_page(request, "guides/upload.html")


@router.post("/upload")
async def preview_guide(
    request: Request,
    session: AdminDatabaseSession,
    guide_file: UploadFile,
    images: OptionalFiles,
    shared_steps: OptionalFiles,
) -> Response:
    files_by_directory = {"": [guide_file], "images/": images, "shared/": shared_steps}
    contents_by_path = {
        directory + file.filename: await file.read()
        for directory, files in files_by_directory.items()
        for file in files
        if file.filename
    }
    try:
        guide = await asyncio.to_thread(load_uploaded_guide, contents_by_path)
    except InvalidGuideError as error:
        return await render_page(
            request, "guides/upload.html", status_code=HTTPStatus.BAD_REQUEST, error=str(error)
        )
    current = await session.scalar(service.select_current_templates().filter_by(slug=guide.slug))
    return await render_page(
        request,
        "guides/preview.html",
        guide=guide.content,
        images_by_url={f"{IMAGE_URL_PREFIX}/{image.name}": image for image in guide.images},
        current=current,
        is_unchanged=current and GuideContentSchema.model_validate(current) == guide.content,
        upload_id=await stage_files(session, contents_by_path),
    )


@router.post("/publish/{upload_id}")
async def publish_guide(
    request: Request, session: AdminDatabaseSession, upload_id: UUID
) -> Response:
    contents_by_path = await load_staged_files(session, upload_id)
    guide = await asyncio.to_thread(load_uploaded_guide, contents_by_path)
    template = await service.publish_guide(session, guide)
    message = f"Revision {template.revision} is published. Phones get it at their next sync."
    return redirect_with_message(request, f"/admin/guides/{template.id}", message)


@router.get("/{template_id}")
async def show_guide(
    request: Request, session: AdminDatabaseSession, template_id: UUID
) -> Response:
    guide = GuideTemplateSchema.model_validate(
        await load_record(session, GuideTemplate, template_id)
    )
    image_names = [url.rpartition("/")[2] for step in guide.steps for url in step.image_urls]
    images = await session.scalars(select(GuideImage).where(GuideImage.name.in_(image_names)))
    revisions = await session.execute(
        select(GuideTemplate.id, GuideTemplate.revision)
        .filter_by(slug=guide.slug)
        .order_by(GuideTemplate.revision.desc())
    )
    return await render_page(
        request,
        "guides/detail.html",
        guide=guide,
        images_by_url={f"{IMAGE_URL_PREFIX}/{image.name}": image for image in images},
        revisions=revisions.all(),
    )
