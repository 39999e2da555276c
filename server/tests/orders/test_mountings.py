from io import BytesIO

import pytest

from firstfix.clock import get_current_time
from firstfix.commands.models import DeviceState
from firstfix.vehicles.models import Vehicle
from tests.factories import (
    build_requirement,
    build_step,
    create_attachment,
    create_diagnostic_run,
    create_link,
    create_order,
    create_self_installer,
    create_template,
    save_record,
)
from tests.sync.protocol import (
    build_completion_item,
    build_removal_item,
    build_step_item,
    pull_page,
    push_successfully,
)

PHOTO_KEY = "a" * 64 + ".jpg"
POSITION_ENTRY = {"label": "position", "value": "Behind the glovebox"}


@pytest.fixture
async def order(session, technician):
    step = build_step(
        "mount",
        build_requirement("position", "note", describes_position=True),
        build_requirement("key-id", "note", internal=True),
        build_requirement("unit", "photo", required=False, describes_position=True),
    )
    return await create_order(
        session, technician, template=await create_template(session, steps=[step])
    )


@pytest.fixture
async def vehicle(session, order):
    return await session.get(Vehicle, order.vehicle_id)


async def complete_order(session, client, order, link):
    run = await create_diagnostic_run(session, link)
    await push_successfully(
        client,
        build_completion_item(
            order, unsignedReason="Depot closed", deviceLinkIds=[link.id], diagnosticRunIds=[run.id]
        ),
    )


@pytest.fixture
async def complete_installation(session, media_store, client, order, link):
    await media_store.save_file(PHOTO_KEY, BytesIO(b"photo"))
    await create_attachment(
        session, order, requirement_id="unit", remote_key=PHOTO_KEY, size_bytes=5
    )
    await save_record(
        session, DeviceState(device_id=link.device_id, parameters={"apn": "iot.example"}), {}
    )
    await push_successfully(
        client, build_step_item(order, {"position": "Behind the glovebox", "key-id": "01A2"})
    )
    return lambda: complete_order(session, client, order, link)


async def test_next_technician_gets_only_the_position_and_parameters(
    session, complete_installation, other_technician, other_client, vehicle
):
    await create_order(session, other_technician, vehicle)
    previous_page = await pull_page(other_client)

    await complete_installation()

    [mounting] = (await pull_page(other_client, previous_page))["mountings"]
    assert (mounting["entries"], mounting["parameters"]["apn"]) == ([POSITION_ENTRY], "iot.example")


@pytest.mark.parametrize(("has_order", "expected_status"), [(True, 200), (False, 404)])
async def test_photo_needs_an_order_for_the_vehicle(
    session,
    complete_installation,
    other_technician,
    other_client,
    vehicle,
    has_order,
    expected_status,
):
    await complete_installation()
    await create_order(session, other_technician, vehicle if has_order else None)

    assert (await other_client.get(f"/media/{PHOTO_KEY}")).status_code == expected_status


async def test_technician_without_an_order_for_the_vehicle_gets_none(
    session, complete_installation, other_technician, other_client
):
    await complete_installation()
    await create_order(session, other_technician)

    assert (await pull_page(other_client))["mountings"] == []


async def test_self_installer_gets_none(session, complete_installation, create_client, vehicle):
    await complete_installation()
    user = await create_self_installer(session)
    await save_record(session, user, {"company_id": vehicle.company_id})
    await create_order(session, user, vehicle)

    assert (await pull_page(await create_client(user)))["mountings"] == []


async def test_new_tracker_of_a_swap_inherits_the_position(
    session, complete_installation, client, technician, vehicle, link
):
    await complete_installation()
    swap = await create_order(
        session, technician, vehicle, await create_template(session, work_order_type="swap")
    )
    await push_successfully(client, build_removal_item(swap, link.device_id))
    new_link = await create_link(session, swap)

    await complete_order(session, client, swap, new_link)

    entries_by_device_id = {
        item["deviceId"]: item["entries"] for item in (await pull_page(client))["mountings"]
    }
    assert entries_by_device_id[str(new_link.device_id)] == [POSITION_ENTRY]


async def test_cancelled_order_reveals_no_later_position(
    session, complete_installation, other_technician, other_client, vehicle
):
    await create_order(session, other_technician, vehicle, cancelled_at=get_current_time())

    await complete_installation()

    assert (await pull_page(other_client))["mountings"] == []
