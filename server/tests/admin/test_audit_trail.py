import pytest

from tests.admin.pages import get_text, parse_page
from tests.factories import create_company, create_device

LIST_PATH = "/admin/audit-event/list"


@pytest.fixture(autouse=True)
async def create_events(monkeypatch, session):
    monkeypatch.setattr("firstfix.admin.views.base.ListView.page_size", 2)
    for name in "ABCDEF":
        await create_company(session, name=name)
        await create_device(session)


async def follow_links(admin_client, url, labels):
    response = await admin_client.get(url)
    for label in labels:
        response = await admin_client.get(parse_page(response).find("a", string=label)["href"])
    return response


def list_record_names(response):
    return [title.text.split()[1] for title in parse_page(response).select("article strong")]


@pytest.mark.parametrize(
    ("labels", "expected_names", "expected_links"),
    [
        ([], ["F", "E"], "Older"),
        (["Older"], ["D", "C"], "Newer Older"),
        (["Older", "Older"], ["B", "A"], "Newer"),
        (["Older", "Older", "Newer"], ["D", "C"], "Newer Older"),
        (["Older", "Newer"], ["F", "E"], "Older"),
    ],
)
async def test_links_page_through_the_filtered_events(
    admin_client, labels, expected_names, expected_links
):
    response = await follow_links(admin_client, f"{LIST_PATH}?table_name=companies", labels)

    assert list_record_names(response) == expected_names
    assert get_text(response, "footer nav") == expected_links


async def test_older_page_is_not_shown_as_a_filter(admin_client):
    response = await follow_links(admin_client, LIST_PATH, ["Older"])

    assert "Show every change" not in get_text(response)


async def test_cursor_before_the_first_event_matches_nothing(admin_client):
    assert "Nothing matches" in get_text(await admin_client.get(f"{LIST_PATH}?before_id=0"))


@pytest.mark.parametrize("event_id", ["x", -1, 2**63])
async def test_invalid_cursor_gets_an_error_page(admin_client, event_id):
    assert "is not valid" in get_text(await admin_client.get(f"{LIST_PATH}?after_id={event_id}"))
