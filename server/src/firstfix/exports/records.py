"""The `record.json` of an archived order, which docs/back-office.md describes."""

from uuid import UUID

from sqlalchemy import cast, func, select
from sqlalchemy.dialects.postgresql import JSONPATH
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.commands.template_settings import get_order_template
from firstfix.companies.schemas import CompanySchema
from firstfix.devices.schemas import DeviceSchema
from firstfix.exports.queries import ExportedOrder
from firstfix.orders.aggregates import load_aggregates
from firstfix.orders.schemas import WorkOrderAggregateSchema
from firstfix.schemas import Schema
from firstfix.templates.models import GuideTemplate
from firstfix.templates.schemas import GuideTemplateSchema
from firstfix.vehicles.schemas import VehicleSchema


class ArchivedFileSchema(Schema):
    path: str
    attachment_id: UUID | None = None
    # Null for a file that the server does not have, and that the archive therefore lacks.
    sha256: str | None = None


class OrderRecordSchema(Schema):
    order: WorkOrderAggregateSchema
    external_ref: str | None
    verification_code: str | None
    installer_name: str
    company: CompanySchema
    carrier: CompanySchema | None
    vehicle: VehicleSchema
    devices: list[DeviceSchema]
    removed_devices: list[DeviceSchema]
    guide: GuideTemplateSchema
    files: list[ArchivedFileSchema]


async def build_order_record(session: AsyncSession, item: ExportedOrder) -> OrderRecordSchema:
    order = item.order
    [aggregate] = await load_aggregates(session, [order])
    guide = await get_order_template(session, order)
    await _remove_credentials(session, aggregate, guide)
    return OrderRecordSchema(
        order=aggregate,
        external_ref=order.external_ref,
        verification_code=item.report.verification_code if item.report else None,
        installer_name=(order.completed_by or order.assignee).display_name,
        company=order.company,
        carrier=order.carrier,
        vehicle=order.vehicle,
        devices=item.devices,
        removed_devices=item.removed_devices,
        guide=guide,
        files=[],
    )


async def _remove_credentials(
    session: AsyncSession, order: WorkOrderAggregateSchema, guide: GuideTemplateSchema
) -> None:
    """An input that `guide` lacks comes from a phone that followed another guide."""
    path = cast("$[*].requirements[*] ? (@.credential == true).id", JSONPATH)
    credential_ids = set(
        await session.scalars(select(func.jsonb_path_query(GuideTemplate.steps, path)))
    )
    credential_ids -= {
        item.id for step in guide.steps for item in step.requirements if not item.credential
    }
    order.attachments = [
        item for item in order.attachments if item.requirement_id not in credential_ids
    ]
    for result in order.step_results:
        result.values = {
            key: value for key, value in result.values.items() if key not in credential_ids
        }
