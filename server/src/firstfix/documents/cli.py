from functools import partial
from typing import Annotated

import typer

from firstfix.cli_support import InputFileArgument, load_settings, run_in_transaction
from firstfix.documents.schemas import LibraryDocumentPayload
from firstfix.documents.service import save_library_document
from firstfix.media.storage import create_media_store
from firstfix.settings import ApiSettings


def add_manual(
    file: InputFileArgument,
    device_models: Annotated[
        list[str], typer.Option("--model", help="A device model that it covers. Repeatable.")
    ],
    title: Annotated[str | None, typer.Option(help="Defaults to the file's name.")] = None,
) -> None:
    """Add a PDF or image to the library. For a known file, replace its title and models."""
    settings = load_settings(ApiSettings)
    media_store = create_media_store(settings.media_storage_url)
    payload = LibraryDocumentPayload(title=title or file.stem, device_models=device_models)
    with file.open("rb") as content:
        document = run_in_transaction(
            settings.database_url,
            partial(save_library_document, media_store=media_store, file=content, payload=payload),
        )
    typer.echo(f"Saved {document.file_name} for {', '.join(document.device_models)}")
