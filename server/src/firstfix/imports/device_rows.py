from dataclasses import dataclass
from uuid import UUID

from stdnum import luhn

from firstfix.imports import cells, identifier_cells
from firstfix.imports.columns import Column
from firstfix.imports.duplicates import remove_duplicate_rows
from firstfix.imports.results import ImportRow
from firstfix.imports.tables import Table

_MIN_LENGTH_WITH_CHECK_DIGIT = 19

DEVICE_COLUMNS = (
    Column(
        "imei",
        "IMEI",
        identifier_cells.parse_imei,
        description="15 digits. A known IMEI updates that device.",
        example="352093081452251",
        synonyms=("imei number", "imei no", "imei 1", "device imei", "tracker imei"),
        is_required=True,
    ),
    Column(
        "serial",
        "Serial number",
        identifier_cells.parse_serial,
        description="The serial number on the label.",
        example="1102938475",
        synonyms=(
            "serial no",
            "serial nr",
            "s/n",
            "device serial",
            "numéro de série",
            "n° de série",
        ),
        is_required=True,
    ),
    Column(
        "model",
        "Model",
        cells.parse_text,
        description="With the maker's name, as the guides write it.",
        example="Teltonika FMB130",
        synonyms=("device model", "tracker model", "model name", "device type", "modèle"),
        is_required=True,
    ),
    Column(
        "firmware",
        "Firmware",
        cells.parse_literal,
        description="Used until the tracker reports its own.",
        example="03.29.00",
        synonyms=("firmware version", "fw", "fw version", "micrologiciel"),
    ),
    Column(
        "iccid",
        "ICCID",
        identifier_cells.parse_iccid,
        description="The 18 to 22 digits on the SIM card.",
        example="8944500102198304826",
        synonyms=("sim iccid", "iccid number", "sim serial", "sim serial number"),
    ),
    Column(
        "sim_phone",
        "SIM phone number",
        identifier_cells.parse_sim_phone,
        description="The SIM's number, for the set-up SMS.",
        example="+447700900123",
        synonyms=("msisdn", "phone", "phone number", "sim number", "téléphone"),
    ),
    Column(
        "company",
        "Company",
        cells.parse_text,
        description="An existing company. Self-installers can fit only their company's trackers.",
        synonyms=("company name", "customer", "customer name", "client", "société", "entreprise"),
    ),
)


@dataclass(slots=True, kw_only=True)
class DeviceRow(ImportRow):
    imei: str
    serial: str
    model: str
    firmware: str | None = None
    iccid: str | None = None
    sim_phone: str | None = None
    company: str | None = None
    company_id: UUID | None = None


def parse_device_rows(table: Table) -> list[DeviceRow]:
    rows = remove_duplicate_rows(
        table,
        (DeviceRow(**values) for values in table.parse_rows()),
        get_key=lambda row: row.imei,
        conflict_template="Row {row_number} has the same IMEI, but {value} in this column.",
    )
    _check_iccids(table, rows)
    return rows


def _check_iccids(table: Table, rows: list[DeviceRow]) -> None:
    rounded_iccids = _find_rounded_iccids(
        {row.iccid for row in rows if row.iccid and len(row.iccid) >= _MIN_LENGTH_WITH_CHECK_DIGIT}
    )
    row_numbers_by_iccid: dict[str, int] = {}
    for row in rows:
        if row.iccid is None:
            continue
        first_row_number = row_numbers_by_iccid.setdefault(row.iccid, row.row_number)
        if row.iccid in rounded_iccids:
            text = identifier_cells.describe_rounded_number(row.iccid)
            table.add_error(row.row_number, "iccid", text)
        elif first_row_number != row.row_number:
            text = f"Row {first_row_number} has the same ICCID. A SIM fits only one tracker."
            table.add_error(row.row_number, "iccid", text)


def _find_rounded_iccids(iccids: set[str]) -> set[str]:
    """Return the ICCIDs that were numbers before the file was saved as text."""
    full_precision_iccids = {
        iccid for iccid in iccids if iccid[cells.MAX_EXACT_DIGIT_COUNT :].strip("0")
    }
    rounded_iccids = {iccid for iccid in iccids - full_precision_iccids if not luhn.is_valid(iccid)}
    # If the operator omits the check digit, an invalid one is no evidence of rounding.
    return (
        rounded_iccids
        if rounded_iccids and all(map(luhn.is_valid, full_precision_iccids))
        else set()
    )
