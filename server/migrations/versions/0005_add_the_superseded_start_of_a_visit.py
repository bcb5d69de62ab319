"""Add the superseded start of a visit"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("visits", sa.Column("superseded_starts_at", sa.DateTime(timezone=True)))
    op.create_index(
        op.f("ix_visits_study_id_superseded_starts_at"),
        "visits",
        ["study_id", "superseded_starts_at"],
        postgresql_where=sa.text("superseded_starts_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_column("visits", "superseded_starts_at")
