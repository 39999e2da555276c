"""Add archive copies and the logo"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "reports",
        sa.Column("verification_code", sa.Text(), nullable=False),
        sa.Column("customer_copy_id", sa.Uuid(), nullable=False),
        sa.Column("archive_copy_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_copy_id"], ["attachments.id"], name=op.f("fk_reports_customer_copy_id")
        ),
        sa.PrimaryKeyConstraint("verification_code", name=op.f("pk_reports")),
        sa.UniqueConstraint("customer_copy_id", name=op.f("uq_reports_customer_copy_id")),
    )
    op.add_column("installer_profile", sa.Column("logo_png", sa.LargeBinary(), nullable=True))
