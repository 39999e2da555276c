from firstfix.auth.throttle import MAX_ATTEMPTS_PER_ADDRESS
from tests.auth.requests import post_login
from tests.factories import PASSWORD
from tests.sync.protocol import get_error

NEW_PASSWORD = "another-password"


async def post_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/password", json=body)


async def test_new_password_replaces_the_old_one(client, technician):
    await post_password(client)

    assert (await post_login(client, technician.email, NEW_PASSWORD)).status_code == 200
    assert (await post_login(client, technician.email)).status_code == 401


async def test_password_change_signs_out_only_other_phones(client, create_client, technician):
    second_client = await create_client(technician)

    await post_password(client)

    assert (await client.get("/auth/me")).status_code == 200
    assert (await second_client.get("/auth/me")).status_code == 401


async def test_wrong_current_password_is_refused(client):
    assert get_error(await post_password(client, "wrong")) == (403, "wrong_password")


async def test_short_password_is_refused_without_being_echoed(client):
    response = await post_password(client, new_password="tiny1")

    assert get_error(response) == (422, "invalid_request")
    assert "tiny1" not in response.text


async def test_attempts_on_the_current_password_are_throttled(client):
    for _ in range(MAX_ATTEMPTS_PER_ADDRESS):
        await post_password(client, "wrong")

    assert get_error(await post_password(client)) == (429, "too_many_attempts")
