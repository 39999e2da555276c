from io import BytesIO

import pytest
from PIL import Image

from tests.admin.pages import get_text, read_form, submit_form

SETTINGS_URL = "/admin/settings"


def build_logo():
    file = BytesIO()
    Image.new("RGB", (40, 20), "navy").save(file, "PNG")
    return {"logo": ("logo.png", file.getvalue())}


async def test_settings_are_saved(admin_client):
    values = {"company_name": "Fit Telematics", "time_zone": "Europe/Paris"}

    await submit_form(admin_client, SETTINGS_URL, **values)

    assert await read_form(admin_client, SETTINGS_URL) == values


@pytest.mark.parametrize(("remove_logo", "has_logo"), [(False, True), ("on", False)])
async def test_logo_stays_until_it_is_removed(admin_client, remove_logo, has_logo):
    await submit_form(admin_client, SETTINGS_URL, build_logo(), company_name="Fit")

    response = await submit_form(admin_client, SETTINGS_URL, remove_logo=remove_logo)

    assert ("Current logo" in response.text) == has_logo


async def test_logo_that_is_no_picture_is_refused(admin_client):
    files = {"logo": ("logo.png", b"text")}

    response = await submit_form(admin_client, SETTINGS_URL, files, company_name="Fit")

    assert "must be a PNG or JPEG" in get_text(response)
