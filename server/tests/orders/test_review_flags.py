"""A change that an offline phone could not have pulled adds a review flag instead of an error."""

import pytest

from firstfix.devices.models import Device
from firstfix.orders.service import cancel_order, update_order_header
from firstfix.templates.models import GuideTemplate
from tests.factories import (
    build_requirement,
    build_step,
    create_diagnostic_run,
    create_link,
    create_order,
    create_template,
    create_vehicle,
)
from tests.sync.protocol import (
    build_intervention_item,
    build_step_item,
    pull_flag_kinds,
    pull_order,
    push_successfully,
)


@pytest.mark.parametrize(
    ("overrides", "expected_kind"),
    [
        ({"completedLat": None, "completedLng": None}, "no_location"),
        ({"signatureMediaId": None, "unsignedReason": "Depot closed"}, "unsigned"),
        ({"completedAt": "1970-01-01T00:00:00Z"}, "clock_mismatch"),
    ],
)
async def test_unusual_completion_is_flagged(client, build_completion, overrides, expected_kind):
    await push_successfully(client, build_completion(**overrides))

    assert await pull_flag_kinds(client) == {expected_kind}


async def test_former_assignee_completes_a_reassigned_order(
    session, client, technician, other_technician, order, build_completion
):
    await update_order_header(session, order.id, assignee_id=other_technician.id)
    await session.commit()

    await push_successfully(client, build_completion())

    assert (await pull_order(client))["completedById"] == str(technician.id)
    assert await pull_flag_kinds(client) == {"reassigned"}


async def test_completion_survives_a_value_cleared_by_the_new_assignee(
    session, client, other_client, other_technician, order, build_completion
):
    await update_order_header(session, order.id, assignee_id=other_technician.id)
    await session.commit()
    await push_successfully(other_client, build_step_item(order, {"fused": None}))

    await push_successfully(client, build_completion())

    assert await pull_flag_kinds(client) == {"reassigned", "evidence_changed"}


async def test_completion_survives_a_cancellation(session, client, order, build_completion):
    await cancel_order(session, order.id)
    await session.commit()

    await push_successfully(client, build_completion())

    assert await pull_flag_kinds(client) == {"cancelled"}


async def test_completion_survives_a_vehicle_change(session, client, order, build_completion):
    vehicle = await create_vehicle(session, order.company_id)
    await update_order_header(session, order.id, vehicle_id=vehicle.id)
    await session.commit()

    await push_successfully(client, build_completion())

    assert await pull_flag_kinds(client) == {"vehicle_changed"}


async def test_completion_on_another_vehicle_is_flagged(session, client, order, build_completion):
    vehicle = await create_vehicle(session, order.company_id)

    await push_successfully(client, build_completion(vehicleId=vehicle.id))

    assert await pull_flag_kinds(client) == {"vehicle_changed"}


async def test_offline_start_on_the_previous_vehicle_is_flagged(session, client, order):
    item = build_intervention_item(order)
    vehicle = await create_vehicle(session, order.company_id)
    await update_order_header(session, order.id, vehicle_id=vehicle.id)
    await session.commit()

    await push_successfully(client, item)

    assert await pull_flag_kinds(client) == {"vehicle_changed"}


async def test_completion_is_validated_against_the_pinned_template(
    session, client, order, build_completion
):
    template = await create_template(
        session, steps=[build_step("probe", build_requirement("serial", "serial"))]
    )
    await update_order_header(session, order.id, template_id=template.id)
    await session.commit()

    await push_successfully(client, build_completion())

    assert await pull_flag_kinds(client) == {"template_changed"}


async def test_pinning_a_newer_revision_is_not_flagged(session, client, order):
    template = await session.get(GuideTemplate, order.template_id)
    revision = await create_template(session, slug=template.slug, revision=2)

    await push_successfully(client, build_intervention_item(order, pinnedTemplateId=revision.id))

    assert (await pull_order(client))["pinnedTemplateId"] == str(revision.id)
    assert await pull_flag_kinds(client) == set()


async def test_completion_survives_a_relink_by_another_technician(
    session, client, other_technician, link, build_completion
):
    other_order = await create_order(session, other_technician)
    await create_link(session, other_order, await session.get(Device, link.device_id))

    await push_successfully(client, build_completion())

    assert await pull_flag_kinds(client) == {"link_conflict"}


async def test_completion_survives_a_device_added_on_another_phone(
    session, client, order, build_completion
):
    await create_link(session, order)

    await push_successfully(client, build_completion())

    assert await pull_flag_kinds(client) == {"evidence_changed"}


async def test_completion_survives_a_failed_run_that_it_does_not_name(
    session, client, link, build_completion
):
    await create_diagnostic_run(session, link, passed=False)

    await push_successfully(client, build_completion())

    assert await pull_flag_kinds(client) == {"evidence_changed"}
