from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.clock import get_current_time
from firstfix.commands.access import authorize_request
from firstfix.commands.device_state import refresh_device_state
from firstfix.commands.notifications import DeviceListener
from firstfix.commands.schemas import TrackerRequest
from firstfix.diagnostics.checks import evaluate_checks
from firstfix.diagnostics.models import DiagnosticRun
from firstfix.diagnostics.statuses import get_latest_status
from firstfix.errors import NotFoundError
from firstfix.orders.access import select_visible_order_ids
from firstfix.orders.models import WorkOrder
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.templates.models import GuideTemplate
from firstfix.templates.schemas import SensorRangeSchema


async def run_diagnostics(
    session: AsyncSession, listener: DeviceListener, user: User, request: TrackerRequest
) -> DiagnosticRun:
    if await session.get(DiagnosticRun, request.id) is None:
        await _create_run(session, listener, user, request)
    return await _get_run(session, user, request.id)


async def _create_run(
    session: AsyncSession, listener: DeviceListener, user: User, request: TrackerRequest
) -> None:
    order, link = await authorize_request(session, user, request)
    state = await refresh_device_state(session, listener, request.device_id)
    now = get_current_time()
    status = await get_latest_status(session, request.device_id, now)
    checks = evaluate_checks(status, state, await _get_sensor_ranges(session, order), now)
    # A retry can arrive while the first request is still waiting for the tracker.
    await session.execute(
        insert(DiagnosticRun)
        .values(
            **request.model_dump(),
            device_link_id=link.id,
            ran_at=now,
            last_seen_at=state.last_seen_at,
            firmware=state.firmware,
            status=status.model_dump(mode="json", by_alias=True) if status else None,
            checks=[check.model_dump(mode="json", by_alias=True) for check in checks],
            passed=all(check.passed for check in checks),
        )
        .on_conflict_do_nothing()
    )
    record_change(session, SyncEntity.WORK_ORDER, order.id)


async def _get_sensor_ranges(session: AsyncSession, order: WorkOrder) -> list[SensorRangeSchema]:
    template = await session.get_one(GuideTemplate, order.pinned_template_id or order.template_id)
    return [SensorRangeSchema.model_validate(item) for item in template.sensor_ranges]


async def _get_run(session: AsyncSession, user: User, run_id: UUID) -> DiagnosticRun:
    run = await session.scalar(
        select(DiagnosticRun).where(
            DiagnosticRun.id == run_id,
            DiagnosticRun.work_order_id.in_(select_visible_order_ids(user)),
        )
    )
    if run is None:
        raise NotFoundError(f"diagnostic run {run_id} not found")
    return run
