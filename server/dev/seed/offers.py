"""Competing offers with varied tiers, expiry dates, ages and statuses."""

from datetime import timedelta
from random import Random

from raftan.clock import get_current_date, get_current_time
from raftan.database import session
from raftan.models.catalog import Product
from raftan.models.members import MemberStatus, Pharmacy
from raftan.models.offers import Offer, OfferStatus, PauseReason, PriceTier
from raftan.offers.pricing import update_best_price

OFFER_COUNT = 400
PRICE_STEP_KURUS = 50
STOCK_QUANTITIES = [6, 12, 18, 24, 30, 36, 48, 60, 80, 120, 200]
TIER_MIN_QUANTITIES = [(1,), (1, 5), (1, 6, 12), (3, 10), (1, 5, 20), (2, 6, 24), (1, 3, 6, 12, 24)]
SHELF_LIFE_DAYS = [(35, 90), (90, 240), (240, 540), (240, 540), (540, 900)]

# (seller's login, product name, stock, list price, tiers), newest first
FEATURED_OFFERS = [
    ("seller", "Vitanova D3 K2 Damla 20 ml", 120, 10_000, [(10, 8500), (50, 7500)]),
    ("baskent", "Dermalis Güneş Kremi SPF 50+ 50 ml", 36, 52_000, [(1, 39_000), (3, 31_200)]),
    ("uludag", "Minikko Bebek Şampuanı 400 ml", 48, 19_800, [(1, 16_830), (6, 14_850)]),
    ("falez", "Dentiva Hassas Dişler İçin Macun 75 ml", 80, 13_500, [(2, 10_800), (12, 9450)]),
    ("erciyes", "Medivera Dijital Ateş Ölçer", 24, 24_500, [(1, 19_600), (5, 17_150)]),
    ("iskele", "Saçella Keratin Saç Maskesi 250 ml", 18, 39_500, [(1, 29_600), (6, 25_700)]),
]
# The statuses that the offers take in turn. The length is coprime with the number of sellers.
STATUS_CYCLE = [
    *[(OfferStatus.ACTIVE, None)] * 25,
    (OfferStatus.PAUSED, PauseReason.SELLER),
    (OfferStatus.PAUSED, PauseReason.EXPIRY),
    (OfferStatus.DRAFT, None),
    (OfferStatus.SOLD_OUT, None),
]


def build_offer(
    random: Random,
    seller: Pharmacy,
    product: Product,
    qty: int,
    list_price_kurus: int,
    tiers: list[tuple[int, int]],
    shelf_life_days: int,
    age: timedelta,
) -> Offer:
    listed_at = get_current_time() - age
    return Offer(
        seller=seller,
        product=product,
        batch=f"{random.choice('ABCKLT')}{random.randrange(1000, 10_000)}",
        expiry_date=get_current_date() + timedelta(days=shelf_life_days),
        qty_available=qty,
        list_unit_price_kurus=list_price_kurus,
        tiers=[PriceTier(min_qty=min_qty, unit_price_kurus=price) for min_qty, price in tiers],
        status=OfferStatus.ACTIVE,
        seller_city=seller.city,
        category=product.category,
        created_at=listed_at,
        updated_at=listed_at,
    )


def build_random_offer(
    random: Random, seller: Pharmacy, product: Product, list_price_kurus: int
) -> Offer:
    shelf_life_days = random.randrange(*random.choice(SHELF_LIFE_DAYS))
    # Stock that expires sooner is discounted more.
    discount_percent = random.randint(5, 18) + max(0, 300 - shelf_life_days) // 12
    tiers = []
    for min_qty in random.choice(TIER_MIN_QUANTITIES):
        price_kurus = list_price_kurus * (100 - discount_percent) // 100
        tiers.append((min_qty, price_kurus - price_kurus % PRICE_STEP_KURUS))
        discount_percent += random.randint(3, 7)
    qty = random.choice(STOCK_QUANTITIES)
    age = timedelta(hours=2 + 1400 * random.random() ** 2)
    return build_offer(random, seller, product, qty, list_price_kurus, tiers, shelf_life_days, age)


def apply_status(offer: Offer, status: OfferStatus, pause_reason: PauseReason | None) -> None:
    if offer.seller.member.status is MemberStatus.SUSPENDED and status is OfferStatus.ACTIVE:
        status, pause_reason = OfferStatus.PAUSED, PauseReason.SUSPENSION
    offer.status, offer.pause_reason = status, pause_reason
    if status is OfferStatus.SOLD_OUT:
        offer.qty_available = 0
    if pause_reason is PauseReason.EXPIRY:
        offer.expiry_date = get_current_date() + timedelta(days=21)


def create_offers(
    random: Random, pharmacies: dict[str, Pharmacy], list_prices: dict[Product, int]
) -> list[Offer]:
    products_by_name = {product.name: product for product in list_prices}
    offers = [
        build_offer(
            random,
            pharmacies[login],
            products_by_name[name],
            *terms,
            shelf_life_days=445 - 60 * index,
            age=timedelta(minutes=12 + 17 * index),
        )
        for index, (login, name, *terms) in enumerate(FEATURED_OFFERS)
    ]

    # Every product has an offer, and the featured ones have the most competitors.
    products = [*list_prices, *[offer.product for offer in offers] * 3]
    products += random.choices(list(list_prices), k=OFFER_COUNT - len(offers) - len(products))
    sellers = [*pharmacies.values(), pharmacies["seller"]]
    for index, product in enumerate(products):
        offer = build_random_offer(
            random, sellers[index % len(sellers)], product, list_prices[product]
        )
        apply_status(offer, *STATUS_CYCLE[index % len(STATUS_CYCLE)])
        offers.append(offer)

    for offer in offers:
        update_best_price(offer)
    session.add_all(offers)
    return offers
