from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.devices.models import Device
from firstfix.media.storage import MediaStore
from firstfix.orders.models import WorkOrder
from firstfix.templates.schemas import GuideTemplateSchema


@dataclass
class Intervention:
    """The state that a phone would hold while its user works on one order."""

    session: AsyncSession
    media_store: MediaStore
    user: User
    order: WorkOrder
    plate: str
    template: GuideTemplateSchema
    device: Device
    values: dict[str, str | bool]
    current_time: datetime
    device_link_id: UUID = field(default_factory=uuid4)
    diagnostic_run_id: UUID = field(default_factory=uuid4)
    attachment_ids: list[UUID] = field(default_factory=list)
