"""A short shopping list."""

from sqlalchemy import select

from raftan.database import session
from raftan.models.catalog import Product
from raftan.models.members import Pharmacy
from raftan.purchase_plans.shopping_list import add_lines

QUANTITIES_BY_NAME = {
    "Vitanova D3 K2 Damla 20 ml": 48,
    "Dermalis Güneş Kremi SPF 50+ 50 ml": 2,
    "Minikko Bebek Şampuanı 400 ml": 4,
    "Dentiva Hassas Dişler İçin Macun 75 ml": 6,
    "Medivera Dijital Ateş Ölçer": 2,
    "Saçella Keratin Saç Maskesi 250 ml": 2,
    "Vitanova Omega 3 60 Kapsül": 3,
    "Tenora Aloe Vera Jeli 150 ml": 4,
}


def create_shopping_list(buyer: Pharmacy) -> None:
    products = session.scalars(select(Product).where(Product.name.in_(QUANTITIES_BY_NAME)))
    product_ids = {product.name: product.id for product in products}
    add_lines(
        buyer,
        [{"product_id": product_ids[name], "qty": qty} for name, qty in QUANTITIES_BY_NAME.items()],
    )
