from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from raftan.auth.access import get_current_member, require_staff
from raftan.pagination import Page, PageQuerySchema
from raftan.staff import products
from raftan.staff.product_schemas import (
    ProductApprovalSchema,
    ProductCorrectionSchema,
    ProductReviewPageSchema,
)
from raftan.staff.schemas import ReasonedDecisionSchema, StaffSearchSchema

blueprint = Blueprint("staff_products", __name__)


@blueprint.get("/staff/pending-products")
@require_staff
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ProductReviewPageSchema)
def list_pending_products(**query: Any) -> Page[products.ProductReview]:
    """List the member-created products that await review, oldest first."""
    return products.list_pending_products(**query)


@blueprint.get("/staff/products")
@require_staff
@blueprint.arguments(StaffSearchSchema, location="query", as_kwargs=True)
@blueprint.response(200, ProductReviewPageSchema)
def find_products(q: str) -> Page[products.ProductReview]:
    """Return the best matches of a name or GTIN, in any review status, as one page."""
    return products.find_products(q)


@blueprint.put("/staff/products/<uuid:product_id>")
@require_staff
@blueprint.arguments(ProductCorrectionSchema, as_kwargs=True)
@blueprint.response(204)
def correct_product(product_id: UUID, **correction: Any) -> None:
    """Correct a product. Its review status stays."""
    products.correct_product(get_current_member(), product_id, **correction)


@blueprint.post("/staff/products/<uuid:product_id>/approve")
@require_staff
@blueprint.arguments(ProductApprovalSchema, as_kwargs=True)
@blueprint.response(204)
def approve_product(product_id: UUID, version: str, reason: str | None) -> None:
    """Approve a pending or restricted product, and publish the offers that waited for it."""
    products.approve_product(get_current_member(), product_id, version, reason)


@blueprint.post("/staff/products/<uuid:product_id>/restrict")
@require_staff
@blueprint.arguments(ReasonedDecisionSchema, as_kwargs=True)
@blueprint.response(204)
def restrict_product(product_id: UUID, version: str, reason: str) -> None:
    """Forbid a product and withdraw its offers."""
    products.restrict_product(get_current_member(), product_id, version, reason)
