from datetime import UTC, datetime

import pytest

from firstfix.gateway.teltonika.frames import decode_frame
from firstfix.gateway.teltonika.status import convert_record
from tests.gateway.frame_builders import (
    FUEL_LEVEL,
    GNSS_STATUS,
    SIGNAL_LEVEL,
    TEMPERATURE,
    build_data_frame,
    build_record,
)


def decode_status(**fields):
    return convert_record(decode_frame(build_data_frame(build_record(**fields))).records[0])


def test_scales_values_to_standard_units():
    status = decode_status(timestamp_ms=1_700_000_000_011)

    assert status.model_dump() == {
        "timestamp": datetime(2023, 11, 14, 22, 13, 20, 11_000, tzinfo=UTC),
        "latitude": 51.5074,
        "longitude": -0.1278,
        "satellite_count": 9,
        "hdop": 0.8,
        "signal_level": 4,
        "max_signal_level": 5,
        "sleep_mode": None,
        "readings": {"supply_voltage": 12.6},
        "vin": None,
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"satellite_count": 0},
        {"latitude": 0, "longitude": 0},
        {"latitude": 0x7FFFFFFF, "longitude": 0},
        {"io_elements": {GNSS_STATUS: b"\x02"}},
        {"io_elements": {GNSS_STATUS: b"\x04"}},
    ],
)
def test_has_no_position_without_a_fix(fields):
    status = decode_status(**fields)

    assert (status.latitude, status.longitude) == (None, None)


def test_keeps_a_position_on_the_prime_meridian():
    assert decode_status(longitude=0).latitude == 51.5074


def test_decodes_a_negative_temperature():
    status = decode_status(io_elements={TEMPERATURE: (-179).to_bytes(4, signed=True)})

    assert status.readings == {"temperature_1": -17.9}


@pytest.mark.parametrize(
    ("io_id", "error_code"), [(TEMPERATURE, 850), (TEMPERATURE, 3000), (FUEL_LEVEL, -4)]
)
def test_decodes_a_sensor_error_code_as_null(io_id, error_code):
    status = decode_status(io_elements={io_id: error_code.to_bytes(2, signed=True)})

    assert list(status.readings.values()) == [None]


def test_ignores_a_signal_level_that_is_wider_than_one_byte():
    assert decode_status(io_elements={SIGNAL_LEVEL: b"\xff" * 8}).signal_level is None


def test_has_no_timestamp_if_it_is_out_of_range():
    assert decode_status(timestamp_ms=2**64 - 1).timestamp is None
