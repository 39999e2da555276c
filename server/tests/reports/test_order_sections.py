import pytest

from tests.factories import (
    build_requirement,
    build_step,
    create_attachment,
    create_device,
    create_diagnostic_run,
    create_link,
    create_self_installer,
)
from tests.reports.builders import (
    create_note,
    create_step_result,
    create_synced_order,
    download_text,
)


@pytest.mark.parametrize(
    ("requirement", "value", "expected_text"),
    [
        (build_requirement("voltage", "number", unit="V"), "12,6", "voltage 12,6 V"),
        (build_requirement("secure", "check"), True, "secure Confirmed"),
        (build_requirement("secure", "check"), False, "secure Not confirmed"),
        (build_requirement("seal", "serial"), None, "seal Not entered"),
    ],
)
async def test_prints_an_input(session, client, technician, requirement, value, expected_text):
    order = await create_synced_order(session, technician, [build_step("mount", requirement)])
    await create_step_result(session, order, "mount", {requirement["id"]: value})

    assert expected_text in await download_text(client, order)


async def test_omits_an_internal_input(session, client, technician):
    step = build_step("mount", build_requirement("position", "note", internal=True))
    order = await create_synced_order(session, technician, [step])
    await create_step_result(session, order, "mount", {"position": "Behind the glovebox"})

    assert "glovebox" not in await download_text(client, order)


@pytest.mark.parametrize("internal", [True, False])
async def test_states_an_omission_only_if_there_is_one(session, client, technician, internal):
    step = build_step("mount", build_requirement("position", "note", internal=internal))
    order = await create_synced_order(session, technician, [step])

    assert ("left out of this copy" in await download_text(client, order)) is internal


async def test_omits_technician_steps_from_a_self_installation(session, create_client):
    user = await create_self_installer(session)
    step = build_step("measure", build_requirement("voltage", "number"), self_install_visible=False)
    order = await create_synced_order(session, user, [step])

    assert "voltage" not in await download_text(await create_client(user), order)


async def test_lists_attached_documents(session, client, technician):
    order = await create_synced_order(session, technician)
    await create_attachment(
        session, order, kind="document", file_name="Permit.pdf", size_bytes=1_800_000
    )

    assert "Permit.pdf Document 1.8 MB" in await download_text(client, order)


async def test_omits_a_relink_note(session, client, technician):
    order = await create_synced_order(session, technician)
    await create_note(session, order, "Moved from ZZ-9 (Polar Fresh)", kind="relink")

    assert "Polar Fresh" not in await download_text(client, order)


async def test_omits_the_firmware_override_of_a_removed_tracker(session, client, technician):
    order = await create_synced_order(session, technician)
    await create_diagnostic_run(session, await create_link(session, order))
    device = await create_device(session)
    await create_note(session, order, "Booked", kind="firmware_override", device_id=device.id)

    assert "override" not in await download_text(client, order)
