from datetime import timedelta

import pytest

from firstfix.clock import get_current_time
from firstfix.commands.schemas import DeviceStateSchema
from firstfix.diagnostics.checks import evaluate_checks
from firstfix.templates.schemas import SensorRangeSchema
from tests.diagnostics.builders import VOLTAGE_RANGES, build_status


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(get_current_time(), tick=False)


def build_state(connection="online", idle_seconds=0):
    last_seen_at = get_current_time() - timedelta(seconds=idle_seconds)
    return DeviceStateSchema(
        connection=connection,
        last_seen_at=None if connection == "never_connected" else last_seen_at,
        firmware=None,
        parameters={},
    )


def evaluate_check(name, status, state=None):
    sensor_ranges = [SensorRangeSchema(**fields) for fields in VOLTAGE_RANGES]
    checks = evaluate_checks(status, state or build_state(), sensor_ranges, get_current_time())
    [check] = [check for check in checks if check.name == name]
    assert check.passed is (check.remediation_key is None)
    return check


@pytest.mark.parametrize(
    ("name", "value", "limit"),
    [
        ("last_report", "4 s ago", "Within 5 min"),
        ("gps_fix", "9 satellites, HDOP 0.8", "At least 4 satellites, HDOP at most 2.5"),
        ("gsm_signal", "About 19 (3 of 5 bars)", "At least 10 of 31"),
        ("supply_voltage", "12.6 V", "11.5 to 15.2 V"),
    ],
)
def test_describes_the_value_and_the_limit(name, value, limit):
    check = evaluate_check(name, build_status(age_seconds=4))

    assert (check.value, check.limit) == (value, limit)


@pytest.mark.parametrize(("age_seconds", "expected"), [(300, True), (301, False)])
def test_last_report_passes_for_5_minutes(age_seconds, expected):
    assert evaluate_check("last_report", build_status(age_seconds)).passed is expected


def test_last_report_identifies_a_tracker_that_never_connected():
    check = evaluate_check("last_report", None, build_state("never_connected"))

    assert (check.value, check.remediation_key) == ("Not reported", "never_connected")


@pytest.mark.parametrize(
    ("fields", "connection", "idle_seconds", "expected"),
    [
        ({"sleep_mode": 2}, "offline", 900, "sleep_mode"),
        ({"readings": {"ignition": 0}}, "offline", 900, "sleep_mode"),
        ({}, "offline", 900, "connection_lost"),
        ({}, "online", 900, "connection_lost"),
        ({}, "online", 0, "no_current_record"),
    ],
)
def test_last_report_identifies_why_the_record_is_old(fields, connection, idle_seconds, expected):
    status = build_status(age_seconds=900, **fields)

    check = evaluate_check("last_report", status, build_state(connection, idle_seconds))

    assert check.remediation_key == expected


@pytest.mark.parametrize("name", ["gps_fix", "gsm_signal", "supply_voltage"])
def test_values_of_an_old_record_are_not_reported(name):
    check = evaluate_check(name, build_status(age_seconds=301))

    assert (check.value, check.remediation_key) == ("Not reported", "report_required")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"satellite_count": 4, "hdop": 2.5}, None),
        ({"satellite_count": 3}, "gps_weak"),
        ({"hdop": 2.6}, "gps_weak"),
        ({"hdop": 0}, "not_reported"),
        ({"hdop": None}, "not_reported"),
        ({"latitude": 0, "longitude": 0}, "gps_no_fix"),
        ({"latitude": None, "longitude": None}, "gps_no_fix"),
    ],
)
def test_gps_fix_needs_a_position_4_satellites_and_a_low_hdop(fields, expected):
    assert evaluate_check("gps_fix", build_status(**fields)).remediation_key == expected


@pytest.mark.parametrize(
    ("level", "max_level", "expected"),
    [
        (0, 5, (0, "signal_weak")),
        (1, 5, (6, "signal_weak")),
        (2, 5, (12, None)),
        (9, 31, (9, "signal_weak")),
        (10, 31, (10, None)),
        (99, 31, (None, "not_reported")),
        (None, 5, (None, "not_reported")),
    ],
)
def test_signal_needs_10_on_the_scale_to_31(level, max_level, expected):
    status = build_status(signal_level=level, max_signal_level=max_level)

    check = evaluate_check("gsm_signal", status)

    assert (check.numeric_value, check.remediation_key) == expected


@pytest.mark.parametrize(
    ("voltage", "expected"),
    [
        (0, (11.5, "below_range")),
        (11.5, (11.5, None)),
        (18, (11.5, "above_range")),
        (21, (23, "below_range")),
        (30, (23, None)),
        (31, (23, "above_range")),
    ],
)
def test_voltage_is_evaluated_against_the_nearest_band(voltage, expected):
    check = evaluate_check("supply_voltage", build_status(readings={"supply_voltage": voltage}))

    assert (check.min, check.remediation_key) == expected


@pytest.mark.parametrize(
    ("readings", "expected"), [({}, "not_reported"), ({"supply_voltage": None}, "sensor_error")]
)
def test_sensor_without_a_value_fails(readings, expected):
    check = evaluate_check("supply_voltage", build_status(readings=readings))

    assert (check.value, check.remediation_key) == ("Not reported", expected)
