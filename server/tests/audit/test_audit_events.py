import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import ProgrammingError

from firstfix.admin.labels import TABLE_LABELS
from firstfix.audit.models import AuditEvent
from firstfix.companies.models import Company, CompanyType
from firstfix.database import POOL_SIZE
from firstfix.integrations.keys import create_key
from firstfix.integrations.schemas import IntegrationKeyPayload
from tests.admin.pages import submit_form
from tests.cli import run_command
from tests.factories import (
    PASSWORD,
    build_requirement,
    build_step,
    create_company,
    create_order,
    create_template,
)
from tests.sync.protocol import (
    build_delete_item,
    build_note_item,
    build_step_item,
    push_successfully,
)


async def list_events(session, table_name):
    query = select(AuditEvent).filter_by(table_name=table_name).order_by(AuditEvent.id)
    return (await session.scalars(query)).all()


async def dump_events(session):
    return await session.scalar(text("SELECT string_agg(audit_events::text, '') FROM audit_events"))


async def test_update_records_only_the_changed_columns(session, admin_client, technician):
    await submit_form(admin_client, f"/admin/user/edit/{technician.id}", display_name="Sam Ray")

    event = (await list_events(session, "users"))[-1]
    assert (event.old_values, event.new_values) == (
        {"display_name": "Sam Carter"},
        {"display_name": "Sam Ray"},
    )


async def test_form_names_the_admin_user(session, admin_client, admin_user):
    await submit_form(admin_client, "/admin/company/create", name="Acme")

    [event] = await list_events(session, "companies")
    assert (event.actor_type, event.actor_id, event.actor_name) == (
        "admin",
        admin_user.id,
        "Robin Hale",
    )


async def test_push_names_the_app_user_and_the_order(session, client, technician, order):
    await push_successfully(client, build_note_item(order))

    [event] = await list_events(session, "order_notes")
    assert (event.actor_id, event.work_order_id) == (technician.id, order.id)


async def test_actor_outlives_a_commit_within_the_request(session, client, technician):
    body = {"currentPassword": PASSWORD, "newPassword": "another-password"}

    await client.post("/auth/password", json=body)

    assert (await list_events(session, "users"))[-1].actor_id == technician.id


async def test_command_is_named_as_the_actor(session, database_url):
    await run_command(database_url, "set-installer-profile", "--name=Fit", "--time-zone=UTC")

    [event] = await list_events(session, "installer_profile")
    assert event.actor_type == "command"


async def test_actor_does_not_stay_on_a_pooled_connection(session, client, order):
    await push_successfully(client, build_note_item(order))

    for _ in range(POOL_SIZE):
        await create_company(session)

    assert {event.actor_type for event in await list_events(session, "companies")} == {"server"}


async def test_deletion_keeps_the_old_values(session, client, order):
    note_item = build_note_item(order, text="Fuse 12")

    await push_successfully(
        client, note_item, build_delete_item(order, "orderNote", note_item["entityId"])
    )

    event = (await list_events(session, "order_notes"))[-1]
    assert (event.action, event.old_values["text"]) == ("delete", "Fuse 12")


async def test_rolled_back_change_leaves_no_event(session):
    session.add(Company(name="Acme", type=CompanyType.CUSTOMER, contact_name="", contact_phone=""))
    await session.flush()

    await session.rollback()

    assert await list_events(session, "companies") == []


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_events SET actor_name = 'x'",
        "DELETE FROM audit_events",
        "TRUNCATE audit_events",
    ],
)
async def test_database_refuses_to_change_events(session, technician, statement):
    with pytest.raises(ProgrammingError, match="is refused on audit_events"):
        await session.execute(text(statement))


async def test_events_hold_no_password_hash(session, admin_client, technician):
    url = f"/admin/user/edit/{technician.id}"

    await submit_form(admin_client, url, new_password="another-password")

    assert "argon2" not in await dump_events(session)


async def test_events_hold_no_token_hash(session):
    key, _ = await create_key(session, IntegrationKeyPayload(name="Fleet view", company_id=None))

    assert key.token_hash.hex() not in await dump_events(session)


async def test_events_hold_no_credential_input(session, client, technician):
    step = build_step("mount", build_requirement("pin", "note", credential=True))
    order = await create_order(
        session, technician, template=await create_template(session, steps=[step])
    )

    await push_successfully(client, build_step_item(order, {"pin": "4821", "operator": "Orange"}))

    [event] = await list_events(session, "step_results")
    assert event.new_values["values"] == {"pin": "omitted", "operator": "Orange"}


async def test_events_hold_no_credential_of_another_guide(session, client, order):
    step = build_step("mount", build_requirement("pin", "note", credential=True))
    await create_template(session, steps=[step])

    await push_successfully(client, build_step_item(order, {"pin": "PIN4821"}))

    assert "PIN4821" not in await dump_events(session)


async def test_every_audited_table_has_a_label(session):
    query = "SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname = 'record_audit_event'"

    assert set(await session.scalars(text(query))) == set(TABLE_LABELS)
