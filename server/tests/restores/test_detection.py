import asyncio
import shutil
import subprocess

import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import ProgrammingError
from structlog.testing import capture_logs

from firstfix.audit.models import AuditEvent
from firstfix.database import open_database
from firstfix.restores.models import RestoreMarker
from firstfix.restores.service import reset_epoch_after_restore
from firstfix.sync.models import SyncCounter
from tests.database import open_temporary_database
from tests.sync.protocol import build_company_item, get_error, pull_page, push_items


@pytest.fixture
async def restored_session_factory(database_url, order):
    with open_temporary_database() as restored_url:
        dump = run_client_program("pg_dump", "--format=custom", database_url)
        run_client_program("pg_restore", "--single-transaction", "-d", restored_url, stdin=dump)
        async with open_database(restored_url) as session_factory:
            yield session_factory


@pytest.fixture
async def empty_unlogged_table(session, session_factory):
    """PostgreSQL does this whenever it recovers from the write-ahead log."""
    await session.execute(delete(RestoreMarker))
    await session.commit()
    yield
    await reset_epoch_after_restore(session_factory)


def run_client_program(name, *arguments, stdin=None):
    path = shutil.which(name) or pytest.skip(f"{name} is not on PATH")
    return subprocess.check_output([path, *arguments], input=stdin)  # noqa: S603


async def is_epoch_reset(session_factory):
    async with session_factory() as session:
        epoch = await session.scalar(select(SyncCounter.epoch))
        await reset_epoch_after_restore(session_factory)
        return await session.scalar(select(SyncCounter.epoch)) != epoch


async def test_migrated_database_keeps_its_epoch(session_factory):
    assert not await is_epoch_reset(session_factory)


async def test_restored_dump_gets_a_new_epoch(restored_session_factory):
    assert await is_epoch_reset(restored_session_factory)


async def test_recovered_cluster_gets_a_new_epoch(session_factory, empty_unlogged_table):
    assert await is_epoch_reset(session_factory)


async def test_concurrent_processes_reset_the_epoch_once(session_factory, empty_unlogged_table):
    with capture_logs() as events:
        await asyncio.gather(*(reset_epoch_after_restore(session_factory) for _ in range(4)))

    assert [event["event"] for event in events] == ["restore_detected"]


async def test_restored_audit_trail_still_refuses_changes(restored_session_factory):
    async with restored_session_factory() as session:
        with pytest.raises(ProgrammingError, match="DELETE is refused"):
            await session.execute(delete(AuditEvent))


async def test_push_waits_for_the_new_epoch(client, empty_unlogged_table):
    epoch = (await pull_page(client))["epoch"]

    response = await push_items(client, build_company_item(), epoch=epoch)

    assert get_error(response) == (409, "stale_epoch")


async def test_marker_of_another_database_gets_a_new_epoch(session, session_factory):
    await session.execute(update(RestoreMarker).values(database_oid=RestoreMarker.database_oid * 2))
    await session.commit()

    assert await is_epoch_reset(session_factory)
