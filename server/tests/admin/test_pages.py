"""What every list and form has in common."""

from uuid import uuid4

import pytest

from firstfix.admin.app import VIEWS
from firstfix.admin.views.base import ListView
from tests.admin.pages import get_text, parse_page, read_form, submit_form
from tests.factories import create_company, create_link

MARKUP = "<script>alert(1)</script>"


@pytest.mark.parametrize("view", VIEWS)
async def test_list_renders(session, admin_client, order, view):
    await create_link(session, order)

    assert (await admin_client.get(f"/admin/{view.identity}/list")).status_code == 200


@pytest.mark.parametrize("view", [view for view in VIEWS if view.can_create])
async def test_empty_form_asks_for_its_required_fields(admin_client, view):
    response = await submit_form(admin_client, f"/admin/{view.identity}/create")

    assert "Fill in this field." in get_text(response)


@pytest.mark.parametrize(
    "path",
    [
        "/admin/orders/1",
        "/admin/company/edit/1",
        "/admin/work-order/list?first_date=0001-01-01",
        "/admin/work-order/list?status=unknown",
        "/admin/company/list?search=%00",
        "/admin/company/list?page=x",
    ],
)
async def test_invalid_address_gets_an_error_page(admin_client, path):
    assert "is not valid" in get_text(await admin_client.get(path))


@pytest.mark.parametrize("path", ["orders", "devices", "guides", "company/edit", "unknown"])
async def test_unknown_record_gets_an_error_page(admin_client, path):
    assert "does not exist" in get_text(await admin_client.get(f"/admin/{path}/{uuid4()}"))


@pytest.mark.parametrize("identity", ["company", "work-order", "audit-event"])
async def test_markup_in_a_name_stays_text(session, admin_client, order, identity):
    await create_company(session, name=MARKUP)

    assert MARKUP in get_text(await admin_client.get(f"/admin/{identity}/list"))


async def test_long_list_continues_on_the_next_page(session, admin_client):
    for index in range(ListView.page_size + 1):
        await create_company(session, name=f"Company {index:03}")
    page = parse_page(await admin_client.get("/admin/company/list"))

    response = await admin_client.get(page.find("a", string="Next")["href"])

    assert get_text(response, "tbody") == "Company 050 Customer Orders"


async def test_stale_form_does_not_overwrite_a_newer_change(session, admin_client):
    company = await create_company(session)
    url = f"/admin/company/edit/{company.id}"
    stale_values = await read_form(admin_client, url)
    await submit_form(admin_client, url, contact_name="Dana Reyes")

    await admin_client.post(url, data=stale_values | {"name": "Acme"})

    await session.refresh(company)
    assert (company.name, company.contact_name) == ("Nordic Freight", "Dana Reyes")


async def test_confirmation_is_shown_once(admin_client):
    first_page = await submit_form(admin_client, "/admin/company/create", name="Acme")

    second_page = await admin_client.get(first_page.url)

    assert ["Company created." in page.text for page in (first_page, second_page)] == [True, False]
