"""Cover the list indexes"""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.drop_constraint(op.f("uq_devices_imei"), "devices")
    op.create_unique_constraint(
        op.f("uq_devices_imei"), "devices", ["imei"], postgresql_include=["serial", "id"]
    )
    op.drop_index("ix_vehicles_normalized_plate")
    op.create_index(
        "ix_vehicles_list",
        "vehicles",
        ["normalized_plate", "company_id"],
        postgresql_include=["id"],
    )
    op.drop_index("ix_work_orders_listed_at")
    op.create_index(
        "ix_work_orders_list", "work_orders", ["listed_at", "number"], postgresql_include=["id"]
    )
