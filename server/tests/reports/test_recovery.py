from sqlalchemy import func, select

from firstfix.clock import get_current_time
from firstfix.reports.models import Report
from firstfix.reports.recovery import render_missing_reports
from tests.reports.builders import create_synced_order
from tests.sync.protocol import pull_order


async def test_missing_report_reaches_the_phone(
    session_factory, media_store, session, technician, client
):
    await create_synced_order(session, technician, synced_at=get_current_time())

    await render_missing_reports(session_factory, media_store)

    assert [attachment["kind"] for attachment in (await pull_order(client))["attachments"]] == [
        "report"
    ]


async def test_failing_report_does_not_stop_the_others(
    session_factory, media_store, session, technician
):
    await create_synced_order(session, technician, synced_at=get_current_time(), completed_at=None)
    await create_synced_order(session, technician, synced_at=get_current_time())

    await render_missing_reports(session_factory, media_store)

    assert await session.scalar(select(func.count()).select_from(Report)) == 1
