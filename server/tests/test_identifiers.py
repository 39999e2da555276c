import pytest
from pydantic_core import PydanticCustomError

from firstfix.identifiers import normalize_identifier, parse_imei, parse_plate, parse_serial
from tests.rule_cases import RULE_CASES


def get_error_code(parse, text):
    try:
        parse(text)
    except PydanticCustomError as error:
        return error.type
    return None


@pytest.mark.parametrize("case", RULE_CASES["identifiers"], ids=str)
def test_normalizes_an_identifier(case):
    assert normalize_identifier(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", RULE_CASES["imeis"], ids=str)
def test_validates_an_imei(case):
    assert get_error_code(parse_imei, case["input"]) == case["expected"]


@pytest.mark.parametrize("case", RULE_CASES["serials"], ids=str)
def test_validates_a_serial(case):
    assert get_error_code(parse_serial, case["input"]) == case["expected"]


@pytest.mark.parametrize("plate", ["", " - ", "A" * 21])
def test_rejects_an_empty_or_long_plate(plate):
    with pytest.raises(ValueError, match="plate must have"):
        parse_plate(plate)
