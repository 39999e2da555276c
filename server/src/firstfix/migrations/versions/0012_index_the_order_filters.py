"""Index the order filters and the order search"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

COPY_IDENTIFIERS = """
CREATE FUNCTION copy_link_identifiers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO linked_identifiers (link_id, work_order_id, imei, serial)
    -- The lock makes a concurrent update of the device wait, so that its trigger sees this link.
    SELECT NEW.id, NEW.work_order_id, imei, serial FROM devices WHERE id = NEW.device_id FOR SHARE;
    RETURN NULL;
END $$;

-- A link's order and device never change.
CREATE TRIGGER copy_link_identifiers AFTER INSERT ON device_links
FOR EACH ROW EXECUTE FUNCTION copy_link_identifiers();

CREATE FUNCTION update_link_identifiers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE linked_identifiers SET imei = NEW.imei, serial = NEW.serial
    WHERE link_id IN (SELECT id FROM device_links WHERE device_id = NEW.id);
    RETURN NULL;
END $$;

CREATE TRIGGER update_link_identifiers AFTER UPDATE ON devices
FOR EACH ROW WHEN (OLD.imei <> NEW.imei OR OLD.serial <> NEW.serial)
EXECUTE FUNCTION update_link_identifiers();

INSERT INTO linked_identifiers (link_id, work_order_id, imei, serial)
SELECT device_links.id, work_order_id, imei, serial
FROM device_links JOIN devices ON devices.id = device_id;
"""


def upgrade() -> None:
    create_filter_indexes()
    create_linked_identifiers()
    raise_statistics_targets()


def create_filter_indexes() -> None:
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


def create_linked_identifiers() -> None:
    op.create_table(
        "linked_identifiers",
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("imei", sa.Text(), nullable=False),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["device_links.id"],
            name=op.f("fk_linked_identifiers_link_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("link_id", name=op.f("pk_linked_identifiers")),
    )
    op.execute(COPY_IDENTIFIERS)


def raise_statistics_targets() -> None:
    # By default, a term that is in one of 100 sampled values is estimated to match 1% of the rows.
    # A search for such a rare term would then scan every order, expecting early matches.
    op.execute(
        "ALTER TABLE devices ALTER imei SET STATISTICS 1000, ALTER serial SET STATISTICS 1000"
    )
    op.execute(
        "ALTER TABLE vehicles"
        " ALTER normalized_plate SET STATISTICS 1000, ALTER vin SET STATISTICS 1000"
    )
