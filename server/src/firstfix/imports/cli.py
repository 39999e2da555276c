from collections.abc import Iterator
from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from firstfix.cli_support import (
    InputFileArgument,
    exit_with_error,
    load_settings,
    run_in_transaction,
)
from firstfix.imports.csv_files import build_csv
from firstfix.imports.errors import InvalidFileError
from firstfix.imports.limits import MAX_DISPLAYED_WARNING_COUNT, MAX_ERROR_COUNT, MAX_FILE_BYTES
from firstfix.imports.results import ImportResult
from firstfix.imports.service import IMPORTERS, ImportKind, import_file
from firstfix.settings import DatabaseSettings

DryRunOption = Annotated[
    bool, typer.Option("--dry-run", help="Print the rows as read, as CSV, and write nothing.")
]


def import_devices(file: InputFileArgument, is_dry_run: DryRunOption = False) -> None:
    """Create or update devices from a CSV or XLSX file: all rows, or none."""
    _run_import(ImportKind.DEVICES, file, is_dry_run)


def import_orders(file: InputFileArgument, is_dry_run: DryRunOption = False) -> None:
    """Create or update orders from a CSV or XLSX file: all rows, or none."""
    _run_import(ImportKind.ORDERS, file, is_dry_run)


def _run_import(kind: ImportKind, path: Path, is_dry_run: bool) -> None:
    database_url = load_settings(DatabaseSettings).database_url
    with path.open("rb") as file:
        content = file.read(MAX_FILE_BYTES + 1)
    try:
        result = run_in_transaction(
            database_url, partial(import_file, kind=kind, content=content, is_dry_run=is_dry_run)
        )
    except InvalidFileError as error:
        suffix = f" These are its first {MAX_ERROR_COUNT} problems." if error.is_truncated else ""
        exit_with_error(f"Nothing was imported from {path.name}.{suffix}\n{error}")

    if is_dry_run:
        columns = IMPORTERS[kind].columns
        rows = ([row.format_value(column.name) for column in columns] for row in result.rows)
        typer.echo(build_csv(columns, rows), nl=False)
    for line in _format_remarks(result):
        typer.echo(line, err=True)
    if is_dry_run:
        typer.echo(f"Dry run, nothing imported: {result.format_counts()}", err=True)
    else:
        typer.echo(f"Imported {kind}: {result.format_counts()}")


def _format_remarks(result: ImportResult) -> Iterator[str]:
    if result.ignored_columns:
        yield f"Ignored columns: {', '.join(result.ignored_columns)}"
    yield from map(str, result.warnings[:MAX_DISPLAYED_WARNING_COUNT])
    if len(result.warnings) > MAX_DISPLAYED_WARNING_COUNT:
        yield f"Showing {MAX_DISPLAYED_WARNING_COUNT} of {len(result.warnings):,} warnings"
    for kind, names in result.new_names_by_kind.items():
        yield f"New {kind}: {', '.join(names)}"
