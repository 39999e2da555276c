import asyncio

import pytest
from httpx import ASGITransport, AsyncClient

from firstfix.app import create_app
from firstfix.auth import throttle
from firstfix.auth.schemas import AccountPayload
from firstfix.auth.service import create_admin_user
from firstfix.auth.throttle import MAX_ATTEMPTS_PER_ADDRESS, THROTTLE_WINDOW
from firstfix.clock import get_current_time
from tests.auth.requests import get_profile, post_login
from tests.factories import PASSWORD
from tests.sync.protocol import get_error


@pytest.fixture
async def throttled_user(anonymous_client, technician):
    for _ in range(MAX_ATTEMPTS_PER_ADDRESS):
        await post_login(anonymous_client, technician.email, "wrong")
    return technician


def build_client(app, client_address="127.0.0.1"):
    return AsyncClient(
        transport=ASGITransport(app, client=(client_address, 1)), base_url="http://testserver"
    )


async def test_login_returns_a_token_for_the_profile(anonymous_client, technician):
    tokens = (await post_login(anonymous_client, technician.email)).json()

    assert (await get_profile(anonymous_client, tokens)).json() == {
        "id": str(technician.id),
        "email": technician.email,
        "displayName": "Sam Carter",
        "role": "technician",
        "companyId": None,
        "featureSelfInstall": False,
    }


async def test_login_ignores_case_and_spaces_in_the_email(anonymous_client, technician):
    assert (await post_login(anonymous_client, f" {technician.email.upper()} ")).status_code == 200


async def test_wrong_password_and_unknown_email_get_the_same_401(anonymous_client, technician):
    wrong_password_response = await post_login(anonymous_client, technician.email, "wrong")
    unknown_email_response = await post_login(anonymous_client, "nobody@example.com")

    assert get_error(wrong_password_response) == (401, "invalid_credentials")
    assert unknown_email_response.json() == wrong_password_response.json()


async def test_admin_account_cannot_sign_in_to_the_api(session, anonymous_client):
    account = AccountPayload(email="office@example.com", display_name="Office", password=PASSWORD)
    await create_admin_user(session, account)
    await session.commit()

    assert (await post_login(anonymous_client, account.email)).status_code == 401


async def test_throttle_refuses_even_the_correct_password(anonymous_client, throttled_user):
    response = await post_login(anonymous_client, throttled_user.email)

    assert get_error(response) == (429, "too_many_attempts")
    assert 0 < int(response.headers["Retry-After"]) <= THROTTLE_WINDOW.total_seconds()


async def test_throttle_holds_in_another_api_instance(settings, throttled_user):
    other_app = create_app(settings)

    async with other_app.router.lifespan_context(other_app):
        response = await post_login(build_client(other_app), throttled_user.email)

    assert response.status_code == 429


async def test_throttle_ends_with_its_window(anonymous_client, throttled_user, time_machine):
    time_machine.move_to(get_current_time() + THROTTLE_WINDOW)

    assert (await post_login(anonymous_client, throttled_user.email)).status_code == 200


async def test_one_address_cannot_lock_the_owner_out(app, throttled_user):
    response = await post_login(build_client(app, "127.0.0.2"), throttled_user.email)

    assert response.status_code == 200


async def test_account_limit_holds_across_addresses(app, throttled_user, monkeypatch):
    monkeypatch.setattr(throttle, "MAX_ATTEMPTS_PER_ACCOUNT", MAX_ATTEMPTS_PER_ADDRESS)

    response = await post_login(build_client(app, "127.0.0.2"), throttled_user.email)

    assert response.status_code == 429


async def test_parallel_attempts_all_count(anonymous_client, technician):
    responses = await asyncio.gather(
        *(post_login(anonymous_client, technician.email, "wrong") for _ in range(30))
    )

    status_codes = [response.status_code for response in responses]
    assert status_codes.count(401) == MAX_ATTEMPTS_PER_ADDRESS


async def test_successful_logins_are_not_throttled(anonymous_client, technician):
    for _ in range(MAX_ATTEMPTS_PER_ADDRESS):
        await post_login(anonymous_client, technician.email)

    assert (await post_login(anonymous_client, technician.email)).status_code == 200
