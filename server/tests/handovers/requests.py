from sqlalchemy import update

from firstfix.clock import get_current_time
from firstfix.handovers.models import Handover
from firstfix.handovers.results import fail_undeliverable_handovers
from tests.sync.protocol import pull_page


async def pull_aggregate(client, order):
    return next(
        item for item in (await pull_page(client))["workOrders"] if item["id"] == str(order.id)
    )


async def poll_handover(client, order, wait_seconds=10):
    [handover] = (await pull_aggregate(client, order))["handovers"]
    response = await client.get(
        f"/handovers/{handover['id']}", params={"waitSeconds": wait_seconds}
    )
    return response.raise_for_status().json()


async def retry_handover(client, handover):
    return await client.post(f"/handovers/{handover['id']}/retry")


async def has_handover_flag(client, order):
    flags = (await pull_aggregate(client, order))["reviewFlags"]
    return any(flag["kind"] == "handover_failed" for flag in flags)


async def expire_handovers(session):
    await session.execute(update(Handover).values(deadline_at=get_current_time()))
    await fail_undeliverable_handovers(session)
    await session.commit()
