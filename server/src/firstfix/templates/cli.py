from functools import partial

import typer

from firstfix.cli_support import InputFileArgument, load_settings, run_in_transaction
from firstfix.settings import DatabaseSettings
from firstfix.templates import service


def validate_guide(file: InputFileArgument) -> None:
    """Check a guide file with its shared steps and pictures. Needs no database."""
    guide = service.load_custom_guide(file)
    typer.echo(f"{guide.slug} is valid:")
    for step in guide.content.steps:
        typer.echo(f"{step.order:>3}. {step.title}")


def publish_guide(file: InputFileArgument) -> None:
    """Validate a guide file and send it to the phones, as a new revision if it has changed."""
    settings = load_settings(DatabaseSettings)
    operation = partial(service.publish_guide, guide=service.load_custom_guide(file))
    template = run_in_transaction(settings.database_url, operation)
    typer.echo(f"The current revision of {template.slug} is {template.revision}")
