import json

import pytest
from typer.testing import CliRunner

from firstfix.cli import app
from tests.gateway.frame_builders import build_data_frame, build_message_frame, build_record


def invoke_cli(*arguments):
    return CliRunner().invoke(app, arguments, env={"DATABASE_URL": None})


def test_decode_frame_prints_records_without_a_database():
    frame = build_data_frame(build_record(timestamp_ms=1_700_000_000_000))

    [record] = json.loads(invoke_cli("decode-frame", "teltonika", frame.hex()).stdout)["records"]

    assert (record["timestamp"], record["satelliteCount"]) == ("2023-11-14T22:13:20Z", 9)


def test_decode_frame_prints_the_text_of_a_message():
    result = invoke_cli("decode-frame", "teltonika", build_message_frame(b"DI1:1").hex())

    assert json.loads(result.stdout) == {"records": [], "text": "DI1:1"}


@pytest.mark.parametrize("frame_hex", ["not hex", "0102"])
def test_decode_frame_reports_invalid_input_as_a_usage_error(frame_hex):
    assert invoke_cli("decode-frame", "teltonika", frame_hex).exit_code == 2


def test_run_gateway_rejects_a_malformed_network():
    assert invoke_cli("run-gateway", "--allowed-network", "127.0.0.1/99").exit_code == 2
