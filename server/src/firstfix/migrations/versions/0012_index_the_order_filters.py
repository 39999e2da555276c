"""Index the order filters"""

from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_index(
        "ix_work_orders_status_list",
        "work_orders",
        ["status", "listed_at", "number"],
        postgresql_include=["id"],
    )
    op.create_index(
        "ix_work_orders_unfinished",
        "work_orders",
        ["scheduled_at"],
        postgresql_where="completed_at IS NULL AND cancelled_at IS NULL",
    )
    op.create_index(op.f("ix_work_orders_carrier_id"), "work_orders", ["carrier_id"])
