"""The condition behind every search for a member."""

import re

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Uuid,
    and_,
    any_,
    func,
    literal,
    or_,
    select,
    true,
    union_all,
)

from raftan.auth.schemas import normalize_email
from raftan.catalog.search import split_words
from raftan.database import session, use_write_engine
from raftan.models.members import Member, Pharmacy

NATIONAL_PHONE_LENGTH = 10
# From this many matches on, filtering the rows in page order fills a page sooner than sorting them.
BROAD_MATCH_COUNT = 300
# The planner underestimates the matches of a substring, and would read and sort all of them.
READ_IN_INDEX_ORDER = select(func.set_config("enable_sort", "off", true()))


def match_member(text: str) -> ColumnElement[bool]:
    """Match part of the pharmacy's name or the e-mail, or a whole licence, tax, phone or IBAN.

    The statement that takes the condition must join Member and Pharmacy, and have an index in its
    sort order. A broad match commits, then disables sorting until the next commit, so the caller
    must have no uncommitted change.
    """
    if not text:
        return true()
    has_pharmacy_match = match_pharmacy(text)
    has_email_match = Member.email.contains(normalize_email(text), autoescape=True)
    # No index serves an OR across two tables, so each table is searched by itself.
    matches = union_all(
        select(Pharmacy.member_id).where(has_pharmacy_match),
        select(Member.id).where(has_email_match),
    )
    member_ids = session.scalars(matches.limit(BROAD_MATCH_COUNT)).all()
    if len(member_ids) == BROAD_MATCH_COUNT:
        # The setting lasts for one transaction, and the read engine opens none.
        use_write_engine()
        session.execute(READ_IN_INDEX_ORDER)
        return has_pharmacy_match | has_email_match
    return Member.id == any_(literal(member_ids, ARRAY(Uuid)))


def match_pharmacy(text: str) -> ColumnElement[bool]:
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
    return or_(*conditions)
