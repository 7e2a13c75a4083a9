"""Which orders the seed creates. Pharmacies are named by their login."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import cycle

from raftan.models.orders import OrderStatus

RATINGS = [
    (5, "Aynı gün kargoya verildi, paketleme çok özenliydi."),
    (5, "Miadı ve partisi ilandaki gibi. Teşekkürler."),
    (4, "Ürünler sağlam geldi, kargo bir gün gecikti."),
    (5, None),
    (5, "Eksiksiz geldi, faturası da kolinin içindeydi."),
    (4, "Fiyat çok iyi. Koli biraz daha sağlam olabilirdi."),
    (5, "Meslektaşıma teşekkürler, yine alırım."),
]
# (buyer, days since the confirmation) of the seller login's completed sales
SALES_HISTORY = [
    ("baskent", 152),
    ("buyer", 121),
    ("dicle", 109),
    ("uludag", 88),
    ("buyer", 62),
    ("meram", 51),
    ("erciyes", 33),
    ("falez", 24),
    ("iskele", 17),
    ("begonvil", 6),
]
# (seller, days since the confirmation) of the buyer login's completed purchases
PURCHASE_HISTORY = [
    ("baskent", 96),
    ("falez", 70),
    ("taskopru", 58),
    ("meram", 45),
    ("erciyes", 38),
    ("iskele", 29),
    ("dicle", 21),
    ("begonvil", 12),
]


@dataclass(frozen=True)
class Trade:
    buyer: str
    seller: str
    status: OrderStatus
    # The time since the order entered `status`.
    age: timedelta
    line_count: int = 1
    # (score, comment)
    rating: tuple[int, str | None] | None = None
    # The units that the buyer disputes. In a confirmed order, the seller accepted the claim.
    damaged_qty: int = 0
    seller_answer: str | None = None
    has_failed_payout: bool = False


RECENT_TRADES = [
    Trade("buyer", "seller", OrderStatus.PAID, timedelta(minutes=50), line_count=3),
    Trade("buyer", "seller", OrderStatus.SHIPPED, timedelta(hours=19)),
    Trade("buyer", "seller", OrderStatus.DELIVERED, timedelta(hours=3), line_count=2),
    Trade("buyer", "seller", OrderStatus.CONFIRMED, timedelta(minutes=25), line_count=2),
    Trade("buyer", "seller", OrderStatus.CONFIRMED, timedelta(days=8), damaged_qty=1),
    Trade("buyer", "seller", OrderStatus.DISPUTED, timedelta(hours=6), line_count=2, damaged_qty=2),
    Trade("buyer", "seller", OrderStatus.REFUNDED, timedelta(days=14)),
    Trade("buyer", "seller", OrderStatus.CANCELLED, timedelta(days=5)),
    # An open checkout blocks the next one, so it is not the buyer login's.
    Trade("seller", "buyer", OrderStatus.AWAITING_PAYMENT, timedelta(minutes=1)),
    Trade("seller", "buyer", OrderStatus.CONFIRMED, timedelta(days=7), rating=RATINGS[0]),
    Trade("suspended", "baskent", OrderStatus.CONFIRMED, timedelta(days=40), rating=RATINGS[1]),
    Trade(
        "meram",
        "baskent",
        OrderStatus.DISPUTED,
        timedelta(hours=30),
        damaged_qty=2,
        seller_answer="Kutular sağlam çıktı. Hasar kargoda olmuş; tutanak tutuldu mu?",
    ),
    Trade(
        "dicle",
        "uludag",
        OrderStatus.CONFIRMED,
        timedelta(days=11),
        rating=RATINGS[4],
        has_failed_payout=True,
    ),
]


def list_trades() -> list[Trade]:
    history = [
        *((buyer, "seller", day_count) for buyer, day_count in SALES_HISTORY),
        *(("buyer", seller, day_count) for seller, day_count in PURCHASE_HISTORY),
    ]
    completed_trades = [
        Trade(buyer, seller, OrderStatus.CONFIRMED, timedelta(days=day_count), 2, rating)
        for (buyer, seller, day_count), rating in zip(history, cycle(RATINGS))
    ]
    return completed_trades + RECENT_TRADES
