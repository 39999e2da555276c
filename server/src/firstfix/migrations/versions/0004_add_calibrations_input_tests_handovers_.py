"""Add calibrations, input tests, handovers and integrations"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "integration_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_integration_keys_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_integration_keys")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_integration_keys_token_hash")),
    )
    op.create_table(
        "handovers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "error_code",
            sa.Enum(
                "no_response",
                "not_applied",
                "not_supported",
                "unconfirmed",
                "device_relinked",
                name="handovererrorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_handovers_device_id")),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_handovers_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_handovers")),
        sa.UniqueConstraint(
            "work_order_id", "device_id", name=op.f("uq_handovers_work_order_id_device_id")
        ),
    )
    op.create_index(
        "ix_handovers_pending",
        "handovers",
        ["device_id"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_table(
        "input_tests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("device_link_id", sa.Uuid(), nullable=False),
        sa.Column("input", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("observed_count", sa.Integer(), nullable=False),
        sa.Column("has_reading", sa.Boolean(), nullable=False),
        sa.Column("first_record_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "start_failure",
            sa.Enum(
                "never_connected",
                "sleep_mode",
                "connection_lost",
                "no_current_record",
                "report_required",
                "gps_no_fix",
                "gps_weak",
                "signal_weak",
                "not_reported",
                "sensor_error",
                "below_range",
                "above_range",
                "input_test_required",
                "input_stuck_active",
                "input_stuck_inactive",
                name="remediationkey",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_input_tests_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_input_tests_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_input_tests")),
    )
    op.create_index(
        op.f("ix_input_tests_device_id_deadline_at"),
        "input_tests",
        ["device_id", "deadline_at"],
        unique=False,
    )
    op.create_table(
        "request_claims",
        sa.Column("key_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("request", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_request_claims_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["key_id"], ["integration_keys.id"], name=op.f("fk_request_claims_key_id")
        ),
        sa.PrimaryKeyConstraint("key_id", "device_id", name=op.f("pk_request_claims")),
    )
    op.create_index(
        op.f("ix_request_claims_request_id"), "request_claims", ["request_id"], unique=False
    )
    op.create_table(
        "sensor_calibrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("sensor", sa.Text(), nullable=False),
        sa.Column("points", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("calibrated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_sensor_calibrations_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_sensor_calibrations_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sensor_calibrations")),
        sa.UniqueConstraint(
            "work_order_id",
            "device_id",
            "sensor",
            name=op.f("uq_sensor_calibrations_work_order_id_device_id_sensor"),
        ),
    )
    op.add_column("companies", sa.Column("fleet_platform_address", sa.Text(), nullable=True))
    op.add_column(
        "device_states",
        sa.Column(
            "refresh_settings",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
    )
    op.add_column("device_states", sa.Column("previous_sleep_mode", sa.Integer(), nullable=True))
    op.add_column(
        "device_states", sa.Column("integration_seen_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "device_states",
        sa.Column("input_test_deadline_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.add_column("device_statuses", sa.Column("vin", sa.Text(), nullable=True))
    op.add_column("devices", sa.Column("sim_phone_number", sa.Text(), nullable=True))
    op.add_column("devices", sa.Column("iccid", sa.Text(), nullable=True))
    op.add_column(
        "diagnostic_runs",
        sa.Column(
            "warnings", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
    )
    op.add_column(
        "diagnostic_runs", sa.Column("calibrated_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "guide_templates",
        sa.Column("input_tests", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )
    op.add_column(
        "guide_templates",
        sa.Column("wired_ignition", sa.Boolean(), server_default="false", nullable=False),
    )
