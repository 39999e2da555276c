import pytest
from sqlalchemy import select

from firstfix.imports.service import ImportKind
from firstfix.orders.models import WorkOrder
from firstfix.templates.models import GuideTemplate
from tests import factories
from tests.imports.files import import_rows, list_import_errors

ROW = {"company": "Müller", "plate": "AB 12", "technician_email": "sam@x.test"}
WORK_ORDER_TYPES_BY_SLUG = {
    "wired": "install",
    "wired-swap": "swap",
    "plug-in": "install",
    "plug-in-swap": "swap",
    "asset": "install",
    "any-removal": "removal",
}


@pytest.fixture(autouse=True)
async def templates(session):
    await factories.create_user(session, email="sam@x.test")
    for slug, job_type in WORK_ORDER_TYPES_BY_SLUG.items():
        await factories.create_template(session, slug=slug, name=slug, work_order_type=job_type)


@pytest.mark.parametrize(
    ("kit", "job_type", "expected_slug"),
    [
        ("wired", "", "wired"),
        ("wired-swap", "", "wired-swap"),
        ("wired-swap", "Swap", "wired-swap"),
        ("wired", "Échange", "wired-swap"),
        ("wired", "De-install", "any-removal"),
    ],
)
async def test_template_name_and_work_order_type_select_the_guide(
    session, session_factory, kit, job_type, expected_slug
):
    await import_rows(session_factory, ImportKind.ORDERS, ROW | {"kit": kit, "job_type": job_type})

    query = select(GuideTemplate.slug).select_from(WorkOrder).join(WorkOrder.template)
    assert await session.scalar(query) == expected_slug


@pytest.mark.parametrize(("kit", "job_type"), [("asset", "swap"), ("wired-swap", "removal")])
async def test_template_name_without_a_guide_of_the_work_order_type_is_refused(
    session_factory, kit, job_type
):
    row = ROW | {"kit": kit, "job_type": job_type}

    [error] = await list_import_errors(session_factory, ImportKind.ORDERS, row)

    assert f'"{kit}" has no {job_type} guide' in error
