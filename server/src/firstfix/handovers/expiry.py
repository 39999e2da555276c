"""A failure changes the order and adds a review flag, so it cannot be derived when read."""

from firstfix.database import SessionFactory
from firstfix.handovers.results import fail_undeliverable_handovers


async def expire_handovers(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        await fail_undeliverable_handovers(session)
