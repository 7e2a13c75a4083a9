"""Add the category to the index of product names."""

from alembic import op

revision = "0004"
down_revision = "0003"


def create_name_index(*columns: str) -> None:
    op.create_index(
        f"ix_products_{'_'.join(columns)}",
        "products",
        columns,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.drop_index("ix_products_search_vector", "products")
    create_name_index("search_vector", "category")


def downgrade() -> None:
    op.drop_index("ix_products_search_vector_category", "products")
    create_name_index("search_vector")
    op.execute("DROP EXTENSION btree_gin")
