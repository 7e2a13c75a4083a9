"""The catalog: each row of products.csv, from two fictional brands."""

import csv
from datetime import timedelta
from pathlib import Path

from dev.factories import OfferFactory, ProductFactory, create_gtin
from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.catalog import Product, ProductCategory, ProductForm, ProductReviewStatus
from raftan.models.members import Pharmacy

FIRST_SERIAL_NUMBER = 9_000_001
FIRST_RESTRICTED_SERIAL_NUMBER = 9_000_901
PENDING_SERIAL_NUMBER = 9_000_999

BRANDS = {
    ProductCategory.SUPPLEMENTS: ("Vitanova", "Zindelya"),
    ProductCategory.SKIN_CARE: ("Dermalis", "Tenora"),
    ProductCategory.HAIR_CARE: ("Saçella", "Perçemin"),
    ProductCategory.MOTHER_AND_BABY: ("Minikko", "Ninnibu"),
    ProductCategory.ORAL_CARE: ("Dentiva", "İncimine"),
    ProductCategory.PERSONAL_CARE: ("Ferahya", "Duruten"),
    ProductCategory.MEDICAL_SUPPLIES: ("Medivera", "Sargıtek"),
}
# The list price of a category's first and second brand, as a percentage of the row's.
BRAND_PRICE_PERCENTS = (100, 85)
RESTRICTED_NAMES = [
    "Örnekol 500 mg 20 Tablet",
    "Denemisin 1000 mg 14 Film Tablet",
    "Kurgusal Öksürük Şurubu 150 ml",
]


def create_products() -> dict[Product, int]:
    """Return the approved products, each with its usual list price in kuruş."""
    list_prices: dict[Product, int] = {}
    with (Path(__file__).parent / "products.csv").open(encoding="utf-8") as file:
        for row in csv.DictReader(file):
            category = ProductCategory(row["category"])
            for brand, price_percent in zip(BRANDS[category], BRAND_PRICE_PERCENTS, strict=True):
                product = ProductFactory.build(
                    gtin=create_gtin(FIRST_SERIAL_NUMBER + len(list_prices)),
                    name=f"{brand} {row['name']}",
                    form=ProductForm(row["form"]),
                    category=category,
                    vat_percent=int(row["vat_percent"]),
                    created_at=get_current_time() - timedelta(days=365),
                )
                list_prices[product] = int(row["list_price_lira"]) * price_percent // 100 * 100
    session.add_all(list_prices)
    return list_prices


def create_unapproved_products(creator: Pharmacy) -> None:
    """Add the restricted products, and a product of `creator` that waits for review."""
    for serial_number, name in enumerate(RESTRICTED_NAMES, start=FIRST_RESTRICTED_SERIAL_NUMBER):
        ProductFactory(
            gtin=create_gtin(serial_number),
            name=name,
            form=ProductForm.BOX,
            review_status=ProductReviewStatus.RESTRICTED,
        )
    added_at = get_current_time() - timedelta(hours=7)
    OfferFactory(
        seller=creator,
        product__gtin=create_gtin(PENDING_SERIAL_NUMBER),
        product__name="Tenora Aloe Vera Jeli 150 ml",
        product__form=ProductForm.TUBE,
        product__category=ProductCategory.SKIN_CARE,
        product__review_status=ProductReviewStatus.PENDING,
        product__created_by=creator.member_id,
        product__created_at=added_at,
        batch="A2207",
        qty_available=30,
        list_unit_price_kurus=18_000,
        tiers=[(1, 15_300), (6, 13_500)],
        created_at=added_at,
    )
