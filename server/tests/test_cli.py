import json
import subprocess
import sys

from firstfix.cli import MODULE_NAMES_BY_COMMAND
from tests.auth.requests import post_login
from tests.cli import run_command
from tests.database import open_temporary_database
from tests.factories import PASSWORD
from tests.sync.protocol import pull_page

ACCOUNT_OPTIONS = ("--name", "Ada", "--password", PASSWORD)


async def test_export_openapi_needs_no_settings():
    result = await run_command(None, "export-openapi")

    assert "/sync/push" in json.loads(result.stdout)["paths"]


async def test_missing_setting_is_named(database_url):
    result = await run_command(database_url, "run-api")

    assert result.exit_code == 1
    assert result.stderr == "Error: environment variable MEDIA_STORAGE_URL: Field required\n"


async def test_invalid_media_storage_url_is_named(database_url):
    result = await run_command(database_url, "run-api", media_storage_url="media")

    assert result.exit_code == 1
    assert "MEDIA_STORAGE_URL" in result.stderr


async def test_unreachable_database_is_reported_in_one_line(tmp_path):
    result = await run_command(f"postgresql:///firstfix?host={tmp_path}", "migrate-database")

    assert result.exit_code == 1
    assert result.stderr.startswith("Error: DATABASE_URL: ")
    assert result.stderr.count("\n") == 1


async def test_unmigrated_database_error_names_the_migration_command():
    with open_temporary_database() as database_url:
        result = await run_command(database_url, "reset-sync-epoch")

    assert result.exit_code == 1
    assert "firstfix migrate-database" in result.stderr


async def test_repeated_migration_publishes_each_guide_once(database_url, client):
    await run_command(database_url, "migrate-database")
    await run_command(database_url, "migrate-database")

    assert {template["revision"] for template in (await pull_page(client))["templates"]} == {1}


async def test_created_user_can_sign_in(database_url, anonymous_client):
    await run_command(database_url, "create-user", "Ada@Example.com", *ACCOUNT_OPTIONS)

    assert (await post_login(anonymous_client, "ada@example.com")).status_code == 200


async def test_create_user_refuses_a_duplicate_email(database_url, technician):
    result = await run_command(database_url, "create-user", technician.email, *ACCOUNT_OPTIONS)

    assert result.exit_code == 1
    assert "already exists" in result.stderr


async def test_create_user_refuses_a_malformed_email(database_url):
    result = await run_command(database_url, "create-user", "ada", *ACCOUNT_OPTIONS)

    assert result.exit_code == 1
    assert result.stderr.startswith("Error: email: ")


async def test_reset_sync_epoch_changes_the_epoch(database_url, client):
    epoch = (await pull_page(client))["epoch"]

    await run_command(database_url, "reset-sync-epoch")

    assert (await pull_page(client))["epoch"] != epoch


async def test_help_lists_every_command():
    result = await run_command(None, "--help")

    assert set(MODULE_NAMES_BY_COMMAND) <= set(result.stdout.split())


async def test_mistyped_command_gets_a_suggestion():
    result = await run_command(None, "import-device")

    assert "'import-devices'" in result.stderr


def test_csv_import_loads_neither_openpyxl_nor_another_command():
    script = (
        "import sys; from firstfix.cli import app;"
        " app(['import-devices', '--help'], standalone_mode=False); print(*sys.modules)"
    )

    output = subprocess.check_output([sys.executable, "-c", script], text=True)  # noqa: S603

    assert "firstfix.imports.csv_files" in output.split()
    assert {"openpyxl", "firstfix.gateway.cli"}.isdisjoint(output.split())
