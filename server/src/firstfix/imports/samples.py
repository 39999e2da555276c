"""The sample files that the import pages offer."""

from collections.abc import Sequence
from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

from firstfix.imports.columns import Column
from firstfix.imports.csv_files import build_csv

_SAMPLE_COLUMN_WIDTH = 24


def build_sample_csv(columns: Sequence[Column]) -> bytes:
    return build_csv(columns, [[column.example for column in columns]])


def build_sample_workbook(columns: Sequence[Column]) -> bytes:
    """Its columns have the text format, so Excel keeps long numbers as they are typed."""
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.freeze_panes = "A2"
    for number, column in enumerate(columns, start=1):
        dimension = sheet.column_dimensions[get_column_letter(number)]
        dimension.width = _SAMPLE_COLUMN_WIDTH
        dimension.number_format = FORMAT_TEXT
        sheet.cell(1, number, column.name).font = Font(bold=True)
        sheet.cell(2, number, column.example or None).number_format = FORMAT_TEXT
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
