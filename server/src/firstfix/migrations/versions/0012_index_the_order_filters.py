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
    # By default, a term that is in one of 100 sampled values is estimated to match 1% of the rows.
    # A search for such a rare term would then scan every order, expecting early matches.
    op.execute(
        "ALTER TABLE devices ALTER imei SET STATISTICS 1000, ALTER serial SET STATISTICS 1000"
    )
    op.execute(
        "ALTER TABLE vehicles"
        " ALTER normalized_plate SET STATISTICS 1000, ALTER vin SET STATISTICS 1000"
    )
