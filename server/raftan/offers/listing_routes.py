from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from raftan.auth.access import get_current_pharmacy, require_approved
from raftan.models.offers import Offer
from raftan.offers import bulk_actions, editing, seller_listings
from raftan.offers import listing_schemas as schemas

blueprint = Blueprint("listings", __name__)


@blueprint.post("/offers")
@require_approved
@blueprint.arguments(schemas.OfferCreationSchema, as_kwargs=True)
@blueprint.response(201, schemas.ListingSchema)
def create_offer(**fields: Any) -> Offer:
    """Publish an offer, or save it as a draft."""
    return editing.create_offer(get_current_pharmacy(), **fields)


@blueprint.patch("/offers/<uuid:offer_id>")
@require_approved
@blueprint.arguments(schemas.OfferChangesSchema, as_kwargs=True)
@blueprint.response(200, schemas.ListingSchema)
def update_offer(offer_id: UUID, **changes: Any) -> Offer:
    """Edit, publish or pause one of the member's offers."""
    return editing.update_offer(get_current_pharmacy(), offer_id, **changes)


@blueprint.delete("/offers/<uuid:offer_id>")
@require_approved
@blueprint.response(204)
def delete_offer(offer_id: UUID) -> None:
    """Delete one of the member's offers. Its orders continue."""
    editing.delete_offer(get_current_pharmacy(), offer_id)


@blueprint.get("/listings")
@require_approved
@blueprint.arguments(schemas.ListingQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ListingPageSchema)
def list_listings(**query: Any) -> seller_listings.ListingPage:
    """Return the member's offers, newest first, with the count of matches in each status."""
    return seller_listings.list_listings(get_current_pharmacy(), **query)


@blueprint.get("/listings/ids")
@require_approved
@blueprint.arguments(schemas.ListingFilterSchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ListingIdsSchema)
def list_listing_ids(**query: Any) -> dict[str, Sequence[UUID]]:
    """Return the ids of the matching offers: the newest 50,000 at most."""
    return {"offer_ids": seller_listings.list_listing_ids(get_current_pharmacy(), **query)}


@blueprint.get("/listings/<uuid:offer_id>")
@require_approved
@blueprint.response(200, schemas.ListingSchema)
def get_listing(offer_id: UUID) -> Offer:
    """Return one of the member's offers, as the editor needs it."""
    return seller_listings.get_listing(get_current_pharmacy(), offer_id)


@blueprint.post("/listings/status-changes")
@require_approved
@blueprint.arguments(schemas.BulkStatusChangeSchema, as_kwargs=True)
@blueprint.response(200, schemas.BulkResultSchema)
def change_statuses(**fields: Any) -> bulk_actions.BulkResult:
    """Pause, resume or delete several offers."""
    return bulk_actions.change_statuses(get_current_pharmacy(), **fields)


@blueprint.post("/listings/price-changes")
@require_approved
@blueprint.arguments(schemas.BulkPriceChangeSchema, as_kwargs=True)
@blueprint.response(200, schemas.BulkResultSchema)
def change_prices(**fields: Any) -> bulk_actions.BulkResult:
    """Change the prices of several offers by a percentage."""
    return bulk_actions.change_prices(get_current_pharmacy(), **fields)


@blueprint.get("/products/<uuid:product_id>/competition")
@require_approved
@blueprint.response(200, schemas.CompetitionSchema)
def get_competition(product_id: UUID) -> dict[str, Offer | None]:
    """Return the lowest unit price at which another pharmacy offers the product."""
    seller = get_current_pharmacy()
    return {"lowest_price": seller_listings.find_lowest_competing_offer(seller, product_id)}
