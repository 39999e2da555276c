import pytest

from firstfix.addresses import split_address
from tests.factories import create_device, create_link, create_order, create_self_installer
from tests.sync.protocol import (
    build_device_item,
    get_error,
    pull_page,
    push_items,
    push_successfully,
)

SIM_FIELDS = {"simPhoneNumber": "+44 (7700) 900-123", "iccid": "8944 1000 3012 3456 789"}


@pytest.fixture(autouse=True)
def set_gateway_address(app, settings):
    app.state.gateway_public_address = "gateway.example.com:5027"
    yield
    app.state.gateway_public_address = settings.gateway_public_address


async def get_setup_message(client, link, **params):
    return await client.get(f"/devices/{link.device_id}/setup-message", params=params)


async def test_has_the_sim_number_the_apn_and_the_gateway_address(session, client, order):
    link = await create_link(
        session, order, await create_device(session, sim_phone_number="+447700900123")
    )

    assert (await get_setup_message(client, link, apn="m2m")).json() == {
        "phoneNumber": "+447700900123",
        "text": "  setparam 2001:m2m;2004:gateway.example.com;2005:5027;2006:0;1000:259200",
    }


async def test_keeps_the_apn_if_none_is_given(client, link):
    assert "2001" not in (await get_setup_message(client, link)).json()["text"]


async def test_longest_values_fit_one_sms(app, client, link):
    app.state.gateway_public_address = "h" * 55 + ":65535"

    assert len((await get_setup_message(client, link, apn="a" * 32)).json()["text"]) <= 160


@pytest.mark.parametrize("apn", ["m2m;2004:other.example.com", "m2m cpureset", "m2m\n"])
async def test_rejects_an_apn_that_carries_a_second_command(client, link, apn):
    assert (await get_setup_message(client, link, apn=apn)).status_code == 422


async def test_refuses_a_self_installer(session, create_client):
    user = await create_self_installer(session)
    link = await create_link(session, await create_order(session, user))

    response = await get_setup_message(await create_client(user), link)

    assert get_error(response) == (403, "forbidden")


async def test_needs_the_gateway_address(app, client, link):
    app.state.gateway_public_address = None

    assert get_error(await get_setup_message(client, link)) == (409, "gateway_address_missing")


@pytest.mark.parametrize(
    "address", ["example.com", "example.com:0", "example.com:65536", "a;102:1", "example.com:80\n"]
)
def test_rejects_an_invalid_server_address(address):
    with pytest.raises(ValueError, match="HOST:PORT"):
        split_address(address)


async def test_push_sets_the_sim_of_an_existing_device(session, client):
    device = await create_device(session)

    await push_successfully(client, build_device_item(device.id, imei=device.imei, **SIM_FIELDS))

    [pulled] = (await pull_page(client))["devices"]
    assert (pulled["simPhoneNumber"], pulled["iccid"]) == ("+447700900123", "8944100030123456789")


async def test_push_without_a_sim_keeps_the_stored_one(session, client):
    device = await create_device(session, sim_phone_number="+447700900123")

    await push_successfully(client, build_device_item(imei=device.imei))

    assert (await pull_page(client))["devices"][0]["simPhoneNumber"] == "+447700900123"


@pytest.mark.parametrize("fields", [{"simPhoneNumber": "123?body=x"}, {"iccid": "8944"}])
async def test_push_rejects_an_invalid_sim(client, fields):
    assert (await push_items(client, build_device_item(**fields))).status_code == 422
