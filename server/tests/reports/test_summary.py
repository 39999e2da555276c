from datetime import timedelta

import pytest

from tests.factories import (
    create_device,
    create_diagnostic_run,
    create_link,
    create_vehicle,
    save_record,
)
from tests.reports.builders import (
    COMPLETED_AT,
    create_synced_order,
    download_page_texts,
    download_text,
)


async def test_first_page_has_the_plate_and_the_unspaced_imei(session, client, technician):
    vehicle = await create_vehicle(session, plate="AB-123-CD")
    order = await create_synced_order(session, technician, vehicle=vehicle)
    await create_link(session, order, await create_device(session, imei="490154203237518"))

    first_page = (await download_page_texts(client, order))[0]

    assert "AB-123-CD" in first_page
    assert "490154203237518" in first_page


@pytest.mark.parametrize("passed", [True, False])
async def test_lists_a_moved_tracker_only_with_a_passed_run(session, client, technician, passed):
    order = await create_synced_order(session, technician)
    device = await create_device(session)
    link = await create_link(session, order, device)
    moved_at = COMPLETED_AT - timedelta(minutes=10)
    await create_diagnostic_run(session, link, ran_at=moved_at, passed=passed)
    await save_record(session, link, {"unlinked_at": moved_at})

    assert (device.imei in await download_text(client, order)) is passed


async def test_time_is_in_utc_without_an_installer_profile(session, client, technician):
    order = await create_synced_order(session, technician)

    assert "14 Jul 2026, 08:41 UTC" in await download_text(client, order)


async def test_prints_a_location_on_the_prime_meridian(session, client, technician):
    order = await create_synced_order(session, technician, completed_lat=51.4779, completed_lng=0)

    assert "51.47790, 0.00000" in await download_text(client, order)


async def test_states_a_missing_location(session, client, technician):
    order = await create_synced_order(session, technician)

    assert "No location" in await download_text(client, order)


async def test_states_why_nobody_signed(session, client, technician):
    order = await create_synced_order(session, technician, unsigned_reason="The depot was closed")

    assert "Nobody signed The depot was closed" in await download_text(client, order)
