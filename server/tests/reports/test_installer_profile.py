import pytest

from firstfix.media.limits import MAX_PHOTO_BYTES
from tests.cli import run_command
from tests.media.files import build_image
from tests.reports.builders import download_report, download_text


@pytest.fixture
def logo_path(tmp_path):
    path = tmp_path / "logo.png"
    path.write_bytes(build_image("PNG"))
    return path


@pytest.fixture
def set_profile(database_url, session_factory):
    async def set_profile(*options, time_zone="Europe/Paris"):
        required_options = ("--name", "Pose & Fils", "--time-zone", time_zone)
        return await run_command(database_url, "set-installer-profile", *required_options, *options)

    return set_profile


@pytest.mark.parametrize("expected_text", ["Issued by Pose & Fils", "14 Jul 2026, 10:41 CEST"])
async def test_report_uses_the_profile(client, order, set_profile, expected_text):
    await set_profile()

    assert expected_text in await download_text(client, order)


@pytest.mark.parametrize(("options", "expected_count"), [([], 1), (["--remove-logo"], 0)])
async def test_logo_is_on_the_first_page_until_it_is_removed(
    client, order, set_profile, logo_path, options, expected_count
):
    await set_profile("--logo", logo_path)

    await set_profile(*options)

    assert len((await download_report(client, order)).pages[0].images) == expected_count


@pytest.mark.parametrize("time_zone", ["Europe/Manchester", "Europe", ""])
async def test_refuses_an_unknown_time_zone(set_profile, time_zone):
    result = await set_profile(time_zone=time_zone)

    assert result.stderr.startswith("Error: time_zone: invalid timezone")


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [(b"<svg/>", "readable PNG or JPEG"), (bytes(MAX_PHOTO_BYTES + 1), "exceeds the limit")],
    ids=["svg", "too large"],
)
async def test_refuses_an_invalid_logo(set_profile, logo_path, content, expected_text):
    logo_path.write_bytes(content)

    result = await set_profile("--logo", logo_path)

    assert expected_text in result.stderr
