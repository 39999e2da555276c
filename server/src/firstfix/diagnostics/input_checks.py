"""Checks that the template's live input tests have passed."""

from firstfix.diagnostics.schemas import NOT_REPORTED_TEXT, DiagnosticCheckSchema, RemediationKey
from firstfix.input_tests.models import InputTest
from firstfix.input_tests.states import EXPECTED_STATES
from firstfix.orders.payloads import IgnitionReadingPayload
from firstfix.templates.schemas import InputName

# Any other failure means that the tracker was unreachable then, so the test must be repeated.
INPUT_FAULTS = (
    RemediationKey.NOT_REPORTED,
    RemediationKey.INPUT_STUCK_ACTIVE,
    RemediationKey.INPUT_STUCK_INACTIVE,
)


def evaluate_input(
    input_name: InputName, test: InputTest | None, *, has_report: bool
) -> DiagnosticCheckSchema:
    expected_states = EXPECTED_STATES[input_name]
    check = DiagnosticCheckSchema(
        name=input_name,
        passed=False,
        value="Not tested",
        limit=", ".join(expected_states).capitalize(),
        numeric_value=test.observed_count if test else 0,
        min=len(expected_states),
        max=len(expected_states),
        remediation_key=RemediationKey.INPUT_TEST_REQUIRED,
    )
    if test and test.status == "passed":
        check.passed = True
        check.value = check.limit
        check.remediation_key = None
    elif not has_report:
        check.remediation_key = RemediationKey.REPORT_REQUIRED
    elif test and test.get_failure_cause() in INPUT_FAULTS:
        # A test that is still running counts too, because the user has stopped waiting for it.
        check.value = _describe_failure(test)
        check.remediation_key = test.get_failure_cause()
    return check


def apply_meter_reading(check: DiagnosticCheckSchema, reading: IgnitionReadingPayload) -> None:
    """Pass the ignition check without its live test, for which someone must be at the vehicle."""
    check.passed = True
    check.value = f"Meter: {reading.key_off_volts:g} V off, {reading.key_on_volts:g} V on"
    check.limit = "Meter reading in place of the live test"
    check.meter_reading = reading
    check.remediation_key = None


def _describe_failure(test: InputTest) -> str:
    if not test.has_reading:
        return NOT_REPORTED_TEXT
    inactive_state, active_state = test.expected_states[:2]
    is_active = test.get_failure_cause() == RemediationKey.INPUT_STUCK_ACTIVE
    return f"Stayed {active_state if is_active else inactive_state}"
