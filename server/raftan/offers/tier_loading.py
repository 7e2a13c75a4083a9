"""Loads `Offer.tiers` at half the cost of `selectinload`, which builds its statement each time."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm.attributes import set_committed_value

from raftan.database import session
from raftan.models.offers import Offer, PriceTier

TIERS_QUERY = (
    select(PriceTier)
    .where(PriceTier.offer_id == any_(bindparam("offer_ids", type_=ARRAY(Uuid))))
    .order_by(PriceTier.min_qty)
    .execution_options(populate_existing=True)
)


def load_tiers(offers: Sequence[Offer]) -> None:
    if not offers:
        return
    tiers_by_offer_id = defaultdict(list)
    for tier in session.scalars(TIERS_QUERY, {"offer_ids": [offer.id for offer in offers]}):
        tiers_by_offer_id[tier.offer_id].append(tier)
    for offer in offers:
        set_committed_value(offer, "tiers", tiers_by_offer_id[offer.id])
