"""Index pending tracker requests"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index(
        op.f("ix_config_commands_deadline_at"), "config_commands", ["deadline_at"], unique=False
    )
    op.add_column(
        "device_states",
        sa.Column("has_sleep_restore_failed", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_index(
        "ix_device_states_pending",
        "device_states",
        ["device_id"],
        unique=False,
        postgresql_where=sa.text(
            "refresh_requested_at IS NOT NULL OR previous_sleep_mode IS NOT NULL"
        ),
    )
