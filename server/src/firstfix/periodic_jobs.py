"""The background jobs of an API process. Several processes can run a job concurrently."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVarTuple

import structlog
from sqlalchemy.exc import DBAPIError

from firstfix.database import SessionFactory
from firstfix.handovers.expiry import expire_handovers
from firstfix.media.storage import MediaStore
from firstfix.reports.recovery import render_missing_reports
from firstfix.restores.service import reset_epoch_after_restore

JOB_INTERVAL_SECONDS = 10
RESTORE_CHECK_INTERVAL_SECONDS = 1

ArgumentsT = TypeVarTuple("ArgumentsT")

logger = structlog.get_logger()


async def run_periodic_jobs(session_factory: SessionFactory, media_store: MediaStore) -> None:
    """Run until cancelled."""
    await asyncio.gather(
        _repeat_job(RESTORE_CHECK_INTERVAL_SECONDS, reset_epoch_after_restore, session_factory),
        _repeat_job(JOB_INTERVAL_SECONDS, expire_handovers, session_factory),
        _repeat_job(JOB_INTERVAL_SECONDS, render_missing_reports, session_factory, media_store),
    )


async def _repeat_job(
    interval_seconds: float, job: Callable[[*ArgumentsT], Awaitable[None]], *arguments: *ArgumentsT
) -> None:
    while True:
        try:
            await job(*arguments)
        except DBAPIError as error:
            logger.warning("job_failed", job=job.__name__, error=str(error).splitlines()[0])
        except Exception:
            logger.exception("job_failed", job=job.__name__)
        await asyncio.sleep(interval_seconds)
