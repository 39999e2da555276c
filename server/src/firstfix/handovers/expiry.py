"""A failure changes the order and adds a review flag, so it cannot be derived when read."""

import asyncio

import structlog
from sqlalchemy.exc import SQLAlchemyError

from firstfix.database import SessionFactory
from firstfix.handovers.results import fail_undeliverable_handovers

EXPIRY_INTERVAL_SECONDS = 10

logger = structlog.get_logger()


async def run_handover_expiry(session_factory: SessionFactory) -> None:
    """Run until cancelled. Any number of processes can run it at once."""
    while True:
        await asyncio.sleep(EXPIRY_INTERVAL_SECONDS)
        try:
            async with session_factory.begin() as session:
                await fail_undeliverable_handovers(session)
        except SQLAlchemyError as error:
            logger.warning("handover_expiry_failed", error=str(error))
