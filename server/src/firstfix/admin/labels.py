"""Display labels for stored values."""

from firstfix.admin.flash import get_flash_message
from firstfix.audit.models import ActorType
from firstfix.auth.models import UserRole
from firstfix.handovers.models import HandoverErrorCode
from firstfix.media.limits import MAX_DOCUMENT_BYTES
from firstfix.orders.models import NoteKind, OrderStatus, ReviewFlagKind
from firstfix.reports.labels import (
    CHECK_LABELS,
    DISPOSITION_LABELS,
    FAILURE_LABELS,
    WORK_ORDER_TYPE_LABELS,
    describe_command,
)

# Each value is the label, the colour tone and the Font Awesome icon.
STATUS_BADGES = {
    OrderStatus.OPEN: ("Open", "info", "circle-dot"),
    OrderStatus.IN_PROGRESS: ("In progress", "accent", "screwdriver-wrench"),
    OrderStatus.AWAITING_DIAGNOSTICS: ("Waiting for diagnostics", "violet", "satellite-dish"),
    OrderStatus.COMPLETED: ("Completed", "success", "circle-check"),
    OrderStatus.NOT_COMPLETED: ("Not completed", "danger", "circle-xmark"),
    OrderStatus.CANCELLED: ("Cancelled", "neutral", "ban"),
}
ROLE_LABELS = {UserRole.TECHNICIAN: "Technician", UserRole.SELF_INSTALLER: "Self-installer"}
ACTOR_LABELS = {
    ActorType.USER: "App",
    ActorType.ADMIN: "Office",
    ActorType.INTEGRATION: "Fleet platform",
    ActorType.COMMAND: "Command line",
    ActorType.SERVER: "Server",
}
NOTE_LABELS = {
    NoteKind.FREE: "Note",
    NoteKind.RELINK: "Tracker moved",
    NoteKind.FIRMWARE_OVERRIDE: "Firmware override",
}
HANDOVER_ERROR_LABELS = {
    HandoverErrorCode.NO_RESPONSE: "The tracker did not respond",
    HandoverErrorCode.NOT_APPLIED: "The tracker did not accept the address",
    HandoverErrorCode.NOT_SUPPORTED: "The tracker does not support this",
    HandoverErrorCode.UNCONFIRMED: "The tracker left without confirming",
    HandoverErrorCode.DEVICE_RELINKED: "The tracker was fitted under another order first",
}
# Each value is the label, and what the reviewer should know.
REVIEW_FLAG_TEXTS = {
    ReviewFlagKind.REASSIGNED: (
        "Reassigned",
        "Work arrived from someone who no longer has the order.",
    ),
    ReviewFlagKind.CANCELLED: (
        "Worked on after cancelling",
        "The phone had not heard of the cancellation.",
    ),
    ReviewFlagKind.VEHICLE_CHANGED: (
        "Vehicle changed",
        "The vehicle changed after the work had started.",
    ),
    ReviewFlagKind.TEMPLATE_CHANGED: (
        "Kit changed",
        "The work followed another guide than the order names.",
    ),
    ReviewFlagKind.LINK_CONFLICT: (
        "Tracker conflict",
        "Two orders name one tracker. Its page shows both.",
    ),
    ReviewFlagKind.DEVICE_FROM_OTHER_COMPANY: (
        "Another company's tracker",
        "The tracker came from another company's vehicle.",
    ),
    ReviewFlagKind.EVIDENCE_CHANGED: (
        "Evidence changed",
        "The record differs from what the phone had at completion.",
    ),
    ReviewFlagKind.DIAGNOSTICS_LOST: (
        "Diagnostics lost",
        "The test results were lost when a backup was restored.",
    ),
    ReviewFlagKind.WORK_AFTER_COMPLETION: (
        "Late work",
        "More work arrived after completion. The report may lack it.",
    ),
    ReviewFlagKind.CLOCK_MISMATCH: (
        "Phone clock",
        "The completion time does not fit the server's clock.",
    ),
    ReviewFlagKind.FIRMWARE_OVERRIDE: (
        "Firmware override",
        "Old or unknown firmware was accepted. The notes say why.",
    ),
    ReviewFlagKind.NO_LOCATION: ("No location", "The phone gave no position at completion."),
    ReviewFlagKind.UNSIGNED: (
        "Nobody signed",
        "The order was completed without the customer's signature.",
    ),
    ReviewFlagKind.HANDOVER_FAILED: (
        "Handover failed",
        "A tracker may not be reporting to the fleet platform.",
    ),
    ReviewFlagKind.NOT_COMPLETED: ("Needs a follow-up", "The installer could not do the work."),
    ReviewFlagKind.DIAGNOSTICS_DEFERRED: (
        "Tested later",
        "The customer signed first, and the tracker was tested from elsewhere.",
    ),
}
TABLE_LABELS = {
    "admin_users": "Office account",
    "attachments": "File",
    "companies": "Company",
    "config_commands": "Command",
    "device_links": "Tracker link",
    "device_removals": "Tracker removal",
    "devices": "Device",
    "diagnostic_runs": "Diagnostic run",
    "guide_templates": "Guide",
    "handovers": "Handover",
    "installer_profile": "Settings",
    "integration_keys": "API key",
    "library_documents": "Manual",
    "order_notes": "Note",
    "review_flags": "Review flag",
    "sensor_calibrations": "Calibration",
    "step_results": "Step",
    "users": "App user",
    "vehicles": "Vehicle",
    "work_orders": "Order",
}

TEMPLATE_GLOBALS = {
    "ACTOR_LABELS": ACTOR_LABELS,
    "CHECK_LABELS": CHECK_LABELS,
    "DISPOSITION_LABELS": DISPOSITION_LABELS,
    "FAILURE_LABELS": FAILURE_LABELS,
    "HANDOVER_ERROR_LABELS": HANDOVER_ERROR_LABELS,
    "WORK_ORDER_TYPE_LABELS": WORK_ORDER_TYPE_LABELS,
    "MAX_DOCUMENT_BYTES": MAX_DOCUMENT_BYTES,
    "NOTE_LABELS": NOTE_LABELS,
    "REVIEW_FLAG_TEXTS": REVIEW_FLAG_TEXTS,
    "ROLE_LABELS": ROLE_LABELS,
    "STATUS_BADGES": STATUS_BADGES,
    "TABLE_LABELS": TABLE_LABELS,
    "describe_command": describe_command,
    "get_flash_message": get_flash_message,
}
