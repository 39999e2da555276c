from sqlalchemy import CheckConstraint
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
