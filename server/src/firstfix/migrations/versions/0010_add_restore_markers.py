"""Add restore markers"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "restore_markers",
        sa.Column("system_identifier", sa.BigInteger(), nullable=False),
        sa.Column("database_oid", sa.BigInteger(), nullable=False),
        sa.Column("table_oid", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "system_identifier", "database_oid", "table_oid", name=op.f("pk_restore_markers")
        ),
        prefixes=["UNLOGGED"],
    )
    op.execute(
        "INSERT INTO restore_markers"
        " SELECT system_identifier, oid, CAST('restore_markers' AS regclass)"
        " FROM pg_control_system(), pg_database WHERE datname = current_database()"
    )
