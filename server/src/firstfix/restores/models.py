from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.database import Base


class RestoreMarker(Base):
    """Names the cluster, database and table that the row was written to.

    A dump or a copy changes one of them. The table is unlogged, so it is empty after a
    point-in-time recovery, a failover, or a start from a live snapshot, and also after a crash.
    """

    __tablename__ = "restore_markers"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    system_identifier: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    database_oid: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    table_oid: Mapped[int] = mapped_column(BigInteger, primary_key=True)
