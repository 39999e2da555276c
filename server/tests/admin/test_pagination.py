import pytest

from tests.admin.pages import get_text, parse_page
from tests.factories import create_company, create_device

LIST_PATH = "/admin/device/list"


@pytest.fixture(autouse=True)
async def imeis(monkeypatch, session):
    monkeypatch.setattr("firstfix.admin.views.base.ListView.page_size", 2)
    monkeypatch.setattr("firstfix.admin.pagination.LOOKAHEAD_ROW_COUNT", 4)
    return sorted([(await create_device(session, serial="FM9981")).imei for _ in range(5)])


@pytest.mark.parametrize("page_number", [1, 2, 3])
async def test_each_page_continues_the_sorted_list(admin_client, imeis, page_number):
    response = await admin_client.get(LIST_PATH, params={"page": page_number})

    links = parse_page(response).select('td a[href^="/admin/devices/"]')
    assert [link.text for link in links] == imeis[2 * page_number - 2 : 2 * page_number]


async def test_rows_with_the_same_name_are_each_on_one_page(session, admin_client):
    companies = [await create_company(session) for _ in range(5)]

    pages = [await admin_client.get(f"/admin/company/list?page={number}") for number in (1, 2, 3)]

    links = [link for page in pages for link in parse_page(page).select('td a[href*="/edit/"]')]
    expected_ids = sorted(str(company.id) for company in companies)
    assert [link["href"].rpartition("/")[2] for link in links] == expected_ids


@pytest.mark.parametrize(
    ("params", "expected_footer"),
    [
        ({}, "1 to 2 of 5 Next"),
        ({"search": "FM99"}, "1 to 2 of more than 4 Next"),
        ({"search": "FM99", "page": 2}, "3 to 4 of 5 Previous Next"),
    ],
)
async def test_only_a_search_stops_counting_at_the_lookahead(admin_client, params, expected_footer):
    assert get_text(await admin_client.get(LIST_PATH, params=params), "footer") == expected_footer


@pytest.mark.parametrize(("page_number", "expected_number"), [(-1, "1"), (4, "3"), (10**30, "3")])
async def test_page_outside_the_list_redirects_to_the_nearest(
    admin_client, page_number, expected_number
):
    response = await admin_client.get(LIST_PATH, params={"page": page_number})

    assert response.url.params["page"] == expected_number
