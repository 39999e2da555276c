from datetime import datetime
from uuid import UUID

from firstfix.handovers.models import HandoverErrorCode, HandoverStatus
from firstfix.schemas import Schema


class HandoverSchema(Schema):
    id: UUID
    work_order_id: UUID
    device_id: UUID
    address: str
    status: HandoverStatus
    error_code: HandoverErrorCode | None
    requested_at: datetime
    finished_at: datetime | None
