from datetime import datetime, timedelta
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.clock import get_current_time
from firstfix.database import Base

# With factory settings, a parked tracker sends one record an hour.
CONNECTION_IDLE_TIMEOUT = timedelta(minutes=70)
REFRESH_LIFETIME = timedelta(seconds=30)

ConnectionStatus = Literal["online", "offline", "never_connected"]


class CommandKind(StrEnum):
    SET_PARAM = "set_param"
    FIRMWARE_CHECK = "firmware_check"
    CALIBRATE = "calibrate"
    APPLY_TEMPLATE_SETTINGS = "apply_template_settings"


class CommandStatus(StrEnum):
    """A command is `queued` only on the phone. It is `sent` once the server has it."""

    SENT = "sent"
    ACKNOWLEDGED = "acknowledged"
    FAILED = "failed"


class CommandErrorCode(StrEnum):
    NO_RESPONSE = "no_response"
    NOT_APPLIED = "not_applied"
    NOT_SUPPORTED = "not_supported"


ERROR_MESSAGES = {
    CommandErrorCode.NO_RESPONSE: "Device did not respond",
    CommandErrorCode.NOT_APPLIED: "Device did not accept the value",
    CommandErrorCode.NOT_SUPPORTED: "Device does not support this command",
}


class ConfigCommand(Base):
    """Its status is derived when read, so it fails at the deadline with no process running."""

    __tablename__ = "config_commands"
    __table_args__ = (Index(None, "device_id", "deadline_at"), Index(None, "deadline_at"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"), index=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    kind: Mapped[CommandKind]
    payload: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    responded_at: Mapped[datetime | None]
    response_error_code: Mapped[CommandErrorCode | None]

    @property
    def changes_apn(self) -> bool:
        return self.payload.get("parameter") == "apn"

    @property
    def is_expired(self) -> bool:
        return self.responded_at is None and self.deadline_at <= get_current_time()

    @property
    def finished_at(self) -> datetime | None:
        return self.deadline_at if self.is_expired else self.responded_at

    @property
    def error_code(self) -> CommandErrorCode | None:
        return CommandErrorCode.NO_RESPONSE if self.is_expired else self.response_error_code

    @property
    def error(self) -> str | None:
        return ERROR_MESSAGES[self.error_code] if self.error_code else None

    @property
    def status(self) -> CommandStatus:
        if self.error_code:
            return CommandStatus.FAILED
        return CommandStatus.ACKNOWLEDGED if self.responded_at else CommandStatus.SENT


class DeviceState(Base):
    """A tracker's connection and its last responses. It changes too often to be in the pull."""

    __tablename__ = "device_states"
    __table_args__ = (
        Index(
            "ix_device_states_pending",
            "device_id",
            postgresql_where=text(
                "refresh_requested_at IS NOT NULL OR previous_sleep_mode IS NOT NULL"
            ),
        ),
    )

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), primary_key=True)
    # The newest open connection. Only it delivers commands, since an older one can be half-open.
    connection_id: Mapped[UUID | None]
    peer_address: Mapped[str | None]
    last_seen_at: Mapped[datetime | None]
    firmware: Mapped[str | None]
    parameters: Mapped[dict[str, JsonValue]] = mapped_column(JSONB, server_default="{}")
    # Set until the gateway has read the firmware, the parameters and a new record.
    refresh_requested_at: Mapped[datetime | None]
    # A ReadingSettingsSchema, set until a refresh has applied it.
    refresh_settings: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    # The tracker's own sleep setting, for as long as sleep is disabled for an order.
    previous_sleep_mode: Mapped[int | None]
    has_sleep_restore_failed: Mapped[bool] = mapped_column(server_default="false")
    integration_seen_at: Mapped[datetime | None]
    # Saves a query for running input tests on every record of every other tracker.
    input_test_deadline_at: Mapped[datetime | None]

    @property
    def is_refresh_pending(self) -> bool:
        return _is_within(self.refresh_requested_at, REFRESH_LIFETIME)

    @property
    def has_gateway_connection(self) -> bool:
        # A gateway that is killed leaves connection_id set.
        return self.connection_id is not None and _is_within(
            self.last_seen_at, CONNECTION_IDLE_TIMEOUT
        )

    @property
    def connection(self) -> ConnectionStatus:
        if self.last_seen_at is None:
            return "never_connected"
        has_integration = _is_within(self.integration_seen_at, CONNECTION_IDLE_TIMEOUT)
        return "online" if self.has_gateway_connection or has_integration else "offline"


def _is_within(time: datetime | None, max_age: timedelta) -> bool:
    return time is not None and get_current_time() - time < max_age
