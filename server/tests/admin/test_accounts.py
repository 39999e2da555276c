import pytest

from firstfix.auth.throttle import MAX_ATTEMPTS_PER_ADDRESS
from tests.admin.pages import get_field_error, submit_form
from tests.auth.requests import post_login
from tests.factories import PASSWORD, create_admin_user, create_self_installer

NEW_PASSWORD = "another-password"


async def submit_new_user(admin_client, **changes):
    values = {"display_name": "Ada Moss", "email": "Ada@example.com", "password": PASSWORD}
    return await submit_form(admin_client, "/admin/user/create", **values | changes)


async def test_new_technician_can_sign_in_to_the_app(admin_client, anonymous_client):
    await submit_new_user(admin_client)

    response = await post_login(anonymous_client, "ada@example.com", PASSWORD)

    assert response.json()["user"]["role"] == "technician"


@pytest.mark.parametrize(
    ("changes", "field_name", "expected_error"),
    [
        ({"password": "short"}, "password", "Use at least 10 characters."),
        ({"email": "ada"}, "email", "Enter an address such as name@example.com."),
        (
            {"role": "self_installer", "feature_self_install": "y"},
            "company_id",
            "Choose the self-installer's company.",
        ),
    ],
)
async def test_invalid_user_gets_an_error_beside_the_field(
    admin_client, changes, field_name, expected_error
):
    response = await submit_new_user(admin_client, **changes)

    assert get_field_error(response, field_name) == expected_error


async def test_email_of_another_user_is_refused(admin_client, technician, other_technician):
    url = f"/admin/user/edit/{technician.id}"

    response = await submit_form(admin_client, url, email=other_technician.email)

    assert get_field_error(response, "email") == "Another account already has this e-mail."


@pytest.mark.parametrize("changes", [{"is_active": False}, {"new_password": NEW_PASSWORD}])
async def test_change_ends_the_access_of_a_signed_in_phone(
    admin_client, client, technician, changes
):
    await submit_form(admin_client, f"/admin/user/edit/{technician.id}", **changes)

    assert (await client.get("/sync/pull")).status_code == 401


async def test_renaming_keeps_a_phone_signed_in(admin_client, client, technician):
    await submit_form(admin_client, f"/admin/user/edit/{technician.id}", display_name="Sam Ray")

    assert (await client.get("/auth/me")).json()["displayName"] == "Sam Ray"


async def test_deactivated_user_cannot_sign_in(admin_client, anonymous_client, technician):
    await submit_form(admin_client, f"/admin/user/edit/{technician.id}", is_active=False)

    assert (await post_login(anonymous_client, technician.email, PASSWORD)).status_code == 401


async def test_reset_password_signs_in(admin_client, anonymous_client, technician):
    await submit_form(admin_client, f"/admin/user/edit/{technician.id}", new_password=NEW_PASSWORD)

    assert (await post_login(anonymous_client, technician.email, NEW_PASSWORD)).is_success


async def test_self_install_flag_takes_effect_at_once(session, admin_client, create_client):
    user = await create_self_installer(session)
    client = await create_client(user)

    await submit_form(admin_client, f"/admin/user/edit/{user.id}", feature_self_install=False)

    assert (await client.get("/sync/pull")).status_code == 403


async def test_own_account_cannot_be_deactivated(admin_client, admin_user):
    url = f"/admin/admin-user/edit/{admin_user.id}"

    response = await submit_form(admin_client, url, is_active=False)

    assert "Ask a colleague" in get_field_error(response, "is_active")


async def test_deactivated_admin_user_cannot_sign_in(session, admin_client):
    other_admin_user = await create_admin_user(session)
    await submit_form(
        admin_client, f"/admin/admin-user/edit/{other_admin_user.id}", is_active=False
    )

    response = await admin_client.post(
        "/admin/login", data={"email": other_admin_user.email, "password": PASSWORD}
    )

    assert response.status_code == 401


async def test_password_reset_ends_a_lockout(admin_client, anonymous_client, technician):
    for _ in range(MAX_ATTEMPTS_PER_ADDRESS):
        await post_login(anonymous_client, technician.email, "wrong")

    await submit_form(admin_client, f"/admin/user/edit/{technician.id}", new_password=NEW_PASSWORD)

    assert (await post_login(anonymous_client, technician.email, NEW_PASSWORD)).is_success


async def test_sign_out_address_can_be_opened_as_a_page(admin_client):
    assert (await admin_client.get("/admin/logout")).is_success
