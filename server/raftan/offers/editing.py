"""Creates, edits and deletes a seller's offers. Locks are taken as member, products, offers."""

from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from raftan.catalog.products import NewProduct, create_missing_products, share_lock_products
from raftan.database import session, with_row_lock
from raftan.errors import FORBIDDEN, NOT_FOUND, ApiError
from raftan.models.catalog import Product
from raftan.models.members import Member, MemberStatus, Pharmacy
from raftan.models.offers import Offer, OfferStatus
from raftan.offers import listing
from raftan.offers.insertion import insert_offers
from raftan.offers.listing_errors import DUPLICATE_LISTING, STALE_QTY
from raftan.offers.listing_terms import ListingTerms
from raftan.offers.visibility import load_market_conditions, lock_offers_and_products, set_status
from raftan.realtime import get_member_room, publish_change


def is_listed_by(seller: Pharmacy) -> ColumnElement[bool]:
    return and_(Offer.seller_pharmacy_id == seller.id, Offer.status != OfferStatus.DELETED)


def lock_seller(seller: Pharmacy) -> None:
    """Serialize the seller's listing changes with each other and with staff decisions."""
    member = session.scalars(with_row_lock(select(Member).filter_by(id=seller.member_id))).one()
    if member.status is not MemberStatus.APPROVED:
        raise ApiError(FORBIDDEN)
    # New offers copy the city, which staff may have changed since `seller` was loaded.
    session.refresh(seller, ["city"])


def commit_listing_changes(seller: Pharmacy) -> None:
    publish_change(get_member_room(seller.member_id), "listings")
    session.commit()


def lock_own_offer(seller: Pharmacy, offer_id: UUID) -> Offer:
    lock_seller(seller)
    offers = lock_offers_and_products(and_(is_listed_by(seller), Offer.id == offer_id))
    if not offers:
        raise ApiError(NOT_FOUND)
    return offers[0]


def create_offer(
    seller: Pharmacy,
    status: OfferStatus,
    product_id: UUID | None = None,
    new_product: NewProduct | None = None,
    **term_fields: Any,
) -> Offer:
    lock_seller(seller)
    if new_product:
        create_missing_products(seller.member, [new_product])
    products = share_lock_products(
        Product.gtin == new_product.gtin if new_product else Product.id == product_id
    )
    if not products:
        raise ApiError(NOT_FOUND, field="product")

    offer = listing.build_offer(
        seller,
        products[0],
        ListingTerms(**term_fields),
        load_market_conditions(),
        should_publish=status is OfferStatus.ACTIVE,
    )
    refuse_duplicate(seller, offer.product, offer.batch)
    insert_offers([offer])
    commit_listing_changes(seller)
    return offer


def update_offer(
    seller: Pharmacy,
    offer_id: UUID,
    status: OfferStatus | None = None,
    expected_qty_available: int | None = None,
    **term_changes: Any,
) -> Offer:
    offer = lock_own_offer(seller, offer_id)
    if term_changes.get("qty_available") == expected_qty_available:
        # The seller left the quantity alone, so sales since the editor opened stand.
        term_changes.pop("qty_available", None)
    elif expected_qty_available != offer.qty_available:
        raise ApiError(
            STALE_QTY,
            field="qty_available",
            details={"qty_available": offer.qty_available},
            qty_available=offer.qty_available,
        )

    terms = replace(listing.get_terms(offer), **term_changes)
    if listing.normalize_batch(terms.batch) != listing.normalize_batch(offer.batch):
        refuse_duplicate(seller, offer.product, terms.batch)
    listing.revise_offer(
        offer, terms, load_market_conditions(), should_publish=status is OfferStatus.ACTIVE
    )
    if status is OfferStatus.PAUSED:
        listing.pause_by_seller(offer)
    commit_listing_changes(seller)
    return offer


def delete_offer(seller: Pharmacy, offer_id: UUID) -> None:
    set_status(lock_own_offer(seller, offer_id), OfferStatus.DELETED)
    commit_listing_changes(seller)


def refuse_duplicate(seller: Pharmacy, product: Product, batch: str) -> None:
    """A seller has one offer per product and batch. Drafts without a batch are exempt."""
    rows = session.execute(
        select(Offer.id, Offer.batch).where(is_listed_by(seller), Offer.product_id == product.id)
    )
    for offer_id, listed_batch in rows.all():
        if batch and listing.normalize_batch(listed_batch) == listing.normalize_batch(batch):
            raise ApiError(DUPLICATE_LISTING, field="batch", details={"offer_id": offer_id})
