"""Create the document tables"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("study_id", sa.Uuid(), nullable=False),
        sa.Column("enrolment_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "category IN ('consent', 'information_sheet', 'directions', 'other')",
            name=op.f("ck_documents_category"),
        ),
        sa.ForeignKeyConstraint(
            ["enrolment_id"], ["enrolments.id"], name=op.f("fk_documents_enrolment_id")
        ),
        sa.ForeignKeyConstraint(["study_id"], ["studies.id"], name=op.f("fk_documents_study_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(op.f("ix_documents_enrolment_id"), "documents", ["enrolment_id"])
    op.create_index(op.f("ix_documents_study_id"), "documents", ["study_id"])
    op.create_table(
        "document_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploader_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_document_versions_document_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_versions")),
        sa.UniqueConstraint(
            "document_id", "version", name=op.f("uq_document_versions_document_id_version")
        ),
    )
    op.create_table(
        "document_openings",
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("enrolment_id", sa.Uuid(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["enrolment_id"], ["enrolments.id"], name=op.f("fk_document_openings_enrolment_id")
        ),
        sa.ForeignKeyConstraint(
            ["version_id"], ["document_versions.id"], name=op.f("fk_document_openings_version_id")
        ),
        sa.PrimaryKeyConstraint("version_id", "enrolment_id", name=op.f("pk_document_openings")),
    )
    op.create_index(
        op.f("ix_notifications_document_id"),
        "notifications",
        ["document_id"],
        postgresql_where=sa.text("document_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_notifications_document_id"), "notifications", "documents", ["document_id"], ["id"]
    )
    op.create_foreign_key(
        op.f("fk_visit_templates_directions_doc_id"),
        "visit_templates",
        "documents",
        ["directions_doc_id"],
        ["id"],
    )
    op.create_foreign_key(
        op.f("fk_visits_directions_doc_id"), "visits", "documents", ["directions_doc_id"], ["id"]
    )


def downgrade() -> None:
    op.drop_constraint("fk_visits_directions_doc_id", "visits")
    op.drop_constraint("fk_visit_templates_directions_doc_id", "visit_templates")
    op.drop_constraint("fk_notifications_document_id", "notifications")
    op.drop_index("ix_notifications_document_id")
    op.drop_table("document_openings")
    op.drop_table("document_versions")
    op.drop_table("documents")
