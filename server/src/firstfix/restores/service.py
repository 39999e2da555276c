import structlog
from sqlalchemy import text

from firstfix.database import SessionFactory
from firstfix.sync.changes import reset_epoch

# pg_restore adds the primary key after all data, so this fails while a restore is still loading.
_INSERT_MARKER = text("""
    INSERT INTO restore_markers (system_identifier, table_oid)
    SELECT system_identifier, CAST('restore_markers' AS regclass) FROM pg_control_system()
    ON CONFLICT ON CONSTRAINT pk_restore_markers DO NOTHING
    RETURNING true
""")

logger = structlog.get_logger()


async def reset_epoch_after_restore(session_factory: SessionFactory) -> None:
    """Any number of processes can call this, and one of them resets the epoch."""
    async with session_factory.begin() as session:
        if await session.scalar(_INSERT_MARKER):
            logger.warning("restore_detected", epoch=str(await reset_epoch(session)))
