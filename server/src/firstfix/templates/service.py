from dataclasses import asdict
from pathlib import Path

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from firstfix.errors import NotFoundError
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.templates.loader import (
    SHIPPED_GUIDES_DIRECTORY,
    InvalidGuideError,
    LoadedGuide,
    load_guide,
)
from firstfix.templates.models import GuideImage, GuideTemplate
from firstfix.templates.schemas import GuideContentSchema


def select_current_templates() -> Select[GuideTemplate]:
    revisions = aliased(GuideTemplate)
    latest_revision = select(func.max(revisions.revision)).where(
        revisions.slug == GuideTemplate.slug
    )
    return select(GuideTemplate).where(GuideTemplate.revision == latest_revision.scalar_subquery())


def load_shipped_guides() -> list[LoadedGuide]:
    return [load_guide(path) for path in sorted(SHIPPED_GUIDES_DIRECTORY.glob("*.yaml"))]


def load_custom_guide(guide_path: Path) -> LoadedGuide:
    if (SHIPPED_GUIDES_DIRECTORY / f"{guide_path.stem}.yaml").exists():
        raise InvalidGuideError(
            f"{guide_path.name}: a shipped guide has this file name, and `firstfix"
            " migrate-database` would publish it over this one; rename the file"
        )
    return load_guide(guide_path)


async def publish_shipped_guides(session: AsyncSession) -> list[GuideTemplate]:
    return [await publish_guide(session, guide) for guide in load_shipped_guides()]


async def publish_guide(session: AsyncSession, guide: LoadedGuide) -> GuideTemplate:
    """Return the current revision, after adding one if `guide` differs from it."""
    # A new slug has no row to lock.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"guide:{guide.slug}"))))
    current_template = await session.scalar(
        select(GuideTemplate)
        .where(GuideTemplate.slug == guide.slug)
        .order_by(GuideTemplate.revision.desc())
        .limit(1)
    )
    if current_template and GuideContentSchema.model_validate(current_template) == guide.content:
        return current_template

    if guide.images:
        image_rows = [asdict(image) for image in guide.images]
        await session.execute(insert(GuideImage).values(image_rows).on_conflict_do_nothing())
    template = GuideTemplate(
        slug=guide.slug,
        revision=current_template.revision + 1 if current_template else 1,
        **guide.content.model_dump(),
    )
    session.add(template)
    await session.flush()
    record_change(session, SyncEntity.TEMPLATE, template.id)
    return template


async def get_guide_image(session: AsyncSession, name: str) -> GuideImage:
    image = await session.get(GuideImage, name)
    if image is None:
        raise NotFoundError(f"guide image {name} not found")
    return image
