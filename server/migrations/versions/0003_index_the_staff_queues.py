"""Index the staff queues and the search by e-mail address."""

from alembic import op

revision = "0003"
down_revision = "0002"


def replace_queue_indexes(member_columns: list[str], pharmacy_columns: list[str]) -> None:
    """The arguments are the non-key columns that each index includes."""
    op.drop_index("ix_members_not_approved", "members")
    op.create_index(
        "ix_members_not_approved",
        "members",
        ["status"],
        postgresql_include=member_columns,
        postgresql_where="status <> 'approved'",
    )
    op.drop_index("ix_pharmacies_submitted_at_id", "pharmacies")
    op.create_index(
        "ix_pharmacies_submitted_at_id",
        "pharmacies",
        ["submitted_at", "id"],
        postgresql_include=pharmacy_columns,
        postgresql_where="verified_at IS NULL",
    )


def upgrade() -> None:
    replace_queue_indexes(["id", "deleted_at"], ["member_id"])
    op.create_index(
        "ix_members_email",
        "members",
        ["email"],
        postgresql_using="gin",
        postgresql_ops={"email": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_iban_changes_created_at_id",
        "iban_changes",
        ["created_at", "id"],
        postgresql_where="status = 'pending'",
    )


def downgrade() -> None:
    op.drop_index("ix_iban_changes_created_at_id", "iban_changes")
    op.drop_index("ix_members_email", "members")
    replace_queue_indexes([], [])
