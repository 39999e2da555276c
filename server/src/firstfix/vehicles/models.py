from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.companies.models import Company
from firstfix.database import Base, declare_reference


class Vehicle(Base):
    __tablename__ = "vehicles"
    __table_args__ = (
        UniqueConstraint("company_id", "normalized_plate"),
        Index(
            "ix_vehicles_search",
            "normalized_plate",
            postgresql_using="gin",
            postgresql_ops={"normalized_plate": "gin_trgm_ops"},
        ),
        Index("ix_vehicles_list", "normalized_plate", "company_id", postgresql_include=["id"]),
        Index(
            "ix_vehicles_vin_search",
            "vin",
            postgresql_using="gin",
            postgresql_ops={"vin": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    plate: Mapped[str]
    normalized_plate: Mapped[str]
    vin: Mapped[str | None]
    make: Mapped[str]
    model: Mapped[str]

    company: Mapped[Company] = declare_reference()
