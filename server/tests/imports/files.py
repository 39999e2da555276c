"""Builds files and imports them."""

import csv
from io import BytesIO, StringIO

import pytest
from openpyxl import Workbook
from sqlalchemy import text

from firstfix.imports.errors import InvalidFileError
from firstfix.imports.service import import_file

IMEI = "352093081452251"
OTHER_IMEI = "352093080000010"
ICCID = "8944500102198304826"


def build_csv(*rows):
    """Each row is a dict by column name."""
    output = StringIO()
    writer = csv.DictWriter(output, list(dict.fromkeys(name for row in rows for name in row)))
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode()


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(**rows_by_sheet_name):
    return save_workbook(build_workbook(**rows_by_sheet_name))


async def import_rows(session_factory, kind, *rows, is_dry_run=False):
    async with session_factory.begin() as session:
        return await import_file(session, kind, build_csv(*rows), is_dry_run=is_dry_run)


async def list_import_errors(session_factory, kind, *rows):
    with pytest.raises(InvalidFileError) as raised:
        await import_rows(session_factory, kind, *rows)
    return [str(error) for error in raised.value.errors]


async def read_write_counters(session):
    """Return the values that an audit event, a sync change and an order number each increase."""
    result = await session.execute(
        text(
            "SELECT (SELECT count(*) FROM audit_events), last_number, last_value, is_called"
            " FROM sync_counter, work_order_numbers"
        )
    )
    return result.one()
