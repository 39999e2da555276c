import re
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from firstfix.admin.app import ROUTERS, VIEWS
from firstfix.auth.admin_sessions import ADMIN_SESSION_LIFETIME
from firstfix.auth.throttle import MAX_ATTEMPTS_PER_ADDRESS
from firstfix.clock import get_current_time
from tests.admin.pages import get_text, parse_page
from tests.factories import PASSWORD, create_self_installer, create_user

ROUTES = [
    *(
        (method, "/admin" + re.sub(r"{\w+}", "1", route.path))
        for router in ROUTERS
        for route in router.routes
        for method in route.methods
    ),
    *(("GET", f"/admin/{view.identity}/list") for view in VIEWS),
    *(("POST", f"/admin/{view.identity}/create") for view in VIEWS),
    *(("POST", f"/admin/{view.identity}/edit/1") for view in VIEWS),
]
FORM_PATHS = [
    "/admin/login",
    "/admin/logout",
    *(path for method, path in ROUTES if method == "POST"),
]


async def sign_in(browser, email, password=PASSWORD, **options):
    return await browser.post(
        "/admin/login", data={"email": email, "password": password}, **options
    )


async def is_signed_in(browser):
    return (await browser.get("/admin/")).url.path == "/admin/"


@pytest.mark.parametrize(("method", "path"), ROUTES)
async def test_route_requires_a_session(browser, method, path):
    assert (await browser.request(method, path)).url.path == "/admin/login"


@pytest.mark.parametrize("path", FORM_PATHS)
async def test_form_refuses_a_cross_site_request(admin_client, path):
    response = await admin_client.post(path, headers={"Sec-Fetch-Site": "cross-site"})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("headers", "is_accepted"),
    [
        ({"Origin": "https://testserver.local"}, True),
        ({"Origin": "https://other.example"}, False),
        ({"Origin": "null"}, False),
        ({"Sec-Fetch-Site": "same-site"}, False),
        ({}, False),
    ],
)
async def test_only_the_same_origin_can_cancel_an_order(
    session, admin_client, order, headers, is_accepted
):
    del admin_client.headers["Sec-Fetch-Site"]

    await admin_client.post(f"/admin/orders/{order.id}/cancel", headers=headers)

    await session.refresh(order)
    assert (order.cancelled_at is not None) == is_accepted


@pytest.mark.parametrize("create_account", [create_user, create_self_installer])
async def test_app_user_cannot_sign_in(session, browser, create_account):
    await sign_in(browser, (await create_account(session)).email)

    assert not await is_signed_in(browser)


async def test_access_token_is_not_a_session(client, browser):
    browser.headers["Authorization"] = client.headers["Authorization"]
    browser.cookies.set("firstfix_admin", client.headers["Authorization"].removeprefix("Bearer "))

    assert not await is_signed_in(browser)


async def test_session_does_not_open_the_api(admin_client):
    admin_client.headers["Authorization"] = f"Bearer {admin_client.cookies['firstfix_admin']}"

    assert (await admin_client.get("/sync/pull")).status_code == 401


async def test_empty_database_explains_how_to_create_the_first_account(browser):
    assert "firstfix create-user" in get_text(await browser.get("/admin"))


async def test_sign_in_returns_to_the_requested_page(browser, admin_user):
    sign_in_url = (await browser.get("/admin/device/list?search=352")).url

    response = await sign_in(browser, admin_user.email, params=sign_in_url.params)

    assert response.url.raw_path == b"/admin/device/list?search=352"


async def test_sign_in_never_leads_to_another_site(browser, admin_user):
    response = await sign_in(browser, admin_user.email, params={"next": "//other.example/admin/"})

    assert response.url == "https://testserver.local/admin/"


async def test_session_cookie_is_protected(browser, admin_user):
    response = await sign_in(browser, admin_user.email, follow_redirects=False)

    assert response.headers["Set-Cookie"].endswith("HttpOnly; Path=/admin; SameSite=lax; Secure")


async def test_sign_in_is_throttled(browser, admin_user):
    for _ in range(MAX_ATTEMPTS_PER_ADDRESS):
        await sign_in(browser, admin_user.email, "wrong-password")

    assert (await sign_in(browser, admin_user.email)).status_code == 429


async def test_sign_out_revokes_the_token(admin_client):
    token = admin_client.cookies["firstfix_admin"]

    await admin_client.post("/admin/logout")

    admin_client.cookies.set("firstfix_admin", token)
    assert not await is_signed_in(admin_client)


async def test_session_expires(admin_client):
    with time_machine.travel(get_current_time() + ADMIN_SESSION_LIFETIME + timedelta(seconds=1)):
        assert not await is_signed_in(admin_client)


@pytest.mark.parametrize("view", VIEWS)
async def test_no_record_can_be_deleted(admin_client, view):
    response = await admin_client.delete(f"/admin/{view.identity}/delete?pks={uuid4()}")

    assert response.status_code == 403


async def test_every_asset_is_served_by_the_server(browser):
    page = parse_page(await browser.get("/admin/login"))
    urls = [tag.get("href") or tag["src"] for tag in page.select("link, script, img")]

    responses = [await browser.get(url) for url in urls]

    assert {(item.url.host, item.status_code, len(item.history)) for item in responses} == {
        ("testserver.local", 200, 0)
    }
