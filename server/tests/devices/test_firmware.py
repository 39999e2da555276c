import pytest

from firstfix.devices.firmware import is_firmware_sufficient
from tests.rule_cases import RULE_CASES


@pytest.mark.parametrize("case", RULE_CASES["firmware"], ids=str)
def test_compares_firmware_with_the_minimum(case):
    assert is_firmware_sufficient(case["firmware"], case["minimum"]) is case["expected"]
