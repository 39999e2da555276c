from datetime import datetime
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.clock import get_current_time
from firstfix.companies.models import Company
from firstfix.database import Base, declare_reference


class IntegrationKey(Base):
    __tablename__ = "integration_keys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    # Null for the installing company's own platform, which reaches every device.
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]

    company: Mapped[Company | None] = declare_reference()


class RequestClaim(Base):
    """The one request that a fleet platform is executing on a tracker."""

    __tablename__ = "request_claims"

    # Part of the key, so that a platform that does not serve a tracker cannot block one that does.
    key_id: Mapped[UUID] = mapped_column(ForeignKey("integration_keys.id"), primary_key=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), primary_key=True)
    request_id: Mapped[UUID] = mapped_column(index=True)
    request: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    expires_at: Mapped[datetime]
