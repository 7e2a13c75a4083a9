"""Stores offers in bulk, which is several times faster than the session's flush."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import uuid4

from sqlalchemy import delete, update
from sqlalchemy.sql.schema import ScalarElementColumnDefault

from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.base import Base
from raftan.models.offers import Offer, PriceTier


def insert_offers(offers: Sequence[Offer]) -> None:
    """Store offers from `build_offer`, which stay out of the session. The caller commits."""
    now = get_current_time()
    for offer in offers:
        offer.id = uuid4()
        offer.product_id = offer.product.id
        offer.created_at = offer.updated_at = now
    copy_rows(Offer, map(vars, offers))
    insert_tiers(offers)


def overwrite_offers(offers: Sequence[Offer]) -> None:
    """Store revised copies of locked offers, which stay out of the session. The caller commits."""
    if not offers:
        return
    now = get_current_time()
    column_names = Offer.__table__.columns.keys()
    rows = [
        {name: vars(offer)[name] for name in column_names} | {"updated_at": now} for offer in offers
    ]
    session.execute(update(Offer), rows, execution_options={"synchronize_session": False})
    old_tiers = delete(PriceTier).where(PriceTier.offer_id.in_([offer.id for offer in offers]))
    session.execute(old_tiers, execution_options={"synchronize_session": False})
    insert_tiers(offers)


def insert_tiers(offers: Sequence[Offer]) -> None:
    copy_rows(
        PriceTier,
        (
            {**vars(tier), "id": uuid4(), "offer_id": offer.id}
            for offer in offers
            for tier in offer.tiers
        ),
    )


def copy_rows(model: type[Base], rows: Iterable[dict[str, Any]]) -> None:
    """A value that a row lacks is its column's constant default, or NULL."""
    connection = session.connection()
    dialect = connection.dialect
    columns = [
        (
            column.name,
            column.default.arg if isinstance(column.default, ScalarElementColumnDefault) else None,
            column.type.dialect_impl(dialect).bind_processor(dialect) or (lambda value: value),
        )
        for column in model.__table__.columns
    ]
    statement = (
        f"COPY {model.__tablename__} ({', '.join(name for name, _, _ in columns)}) FROM STDIN"
    )
    with connection.connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row([convert(row.get(name, default)) for name, default, convert in columns])
