from flask_smorest import Blueprint

from raftan.auth.access import require_approved
from raftan.catalog.schemas import CatalogProductListSchema, ProductSearchQuerySchema
from raftan.catalog.search import search_products
from raftan.models.catalog import Product
from raftan.pagination import DEFAULT_PAGE_SIZE

blueprint = Blueprint("catalog", __name__)


@blueprint.get("/products")
@require_approved
@blueprint.arguments(ProductSearchQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CatalogProductListSchema)
def list_products(q: str) -> dict[str, list[Product]]:
    """Return the catalog products that best match a name or a GTIN."""
    return {"items": search_products(q, DEFAULT_PAGE_SIZE)}
