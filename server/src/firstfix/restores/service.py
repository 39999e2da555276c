import structlog
from sqlalchemy import text

from firstfix.database import SessionFactory
from firstfix.sync.changes import reset_epoch

_CURRENT_MARKER = """
    SELECT system_identifier, oid::bigint, 'restore_markers'::regclass::bigint
    FROM pg_control_system(), pg_database WHERE datname = current_database()
"""
# pg_restore adds the primary key after all data, so this fails while a restore is still loading.
_INSERT_MARKER = text(f"""
    INSERT INTO restore_markers {_CURRENT_MARKER}
    ON CONFLICT ON CONSTRAINT pk_restore_markers DO NOTHING
    RETURNING true
""")
# False between a restore and the reset of the epoch.
HAS_CURRENT_MARKER = text(f"EXISTS ({_CURRENT_MARKER} INTERSECT TABLE restore_markers)")

logger = structlog.get_logger()


async def reset_epoch_after_restore(session_factory: SessionFactory) -> None:
    """Any number of processes can call this, and one of them resets the epoch."""
    async with session_factory.begin() as session:
        if await session.scalar(_INSERT_MARKER):
            logger.warning("restore_detected", epoch=str(await reset_epoch(session)))
