import pytest

from tests.admin.pages import submit_form
from tests.sync.protocol import pull_order, pull_page


@pytest.fixture
async def manual_id(admin_client, client):
    await submit_form(
        admin_client,
        "/admin/library-document/create",
        files={"file": ("manual.pdf", b"%PDF-1.7 manual")},
        title="FMB130 manual",
        device_models="Teltonika FMB130, Teltonika FMB125",
    )
    return (await pull_page(client))["libraryDocuments"][0]["id"]


async def test_manual_reaches_the_phone_with_its_models(client, manual_id):
    [manual] = (await pull_page(client))["libraryDocuments"]

    assert manual["deviceModels"] == ["Teltonika FMB130", "Teltonika FMB125"]


async def test_withdrawn_manual_becomes_a_tombstone(admin_client, client, manual_id):
    await submit_form(admin_client, f"/admin/library-document/edit/{manual_id}", is_active=False)

    page = await pull_page(client)
    assert (page["libraryDocuments"], page["tombstones"]) == (
        [],
        [{"entity": "libraryDocument", "entityId": manual_id}],
    )


async def test_manual_can_be_attached_to_an_order(admin_client, client, order, manual_id):
    await admin_client.post(f"/admin/orders/{order.id}/manuals", data={"document_id": manual_id})

    assert (await pull_order(client))["attachments"][0]["fileName"] == "FMB130 manual.pdf"
