"""Restricted products: medicines, which Turkish law 6197, article 24, forbids selling online."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from raftan.database import session
from raftan.errors import ErrorType
from raftan.i18n import LocalizedText
from raftan.models.catalog import Product, ProductCategory, ProductReviewStatus

PRODUCT_RESTRICTED = ErrorType(
    422,
    "product_restricted",
    LocalizedText(
        tr="Bu ürün listelenemez: ilaçların internetten satışı yasaktır (6197 sayılı Kanun, "
        "madde 24).",
        en="This product cannot be listed: selling medicines online is forbidden (Law 6197, "
        "article 24).",
    ),
)


def is_review_required() -> bool:
    """Return whether a pending product's offers wait for staff.

    They do while no product is restricted, because a medicine's barcode is then not recognized.
    """
    is_restricted = Product.review_status == ProductReviewStatus.RESTRICTED
    return not session.scalar(select(exists().where(is_restricted)))


def restrict_gtins(names_by_gtin: Mapping[str, str]) -> list[UUID]:
    """Restrict each GTIN and return the ids of the newly restricted products. The caller commits.

    An unknown GTIN becomes a product; a known one keeps its name.
    """
    if not names_by_gtin:
        return []
    statement = (
        insert(Product)
        .on_conflict_do_update(
            index_elements=[Product.gtin],
            set_={"review_status": ProductReviewStatus.RESTRICTED},
            where=Product.review_status != ProductReviewStatus.RESTRICTED,
        )
        .returning(Product.id)
    )
    # Products are locked in GTIN order everywhere.
    rows = [
        {
            "gtin": gtin,
            "name": name,
            "category": ProductCategory.MEDICAL_SUPPLIES,
            "review_status": ProductReviewStatus.RESTRICTED,
        }
        for gtin, name in sorted(names_by_gtin.items())
    ]
    return list(session.scalars(statement, rows))
