from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from firstfix.clock import get_current_time
from firstfix.database import Base


class CompanyType(StrEnum):
    CUSTOMER = "customer"
    CARRIER = "carrier"


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    type: Mapped[CompanyType]
    contact_name: Mapped[str]
    contact_phone: Mapped[str]
    fleet_platform_address: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
