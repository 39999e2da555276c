from datetime import datetime
from uuid import UUID

from firstfix.addresses import ServerAddress
from firstfix.companies.models import CompanyType
from firstfix.schemas import RequiredText, Schema, ShortText


class CompanyPayload(Schema):
    name: RequiredText
    type: CompanyType
    contact_name: ShortText
    contact_phone: ShortText


class CompanyUpdatePayload(Schema):
    """Has no type, because an offline phone can have an order that names the carrier."""

    name: RequiredText
    contact_name: ShortText
    contact_phone: ShortText
    fleet_platform_address: ServerAddress | None


class FleetPlatformPayload(Schema):
    address: ServerAddress | None


class CompanySchema(Schema):
    id: UUID
    name: str
    type: CompanyType
    contact_name: str
    contact_phone: str
    fleet_platform_address: str | None
    updated_at: datetime
