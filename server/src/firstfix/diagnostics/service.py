from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.calibrations.service import list_calibrations
from firstfix.clock import get_current_time
from firstfix.commands.access import authorize_request, get_visible_record
from firstfix.commands.device_state import get_device_state, refresh_device_state
from firstfix.commands.notifications import DeviceListener
from firstfix.commands.service import ensure_template_settings, has_apn_change_since
from firstfix.commands.template_settings import build_reading_settings, get_order_template
from firstfix.devices.models import DeviceLink
from firstfix.diagnostics.checks import evaluate_checks
from firstfix.diagnostics.input_checks import apply_meter_reading, evaluate_input
from firstfix.diagnostics.models import DiagnosticRun
from firstfix.diagnostics.schemas import DiagnosticRunRequest, DiagnosticRunSchema
from firstfix.diagnostics.statuses import get_merged_status
from firstfix.diagnostics.vehicle_warnings import evaluate_warnings
from firstfix.input_tests.service import get_decisive_tests
from firstfix.orders.payloads import SignOffPayload
from firstfix.orders.sign_off import get_sign_off
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.templates.schemas import GuideTemplateSchema
from firstfix.vehicles.models import Vehicle

_JSON_FIELD_NAMES = {"status", "checks", "warnings"}


async def run_diagnostics(
    session: AsyncSession, listener: DeviceListener, user: User, request: DiagnosticRunRequest
) -> DiagnosticRun:
    if await session.get(DiagnosticRun, request.id) is None:
        order, link = await authorize_request(session, user, request)
        template = await get_order_template(session, order)
        if user.is_self_installer:
            # A self-installer cannot send settings, but their tracker needs the template's too.
            await ensure_template_settings(session, order, link.device_id)
        await refresh_device_state(
            session, listener, link.device_id, build_reading_settings(template)
        )
        run = await _evaluate_run(session, request, link, template, get_sign_off(order))
        await _insert_run(session, run)
    return await get_visible_record(session, user, DiagnosticRun, request.id)


async def _evaluate_run(
    session: AsyncSession,
    request: DiagnosticRunRequest,
    link: DeviceLink,
    template: GuideTemplateSchema,
    sign_off: SignOffPayload | None,
) -> DiagnosticRunSchema:
    now = get_current_time()
    state = await get_device_state(session, link.device_id)
    status = await get_merged_status(session, link.device_id, now)
    if state.last_seen_at and await has_apn_change_since(
        session, link.device_id, state.last_seen_at
    ):
        # A record that arrived through the previous APN does not show that the new one works.
        status = None
    calibrations = await list_calibrations(session, link)
    tests_by_input = await get_decisive_tests(session, link)
    vehicle = await session.get_one(Vehicle, link.vehicle_id)

    checks = evaluate_checks(status, state, template.sensor_ranges, now, calibrations)
    has_report = any(check.name == "last_report" and check.passed for check in checks)
    checks += [
        evaluate_input(input_name, tests_by_input.get(input_name), has_report=has_report)
        for input_name in template.input_tests
    ]
    if sign_off and sign_off.ignition_reading and link.id in sign_off.device_link_ids:
        for check in checks:
            if check.name == "ignition" and not check.passed:
                apply_meter_reading(check, sign_off.ignition_reading)
    warnings = []
    if status and has_report:
        # After a sign-off, neither the phone nor the vehicle is expected to be at the site.
        phone_location = None if sign_off else request.phone_location
        warnings = evaluate_warnings(status, phone_location, vehicle.vin)
    return DiagnosticRunSchema(
        id=request.id,
        work_order_id=link.work_order_id,
        device_id=link.device_id,
        device_link_id=link.id,
        ran_at=now,
        last_seen_at=state.last_seen_at,
        firmware=state.firmware,
        status=status,
        checks=checks,
        passed=all(check.passed for check in checks),
        warnings=warnings,
        calibrated_at=max((item.calibrated_at for item in calibrations), default=None),
    )


async def _insert_run(session: AsyncSession, run: DiagnosticRunSchema) -> None:
    json_values = run.model_dump(mode="json", by_alias=True, include=_JSON_FIELD_NAMES)
    # A retry can arrive while the first request is still waiting for the tracker.
    await session.execute(
        insert(DiagnosticRun).values(dict(run) | json_values).on_conflict_do_nothing()
    )
    record_change(session, SyncEntity.WORK_ORDER, run.work_order_id)
