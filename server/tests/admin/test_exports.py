import hashlib
import json
from datetime import UTC, datetime
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile
from zoneinfo import ZoneInfo

import anyio
import pytest
from openpyxl import load_workbook

from firstfix.exports import queries
from firstfix.exports.workbook import stream_workbook
from firstfix.orders.models import ReviewFlagKind
from firstfix.orders.review_flags import add_review_flag
from tests.factories import (
    build_requirement,
    build_step,
    create_attachment,
    create_company,
    create_device,
    create_installer_profile,
    create_link,
    create_order,
    create_template,
    create_uploaded_image,
)
from tests.reports.builders import create_step_result, create_synced_order
from tests.sync.protocol import build_removal_item, push_successfully


async def export_rows(admin_client, **params):
    response = await admin_client.get("/admin/exports/orders.xlsx", params=params)
    header, *rows = load_workbook(BytesIO(response.content)).active.rows
    return [{title.value: cell for title, cell in zip(header, row, strict=True)} for row in rows]


async def export_archive(admin_client):
    return ZipFile(BytesIO((await admin_client.get("/admin/exports/orders.zip")).content))


def count_open_descriptors():
    return len(list(Path("/dev/fd").iterdir()))


def read_record(archive, order):
    return json.loads(archive.read(f"{order.number}/record.json"))


async def test_workbook_has_only_the_filtered_orders(
    session, admin_client, order, other_technician
):
    await create_order(session, other_technician)

    rows = await export_rows(admin_client, assignee_id=str(order.assignee_id))

    assert [row["Order"].value for row in rows] == [order.number]


async def test_workbook_spans_several_batches(session, admin_client, technician, monkeypatch):
    monkeypatch.setattr(queries, "BATCH_SIZE", 2)
    orders = [await create_order(session, technician) for _ in range(3)]

    rows = await export_rows(admin_client)

    assert [row["Order"].value for row in rows] == [order.number for order in orders]


async def test_order_with_two_flags_has_one_row(session, admin_client, order):
    for kind in (ReviewFlagKind.UNSIGNED, ReviewFlagKind.NO_LOCATION):
        await add_review_flag(session, order.id, kind)
    await session.commit()

    [row] = await export_rows(admin_client)

    assert len(row["Needs review"].value.split(", ")) == 2


async def test_imei_stays_text(session, admin_client, order):
    await create_link(session, order, await create_device(session, imei="012345678901237"))

    [row] = await export_rows(admin_client)

    assert (row["IMEI"].value, row["IMEI"].number_format) == ("012345678901237", "@")


@pytest.mark.parametrize("text", ["=1+1", "+44 113", "@SUM(A1)", "#N/A", "<r><t>x</t></r>"])
async def test_text_never_becomes_a_formula(session, admin_client, technician, text):
    await create_order(session, technician, site_address=text)

    [row] = await export_rows(admin_client)

    assert (row["Site address"].value, row["Site address"].data_type) == (text, "s")


async def test_control_character_becomes_a_space(session, admin_client, technician):
    await create_order(session, technician, site_address="Gate\x0b2")

    [row] = await export_rows(admin_client)

    assert row["Site address"].value == "Gate 2"


async def test_times_are_in_the_company_time_zone(session, admin_client, technician):
    await create_installer_profile(session, "Asia/Tokyo")
    await create_order(session, technician, scheduled_at=datetime(2027, 3, 4, 0, 30, tzinfo=UTC))

    [row] = await export_rows(admin_client)

    assert row["Scheduled"].value.isoformat() == "2027-03-04T09:30:00"


async def test_cancelled_workbook_leaves_no_open_file():
    async def read_batches():
        cancel_scope.cancel()
        yield []

    descriptor_count = count_open_descriptors()

    with anyio.CancelScope() as cancel_scope:
        await anext(stream_workbook(read_batches(), ZoneInfo("UTC")))

    assert count_open_descriptors() <= descriptor_count


async def test_archive_has_both_reports_the_attachments_and_the_record(
    session, media_store, admin_client, technician
):
    order = await create_synced_order(session, technician)
    await create_uploaded_image(session, media_store, order)

    archive = await export_archive(admin_client)

    assert [name.removeprefix(f"{order.number}/") for name in archive.namelist()] == [
        "attachments/01-photo.jpg",
        "report.pdf",
        "report-archive-copy.pdf",
        "record.json",
    ]


async def test_record_has_the_hash_of_every_file(session, media_store, admin_client, technician):
    order = await create_synced_order(session, technician)
    await create_uploaded_image(session, media_store, order)

    archive = await export_archive(admin_client)

    hashes = [hashlib.sha256(archive.read(name)).hexdigest() for name in archive.namelist()[:-1]]
    assert [file["sha256"] for file in read_record(archive, order)["files"]] == hashes


@pytest.mark.parametrize("remote_key", [None, "missing.jpg"])
async def test_file_that_the_server_lacks_has_no_hash(session, admin_client, order, remote_key):
    await create_attachment(session, order, remote_key=remote_key)

    [file] = read_record(await export_archive(admin_client), order)["files"]

    assert file["sha256"] is None


async def test_file_name_cannot_leave_its_directory(session, media_store, admin_client, order):
    await create_uploaded_image(session, media_store, order, file_name=r"../..\..\run.exe")

    archive = await export_archive(admin_client)

    assert archive.namelist()[0] == f"{order.number}/attachments/01--run.jpg"


async def test_archive_leaves_out_credentials(session, admin_client, technician):
    step = build_step(
        "sim",
        build_requirement("pin", "note", credential=True),
        build_requirement("operator", "note"),
    )
    order = await create_synced_order(session, technician, [step])
    await create_step_result(session, order, "sim", {"pin": "4821", "operator": "Orange"})

    record = read_record(await export_archive(admin_client), order)

    assert record["order"]["stepResults"][0]["values"] == {"operator": "Orange"}


async def test_archive_keeps_an_entry_of_another_guide(session, admin_client, technician):
    order = await create_synced_order(session, technician)
    await create_step_result(session, order, "sim", {"operator": "Orange"})

    record = read_record(await export_archive(admin_client), order)

    assert record["order"]["stepResults"][0]["values"] == {"operator": "Orange"}


async def test_company_filter_matches_a_carrier(session, admin_client, technician, order):
    carrier = await create_company(session, type="carrier")
    carrier_order = await create_order(session, technician, carrier_id=carrier.id)

    [row] = await export_rows(admin_client, company_id=str(carrier.id))

    assert row["Order"].value == carrier_order.number


async def test_workbook_uses_the_pinned_template(session, admin_client, technician):
    template = await create_template(session, work_order_type="swap")
    await create_order(session, technician, pinned_template_id=template.id)

    [row] = await export_rows(admin_client)

    assert row["Job type"].value == "Swap"


async def test_removed_device_is_not_exported_as_linked(admin_client, client, order, link, device):
    await push_successfully(client, build_removal_item(order, device.id))

    [row] = await export_rows(admin_client)

    assert (row["IMEI"].value, row["Removed IMEI"].value) == (None, device.imei)
