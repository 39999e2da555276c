from uuid import uuid4

import pytest
from sqlalchemy import select

from firstfix.audit.models import AuditEvent
from firstfix.devices.models import Device
from tests.admin.pages import get_card_text, get_text, parse_page
from tests.factories import create_device, create_template, create_user, save_record
from tests.imports.files import IMEI, OTHER_IMEI, build_csv

DEVICE_ROW = {"imei": IMEI, "serial": "SN01", "model": "Teltonika FMB130"}
ORDER_ROW = {
    "company": "<b>Müller</b>",
    "plate": "AB 12",
    "kit": "Hardwired tracker",
    "technician_email": "sam@example.com",
}


@pytest.fixture
async def assignee(session):
    await create_template(session, name="Hardwired tracker")
    return await create_user(session, email="sam@example.com")


async def upload_file(client, kind, content):
    return await client.post(f"/admin/imports/{kind}", files={"file": ("list.csv", content)})


def find_confirmation_form(preview):
    return parse_page(preview).select_one('main header form[action^="/admin/imports/"]')


async def confirm_preview(client, preview):
    return await client.post(find_confirmation_form(preview)["action"])


async def test_preview_counts_the_rows_and_writes_nothing(admin_client, session):
    await create_device(session, imei=OTHER_IMEI, serial="SN02")
    content = build_csv(DEVICE_ROW, DEVICE_ROW | {"imei": OTHER_IMEI})

    preview = await upload_file(admin_client, "devices", content)

    assert get_card_text(preview, "Counts") == "1 New 1 Changed 0 Unchanged"
    assert list(await session.scalars(select(Device.serial))) == ["SN02"]


async def test_confirmation_redirects_to_the_list(admin_client):
    preview = await upload_file(admin_client, "devices", build_csv(DEVICE_ROW))

    response = await confirm_preview(admin_client, preview)

    assert response.url.path == "/admin/device/list"
    assert "Imported devices: 1 new" in get_text(response)
    assert IMEI in get_text(response, "table")


async def test_import_is_attributed_to_the_admin_user(admin_client, admin_user, session):
    preview = await upload_file(admin_client, "devices", build_csv(DEVICE_ROW))

    await confirm_preview(admin_client, preview)

    event = await session.scalar(select(AuditEvent).filter_by(table_name="devices"))
    assert event.actor_id == admin_user.id


async def test_preview_without_changes_cannot_be_confirmed(admin_client, session):
    await create_device(session, **DEVICE_ROW)

    preview = await upload_file(admin_client, "devices", build_csv(DEVICE_ROW))

    assert "nothing to import" in get_text(preview)
    assert find_confirmation_form(preview) is None


async def test_errors_are_listed_with_row_and_column(admin_client):
    content = build_csv(DEVICE_ROW | {"imei": "3.52093E+14"})

    response = await upload_file(admin_client, "devices", content)

    assert response.status_code == 400
    assert "2 A (imei) The spreadsheet has shortened" in get_card_text(response, "Problems")


async def test_error_about_the_whole_file_is_shown(admin_client):
    response = await upload_file(admin_client, "devices", b"")

    assert "The file is empty." in get_text(response, "[role=alert]")


async def test_order_preview_names_the_new_records_as_text(admin_client, assignee):
    preview = await upload_file(admin_client, "orders", build_csv(ORDER_ROW))

    card_text = get_card_text(preview, "Also created")
    assert "New companies <b>Müller</b> New vehicles AB 12" in card_text


async def test_file_is_validated_again_on_confirmation(admin_client, assignee, session):
    preview = await upload_file(admin_client, "orders", build_csv(ORDER_ROW))
    await save_record(session, assignee, {"is_active": False})

    response = await confirm_preview(admin_client, preview)

    assert "is deactivated" in get_card_text(response, "Problems")


async def test_unknown_upload_is_reported_as_expired(admin_client):
    response = await admin_client.post(f"/admin/imports/devices/{uuid4()}")

    assert "This preview has expired" in response.text


@pytest.mark.parametrize("kind", ["devices", "orders"])
@pytest.mark.parametrize("extension", ["csv", "xlsx"])
async def test_linked_sample_is_a_valid_file(admin_client, assignee, kind, extension):
    page = parse_page(await admin_client.get(f"/admin/imports/{kind}"))
    sample = await admin_client.get(page.select_one(f'a[href$=".{extension}"]')["href"])

    preview = await upload_file(admin_client, kind, sample.content)

    assert get_card_text(preview, "Counts") == "1 New 0 Changed 0 Unchanged"
