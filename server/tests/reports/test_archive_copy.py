from io import BytesIO

import pytest
from pypdf import PdfReader
from sqlalchemy import select

from firstfix.orders.models import ReviewFlag
from firstfix.reports.models import Report
from firstfix.reports.service import render_report
from tests.factories import (
    build_requirement,
    build_step,
    create_device,
    create_diagnostic_run,
    create_link,
    save_record,
)
from tests.media.files import build_image, create_stored_attachment
from tests.reports.builders import (
    COMPLETED_AT,
    create_step_result,
    create_synced_order,
    download_report,
    download_text,
    extract_page_texts,
)

INTERNAL_TEXTS = [
    "Behind the glovebox",
    "Gate code is in the safe",
    "+447700900123",
    "8944110012345678901",
    "Link conflict",
    "Earlier warning",
]
CREDENTIAL = "apn-password"


@pytest.fixture
async def order(session, media_store, technician):
    step = build_step(
        "mount",
        build_requirement("position", "note", internal=True),
        build_requirement("position-photo", "photo", internal=True),
        build_requirement("password", "note", credential=True),
        build_requirement("pin-photo", "photo", credential=True),
    )
    order = await create_synced_order(
        session, technician, [step], instructions="Gate code is in the safe"
    )
    values = {"position": "Behind the glovebox", "password": CREDENTIAL}
    await create_step_result(session, order, "mount", values)
    for requirement_id in ("position-photo", "pin-photo"):
        await create_stored_attachment(
            session, media_store, order, build_image(), requirement_id=requirement_id
        )
    device = await create_device(
        session, sim_phone_number="+447700900123", iccid="8944110012345678901"
    )
    link = await create_link(session, order, device)
    warnings = [{"kind": "distance", "value": "Earlier warning"}]
    await create_diagnostic_run(
        session, link, ran_at=COMPLETED_AT.replace(minute=0), warnings=warnings
    )
    await create_diagnostic_run(session, link, ran_at=COMPLETED_AT)
    await save_record(session, ReviewFlag(work_order_id=order.id, kind="link_conflict"), {})
    return order


@pytest.fixture
async def archive_copy_key(session, session_factory, media_store, order):
    await render_report(session_factory, media_store, order.id)
    return await session.scalar(select(Report.archive_copy_key))


@pytest.fixture
async def archive_copy(media_store, archive_copy_key):
    return PdfReader(BytesIO(await media_store.read_file(archive_copy_key)))


def list_internal_texts(report_text):
    return [text for text in [*INTERNAL_TEXTS, CREDENTIAL] if text in report_text]


def test_archive_copy_has_everything_but_the_credential(archive_copy):
    assert list_internal_texts(" ".join(extract_page_texts(archive_copy))) == INTERNAL_TEXTS


def test_archive_copy_has_the_internal_photo_only(archive_copy):
    assert sum(len(page.images) for page in archive_copy.pages) == 1
    assert "1. position-photo" in " ".join(extract_page_texts(archive_copy))


def test_archive_copy_is_labelled_on_every_page(archive_copy):
    assert {"Archive copy" in text for text in extract_page_texts(archive_copy)} == {True}


async def test_customer_copy_has_no_internal_text(client, order):
    assert list_internal_texts(await download_text(client, order)) == []


async def test_customer_copy_embeds_no_internal_photo(client, order):
    report = await download_report(client, order)

    assert b"/Subtype /Image" not in report.stream.getvalue()


async def test_assignee_cannot_download_the_archive_copy(client, archive_copy_key):
    response = await client.get(f"/media/{archive_copy_key}")

    assert response.status_code == 404


async def test_pull_does_not_mention_the_archive_copy(client, archive_copy_key):
    response = await client.get("/sync/pull")

    assert archive_copy_key not in response.raise_for_status().text
