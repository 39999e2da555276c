"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "admin_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admin_users")),
        sa.UniqueConstraint("email", name=op.f("uq_admin_users_email")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("customer", "carrier", name="companytype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "guide_images",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_guide_images")),
    )
    op.create_table(
        "guide_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("estimated_minutes", sa.Integer(), nullable=False),
        sa.Column("applies_to_models", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("min_firmware", sa.Text(), nullable=False),
        sa.Column("self_install_allowed", sa.Boolean(), nullable=False),
        sa.Column("steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sensor_ranges", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "recommended_parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guide_templates")),
        sa.UniqueConstraint("slug", "revision", name=op.f("uq_guide_templates_slug_revision")),
    )
    op.create_table(
        "installer_profile",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("company_name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_installer_profile_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_installer_profile")),
    )
    op.create_table(
        "library_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("device_models", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("remote_key", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_library_documents")),
        sa.UniqueConstraint("remote_key", name=op.f("uq_library_documents_remote_key")),
    )
    op.create_table(
        "login_throttles",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_login_throttles")),
    )
    op.create_index(
        op.f("ix_login_throttles_expires_at"), "login_throttles", ["expires_at"], unique=False
    )
    op.create_table(
        "sync_changes",
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "company",
                "vehicle",
                "device",
                "template",
                "libraryDocument",
                "workOrder",
                name="syncentity",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("entity_id", "entity", name=op.f("pk_sync_changes")),
        sa.UniqueConstraint("number", name=op.f("uq_sync_changes_number")),
    )
    op.create_index(
        op.f("ix_sync_changes_entity_number"), "sync_changes", ["entity", "number"], unique=False
    )
    op.create_table(
        "users",
        sa.Column(
            "role",
            sa.Enum("technician", "self_installer", name="userrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("feature_self_install", sa.Boolean(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("normalized_plate", sa.Text(), nullable=False),
        sa.Column("vin", sa.Text(), nullable=True),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_vehicles_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
        sa.UniqueConstraint(
            "company_id", "normalized_plate", name=op.f("uq_vehicles_company_id_normalized_plate")
        ),
    )
    op.create_index(
        "ix_vehicles_search",
        "vehicles",
        ["normalized_plate"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"normalized_plate": "gin_trgm_ops"},
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("imei", sa.Text(), nullable=False),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("firmware", sa.Text(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("carrier_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["carrier_id"], ["companies.id"], name=op.f("fk_devices_carrier_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_devices_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_devices_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("imei", name=op.f("uq_devices_imei")),
    )
    op.create_index(
        "ix_devices_search",
        "devices",
        ["imei", "serial"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"imei": "gin_trgm_ops", "serial": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_devices_serial"), "devices", ["serial"], unique=False)
    op.create_index(op.f("ix_devices_vehicle_id"), "devices", ["vehicle_id"], unique=False)
    op.create_table(
        "id_aliases",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("alias_id", sa.Uuid(), nullable=False),
        sa.Column("canonical_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_id_aliases_user_id")),
        sa.PrimaryKeyConstraint("user_id", "alias_id", name=op.f("pk_id_aliases")),
    )
    op.create_table(
        "work_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("carrier_id", sa.Uuid(), nullable=True),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("site_address", sa.Text(), nullable=True),
        sa.Column("instructions", sa.Text(), nullable=True),
        sa.Column(
            "progress",
            sa.Enum(
                "open",
                "in_progress",
                "completed",
                name="orderprogress",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pinned_template_id", sa.Uuid(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_by_id", sa.Uuid(), nullable=True),
        sa.Column("completed_lat", sa.Double(), nullable=True),
        sa.Column("completed_lng", sa.Double(), nullable=True),
        sa.Column("completed_accuracy_meters", sa.Double(), nullable=True),
        sa.Column("customer_contact_name", sa.Text(), nullable=True),
        sa.Column("customer_contact_phone", sa.Text(), nullable=True),
        sa.Column("signature_media_id", sa.Uuid(), nullable=True),
        sa.Column("unsigned_reason", sa.Text(), nullable=True),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_work_orders_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["carrier_id"], ["companies.id"], name=op.f("fk_work_orders_carrier_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_work_orders_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["completed_by_id"], ["users.id"], name=op.f("fk_work_orders_completed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["pinned_template_id"],
            ["guide_templates.id"],
            name=op.f("fk_work_orders_pinned_template_id"),
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["guide_templates.id"], name=op.f("fk_work_orders_template_id")
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_work_orders_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_work_orders_number")),
    )
    op.create_index(
        op.f("ix_work_orders_assignee_id"), "work_orders", ["assignee_id"], unique=False
    )
    op.create_index(
        op.f("ix_work_orders_completed_by_id"), "work_orders", ["completed_by_id"], unique=False
    )
    op.create_index(op.f("ix_work_orders_vehicle_id"), "work_orders", ["vehicle_id"], unique=False)
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "photo",
                "document",
                "manual",
                "signature",
                "report",
                name="attachmentkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("remote_key", sa.Text(), nullable=True),
        sa.Column("step_id", sa.Text(), nullable=True),
        sa.Column("requirement_id", sa.Text(), nullable=True),
        sa.Column("library_document_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_attachments_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["library_document_id"],
            ["library_documents.id"],
            name=op.f("fk_attachments_library_document_id"),
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_attachments_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_remote_key"), "attachments", ["remote_key"], unique=False)
    op.create_index(
        op.f("ix_attachments_work_order_id"), "attachments", ["work_order_id"], unique=False
    )
    op.create_table(
        "config_commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "set_param",
                "firmware_check",
                "calibrate",
                name="commandkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "response_error_code",
            sa.Enum(
                "no_response",
                "not_applied",
                "not_supported",
                name="commanderrorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_config_commands_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_config_commands_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_config_commands")),
    )
    op.create_index(
        op.f("ix_config_commands_device_id_deadline_at"),
        "config_commands",
        ["device_id", "deadline_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_config_commands_work_order_id"), "config_commands", ["work_order_id"], unique=False
    )
    op.create_table(
        "device_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unlinked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("previous_link_id", sa.Uuid(), nullable=True),
        sa.Column("previous_vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("previous_company_id", sa.Uuid(), nullable=True),
        sa.Column("previous_carrier_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_device_links_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_device_links_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["previous_carrier_id"],
            ["companies.id"],
            name=op.f("fk_device_links_previous_carrier_id"),
        ),
        sa.ForeignKeyConstraint(
            ["previous_company_id"],
            ["companies.id"],
            name=op.f("fk_device_links_previous_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["previous_vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_device_links_previous_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_device_links_vehicle_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_device_links_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_links")),
        sa.UniqueConstraint(
            "work_order_id", "device_id", name=op.f("uq_device_links_work_order_id_device_id")
        ),
    )
    op.create_index(op.f("ix_device_links_device_id"), "device_links", ["device_id"], unique=False)
    op.create_index(
        "uq_device_links_active",
        "device_links",
        ["device_id"],
        unique=True,
        postgresql_where=sa.text("unlinked_at IS NULL"),
    )
    op.create_table(
        "device_states",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("peer_address", sa.Text(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("firmware", sa.Text(), nullable=True),
        sa.Column(
            "parameters",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("refresh_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_device_states_device_id")
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_device_states")),
    )
    op.create_table(
        "device_statuses",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("timestamp", sa.DateTime(timezone=True), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("satellite_count", sa.Integer(), nullable=True),
        sa.Column("hdop", sa.Double(), nullable=True),
        sa.Column("signal_level", sa.Integer(), nullable=True),
        sa.Column("max_signal_level", sa.Integer(), nullable=False),
        sa.Column("sleep_mode", sa.Integer(), nullable=True),
        sa.Column("readings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_device_statuses_device_id")
        ),
        sa.PrimaryKeyConstraint("device_id", "timestamp", name=op.f("pk_device_statuses")),
    )
    op.create_table(
        "diagnostic_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("device_link_id", sa.Uuid(), nullable=False),
        sa.Column("ran_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("firmware", sa.Text(), nullable=True),
        sa.Column(
            "status", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("checks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("passed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_diagnostic_runs_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_diagnostic_runs_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diagnostic_runs")),
    )
    op.create_index(
        op.f("ix_diagnostic_runs_work_order_id"), "diagnostic_runs", ["work_order_id"], unique=False
    )
    op.create_table(
        "order_assignments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_order_assignments_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_order_assignments_work_order_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "work_order_id", name=op.f("pk_order_assignments")),
    )
    op.create_table(
        "order_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "free", "relink", "firmware_override", name="notekind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_order_notes_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_order_notes_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_order_notes_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_notes")),
    )
    op.create_index(
        op.f("ix_order_notes_work_order_id"), "order_notes", ["work_order_id"], unique=False
    )
    op.create_table(
        "push_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=True),
        sa.Column("item", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_push_receipts_user_id")),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_push_receipts_work_order_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "item_id", name=op.f("pk_push_receipts")),
    )
    op.create_index(
        op.f("ix_push_receipts_work_order_id"), "push_receipts", ["work_order_id"], unique=False
    )
    op.create_table(
        "review_flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reassigned",
                "cancelled",
                "vehicle_changed",
                "template_changed",
                "link_conflict",
                "device_from_other_company",
                "evidence_changed",
                "work_after_completion",
                "clock_mismatch",
                "firmware_override",
                "no_location",
                "unsigned",
                name="reviewflagkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_review_flags_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_review_flags")),
        sa.UniqueConstraint(
            "work_order_id", "kind", name=op.f("uq_review_flags_work_order_id_kind")
        ),
    )
    op.create_table(
        "step_results",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("step_id", sa.Text(), nullable=False),
        sa.Column("values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_step_results_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_step_results")),
        sa.UniqueConstraint(
            "work_order_id", "step_id", name=op.f("uq_step_results_work_order_id_step_id")
        ),
    )
    op.create_table(
        "token_pairs",
        sa.Column("access_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("access_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refresh_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("predecessor_refresh_token_hash", sa.LargeBinary(), nullable=True),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_token_pairs_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("access_token_hash", name=op.f("pk_token_pairs")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_token_pairs_refresh_token_hash")),
    )
    op.create_index(
        op.f("ix_token_pairs_auth_session_id"), "token_pairs", ["auth_session_id"], unique=False
    )
    op.create_table(
        "tombstones",
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "workOrder",
                "deviceLink",
                "orderNote",
                "attachment",
                name="tombstoneentity",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_tombstones_work_order_id")
        ),
        sa.PrimaryKeyConstraint("work_order_id", "entity", "entity_id", name=op.f("pk_tombstones")),
    )
