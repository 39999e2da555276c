from io import BytesIO

import pytest

from firstfix.documents.schemas import LibraryDocumentPayload
from firstfix.documents.service import save_library_document
from firstfix.media.errors import UnsupportedFileTypeError
from tests.cli import run_command
from tests.factories import create_self_installer
from tests.media.files import PDF


@pytest.fixture
def save_manual(session, media_store):
    async def save_manual(content=PDF, title="Wiring manual"):
        payload = LibraryDocumentPayload(title=title, device_models=["Teltonika FMB130"])
        document = await save_library_document(session, media_store, BytesIO(content), payload)
        await session.commit()
        return document

    return save_manual


async def test_saved_manual_is_in_the_next_pull(client, save_manual):
    await save_manual()

    page = (await client.get("/sync/pull")).json()

    assert [document["fileName"] for document in page["libraryDocuments"]] == ["Wiring manual.pdf"]


async def test_technician_downloads_a_manual(client, save_manual):
    document = await save_manual()

    response = await client.get(f"/media/{document.remote_key}")

    assert response.content == PDF


async def test_self_installer_cannot_read_the_library(session, create_client, save_manual):
    document = await save_manual()
    client = await create_client(await create_self_installer(session))

    response = await client.get(f"/media/{document.remote_key}")

    assert response.status_code == 404


async def test_same_content_updates_the_existing_manual(save_manual):
    original_document = await save_manual()

    document = await save_manual(title="Fitting manual")

    assert (document.id, document.title) == (original_document.id, "Fitting manual")


async def test_plain_text_is_refused(save_manual):
    with pytest.raises(UnsupportedFileTypeError):
        await save_manual(b"plain text")


async def test_add_manual_command_names_it_after_its_file(tmp_path, settings, client):
    path = tmp_path / "FMB130 wiring.pdf"
    path.write_bytes(PDF)

    await run_command(
        settings.database_url,
        *("add-manual", path, "--model", "FMB130", "--model", "FMC130"),
        media_storage_url=settings.media_storage_url,
    )

    [document] = (await client.get("/sync/pull")).json()["libraryDocuments"]
    assert (document["title"], document["deviceModels"]) == ("FMB130 wiring", ["FMB130", "FMC130"])
