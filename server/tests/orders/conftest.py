from datetime import timedelta
from functools import partial

import pytest

from firstfix.clock import get_current_time
from firstfix.orders.models import AttachmentKind
from tests.factories import (
    build_requirement,
    build_step,
    create_diagnostic_run,
    create_order,
    create_template,
    create_uploaded_image,
)
from tests.sync.protocol import (
    build_completion_item,
    build_intervention_item,
    build_step_item,
    push_successfully,
)


@pytest.fixture
async def order(session, technician):
    requirements = build_requirement("unit", "photo"), build_requirement("fused", "check")
    template = await create_template(session, steps=[build_step("mount", *requirements)])
    return await create_order(session, technician, template=template)


@pytest.fixture
async def run(session, link):
    return await create_diagnostic_run(
        session, link, ran_at=get_current_time() - timedelta(hours=8)
    )


@pytest.fixture
async def photo(session, media_store, order):
    return await create_uploaded_image(
        session, media_store, order, step_id="mount", requirement_id="unit"
    )


@pytest.fixture
async def build_completion(session, media_store, client, order, run, photo):
    """Builds a valid completion that was made offline, hours before the test pushes it."""
    await push_successfully(
        client, build_intervention_item(order), build_step_item(order, {"fused": True})
    )
    signature = await create_uploaded_image(
        session, media_store, order, kind=AttachmentKind.SIGNATURE
    )
    return partial(
        build_completion_item,
        order,
        completedAt=run.ran_at + timedelta(minutes=10),
        pinnedTemplateId=order.template_id,
        signatureMediaId=signature.id,
        deviceLinkIds=[run.device_link_id],
        diagnosticRunIds=[run.id],
        attachmentIds=[photo.id, signature.id],
    )
