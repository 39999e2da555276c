"""The sequences of tracker commands that implement each kind of delivery."""

from collections.abc import Mapping
from contextlib import suppress

from firstfix.commands.deliveries import Delivery
from firstfix.commands.models import CommandErrorCode
from firstfix.commands.results import TrackerResult, record_previous_sleep_mode
from firstfix.commands.template_settings import ReadingSettingsSchema, TemplateSettingsSchema
from firstfix.gateway.connection import TrackerConnection
from firstfix.gateway.errors import CommandRejectedError
from firstfix.gateway.parameter_exchanges import (
    ensure_parameters,
    read_parameters,
    send_parameters,
    write_parameters,
)
from firstfix.gateway.teltonika import commands, parameters
from firstfix.gateway.teltonika.reading_settings import (
    SLEEP_DISABLED,
    SLEEP_MODE_ID,
    SLEEP_MODES,
    VIN_VALUES,
    encode_reading_settings,
)
from firstfix.gateway.transactions import TransactionRunner
from firstfix.handovers.results import mark_handover_sent


class Exchange:
    """`result` is valid even after a timeout or a disconnect. None leaves the delivery pending."""

    def __init__(
        self, runner: TransactionRunner, connection: TrackerConnection, delivery: Delivery
    ) -> None:
        self.result: TrackerResult | None = None
        self._runner = runner
        self._connection = connection
        self._delivery = delivery

    async def execute_delivery(self) -> None:
        """Raise TimeoutError if the tracker does not respond."""
        try:
            self.result = await self._send_commands(self._delivery)
        except CommandRejectedError:
            self.result = TrackerResult(error_code=CommandErrorCode.NOT_SUPPORTED)

    async def _send_commands(self, delivery: Delivery) -> TrackerResult | None:
        match delivery.kind:
            case "set_param":
                return await self._write_values(parameters.encode_parameter(delivery.payload))
            case "firmware_check":
                return TrackerResult(firmware=await self._read_firmware())
            case "calibrate":
                await self._connection.send_command(commands.CALIBRATE_ACCELEROMETER)
                return TrackerResult()
            case "apply_template_settings":
                return await self._apply_template_settings(delivery.payload)
            case "refresh":
                return await self._refresh_state(delivery.payload)
            case "restore_sleep_mode":
                return await self._write_values({SLEEP_MODE_ID: str(delivery.payload.sleep_mode)})
            case "set_server_address":
                return await self._set_server_address(delivery.payload.address)

    async def _write_values(self, expected_values: Mapping[int, str]) -> TrackerResult:
        actual_values = await write_parameters(self._connection, expected_values)
        return TrackerResult(
            parameters=parameters.decode_parameters(actual_values),
            error_code=None if actual_values == expected_values else CommandErrorCode.NOT_APPLIED,
        )

    async def _read_firmware(self) -> str:
        version, revision = await self._connection.send_command(commands.GET_VERSION)
        return commands.format_firmware(version, revision)

    async def _apply_template_settings(self, settings: TemplateSettingsSchema) -> TrackerResult:
        error_code = await self._apply_reading_settings(settings)
        values_by_id: dict[int, str] = {}
        for payload in settings.parameters:
            values_by_id |= parameters.encode_parameter(payload)
        result = await self._write_values(values_by_id)
        result.error_code = error_code or result.error_code
        return result

    async def _apply_reading_settings(
        self, settings: ReadingSettingsSchema
    ) -> CommandErrorCode | None:
        try:
            is_sleep_disabled = await self._disable_sleep()
            is_applied = await ensure_parameters(
                self._connection, encode_reading_settings(settings)
            )
        except CommandRejectedError:
            return CommandErrorCode.NOT_SUPPORTED
        # Only a model with an OBD interface has the VIN element.
        with suppress(CommandRejectedError):
            await ensure_parameters(self._connection, VIN_VALUES)
        return None if is_sleep_disabled and is_applied else CommandErrorCode.NOT_APPLIED

    async def _disable_sleep(self) -> bool:
        sleep_mode = (await read_parameters(self._connection, [SLEEP_MODE_ID]))[SLEEP_MODE_ID]
        if sleep_mode not in SLEEP_MODES:
            return sleep_mode == SLEEP_DISABLED
        # Stored first: after the write, nothing else tells which mode to restore.
        await self._runner.run_transaction(
            record_previous_sleep_mode, self._delivery.device_id, int(sleep_mode)
        )
        return (await self._write_values({SLEEP_MODE_ID: SLEEP_DISABLED})).error_code is None

    async def _refresh_state(self, settings: ReadingSettingsSchema | None) -> TrackerResult:
        error_code = await self._apply_reading_settings(settings) if settings else None
        await self._connection.request_record()
        result = TrackerResult(firmware=await self._read_firmware(), error_code=error_code)
        self.result = result
        with suppress(CommandRejectedError):
            values_by_id = await read_parameters(
                self._connection, parameters.DISPLAYED_PARAMETER_IDS
            )
            result.parameters = parameters.decode_parameters(values_by_id)
        return result

    async def _set_server_address(self, address: str) -> TrackerResult | None:
        expected_values = parameters.encode_server_address(address)
        previous_values = await read_parameters(self._connection, expected_values)
        changes = dict(sorted(expected_values.items() - previous_values.items()))
        if not changes:
            return TrackerResult()
        if not await self._runner.run_transaction(mark_handover_sent, self._delivery.id):
            return None
        if await send_parameters(self._connection, changes):
            # The tracker can leave for its new server before the values are read back.
            self.result = TrackerResult()
        is_applied = await read_parameters(self._connection, expected_values) == expected_values
        return TrackerResult(error_code=None if is_applied else CommandErrorCode.NOT_APPLIED)
