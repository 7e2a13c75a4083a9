"""The condition behind every search for a member."""

import re

from sqlalchemy import ColumnElement, and_, or_, select, true

from raftan.auth.schemas import normalize_email
from raftan.catalog.search import split_words
from raftan.models.members import Member, Pharmacy

NATIONAL_PHONE_LENGTH = 10


def match_member(text: str) -> ColumnElement[bool]:
    """Match part of the pharmacy's name or the e-mail, or a whole licence, tax, phone or IBAN."""
    if not text:
        return true()
    identifier = re.sub(r"[\s()+-]", "", text).upper()
    conditions = [
        Pharmacy.license_no == identifier,
        Pharmacy.tax_no == identifier,
        Pharmacy.iban == identifier,
    ]
    if identifier.isdigit():
        conditions.append(Pharmacy.phone == f"+90{identifier[-NATIONAL_PHONE_LENGTH:]}")
    if words := split_words(text):
        conditions.append(and_(*(Pharmacy.search_name.contains(word) for word in words)))

    # PostgreSQL hashes the subquery once, then reads members in page order until the page is full.
    member_ids = select(Pharmacy.member_id).where(or_(*conditions)).correlate(None)
    return Member.id.in_(member_ids) | Member.email.contains(normalize_email(text), autoescape=True)
