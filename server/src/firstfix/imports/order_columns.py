"""To add a column, list it here and give OrderRow an attribute with its name."""

from functools import partial

from firstfix.imports import cells, dates, identifier_cells
from firstfix.imports.columns import Column
from firstfix.imports.errors import InvalidCellError, quote_value
from firstfix.imports.names import normalize_name
from firstfix.schemas import MAX_LONG_TEXT_LENGTH
from firstfix.templates.schemas import WorkOrderType

_WORK_ORDER_TYPE_NAMES: dict[WorkOrderType, tuple[str, ...]] = {
    "install": ("install", "installation", "new install", "fit", "pose"),
    "swap": ("swap", "replace", "replacement", "exchange", "remplacement", "échange"),
    "removal": ("removal", "remove", "de-install", "uninstall", "dépose", "désinstallation"),
    "repair": ("repair", "service call", "réparation", "dépannage"),
}
# Leaves room in the order's instructions for the site contact.
MAX_NOTES_LENGTH = MAX_LONG_TEXT_LENGTH - 1_000


def _parse_work_order_type(cell: cells.Cell) -> WorkOrderType:
    text = cells.parse_text(cell)
    for job_type, names in _WORK_ORDER_TYPE_NAMES.items():
        if normalize_name(text) in map(normalize_name, names):
            return job_type
    raise InvalidCellError(
        f"{quote_value(text)} is not a job type. Use one of: {', '.join(_WORK_ORDER_TYPE_NAMES)}."
    )


def _parse_email(cell: cells.Cell) -> str:
    return cells.parse_text(cell).lower().removeprefix("mailto:")


ORDER_COLUMNS = (
    Column(
        "external_ref",
        "Reference",
        cells.parse_identifier,
        description="The customer's reference. A known one updates that order, if unfinished.",
        example="PO-1001",
        synonyms=("ref", "external reference", "customer's reference", "customer reference"),
    ),
    Column(
        "job_type",
        "Job type",
        _parse_work_order_type,
        description="Install, swap, removal or repair. Empty means the type of the guide.",
        example="install",
        synonyms=("order type", "type d'intervention"),
    ),
    Column(
        "company",
        "Company",
        cells.parse_text,
        description="Found by name, or created.",
        example="Nordic Freight",
        synonyms=("company name", "customer", "customer name", "client", "société", "entreprise"),
        is_required=True,
    ),
    Column(
        "plate",
        "Plate",
        identifier_cells.parse_plate,
        description="Found among the company's vehicles, or created.",
        example="YX21 ABC",
        synonyms=(
            *("licence plate", "license plate", "number plate", "plate number", "reg", "reg no"),
            *("registration", "registration number", "vehicle registration", "immatriculation"),
        ),
        is_required=True,
    ),
    Column(
        "kit",
        "Kit",
        cells.parse_text,
        description="The name of a guide.",
        example="Hardwired tracker",
        synonyms=("kit name", "kit type", "guide"),
        is_required=True,
    ),
    Column(
        "technician_email",
        "Installer e-mail",
        _parse_email,
        description="The app user who does the job.",
        example="sam@example.com",
        synonyms=("technician", "installer", "assignee", "assignee e-mail", "technicien"),
        is_required=True,
    ),
    Column(
        "scheduled_at",
        "Scheduled for",
        dates.parse_date_time,
        description="In your company's time zone. A separate Time column works too.",
        example="2027-03-24 09:30",
        synonyms=(
            "scheduled",
            "scheduled date",
            "date",
            "date and time",
            "date time",
            "appointment",
        ),
    ),
    Column(
        "site_address",
        "Site address",
        cells.parse_long_text,
        description="Where the vehicle will be.",
        example="4 Dock Road, Hull",
        synonyms=("address", "site", "location", "adresse"),
    ),
    Column(
        "contact_name",
        "Contact name",
        cells.parse_text,
        description="Becomes the company's contact. If it has another, goes into the instructions.",
        example="Ann Lee",
        synonyms=("contact", "site contact", "contact person"),
    ),
    Column(
        "contact_phone",
        "Contact phone",
        identifier_cells.parse_phone_text,
        description="The contact's phone number.",
        example="+44 7700 900456",
        synonyms=("phone", "phone number", "contact number", "telephone", "tel"),
    ),
    Column(
        "carrier",
        "Carrier",
        cells.parse_text,
        description="Found by name, or created.",
        example="Humber Haulage",
        synonyms=("carrier name", "haulier", "transporteur"),
    ),
    Column(
        "vin",
        "VIN",
        identifier_cells.parse_vin,
        description="Saved if the vehicle has none.",
        example="WF0XXXTTGXKA12345",
        synonyms=("vin number", "chassis number", "chassis no"),
    ),
    Column(
        "make",
        "Make",
        cells.parse_text,
        description="Saved if the vehicle has none.",
        example="Ford",
        synonyms=("vehicle make", "manufacturer", "brand", "marque"),
    ),
    Column(
        "model",
        "Model",
        cells.parse_text,
        description="Saved if the vehicle has none.",
        example="Transit",
        synonyms=("vehicle model", "modèle"),
    ),
    Column(
        "notes",
        "Instructions",
        partial(cells.parse_long_text, max_length=MAX_NOTES_LENGTH),
        description="Instructions that the installer sees in the app.",
        example="Keys at reception",
        synonyms=("note", "comments", "comment", "remarks", "remarques"),
    ),
)

# Its value becomes part of `scheduled_at`, so it is not listed or printed as a column.
TIME_COLUMN = Column(
    "scheduled_time", "Time", dates.parse_time, synonyms=("start time", "appointment time", "heure")
)
