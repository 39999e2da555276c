from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base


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
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    plate: Mapped[str]
    normalized_plate: Mapped[str]
    vin: Mapped[str | None]
    make: Mapped[str]
    model: Mapped[str]
