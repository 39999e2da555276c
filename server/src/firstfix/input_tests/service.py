from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.clock import get_current_time
from firstfix.commands.access import authorize_request, get_visible_record
from firstfix.commands.long_poll import reload_until
from firstfix.commands.models import DeviceState
from firstfix.commands.notifications import DeviceListener
from firstfix.commands.template_settings import build_reading_settings, get_order_template
from firstfix.devices.models import DeviceLink
from firstfix.diagnostics.readings import request_new_status
from firstfix.diagnostics.schemas import DeviceStatusSchema, RemediationKey
from firstfix.errors import InvalidRequestError
from firstfix.input_tests.models import InputTest
from firstfix.input_tests.observation import update_running_tests
from firstfix.input_tests.schemas import InputTestRequest
from firstfix.templates.schemas import InputName

INPUT_TEST_TIMEOUT = timedelta(seconds=90)


async def start_input_test(
    session: AsyncSession, listener: DeviceListener, user: User, request: InputTestRequest
) -> InputTest:
    if await session.get(InputTest, request.id) is None:
        order, link = await authorize_request(session, user, request)
        template = await get_order_template(session, order)
        if request.input not in template.input_tests:
            raise InvalidRequestError(f"template {template.slug} has no test of {request.input}")
        previous_test = (await get_decisive_tests(session, link)).get(request.input)
        if previous_test and previous_test.status == "passed":
            return previous_test
        settings = build_reading_settings(template)
        status = await request_new_status(session, listener, link.device_id, settings)
        await _insert_test(session, request, link, status)
    return await get_input_test(session, user, request.id)


async def get_input_test(session: AsyncSession, user: User, test_id: UUID) -> InputTest:
    return await get_visible_record(session, user, InputTest, test_id)


async def wait_for_progress(
    session: AsyncSession,
    listener: DeviceListener,
    test: InputTest,
    observed_count: int,
    wait_seconds: float,
) -> None:
    await reload_until(
        session,
        listener,
        test,
        lambda: test.status != "running" or test.observed_count > observed_count,
        wait_seconds,
    )


async def get_decisive_tests(session: AsyncSession, link: DeviceLink) -> dict[InputName, InputTest]:
    """Return, for each input, the test that passed on `link`, or else the newest one."""
    tests = await session.scalars(
        select(InputTest).filter_by(device_id=link.device_id, device_link_id=link.id)
    )
    ranked_tests = sorted(tests, key=lambda test: (test.status == "passed", test.started_at))
    return {test.input: test for test in ranked_tests}


async def _insert_test(
    session: AsyncSession,
    request: InputTestRequest,
    link: DeviceLink,
    status: DeviceStatusSchema | RemediationKey,
) -> None:
    # Storing a record takes the same lock, so either it sees the test, or the test sees it.
    state = await session.get_one(DeviceState, link.device_id, with_for_update=True)
    now = get_current_time()
    values = {**request.model_dump(), "device_link_id": link.id, "started_at": now}
    if isinstance(status, RemediationKey):
        values |= {"deadline_at": now, "start_failure": status}
    elif request.input == "ignition" and state.refresh_settings and not state.is_refresh_pending:
        # The settings were not applied, and ignition that is derived from voltage proves no wire.
        values |= {"deadline_at": now, "start_failure": RemediationKey.NOT_REPORTED}
    else:
        values |= {"deadline_at": now + INPUT_TEST_TIMEOUT, "first_record_at": status.timestamp}
        state.input_test_deadline_at = now + INPUT_TEST_TIMEOUT
    # A retry can arrive while the first request is still waiting for the tracker.
    await session.execute(insert(InputTest).values(values).on_conflict_do_nothing())
    await update_running_tests(session, link.device_id)
