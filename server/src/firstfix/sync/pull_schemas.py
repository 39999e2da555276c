from datetime import datetime
from uuid import UUID

from pydantic import Field

from firstfix.clock import get_current_time
from firstfix.companies.schemas import CompanySchema
from firstfix.documents.schemas import LibraryDocumentSchema
from firstfix.mountings.schemas import MountingSchema
from firstfix.orders.schemas import WorkOrderAggregateSchema
from firstfix.schemas import Schema
from firstfix.sync.models import TombstoneEntity
from firstfix.templates.schemas import GuideTemplateSchema


class TombstoneSchema(Schema):
    """A deleted child of an order, an order that was reassigned, or a withdrawn manual."""

    entity: TombstoneEntity
    entity_id: UUID


class RowSetSchema(Schema):
    """Records that pass from PostgreSQL to the phone's SQLite as one text, unparsed on the way."""

    columns: list[str]
    row_count: int
    rows: str = Field(description="A JSON array of arrays, with a string or null for each column.")


class PullPageSchema(Schema):
    cursor: str
    epoch: UUID
    server_time: datetime = Field(default_factory=get_current_time)
    has_more: bool = False
    remaining_count: int = Field(default=0, description="Records after this page; an estimate.")
    companies: list[CompanySchema] = Field(default_factory=list)
    vehicles: RowSetSchema | None = Field(
        default=None, description="The fields of VehicleSchema, and `normalizedPlate`."
    )
    devices: RowSetSchema | None = Field(default=None, description="The fields of DeviceSchema.")
    templates: list[GuideTemplateSchema] = Field(default_factory=list)
    library_documents: list[LibraryDocumentSchema] = Field(default_factory=list)
    work_orders: list[WorkOrderAggregateSchema] = Field(default_factory=list)
    mountings: list[MountingSchema] = Field(default_factory=list)
    tombstones: list[TombstoneSchema] = Field(default_factory=list)
