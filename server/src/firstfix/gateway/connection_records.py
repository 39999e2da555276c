"""Reads and writes the connections of many trackers, with one statement for each batch."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.clock import get_current_time
from firstfix.commands.models import DeviceState
from firstfix.commands.notifications import Channel
from firstfix.commands.queue import select_pending_device_ids
from firstfix.references import match_ids

# Every batch locks its rows in the order of device_id, which prevents a deadlock.
# The gateway that holds a device's previous connection closes it on the notification.
_RECORD_CONNECTIONS = text("""
    WITH accepted AS (
        SELECT handshake.*, id, device_states.connection_id AS previous_connection_id
        FROM json_to_recordset(CAST(:handshakes AS json))
            AS handshake (imei text, connection_id uuid, peer_address text)
        JOIN devices USING (imei)
        LEFT JOIN device_states ON device_id = id
    ), upserted AS (
        INSERT INTO device_states (device_id, connection_id, peer_address, last_seen_at)
        SELECT id, connection_id, peer_address, :now FROM accepted ORDER BY id
        ON CONFLICT (device_id) DO UPDATE SET
            connection_id = excluded.connection_id,
            peer_address = excluded.peer_address,
            last_seen_at = excluded.last_seen_at
    )
    SELECT imei, id,
        CASE WHEN previous_connection_id IS NOT NULL THEN pg_notify(:channel, CAST(id AS text)) END
    FROM accepted
""")

_RECORD_DISCONNECTIONS = text("""
    UPDATE device_states SET connection_id = NULL
    WHERE device_id = ANY(ARRAY(
        SELECT device_id FROM device_states
        WHERE device_id = ANY(:device_ids) AND connection_id = ANY(:connection_ids)
        ORDER BY device_id FOR NO KEY UPDATE
    ))
    RETURNING CASE
        WHEN refresh_requested_at IS NOT NULL THEN pg_notify(:channel, CAST(device_id AS text))
    END
""")


@dataclass(frozen=True)
class Handshake:
    imei: str
    connection_id: UUID
    peer_address: str


@dataclass(frozen=True)
class Disconnection:
    device_id: UUID
    connection_id: UUID


async def record_connections(
    session: AsyncSession, handshakes: Sequence[Handshake]
) -> dict[str, UUID]:
    """Return the device id of each known IMEI. Of two handshakes for one IMEI, the later wins."""
    latest_handshakes = list({handshake.imei: handshake for handshake in handshakes}.values())
    rows = await session.execute(
        _RECORD_CONNECTIONS,
        {
            "handshakes": to_json(latest_handshakes).decode(),
            "now": get_current_time(),
            "channel": Channel.DEVICE_REQUESTS.value,
        },
    )
    return {row.imei: row.id for row in rows}


async def record_disconnections(
    session: AsyncSession, disconnections: Sequence[Disconnection]
) -> None:
    await session.execute(
        _RECORD_DISCONNECTIONS,
        {
            "device_ids": [item.device_id for item in disconnections],
            "connection_ids": [item.connection_id for item in disconnections],
            "channel": Channel.DEVICE_UPDATES.value,
        },
    )


async def find_idle_connection_ids(
    session: AsyncSession, device_ids: Sequence[UUID]
) -> set[UUID | None]:
    """Return the newest connection of each of `device_ids` that has no pending delivery."""
    return set(
        await session.scalars(
            select(DeviceState.connection_id).where(
                match_ids(DeviceState.device_id, device_ids),
                DeviceState.device_id.not_in(select_pending_device_ids()),
            )
        )
    )
