import pytest

from firstfix.commands.parameters import ReportingIntervalPayload
from firstfix.gateway.teltonika.commands import (
    GET_VERSION,
    build_get_parameters,
    build_set_parameters,
    format_firmware,
)
from firstfix.gateway.teltonika.parameters import decode_parameters, encode_parameter

MAX_INTERVAL = ReportingIntervalPayload(parameter="reportingIntervalSeconds", value=86_400)


@pytest.mark.parametrize(
    ("response", "expected"),
    [
        ("Ver:03.29.00_00 GPS:AXN_5.10 Hw:FMB130", "03.29.00"),
        ("Ver:03.27.13_152 GPS:AXN_5.10 Hw:FMB920", "03.27.13.Rev.152"),
        ("App Ver:01.00.17 Rev:01 Modem Ver:1.2.3", "01.00.17.Rev.01"),
        ("Ver: 3.7.0 Hw:FTC887", "3.7.0"),
    ],
)
def test_parses_the_firmware_version(response, expected):
    assert format_firmware(*GET_VERSION.parse_response(response)) == expected


@pytest.mark.parametrize(
    ("response", "expected"),
    [
        ("Param ID:11104 Value:90;2001:wap", ("90", "wap")),
        ("Param ID: 11104 Value: 90;2001:wap;\r\n", ("90", "wap")),
        ("Param ID:11104 Value:90;2001:", ("90", "")),
        ("Param ID:11104 Value:90", None),
        ("Param ID:11104 Value:90;2001:wap;2002:user", None),
        ("Param ID:11104 Value:90;2001:w\0p", None),
        ("New value 11104:90;2001:wap;", None),
    ],
)
def test_getparam_accepts_only_the_requested_parameters(response, expected):
    assert build_get_parameters([11104, 2001]).parse_response(response) == expected


@pytest.mark.parametrize("value", ["wap;2004:host.example", "a b", "a\n", "é", ""])
def test_setparam_rejects_a_value_that_needs_escaping(value):
    with pytest.raises(ValueError, match="parameter 2001"):
        build_set_parameters({2001: value})


def test_reporting_interval_sets_both_periods_of_all_six_modes():
    assert list(encode_parameter(MAX_INTERVAL).values()) == ["86400"] * 12


def test_longest_setparam_fits_in_160_characters():
    assert len(build_set_parameters(encode_parameter(MAX_INTERVAL)).text) <= 160


def test_non_numeric_threshold_is_unknown():
    assert decode_parameters({11104: "n/a"}).overspeed_threshold_kmh is None
