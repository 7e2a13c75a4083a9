from datetime import timedelta

from raftan.clock import get_current_date
from raftan.database import session
from raftan.offers.stock import lock_offers, reserve_stock


def build_tiers(*pairs):
    return [{"min_qty": min_qty, "unit_price_kurus": price} for min_qty, price in pairs]


def build_new_product(**fields):
    return {
        "gtin": "8699999000010",
        "name": "Dermalis Onarıcı Krem 50 ml",
        "category": "skin_care",
        "form": "tube",
        "vat_percent": 20,
        **fields,
    }


def get_date_in(day_count):
    return get_current_date() + timedelta(days=day_count)


def sell_units(offer, qty):
    reserve_stock(lock_offers([offer.id])[offer.id], qty)
    session.commit()
