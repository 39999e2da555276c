import pytest
from sqlalchemy import select

from firstfix.auth.models import TokenPair
from firstfix.auth.tokens import ACCESS_TOKEN_LIFETIME, SESSION_IDLE_TIMEOUT
from firstfix.clock import get_current_time
from tests.auth.requests import get_profile, post_login, post_refresh


@pytest.fixture
def client(anonymous_client):
    return anonymous_client


@pytest.fixture
async def tokens(client, technician):
    return (await post_login(client, technician.email)).json()


async def test_tokens_are_not_stored_in_plain_text(session, tokens):
    stored_row = str((await session.execute(select(TokenPair.__table__))).one())

    assert tokens["accessToken"] not in stored_row
    assert tokens["refreshToken"] not in stored_row


async def test_refresh_replaces_an_expired_access_token(client, tokens, time_machine):
    time_machine.move_to(get_current_time() + ACCESS_TOKEN_LIFETIME)

    successor = (await post_refresh(client, tokens)).json()

    assert (await get_profile(client, tokens)).status_code == 401
    assert (await get_profile(client, successor)).status_code == 200


async def test_refresh_token_survives_a_lost_response_for_weeks(client, tokens, time_machine):
    await post_refresh(client, tokens)
    time_machine.move_to(get_current_time() + SESSION_IDLE_TIMEOUT / 2)

    assert (await post_refresh(client, tokens)).status_code == 200


async def test_delayed_duplicate_refresh_keeps_the_successor_valid(client, tokens):
    successor = (await post_refresh(client, tokens)).json()
    await post_refresh(client, tokens)

    assert (await post_refresh(client, successor)).status_code == 200


async def test_first_use_of_a_successor_revokes_the_other_tokens(client, tokens):
    lost_successor = (await post_refresh(client, tokens)).json()
    successor = (await post_refresh(client, tokens)).json()

    await post_refresh(client, successor)

    assert (await post_refresh(client, tokens)).status_code == 401
    assert (await post_refresh(client, lost_successor)).status_code == 401


async def test_idle_session_expires(client, tokens, time_machine):
    time_machine.move_to(get_current_time() + SESSION_IDLE_TIMEOUT)

    assert (await post_refresh(client, tokens)).status_code == 401


async def test_refresh_extends_the_session(client, tokens, time_machine):
    time_machine.move_to(get_current_time() + SESSION_IDLE_TIMEOUT * 0.75)
    successor = (await post_refresh(client, tokens)).json()
    time_machine.shift(SESSION_IDLE_TIMEOUT * 0.75)

    assert (await post_refresh(client, successor)).status_code == 200


async def test_refresh_token_is_not_an_access_token(client, tokens):
    assert (await get_profile(client, {"accessToken": tokens["refreshToken"]})).status_code == 401


async def test_logout_revokes_every_token_of_the_session(client, tokens):
    successor = (await post_refresh(client, tokens)).json()

    await client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert (await get_profile(client, successor)).status_code == 401
    assert (await post_refresh(client, successor)).status_code == 401


async def test_logout_keeps_the_session_of_another_phone(client, technician, tokens):
    other_tokens = (await post_login(client, technician.email)).json()

    await client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert (await get_profile(client, other_tokens)).status_code == 200
