"""Page one, which serves as the certificate without the pages after it."""

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Spacer

from firstfix.orders.models import WorkOrder
from firstfix.orders.sign_off import get_sign_off
from firstfix.reports.data import InstalledDevice, RemovedDevice, ReportData
from firstfix.reports.images import ReportImages
from firstfix.reports.labels import DISPOSITION_LABELS
from firstfix.reports.pdf import theme
from firstfix.reports.pdf.elements import (
    Cell,
    build_grid,
    build_heading,
    build_image,
    build_result,
    build_table_section,
    build_text,
    format_time,
)
from firstfix.reports.pdf.result_banner import build_result_banner

_SIGNATURE_WIDTH = 220
# Leaves room on the page for both tables of a swap.
_SIGNATURE_HEIGHT = 52
_DEVICE_COLUMNS = {
    "Model": 0.25,
    "IMEI": 0.22,
    "Serial number": 0.2,
    "Firmware": 0.2,
    "Diagnostics": 0.13,
}
_REMOVAL_COLUMNS = {"Model": 0.25, "IMEI": 0.22, "Serial number": 0.2, "Where it went": 0.33}


def build_summary(data: ReportData, images: ReportImages) -> list[Flowable]:
    device_rows = [_build_device_row(installed) for installed in data.devices]
    removal_rows = [_build_removal_row(removed) for removed in data.removed_devices]
    device_title = (
        "Equipment on the vehicle" if data.work_order_type == "repair" else "Equipment fitted"
    )
    return [
        Spacer(0, 8),
        build_result_banner(data),
        *_build_field_section("Vehicle and customer", _list_vehicle_fields(data)),
        *build_table_section(device_title, _DEVICE_COLUMNS, device_rows),
        *build_table_section("Equipment removed", _REMOVAL_COLUMNS, removal_rows),
        *_build_field_section(data.type_label, _list_intervention_fields(data)),
        *_build_field_section("Customer's acceptance", _list_acceptance_fields(data, images)),
    ]


def _build_field_section(title: str, rows: list[list[Cell]]) -> list[Flowable]:
    if not rows:
        return []
    heading = build_heading(title, min_height=2 * _SIGNATURE_HEIGHT)
    return [*heading, build_grid(rows, [0.47, 0.53])]


def _build_field(
    label: str, value: str | None, detail: str | None = None, style: ParagraphStyle = theme.STRONG
) -> list[Flowable]:
    return [
        build_text(label, theme.CAPTION),
        build_text(value, style) if value else build_text("Not recorded", theme.MUTED),
        *([build_text(detail, theme.MUTED)] if detail else []),
    ]


def _list_vehicle_fields(data: ReportData) -> list[list[Cell]]:
    vehicle = data.vehicle
    return [
        [
            _build_field("Registration plate", vehicle.plate, style=theme.LARGE),
            _build_field("Customer", data.customer.name, style=theme.LARGE),
        ],
        [
            _build_field("Make and model", f"{vehicle.make} {vehicle.model}".strip()),
            _build_field("Carrier", data.carrier.name if data.carrier else "None"),
        ],
        [_build_field("VIN", vehicle.vin), _build_field("Site", data.order.site_address)],
    ]


def _build_device_row(installed: InstalledDevice) -> list[Cell]:
    device = installed.device
    firmware = installed.run.firmware if installed.run else device.firmware
    return [
        build_text(device.model, theme.STRONG),
        device.imei,
        device.serial,
        firmware or "Not reported",
        build_result(installed.passed) if installed.run else "Not tested",
    ]


def _build_removal_row(removed: RemovedDevice) -> list[Cell]:
    device = removed.device
    disposition = DISPOSITION_LABELS[removed.disposition]
    return [build_text(device.model, theme.STRONG), device.imei, device.serial, disposition]


def _list_intervention_fields(data: ReportData) -> list[list[Cell]]:
    role = "Customer, self-install" if data.completed_by.is_self_installer else "Technician"
    completion_time = format_time(data.order.completed_at, data.time_zone)
    installer_label = "Installed by" if data.type_label == "Installation" else "Attended by"
    time_label = "Recorded" if data.order.failure_reason else "Completed"
    return [
        [
            _build_field(installer_label, data.completed_by.display_name, role),
            _build_field("Guide", data.template_name, f"Revision {data.template_revision}"),
        ],
        [
            _build_field(time_label, completion_time, f"Time zone {data.time_zone.key}"),
            _build_location_field(data.order),
        ],
    ]


def _build_location_field(order: WorkOrder) -> Cell:
    if order.completed_lat is None or order.completed_lng is None:
        return _build_field("Location", "No location")
    accuracy = order.completed_accuracy_meters
    return _build_field(
        "Location",
        f"{order.completed_lat:.5f}, {order.completed_lng:.5f}",
        None if accuracy is None else f"From the phone, accurate to {accuracy:.0f} m",
    )


def _list_acceptance_fields(data: ReportData, images: ReportImages) -> list[list[Cell]]:
    order = data.order
    sign_off = get_sign_off(order)
    if order.failure_reason and sign_off is None:
        return []
    contact = _build_field("Contact", order.customer_contact_name, order.customer_contact_phone)
    if sign_off:
        signing_time = format_time(sign_off.signed_at, data.time_zone)
        contact += [Spacer(0, 6), *_build_field("Recorded before the tests", signing_time)]
    if data.signature is None:
        return [[contact, _build_field("Signature", "Nobody signed", order.unsigned_reason)]]
    signature = build_image(images[data.signature.id], _SIGNATURE_WIDTH, _SIGNATURE_HEIGHT)
    return [[contact, [build_text("Signature", theme.CAPTION), Spacer(0, 4), signature]]]
