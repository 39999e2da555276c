"""Record when the sync epoch was reset"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "sync_counter", sa.Column("epoch_reset_at", sa.DateTime(timezone=True), nullable=True)
    )
