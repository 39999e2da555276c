import pytest
from sqlalchemy import select

from firstfix.devices.models import Device
from tests.cli import run_command
from tests.factories import create_template
from tests.imports.files import IMEI


@pytest.fixture
def run_import(database_url, session_factory, tmp_path):
    def run_import(command, text, *options):
        path = tmp_path / "list.csv"
        path.write_text(text, encoding="utf-8")
        return run_command(database_url, command, path, *options)

    return run_import


async def test_dry_run_prints_the_normalized_rows_and_writes_nothing(session, run_import):
    text = f"Stock\nModel;S/N;IMEI\nFMB130;sn-01;'{IMEI}\n"

    result = await run_import("import-devices", text, "--dry-run")

    assert result.stdout.splitlines() == [
        "imei,serial,model,firmware,iccid,sim_phone,company",
        f"{IMEI},SN01,FMB130,,,,",
    ]
    assert await session.scalar(select(Device)) is None


async def test_ignored_columns_are_named_on_stderr(run_import):
    result = await run_import("import-devices", f"imei,serial,model,Price\n{IMEI},SN01,FMB130,9\n")

    assert result.stderr == "Ignored columns: D (Price)\n"


async def test_invalid_file_exits_with_its_errors(run_import):
    result = await run_import("import-devices", f"imei,serial,model\n{IMEI},,FMB130\n")

    assert result.exit_code == 1
    assert result.stderr.splitlines() == [
        "Error: Nothing was imported from list.csv.",
        "Row 2, column B (serial): This cell needs a value.",
    ]


async def test_import_prints_its_counts(session, run_import, technician):
    template = await create_template(session)
    text = f"company,plate,kit,technician_email\nNordic,AB 12,{template.slug},{technician.email}\n"

    result = await run_import("import-orders", text)

    assert result.stdout == "Imported orders: 1 new, 0 changed, 0 unchanged\n"
