from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base
from firstfix.templates.schemas import WorkOrderType


class GuideTemplate(Base):
    """One immutable revision of a guide. GuideTemplateSchema types the JSON columns."""

    __tablename__ = "guide_templates"
    __table_args__ = (UniqueConstraint("slug", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    slug: Mapped[str]
    revision: Mapped[int]
    name: Mapped[str]
    work_order_type: Mapped[WorkOrderType] = mapped_column(Text, server_default="install")
    icon: Mapped[str]
    estimated_minutes: Mapped[int]
    applies_to_models: Mapped[list[str]] = mapped_column(ARRAY(Text))
    min_firmware: Mapped[str]
    self_install_allowed: Mapped[bool]
    steps: Mapped[list[JsonValue]] = mapped_column(JSONB)
    sensor_ranges: Mapped[list[JsonValue]] = mapped_column(JSONB)
    input_tests: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    wired_ignition: Mapped[bool] = mapped_column(server_default="false")
    recommended_parameters: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)


class GuideImage(Base):
    """Stored in the database, so that a revision and its pictures commit together."""

    __tablename__ = "guide_images"

    # The SHA-256 of content plus the file extension, which makes its URL immutable.
    name: Mapped[str] = mapped_column(primary_key=True)
    mime: Mapped[str]
    content: Mapped[bytes]
