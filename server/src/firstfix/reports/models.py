from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base

INSTALLER_PROFILE_ID = 1


class InstallerProfile(Base):
    """The company that runs this server and issues its certificates."""

    __tablename__ = "installer_profile"
    __table_args__ = (CheckConstraint(f"id = {INSTALLER_PROFILE_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    company_name: Mapped[str]
    time_zone: Mapped[str]
    logo_png: Mapped[bytes | None]


class Report(Base):
    """The two copies of a certificate. The archive copy is no Attachment, so no phone gets it."""

    __tablename__ = "reports"

    verification_code: Mapped[str] = mapped_column(primary_key=True)
    customer_copy_id: Mapped[UUID] = mapped_column(ForeignKey("attachments.id"), unique=True)
    archive_copy_key: Mapped[str]
