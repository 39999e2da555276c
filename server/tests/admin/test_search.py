from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from firstfix.clock import get_current_time
from firstfix.orders.models import OrderProgress, ReviewFlagKind
from firstfix.orders.review_flags import add_review_flag
from firstfix.reports.models import Report
from tests.admin.pages import get_card_text, get_text, list_order_numbers
from tests.factories import (
    create_device,
    create_installer_profile,
    create_link,
    create_order,
    create_vehicle,
    save_record,
)
from tests.reports.builders import create_synced_order
from tests.sync.protocol import build_delete_item, push_successfully


async def search_orders(admin_client, text):
    return list_order_numbers(await admin_client.get("/admin/search", params={"search": text}))


async def filter_orders(admin_client, **params):
    return list_order_numbers(await admin_client.get("/admin/work-order/list", params=params))


@pytest.mark.parametrize(
    "text",
    [
        "WO-77",
        "wo 77",
        "77",
        "PO/9",
        "ab 123",
        "wf0xxxttgxkk12345",
        "49 015420 323751 8",
        "fm-9981",
    ],
)
async def test_search_finds_only_the_matching_order(session, admin_client, technician, order, text):
    vehicle = await create_vehicle(session, plate="AB-123-CD", vin="WF0XXXTTGXKK12345")
    match = await create_order(session, technician, vehicle, number="WO-77", external_ref="PO/9")
    await create_link(
        session, match, await create_device(session, imei="490154203237518", serial="FM9981")
    )

    assert await search_orders(admin_client, text) == ["WO-77"]


@pytest.mark.parametrize(("text", "expected_count"), [("FM9981", 0), ("FM7700", 1)])
async def test_search_follows_a_corrected_serial(
    session, admin_client, order, text, expected_count
):
    device = await create_device(session, serial="FM9981")
    await create_link(session, order, device)

    await save_record(session, device, {"serial": "FM7700"})

    assert len(await search_orders(admin_client, text)) == expected_count


async def test_search_finds_every_order_of_a_moved_device(
    session, admin_client, technician, order, device, link
):
    later_order = await create_order(session, technician)
    await create_link(session, later_order, device)

    assert await search_orders(admin_client, device.imei) == [later_order.number, order.number]


async def test_search_ignores_a_deleted_link(admin_client, client, order, device, link):
    await push_successfully(client, build_delete_item(order, "deviceLink", link.id))

    assert await search_orders(admin_client, device.imei) == []


async def test_search_finds_a_verification_code(session, admin_client, technician, order):
    match = await create_synced_order(session, technician)
    await admin_client.get(f"/admin/orders/{match.id}/report")
    code = await session.scalar(select(Report.verification_code))

    assert await search_orders(admin_client, code.lower().replace("-", " ")) == [match.number]


@pytest.fixture
async def matching_numbers(session, technician):
    """Newest first. The orders match FM99 in turn by their plate, their device, and both."""
    numbers = []
    for index in range(12):
        plate = f"{'AB' if index % 3 == 1 else 'FM99'} {index}"
        order = await create_order(session, technician, await create_vehicle(session, plate=plate))
        if index % 3:
            await create_link(session, order, await create_device(session, serial="FM9981"))
        numbers.insert(0, order.number)
    return numbers


async def test_search_shows_the_newest_matches_of_every_kind(
    admin_client, matching_numbers, monkeypatch
):
    monkeypatch.setattr("firstfix.admin.routers.search.MAX_RESULT_COUNT", 3)

    assert await search_orders(admin_client, "FM99") == matching_numbers[:3]


@pytest.mark.parametrize(("page_number", "first_index"), [(1, 0), (3, 4), (6, 10), (9, 10)])
async def test_searched_list_continues_beyond_the_lookahead(
    admin_client, matching_numbers, monkeypatch, page_number, first_index
):
    monkeypatch.setattr("firstfix.admin.views.base.ListView.page_size", 2)
    monkeypatch.setattr("firstfix.admin.pagination.LOOKAHEAD_ROW_COUNT", 3)

    numbers = await filter_orders(admin_client, search="FM99", page=page_number)

    assert numbers == matching_numbers[first_index : first_index + 2]


async def test_search_within_a_filter_finds_a_match_beyond_the_lookahead(
    session, admin_client, other_technician, matching_numbers, monkeypatch
):
    monkeypatch.setattr("firstfix.admin.pagination.LOOKAHEAD_ROW_COUNT", 3)
    vehicle = await create_vehicle(session, plate="FM99 OLD")
    last_week = get_current_time() - timedelta(days=7)
    order = await create_order(session, other_technician, vehicle, scheduled_at=last_week)

    numbers = await filter_orders(admin_client, search="FM99", assignee_id=other_technician.id)

    assert numbers == [order.number]


async def test_filter_form_keeps_its_selection(admin_client, order):
    response = await admin_client.get(f"/admin/work-order/list?company_id={order.company_id}")

    assert get_text(response, "option[selected]") == "Nordic Freight"


async def test_search_finds_a_device_without_an_order(session, admin_client):
    device = await create_device(session)

    response = await admin_client.get("/admin/search", params={"search": device.serial})

    assert device.imei in get_card_text(response, "Devices")


async def test_wildcard_characters_match_only_themselves(admin_client, order):
    assert await search_orders(admin_client, "%_%") == []


async def test_status_filter_selects_cancelled_orders(session, admin_client, technician, order):
    cancelled_order = await create_order(session, technician, cancelled_at=get_current_time())

    assert await filter_orders(admin_client, status="cancelled", assignee_id="") == [
        cancelled_order.number
    ]


async def test_date_filter_uses_the_company_time_zone(session, admin_client, technician):
    await create_installer_profile(session, "Asia/Tokyo")
    midnight = datetime(2027, 3, 3, 15, tzinfo=UTC)
    orders = [
        await create_order(session, technician, scheduled_at=midnight + timedelta(minutes=offset))
        for offset in (-1, 0, 24 * 60)
    ]

    numbers = await filter_orders(admin_client, first_date="2027-03-04", last_date="2027-03-04")

    assert numbers == [orders[1].number]


async def test_overdue_filter_selects_unfinished_orders_of_earlier_days(
    session, admin_client, technician
):
    last_week = get_current_time() - timedelta(days=7)
    overdue_order = await create_order(session, technician, scheduled_at=last_week)
    await create_order(session, technician, scheduled_at=get_current_time())
    await create_synced_order(session, technician, scheduled_at=last_week)

    assert await filter_orders(admin_client, is_overdue="true") == [overdue_order.number]


async def test_overview_counts_only_the_orders_of_today(session, admin_client, technician):
    now = get_current_time()
    await create_order(session, technician, scheduled_at=now)
    await create_order(session, technician, scheduled_at=now, progress=OrderProgress.IN_PROGRESS)
    await create_order(session, technician, scheduled_at=now + timedelta(days=1))

    response = await admin_client.get("/admin/")

    assert get_text(response, ".tiles").startswith("1 Open 1 In progress 0 Completed")


async def test_overview_says_why_an_order_needs_review(session, admin_client, order):
    await add_review_flag(session, order.id, ReviewFlagKind.UNSIGNED)
    await session.commit()

    assert "Nobody signed" in get_card_text(await admin_client.get("/admin/"), "Needs review")
