"""The sample files that the import pages offer."""

from collections.abc import Sequence
from io import BytesIO

from xlsxwriter import Workbook

from firstfix.imports.columns import Column
from firstfix.imports.csv_files import build_csv

_SAMPLE_COLUMN_WIDTH = 24


def build_sample_csv(columns: Sequence[Column]) -> bytes:
    return build_csv(columns, [[column.example for column in columns]])


def build_sample_workbook(columns: Sequence[Column]) -> bytes:
    """Its columns have the text format, so Excel keeps long numbers as they are typed."""
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        sheet = workbook.add_worksheet()
        sheet.freeze_panes(1, 0)
        text_format = workbook.add_format({"num_format": "@"})
        header_format = workbook.add_format({"bold": True})
        sheet.set_column(0, len(columns) - 1, _SAMPLE_COLUMN_WIDTH, text_format)
        sheet.write_row(0, 0, [column.name for column in columns], header_format)
        sheet.write_row(1, 0, [column.example for column in columns], text_format)
    return output.getvalue()
