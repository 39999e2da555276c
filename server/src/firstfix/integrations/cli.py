"""The commands that connect a company's fleet platform."""

from functools import partial
from typing import Annotated
from uuid import UUID

import typer

from firstfix.cli_support import exit_with_error, load_settings, run_in_transaction
from firstfix.companies.schemas import FleetPlatformPayload
from firstfix.companies.service import update_fleet_platform
from firstfix.integrations.keys import create_key, revoke_key
from firstfix.integrations.schemas import IntegrationKeyPayload
from firstfix.settings import DatabaseSettings


def create_integration_key(
    name: str,
    company_id: Annotated[
        UUID | None, typer.Option(help="Reach only this company's devices.")
    ] = None,
    all_companies: Annotated[
        bool, typer.Option("--all-companies", help="Reach every device.")
    ] = False,
) -> None:
    """Create an API key for a fleet platform, and print its token once."""
    if all_companies == (company_id is not None):
        exit_with_error("pass either --company-id or --all-companies")
    payload = IntegrationKeyPayload(name=name, company_id=company_id)
    database_url = load_settings(DatabaseSettings).database_url
    key, token = run_in_transaction(database_url, partial(create_key, payload=payload))
    typer.echo(f"Created integration key {key.id}. Its token is not shown again.", err=True)
    typer.echo(token)


def revoke_integration_key(key_id: UUID) -> None:
    """Refuse an API key from now on."""
    run_in_transaction(
        load_settings(DatabaseSettings).database_url, partial(revoke_key, key_id=key_id)
    )
    typer.echo(f"Revoked integration key {key_id}")


def set_fleet_platform(
    company_id: UUID, address: Annotated[str, typer.Argument(help="HOST:PORT, or '' to remove it.")]
) -> None:
    """Set the address that a company's trackers report to once their order is synced."""
    payload = FleetPlatformPayload(address=address or None)
    database_url = load_settings(DatabaseSettings).database_url
    run_in_transaction(
        database_url, partial(update_fleet_platform, company_id=company_id, payload=payload)
    )
    typer.echo(f"The fleet platform of company {company_id} is now {address or 'unset'}")
