from datetime import UTC, datetime
from io import BytesIO

from pypdf import PdfReader

from firstfix.orders.models import OrderNote, OrderProgress, StepResult
from tests.factories import create_order, create_template, save_record

COMPLETED_AT = datetime(2026, 7, 14, 8, 41, tzinfo=UTC)


async def create_synced_order(session, user, steps=(), **overrides):
    template = await create_template(session, steps=list(steps))
    completion = {
        "progress": OrderProgress.COMPLETED,
        "pinned_template_id": template.id,
        "completed_at": COMPLETED_AT,
        "completed_by_id": user.id,
        "customer_contact_name": "Claire Dunmore",
        "synced_at": COMPLETED_AT,
    }
    return await create_order(session, user, template=template, **completion | overrides)


async def create_step_result(session, order, step_id, values):
    await save_record(
        session, StepResult(work_order_id=order.id, step_id=step_id, values=values), {}
    )


async def create_note(session, order, text, kind="free", **overrides):
    await save_record(session, OrderNote(work_order_id=order.id, kind=kind, text=text), overrides)


async def download_report(client, order):
    response = await client.get(f"/orders/{order.id}/report")
    return PdfReader(BytesIO(response.raise_for_status().content))


def extract_page_texts(report):
    return [" ".join(page.extract_text().split()) for page in report.pages]


async def download_page_texts(client, order):
    return extract_page_texts(await download_report(client, order))


async def download_text(client, order):
    return " ".join(await download_page_texts(client, order))
