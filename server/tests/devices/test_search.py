import pytest

from firstfix.devices import search
from tests.factories import create_device, create_vehicle


@pytest.fixture
async def device(session):
    vehicle = await create_vehicle(session, plate="AB-123-CD")
    references = {"vehicle_id": vehicle.id, "company_id": vehicle.company_id}
    return await create_device(session, imei="490154203237518", serial="TK9077", **references)


async def search_serials(client, query_text):
    response = await client.get("/devices", params={"q": query_text})
    return [device["serial"] for device in response.json()["devices"]]


@pytest.mark.parametrize("query_text", ["49 015420 323751 8", "237518", "tk-90", "ab 123", "23cd"])
async def test_search_matches_part_of_an_imei_serial_or_plate(client, device, query_text):
    assert await search_serials(client, query_text) == [device.serial]


@pytest.mark.parametrize("query_text", ["", "49", "%%%", "___", "XYZ", "\\\\\\"])
async def test_search_finds_nothing_for_other_text(client, device, query_text):
    assert await search_serials(client, query_text) == []


async def test_search_includes_the_current_vehicle_and_company(client, device):
    body = (await client.get("/devices", params={"q": device.imei})).json()

    assert [vehicle["plate"] for vehicle in body["vehicles"]] == ["AB-123-CD"]
    assert [company["id"] for company in body["companies"]] == [str(device.company_id)]


async def test_exact_match_comes_first_when_results_are_truncated(session, client, monkeypatch):
    monkeypatch.setattr(search, "MAX_RESULT_COUNT", 2)
    for serial in ("TK101", "TK102", "TK103", "TK10"):
        await create_device(session, serial=serial)

    serials = await search_serials(client, "TK10")

    assert (len(serials), serials[0]) == (2, "TK10")


async def test_search_refuses_a_nul_character(client):
    assert (await client.get("/devices", params={"q": "ab\0c"})).status_code == 422
