import asyncio

import pytest
from sqlalchemy import select

from firstfix.reports.models import Report
from firstfix.reports.service import render_report
from tests.factories import create_order, create_self_installer, create_user, save_record
from tests.reports.builders import create_note, download_page_texts


async def test_download_renders_a_missing_report(client, order):
    response = await client.get(f"/orders/{order.id}/report")

    assert response.headers["Content-Type"] == "application/pdf"
    assert response.content.startswith(b"%PDF")


async def test_concurrent_calls_store_one_report(session_factory, media_store, order):
    calls = [render_report(session_factory, media_store, order.id) for _ in range(4)]

    reports = await asyncio.gather(*calls)

    assert len({report.id for report in reports}) == 1


async def test_report_does_not_change_with_its_records(session, client, technician, order):
    original_response = await client.get(f"/orders/{order.id}/report")
    await save_record(session, technician, {"display_name": "Another Name"})

    response = await client.get(f"/orders/{order.id}/report")

    assert response.raise_for_status().content == original_response.content


async def test_report_is_in_the_next_pull(session_factory, media_store, client, order):
    cursor = (await client.get("/sync/pull")).json()["cursor"]

    await render_report(session_factory, media_store, order.id)

    [pulled_order] = (await client.get("/sync/pull", params={"since": cursor})).json()["workOrders"]
    assert [attachment["kind"] for attachment in pulled_order["attachments"]] == ["report"]


async def test_every_page_has_the_verification_code(session, client, order):
    await create_note(session, order, "On page two")

    page_texts = await download_page_texts(client, order)

    verification_code = await session.scalar(select(Report.verification_code))
    assert [verification_code in text for text in page_texts] == [True, True]


async def test_every_page_has_its_number_and_the_page_count(session, client, order):
    await create_note(session, order, "On page two")

    first_page, second_page = await download_page_texts(client, order)

    assert "Page 1 of 2" in first_page
    assert "Page 2 of 2" in second_page


async def test_unsynced_order_returns_409(session, client, technician):
    open_order = await create_order(session, technician)

    response = await client.get(f"/orders/{open_order.id}/report")

    assert (response.status_code, response.json()["code"]) == (409, "order_not_synced")


@pytest.mark.parametrize("create_other_user", [create_user, create_self_installer])
async def test_report_of_another_user_returns_404(session, create_client, order, create_other_user):
    other_client = await create_client(await create_other_user(session))

    response = await other_client.get(f"/orders/{order.id}/report")

    assert response.status_code == 404


async def test_anonymous_request_returns_401(anonymous_client, order):
    response = await anonymous_client.get(f"/orders/{order.id}/report")

    assert response.status_code == 401
