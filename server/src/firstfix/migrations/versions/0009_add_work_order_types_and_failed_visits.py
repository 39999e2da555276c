"""Add work order types and failed visits"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "device_removals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "disposition",
            sa.Enum(
                "van_stock",
                "returned_faulty",
                "left_with_customer",
                "not_found",
                name="disposition",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("previous_vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("ended_link_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_device_removals_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_device_removals_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["previous_vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_device_removals_previous_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_device_removals_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_removals")),
        sa.UniqueConstraint(
            "work_order_id", "device_id", name=op.f("uq_device_removals_work_order_id_device_id")
        ),
    )
    op.create_index(
        op.f("ix_device_removals_device_id"), "device_removals", ["device_id"], unique=False
    )
    op.create_table(
        "mountings",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("order_number", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entries", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_mountings_device_id")),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_mountings_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("vehicle_id", "device_id", name=op.f("pk_mountings")),
    )
    op.add_column(
        "guide_templates",
        sa.Column("work_order_type", sa.Text(), server_default="install", nullable=False),
    )
    op.add_column(
        "work_orders",
        sa.Column(
            "sign_off", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
    )
    op.add_column(
        "work_orders",
        sa.Column(
            "failure_reason",
            sa.Enum(
                "vehicle_absent",
                "no_keys",
                "customer_refused",
                "missing_part",
                "faulty_device",
                "no_coverage",
                "unsafe",
                "other",
                name="failurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
    )
    op.add_column("work_orders", sa.Column("failure_note", sa.Text(), nullable=True))
    op.add_column("work_orders", sa.Column("follow_up_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_work_orders_follow_up_id"), "work_orders", "work_orders", ["follow_up_id"], ["id"]
    )
    # PostgreSQL 15 cannot alter the expression of a generated column.
    op.drop_column("work_orders", "status")
    status_expression = (
        "CASE WHEN failure_reason IS NOT NULL THEN 'not_completed'"
        " WHEN progress = 'completed' THEN 'completed'"
        " WHEN cancelled_at IS NOT NULL THEN 'cancelled'"
        " WHEN sign_off IS NOT NULL THEN 'awaiting_diagnostics'"
        " ELSE progress END"
    )
    op.add_column(
        "work_orders",
        sa.Column(
            "status", sa.String(40), sa.Computed(status_expression, persisted=True), nullable=False
        ),
    )
    op.execute("CALL enable_audit('device_removals')")
