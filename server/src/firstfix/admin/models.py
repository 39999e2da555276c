from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base


class StagedFile(Base):
    """An uploaded file between its preview and its confirmation, which any process can serve."""

    __tablename__ = "staged_files"

    upload_id: Mapped[UUID] = mapped_column(primary_key=True)
    path: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[bytes]
    expires_at: Mapped[datetime]
