"""The queue of member-created products, and corrections of any product."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from raftan.catalog.search import search_products
from raftan.checkout.cancellation import cancel_restricted_checkouts
from raftan.database import get_one_or_404, session, with_row_lock
from raftan.errors import ALREADY_DECIDED, VALIDATION_FAILED, ApiError
from raftan.models.catalog import Product, ProductCategory, ProductForm, ProductReviewStatus
from raftan.models.members import Member, Pharmacy
from raftan.models.offers import Offer, OfferStatus
from raftan.models.staff import StaffAction
from raftan.offers.stock import lock_matching_offers
from raftan.offers.visibility import release_product_offers, withdraw_product_offers
from raftan.pagination import Page, paginate
from raftan.staff.decisions import compute_changes, record_decision
from raftan.staff.versions import compute_version, verify_version

MAX_MATCH_COUNT = 50


@dataclass(frozen=True)
class ProductReview:
    product: Product
    creator: Pharmacy | None
    offer_count: int
    version: str


def select_pending_products() -> Select[Product]:
    return select(Product).where(Product.review_status == ProductReviewStatus.PENDING)


def list_pending_products(cursor: str | None, limit: int) -> Page[ProductReview]:
    page = paginate(select_pending_products(), [Product.created_at, Product.id], cursor, limit)
    return Page(load_product_reviews(page.items), page.next_cursor)


def find_products(text: str) -> Page[ProductReview]:
    return Page(load_product_reviews(search_products(text, MAX_MATCH_COUNT)), None)


def load_product_reviews(products: Sequence[Product]) -> list[ProductReview]:
    offer_count = (
        select(func.count())
        .where(
            Offer.product_id == Product.id,
            Offer.status.not_in([OfferStatus.DRAFT, OfferStatus.DELETED]),
        )
        .scalar_subquery()
    )
    statement = (
        select(Product.id, Pharmacy, offer_count.label("offer_count"))
        .outerjoin(Pharmacy, Pharmacy.member_id == Product.created_by)
        .where(Product.id.in_([product.id for product in products]))
    )
    rows = {row.id: row for row in session.execute(statement)}
    return [
        ProductReview(
            product,
            rows[product.id].Pharmacy,
            rows[product.id].offer_count,
            compute_product_version(product),
        )
        for product in products
    ]


def correct_product(
    staff: Member,
    product_id: UUID,
    version: str,
    name: str,
    category: ProductCategory,
    form: ProductForm | None,
    vat_percent: int,
) -> None:
    """Existing orders keep the name and VAT rate that they were placed with."""
    product = lock_product(product_id)
    verify_version(compute_product_version(product), version)
    values = {"name": name, "category": category, "form": form, "vat_percent": vat_percent}
    changes = compute_changes(product, values)
    if not changes:
        return
    for field, value in values.items():
        setattr(product, field, value)
    for offer in lock_matching_offers(
        (Offer.product_id == product_id) & (Offer.category != category)
    ):
        offer.category = category
    record_product_decision(staff, StaffAction.CORRECT_PRODUCT, product, changes=changes)
    session.commit()


def approve_product(staff: Member, product_id: UUID, version: str, reason: str | None) -> None:
    """Approve a pending product. Lifting a restriction needs a `reason`."""
    product = lock_product_for_status(product_id, version, ProductReviewStatus.APPROVED)
    if product.review_status is ProductReviewStatus.RESTRICTED and reason is None:
        raise ApiError(VALIDATION_FAILED, field="reason")
    product.review_status = ProductReviewStatus.APPROVED
    release_product_offers(product)
    record_product_decision(staff, StaffAction.APPROVE_PRODUCT, product, reason)
    session.commit()


def restrict_product(staff: Member, product_id: UUID, version: str, reason: str) -> None:
    product = lock_product_for_status(product_id, version, ProductReviewStatus.RESTRICTED)
    product.review_status = ProductReviewStatus.RESTRICTED
    record_product_decision(staff, StaffAction.RESTRICT_PRODUCT, product, reason)
    commit_restrictions([product.id])


def commit_restrictions(product_ids: Sequence[UUID]) -> int:
    """Stop the sale of newly restricted products, and return the count of withdrawn offers."""
    offer_count = withdraw_product_offers(product_ids)
    # Checkouts are cancelled in a second transaction, which also sees those that held an offer's
    # row lock during the first.
    session.commit()
    cancel_restricted_checkouts()
    session.commit()
    return offer_count


def lock_product(product_id: UUID) -> Product:
    return get_one_or_404(with_row_lock(select(Product).filter_by(id=product_id)))


def lock_product_for_status(
    product_id: UUID, version: str, next_status: ProductReviewStatus
) -> Product:
    product = lock_product(product_id)
    if product.review_status is next_status:
        raise ApiError(ALREADY_DECIDED)
    verify_version(compute_product_version(product), version)
    return product


def record_product_decision(
    staff: Member,
    action: StaffAction,
    product: Product,
    reason: str | None = None,
    changes: dict[str, Any] | None = None,
) -> None:
    record_decision(
        staff,
        action,
        product.id,
        product.created_by,
        reason,
        subject_label=product.name,
        changes=changes,
    )


def compute_product_version(product: Product) -> str:
    return compute_version(
        product.name, product.category, product.form, product.vat_percent, product.review_status
    )
