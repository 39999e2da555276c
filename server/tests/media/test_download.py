import pytest

from tests.factories import create_attachment, create_self_installer, create_user
from tests.media.files import build_image, create_stored_attachment

JPEG = build_image()


@pytest.fixture
async def attachment(session, media_store, order):
    return await create_stored_attachment(session, media_store, order, JPEG)


async def test_response_states_type_and_size(client, attachment):
    response = await client.get(f"/media/{attachment.remote_key}")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Content-Length"] == str(len(JPEG))


async def test_file_name_is_percent_encoded(session, media_store, client, order):
    attachment = await create_stored_attachment(
        session, media_store, order, JPEG, file_name='é";\r\nX: /.jpg'
    )

    response = await client.get(f"/media/{attachment.remote_key}")

    expected_header = "attachment; filename*=UTF-8''%C3%A9%22%3B%0D%0AX%3A%20%2F.jpg"
    assert response.headers["Content-Disposition"] == expected_header


@pytest.mark.parametrize("create_other_user", [create_user, create_self_installer])
async def test_file_of_another_user_returns_404(
    session, create_client, attachment, create_other_user
):
    other_client = await create_client(await create_other_user(session))

    response = await other_client.get(f"/media/{attachment.remote_key}")

    assert response.status_code == 404


async def test_anonymous_download_returns_401(anonymous_client, attachment):
    response = await anonymous_client.get(f"/media/{attachment.remote_key}")

    assert response.status_code == 401


async def test_file_missing_from_the_store_returns_404(session, client, order):
    attachment = await create_attachment(session, order, remote_key=f"{'0' * 64}.jpg")

    response = await client.get(f"/media/{attachment.remote_key}")

    assert response.status_code == 404


async def test_malformed_key_returns_422(client):
    response = await client.get("/media/photo%00.jpg")

    assert response.status_code == 422
