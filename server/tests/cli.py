import asyncio

from typer.testing import CliRunner

from firstfix.cli import app


async def run_command(database_url, *arguments, media_storage_url=None):
    environment = {"DATABASE_URL": database_url, "MEDIA_STORAGE_URL": media_storage_url}
    # A command starts its own event loop.
    return await asyncio.to_thread(
        CliRunner().invoke, app, [str(argument) for argument in arguments], env=environment
    )
