import asyncio
from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from firstfix.cli_support import exit_with_error, load_settings, run_in_transaction
from firstfix.media.storage import MediaStore, create_media_store
from firstfix.reports.installer_profile import convert_logo, save_installer_profile
from firstfix.reports.models import Report
from firstfix.reports.schemas import InstallerProfilePayload
from firstfix.reports.verification import find_report
from firstfix.settings import ApiSettings, DatabaseSettings


def set_installer_profile(
    company_name: Annotated[str, typer.Option("--name")],
    time_zone: Annotated[str, typer.Option(help="An IANA name, such as Europe/London.")],
    logo: Annotated[typer.FileBinaryRead | None, typer.Option(help="A PNG or JPEG file.")] = None,
    remove_logo: Annotated[bool, typer.Option("--remove-logo")] = False,
) -> None:
    """Set the installing company's name, time zone and logo for future reports."""
    settings = load_settings(DatabaseSettings)
    payload = InstallerProfilePayload(company_name=company_name, time_zone=time_zone)
    logo_png = convert_logo(logo) if logo else None
    operation = partial(
        save_installer_profile, payload=payload, logo_png=logo_png, remove_logo=remove_logo
    )
    profile = run_in_transaction(settings.database_url, operation)
    typer.echo(f"New reports are issued by {profile.company_name}, in {profile.time_zone} time")


def verify_report(
    verification_code: str,
    output: Annotated[
        Path | None, typer.Option(help="Write the archive copy to this new PDF file.")
    ] = None,
) -> None:
    """Look up the verification code that is printed on a report."""
    settings = load_settings(ApiSettings)
    result = run_in_transaction(
        settings.database_url, partial(find_report, verification_code=verification_code)
    )
    typer.echo(f"Order: {result.order.number}")
    typer.echo(f"Vehicle: {result.vehicle.plate}")
    typer.echo(f"Customer: {result.customer.name}")
    typer.echo(f"Completed: {result.order.completed_at:%Y-%m-%d %H:%M %Z}")
    typer.echo(f"SHA-256 of the customer's copy: {result.customer_copy.sha256}")
    if output:
        _write_archive_copy(create_media_store(settings.media_storage_url), result.report, output)


def _write_archive_copy(media_store: MediaStore, report: Report, output_path: Path) -> None:
    try:
        content = asyncio.run(media_store.read_file(report.archive_copy_key))
    except FileNotFoundError:
        exit_with_error(f"key {report.archive_copy_key} is missing from the media store")
    try:
        with output_path.open("xb") as file:
            file.write(content)
    except OSError as error:
        exit_with_error(f"--output {output_path}: {error.strerror}")
    typer.echo(f"Wrote the archive copy to {output_path}")
