"""Registers approved pharmacies as sellers at the payment provider."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from raftan.app_context import get_gateways
from raftan.database import session
from raftan.gateways.payment import Seller
from raftan.models.members import Member, MemberStatus, Pharmacy
from raftan.models.transfers import SellerRegistration


def describe_seller(pharmacy: Pharmacy) -> Seller:
    return Seller(pharmacy.id, pharmacy.name, pharmacy.tax_no, pharmacy.iban)


def list_unregistered_seller_ids() -> Sequence[UUID]:
    return session.scalars(
        select(Pharmacy.id)
        .join(Pharmacy.member)
        .where(
            Member.status == MemberStatus.APPROVED,
            Member.deleted_at.is_(None),
            ~exists().where(SellerRegistration.pharmacy_id == Pharmacy.id),
        )
    ).all()


def register_seller(pharmacy_id: UUID) -> None:
    """Create the provider's account, which it needs before it takes a payment for the pharmacy.

    The caller commits.
    """
    get_gateways().payment.register_seller(describe_seller(session.get_one(Pharmacy, pharmacy_id)))
    session.execute(
        insert(SellerRegistration).values(pharmacy_id=pharmacy_id).on_conflict_do_nothing()
    )
