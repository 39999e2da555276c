"""The sequences of tracker commands that carry out a ConfigCommand or a refresh."""

from collections.abc import Collection
from contextlib import suppress

from firstfix.commands.delivery import TrackerResult
from firstfix.commands.models import CommandErrorCode, CommandKind
from firstfix.commands.parameters import ParameterPayload
from firstfix.commands.schemas import CommandRequest
from firstfix.gateway.connection import TrackerConnection
from firstfix.gateway.errors import CommandRejectedError
from firstfix.gateway.teltonika import commands
from firstfix.gateway.teltonika.parameters import (
    DISPLAYED_PARAMETER_IDS,
    decode_parameters,
    encode_parameter,
)


async def execute_command(connection: TrackerConnection, command: CommandRequest) -> TrackerResult:
    """Raise TimeoutError if the tracker does not respond."""
    try:
        match command.kind:
            case CommandKind.SET_PARAM:
                return await _set_parameter(connection, command.payload)
            case CommandKind.FIRMWARE_CHECK:
                return TrackerResult(firmware=await _read_firmware(connection))
            case CommandKind.CALIBRATE:
                await connection.send_command(commands.CALIBRATE_ACCELEROMETER)
                return TrackerResult()
    except CommandRejectedError:
        return TrackerResult(error_code=CommandErrorCode.NOT_SUPPORTED)


async def execute_refresh(connection: TrackerConnection) -> TrackerResult | None:
    """Return what was read before the first failure, or None if that was nothing."""
    await connection.request_record()
    result = None
    with suppress(TimeoutError, CommandRejectedError):
        result = TrackerResult(firmware=await _read_firmware(connection))
        values_by_id = await _read_parameters(connection, DISPLAYED_PARAMETER_IDS)
        result.parameters = decode_parameters(values_by_id)
    return result


async def _set_parameter(connection: TrackerConnection, payload: ParameterPayload) -> TrackerResult:
    expected_values = encode_parameter(payload)
    # A tracker can ignore a write without an error, so only the values read back decide.
    await connection.wait_for_optional_response(
        connection.send_command(commands.build_set_parameters(expected_values))
    )
    actual_values = await _read_parameters(connection, expected_values)
    return TrackerResult(
        parameters=decode_parameters(actual_values),
        error_code=None if actual_values == expected_values else CommandErrorCode.NOT_APPLIED,
    )


async def _read_parameters(
    connection: TrackerConnection, parameter_ids: Collection[int]
) -> dict[int, str]:
    values = await connection.send_command(commands.build_get_parameters(parameter_ids))
    return dict(zip(parameter_ids, values, strict=True))


async def _read_firmware(connection: TrackerConnection) -> str:
    version, revision = await connection.send_command(commands.GET_VERSION)
    return commands.format_firmware(version, revision)
