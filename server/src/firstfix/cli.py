"""The `firstfix` command. Importing every module takes seconds, so each command loads its own."""

import gc
from importlib import import_module
from types import ModuleType
from typing import Any

import typer
from typer.core import TyperGroup

# A command is the function of that name, with underscores.
MODULE_NAMES_BY_COMMAND = {
    "run-api": "firstfix.api_cli",
    "export-openapi": "firstfix.api_cli",
    "run-gateway": "firstfix.gateway.cli",
    "decode-frame": "firstfix.gateway.cli",
    "migrate-database": "firstfix.migrations.cli",
    "reset-sync-epoch": "firstfix.sync.cli",
    "create-user": "firstfix.auth.cli",
    "create-integration-key": "firstfix.integrations.cli",
    "revoke-integration-key": "firstfix.integrations.cli",
    "set-fleet-platform": "firstfix.integrations.cli",
    "set-installer-profile": "firstfix.reports.cli",
    "verify-report": "firstfix.reports.cli",
    "validate-guide": "firstfix.templates.cli",
    "publish-guide": "firstfix.templates.cli",
    "add-manual": "firstfix.documents.cli",
    "import-devices": "firstfix.imports.cli",
    "import-orders": "firstfix.imports.cli",
}


class LazyGroup(TyperGroup):
    """Typer does not export the types of the contexts and commands in these signatures."""

    def list_commands(self, _context: object) -> list[str]:
        return list(MODULE_NAMES_BY_COMMAND)

    def get_command(self, context: Any, command_name: str) -> Any:  # noqa: ANN401
        # For an unknown name, Typer suggests one of the commands that have been added.
        is_known = command_name in MODULE_NAMES_BY_COMMAND
        for name in [command_name] if is_known else MODULE_NAMES_BY_COMMAND:
            self.add_command(typer.main.get_command(_load_command(name)))
        return super().get_command(context, command_name)


def _load_command(name: str) -> typer.Typer:
    module = _import_frozen_module(MODULE_NAMES_BY_COMMAND[name])
    command = typer.Typer(add_completion=False)
    command.command(name)(getattr(module, name.replace("-", "_")))
    return command


def _import_frozen_module(module_name: str) -> ModuleType:
    """Modules never become garbage, so no collection during or after the import scans them."""
    gc.disable()
    try:
        return import_module(module_name)
    finally:
        gc.freeze()
        gc.enable()


app = typer.Typer(
    cls=LazyGroup, no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False
)


@app.callback()
def prepare_command(context: typer.Context) -> None:
    """FirstFix server. Settings come from environment variables."""
    # At the top, this would load most libraries while the garbage collector is enabled.
    from firstfix.cli_support import report_errors  # noqa: PLC0415

    context.with_resource(report_errors())
