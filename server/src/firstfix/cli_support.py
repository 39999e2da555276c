"""Set-up and error reporting that every command shares."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from pydantic_settings import BaseSettings, SettingsError
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.audit.actors import Actor, set_audit_actor
from firstfix.audit.models import ActorType
from firstfix.database import open_database
from firstfix.errors import NOT_MIGRATED_MESSAGE, ApiError, format_validation_errors
from firstfix.templates.loader import InvalidGuideError

SettingsT = TypeVar("SettingsT", bound=BaseSettings)
ResultT = TypeVar("ResultT")

InputFileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(code=1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except SettingsError as error:
        exit_with_error(str(error))
    except ValidationError as error:
        exit_with_error(
            "; ".join(
                f"environment variable {str(detail['loc'][0]).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
        )


def run_in_transaction(
    database_url: str, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    async def run_operation() -> ResultT:
        async with open_database(database_url) as factory, factory.begin() as session:
            await set_audit_actor(session, Actor(type=ActorType.COMMAND))
            return await operation(session)

    return asyncio.run(run_operation())


@contextmanager
def report_errors() -> Iterator[None]:
    """Print an error that the operator can correct as one line, without a traceback."""
    try:
        yield
    except (ApiError, InvalidGuideError) as error:
        exit_with_error(str(error))
    except ValidationError as error:
        exit_with_error(format_validation_errors(error.errors()))
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        exit_with_error(NOT_MIGRATED_MESSAGE)
    except OperationalError as error:
        exit_with_error(f"DATABASE_URL: {str(error.orig).splitlines()[0]}")
