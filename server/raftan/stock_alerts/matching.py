"""Records which offers match which alerts. The caller commits."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, and_, delete, exists, literal, or_, select
from sqlalchemy.dialects.postgresql import Insert, insert

from raftan.clock import get_current_time
from raftan.database import session, with_row_lock
from raftan.models.members import Member, MemberStatus, Pharmacy
from raftan.models.offers import Offer, OfferStatus
from raftan.models.stock_alerts import MatchStatus, StockAlert, StockAlertMatch, StockAlertScan
from raftan.offers.summaries import IS_ACTIVE

# `Offer.updated_at` is set before its transaction commits, and by another host's clock.
SCAN_OVERLAP = timedelta(minutes=10)
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)

IS_PURCHASABLE = and_(
    Offer.product_id == StockAlert.product_id,
    IS_ACTIVE,
    Offer.seller_pharmacy_id != StockAlert.pharmacy_id,
)
IS_WITHIN_PRICE = or_(
    StockAlert.max_unit_price_kurus.is_(None),
    Offer.best_unit_price_kurus <= StockAlert.max_unit_price_kurus,
)
IS_MATCH = and_(IS_PURCHASABLE, IS_WITHIN_PRICE)
IS_FOLLOWER_APPROVED = exists().where(
    Pharmacy.id == StockAlert.pharmacy_id,
    Member.id == Pharmacy.member_id,
    Member.status == MemberStatus.APPROVED,
)


def build_match_insert(status: MatchStatus, *conditions: ColumnElement[bool]) -> Insert:
    status_value = literal(status, StockAlertMatch.status.type)
    matches = (
        select(StockAlert.id, Offer.id, Offer.best_unit_price_kurus, status_value)
        .join_from(StockAlert, Offer, IS_MATCH)
        .where(*conditions)
        # One insertion order prevents deadlocks; FOR KEY SHARE skips an alert being deleted.
        .order_by(StockAlert.id, Offer.id)
        .with_for_update(of=StockAlert, read=True, key_share=True)
    )
    return insert(StockAlertMatch).from_select(
        ["alert_id", "offer_id", "unit_price_kurus", "status"], matches
    )


def record_preexisting_matches(alert_condition: ColumnElement[bool]) -> None:
    """Exclude the offers that match now from notification, until they drop in price or return."""
    statement = build_match_insert(MatchStatus.PREEXISTING, alert_condition)
    session.execute(statement.on_conflict_do_nothing())


def scan_changed_offers() -> None:
    """Make a pending match of each offer that began to match since the previous scan."""
    is_changed = Offer.updated_at >= advance_watermark() - SCAN_OVERLAP
    delete_lapsed_matches(is_changed)
    is_recorded = exists().where(
        StockAlertMatch.alert_id == StockAlert.id,
        StockAlertMatch.offer_id == Offer.id,
        or_(
            StockAlertMatch.status != MatchStatus.PREEXISTING,
            StockAlertMatch.unit_price_kurus <= Offer.best_unit_price_kurus,
        ),
    )
    statement = build_match_insert(
        MatchStatus.PENDING, is_changed, IS_FOLLOWER_APPROVED, ~is_recorded
    )
    new_price = statement.excluded.unit_price_kurus
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["alert_id", "offer_id"],
            set_={"status": MatchStatus.PENDING, "unit_price_kurus": new_price},
            where=StockAlertMatch.unit_price_kurus > new_price,
        )
    )


def advance_watermark() -> datetime:
    """Lock the watermark, set it to the current time and return its previous value."""
    session.execute(
        insert(StockAlertScan).values(id=1, started_at=UNIX_EPOCH).on_conflict_do_nothing()
    )
    scan = session.scalars(with_row_lock(select(StockAlertScan))).one()
    previous_start, scan.started_at = scan.started_at, get_current_time()
    return previous_start


def delete_lapsed_matches(offer_condition: ColumnElement[bool]) -> None:
    """Delete unnotified matches that no longer hold, so that the offer counts when it returns."""
    is_lapsed = and_(StockAlertMatch.status != MatchStatus.NOTIFIED, ~IS_MATCH)
    session.execute(
        delete(StockAlertMatch).where(
            StockAlertMatch.alert_id == StockAlert.id,
            StockAlertMatch.offer_id == Offer.id,
            offer_condition,
            or_(is_lapsed, Offer.status == OfferStatus.DELETED),
        ),
        execution_options={"synchronize_session": False},
    )
