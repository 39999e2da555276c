from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base


class LibraryDocument(Base):
    __tablename__ = "library_documents"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    title: Mapped[str]
    device_models: Mapped[list[str]] = mapped_column(ARRAY(Text))
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    remote_key: Mapped[str] = mapped_column(unique=True)
    # An inactive manual leaves the phones' library, and stays on the orders that have it.
    is_active: Mapped[bool] = mapped_column(server_default="true")
