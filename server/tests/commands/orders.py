"""Orders whose template needs every kind of setting."""

from firstfix.companies.schemas import FleetPlatformPayload
from firstfix.companies.service import update_fleet_platform
from tests.factories import create_diagnostic_run, create_order, create_template
from tests.sync.protocol import build_completion_item, push_successfully

PLATFORM_ADDRESS = "fleet.example.com:20500"


async def create_template_order(session, assignee):
    template = await create_template(
        session,
        sensor_ranges=[
            {"sensor": "temperature_1", "min": -35, "max": 50},
            {"sensor": "fuel_level_1", "min": 1, "max": 4095},
        ],
        input_tests=["ignition", "door", "driver_key"],
        wired_ignition=True,
        recommended_parameters={
            "reporting_interval_seconds": 86_400,
            "overspeed_threshold_kmh": 110,
        },
    )
    return await create_order(session, assignee, template=template)


async def set_fleet_platform(session, order, address=PLATFORM_ADDRESS):
    await update_fleet_platform(session, order.company_id, FleetPlatformPayload(address=address))
    await session.commit()


async def sync_order(session, client, order, link):
    run = await create_diagnostic_run(session, link)
    item = build_completion_item(
        order, deviceLinkIds=[link.id], diagnosticRunIds=[run.id], unsignedReason="Nobody on site"
    )
    await push_successfully(client, item)
