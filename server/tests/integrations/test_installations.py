import pytest

from firstfix.sync.changes import reset_epoch
from tests.commands.orders import sync_order
from tests.factories import create_link, create_order


@pytest.fixture
async def first_page(session, client, platform, order, link):
    await sync_order(session, client, order, link)
    return await platform.list_installations()


async def test_omits_an_unfinished_order(platform, link):
    assert (await platform.list_installations())["installations"] == []


async def test_lists_the_imei_with_its_vehicle(first_page, order, device):
    [installation] = first_page["installations"]

    assert (installation["imei"], installation["vehicleId"]) == (device.imei, str(order.vehicle_id))


async def test_cursor_skips_what_was_listed(platform, first_page):
    assert (await platform.list_installations(since=first_page["cursor"]))["installations"] == []


async def test_lists_an_installation_again_after_a_relink(
    session, technician, platform, device, first_page
):
    await create_link(session, await create_order(session, technician), device)

    page = await platform.list_installations(since=first_page["cursor"])

    assert page["installations"][0]["unlinkedAt"] is not None


async def test_lists_everything_again_after_a_restore(session, platform, first_page):
    await reset_epoch(session)
    await session.commit()

    page = await platform.list_installations(since=first_page["cursor"])

    assert page["installations"] == first_page["installations"]
