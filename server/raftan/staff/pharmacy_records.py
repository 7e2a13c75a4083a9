"""A pharmacy as a reviewer sees it: its data, licence document and flags."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.orm import aliased
from stdnum.tr import vkn

from raftan.database import session
from raftan.models.members import Member, Pharmacy
from raftan.models.uploads import Upload

OtherPharmacy = aliased(Pharmacy)


@dataclass(frozen=True)
class ReviewFlags:
    is_tax_no_valid: bool
    is_license_in_use: bool
    duplicate_license_count: int
    duplicate_tax_no_count: int
    duplicate_iban_count: int


@dataclass(frozen=True)
class PharmacyRecord:
    pharmacy: Pharmacy
    license_document: Upload | None
    flags: ReviewFlags


def count_other_pharmacies(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    """Return a subquery that counts OtherPharmacy rows, correlated to the enclosing Pharmacy."""
    return (
        select(func.count())
        .select_from(OtherPharmacy)
        .join(OtherPharmacy.member)
        .where(OtherPharmacy.id != Pharmacy.id, Member.deleted_at.is_(None), *conditions)
        .correlate_except(OtherPharmacy, Member)
        .scalar_subquery()
    )


def load_pharmacy_records(pharmacies: Sequence[Pharmacy]) -> list[PharmacyRecord]:
    """Return a record per pharmacy, in the same order, with one query."""
    has_same_license = OtherPharmacy.license_no == Pharmacy.license_no
    statement = (
        select(
            Pharmacy.id,
            Upload,
            count_other_pharmacies(has_same_license, OtherPharmacy.verified_at.is_not(None)) > 0,
            count_other_pharmacies(has_same_license),
            count_other_pharmacies(OtherPharmacy.tax_no == Pharmacy.tax_no),
            count_other_pharmacies(OtherPharmacy.iban == Pharmacy.iban),
        )
        .outerjoin(Upload, Upload.path == Pharmacy.license_doc_path)
        .where(Pharmacy.id.in_([pharmacy.id for pharmacy in pharmacies]))
    )
    rows_by_id = {row.id: row for row in session.execute(statement)}
    records = []
    for pharmacy in pharmacies:
        _, license_document, is_license_in_use, *duplicate_counts = rows_by_id[pharmacy.id]
        flags = ReviewFlags(vkn.is_valid(pharmacy.tax_no), is_license_in_use, *duplicate_counts)
        records.append(PharmacyRecord(pharmacy, license_document, flags))
    return records
