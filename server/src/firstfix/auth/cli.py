from functools import partial
from typing import Annotated, Literal
from uuid import UUID

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth import service
from firstfix.auth.models import Account, UserRole
from firstfix.auth.schemas import AccountPayload, UserPayload
from firstfix.cli_support import load_settings, run_in_transaction
from firstfix.settings import DatabaseSettings


def create_user(
    email: str,
    display_name: Annotated[str, typer.Option("--name", prompt=True)],
    password: Annotated[str, typer.Option(prompt=True, confirmation_prompt=True, hide_input=True)],
    role: Literal["technician", "self_installer", "admin"] = "technician",
    company_id: UUID | None = None,
    self_install: Annotated[bool, typer.Option(help="Enable self-install mode.")] = False,
) -> None:
    """Create an account for the app or, with --role admin, for the back office."""
    settings = load_settings(DatabaseSettings)
    payload = AccountPayload(email=email, display_name=display_name, password=password)
    if role != "admin":
        payload = UserPayload(
            **payload.model_dump(),
            role=UserRole(role),
            company_id=company_id,
            feature_self_install=self_install,
        )
    account = run_in_transaction(settings.database_url, partial(_create_account, payload=payload))
    typer.echo(f"Created {role} {account.email} with id {account.id}")


async def _create_account(session: AsyncSession, payload: AccountPayload) -> Account:
    if isinstance(payload, UserPayload):
        return await service.create_user(session, payload)
    return await service.create_admin_user(session, payload)
