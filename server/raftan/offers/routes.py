from uuid import UUID

from flask_smorest import Blueprint

from raftan.auth.access import get_current_pharmacy, require_approved
from raftan.models.offers import Offer
from raftan.models.ratings import Rating
from raftan.offers import details, search, sellers
from raftan.offers.schemas import (
    ComparedOfferPageSchema,
    OfferComparisonQuerySchema,
    OfferDetailSchema,
    OfferSearchPageSchema,
    OfferSearchQuerySchema,
    OfferSummaryPageSchema,
    SellerProfileSchema,
    SellerRatingPageSchema,
)
from raftan.offers.summaries import OfferSummary
from raftan.pagination import Page, PageQuerySchema

blueprint = Blueprint("offers", __name__)


@blueprint.get("/offers")
@require_approved
@blueprint.arguments(OfferSearchQuerySchema(), location="query")
@blueprint.response(200, OfferSearchPageSchema)
def search_offers(offer_search: search.OfferSearch) -> search.OfferSearchPage:
    """Search the offers on the market."""
    return search.search_offers(offer_search)


@blueprint.get("/offers/<uuid:offer_id>")
@require_approved
@blueprint.response(200, OfferDetailSchema)
def get_offer(offer_id: UUID) -> details.OfferDetail:
    """Return an offer with its tiers and its seller."""
    return details.get_offer_detail(offer_id, get_current_pharmacy())


@blueprint.get("/products/<uuid:product_id>/offers")
@require_approved
@blueprint.arguments(OfferComparisonQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ComparedOfferPageSchema)
def compare_offers(product_id: UUID, qty: int, cursor: str | None, limit: int) -> Page[Offer]:
    """List a product's offers, the cheapest at a quantity first."""
    return details.compare_offers(product_id, qty, cursor, limit)


@blueprint.get("/sellers/<uuid:pharmacy_id>")
@require_approved
@blueprint.response(200, SellerProfileSchema)
def get_seller(pharmacy_id: UUID) -> sellers.SellerProfile:
    """Return a seller's public profile."""
    return sellers.get_seller_profile(pharmacy_id)


@blueprint.get("/sellers/<uuid:pharmacy_id>/offers")
@require_approved
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, OfferSummaryPageSchema)
def list_seller_offers(pharmacy_id: UUID, cursor: str | None, limit: int) -> Page[OfferSummary]:
    """List a seller's offers on the market, the newest first."""
    return sellers.list_seller_offers(pharmacy_id, cursor, limit)


@blueprint.get("/sellers/<uuid:pharmacy_id>/ratings")
@require_approved
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, SellerRatingPageSchema)
def list_seller_ratings(pharmacy_id: UUID, cursor: str | None, limit: int) -> Page[Rating]:
    """List the ratings of a seller's orders, the newest order first."""
    return sellers.list_seller_ratings(pharmacy_id, cursor, limit)
