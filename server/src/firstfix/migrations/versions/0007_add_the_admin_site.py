"""Add the back office"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=True), nullable=False),
        sa.Column(
            "occurred_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("statement_timestamp()"),
            nullable=False,
        ),
        sa.Column(
            "actor_type",
            sa.Enum(
                "user",
                "admin",
                "integration",
                "command",
                "server",
                name="actortype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("actor_name", sa.Text(), nullable=True),
        sa.Column(
            "action",
            sa.Enum("insert", "update", "delete", name="auditaction", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Text(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=True),
        sa.Column("old_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("new_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_actor_id_id"), "audit_events", ["actor_id", "id"], unique=False
    )
    op.create_index(op.f("ix_audit_events_record_id"), "audit_events", ["record_id"], unique=False)
    op.create_index(
        op.f("ix_audit_events_table_name_id"), "audit_events", ["table_name", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_events_work_order_id"),
        "audit_events",
        ["work_order_id"],
        unique=False,
        postgresql_where=sa.text("work_order_id IS NOT NULL"),
    )
    op.create_table(
        "staged_files",
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("upload_id", "path", name=op.f("pk_staged_files")),
    )
    op.create_table(
        "admin_sessions",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("admin_user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["admin_user_id"], ["admin_users.id"], name=op.f("fk_admin_sessions_admin_user_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_admin_sessions")),
    )
    op.create_index(
        op.f("ix_admin_sessions_admin_user_id"), "admin_sessions", ["admin_user_id"], unique=False
    )
    op.add_column(
        "admin_users", sa.Column("is_active", sa.Boolean(), server_default="true", nullable=False)
    )
    op.add_column(
        "library_documents",
        sa.Column("is_active", sa.Boolean(), server_default="true", nullable=False),
    )
    op.add_column(
        "review_flags", sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_index(
        "ix_review_flags_unresolved",
        "review_flags",
        ["work_order_id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.add_column(
        "users", sa.Column("is_active", sa.Boolean(), server_default="true", nullable=False)
    )
    op.create_index(
        op.f("ix_vehicles_normalized_plate"), "vehicles", ["normalized_plate"], unique=False
    )
    op.create_index(
        "ix_vehicles_vin_search",
        "vehicles",
        ["vin"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"vin": "gin_trgm_ops"},
    )
    op.add_column("work_orders", sa.Column("external_ref", sa.Text(), nullable=True))
    op.add_column(
        "work_orders", sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("work_orders", sa.Column("reviewed_by_id", sa.Uuid(), nullable=True))
    op.add_column(
        "work_orders",
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "completed",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            sa.Computed(
                "CASE WHEN cancelled_at IS NOT NULL AND progress <> 'completed' THEN 'cancelled'"
                " ELSE progress END",
                persisted=True,
            ),
            nullable=False,
        ),
    )
    op.add_column(
        "work_orders",
        sa.Column(
            "listed_at",
            sa.DateTime(timezone=True),
            sa.Computed(
                "coalesce(completed_at, scheduled_at, started_at, created_at)", persisted=True
            ),
            nullable=False,
        ),
    )
    op.create_index(op.f("ix_work_orders_company_id"), "work_orders", ["company_id"], unique=False)
    op.create_index(op.f("ix_work_orders_listed_at"), "work_orders", ["listed_at"], unique=False)
    op.create_unique_constraint(
        op.f("uq_work_orders_external_ref"), "work_orders", ["external_ref"]
    )
    op.create_foreign_key(
        op.f("fk_work_orders_reviewed_by_id"),
        "work_orders",
        "admin_users",
        ["reviewed_by_id"],
        ["id"],
    )
