"""Factories for tests, the seed and the dev controls. Each call commits."""

from datetime import timedelta
from typing import Any

import factory
from factory.alchemy import SQLAlchemyModelFactory
from stdnum import ean, iban

from raftan.clock import get_current_date, get_current_time
from raftan.database import session
from raftan.models.catalog import Product, ProductCategory, ProductForm, ProductReviewStatus
from raftan.models.members import Member, MemberRole, MemberStatus, Pharmacy
from raftan.models.offers import Offer, OfferStatus, PriceTier
from raftan.offers.pricing import update_best_price


def create_gtin(serial_number: int) -> str:
    digits = f"086899{serial_number:07d}"
    return digits + ean.calc_check_digit(digits)


def create_iban(account_number: int) -> str:
    account = f"999990{account_number:016d}"
    return f"TR{iban.calc_check_digits(f'TR00{account}')}{account}"


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = session
        sqlalchemy_session_persistence = "commit"


class MemberFactory(BaseFactory):
    """A member who has signed in and not yet applied."""

    class Meta:
        model = Member

    email = factory.Sequence(lambda index: f"member{index}@raftan.example")
    status = MemberStatus.PENDING


class StaffFactory(MemberFactory):
    role = MemberRole.STAFF
    status = MemberStatus.APPROVED


class PharmacyFactory(BaseFactory):
    """An approved pharmacy. Pass `member__status` for another status."""

    class Meta:
        model = Pharmacy

    member = factory.SubFactory(MemberFactory, status=MemberStatus.APPROVED)
    name = factory.Sequence(lambda index: f"Örnek {index} Eczanesi")
    license_no = factory.Sequence(lambda index: f"{9_000_000 + index}")
    tax_no = factory.Sequence(lambda index: f"{9_000_000_000 + index}")
    city = "İzmir"
    district = "Konak"
    address = "Örnek Mahallesi, Deneme Sokak No: 1"
    phone = "+905550000000"
    iban = factory.Sequence(lambda index: create_iban(1000 + index))

    @factory.lazy_attribute
    def verified_at(self) -> Any:
        is_verified = self.member.status in (MemberStatus.APPROVED, MemberStatus.SUSPENDED)
        return get_current_time() if is_verified else None


class ProductFactory(BaseFactory):
    class Meta:
        model = Product

    gtin = factory.Sequence(create_gtin)
    name = "Vitanova D3 K2 Damla 20 ml"
    form = ProductForm.BOTTLE
    category = ProductCategory.SUPPLEMENTS
    review_status = ProductReviewStatus.APPROVED


class OfferFactory(BaseFactory):
    """An active offer. `tiers` is a list of (min_qty, unit_price_kurus) pairs."""

    class Meta:
        model = Offer

    seller = factory.SubFactory(PharmacyFactory)
    product = factory.SubFactory(ProductFactory)
    batch = factory.Sequence(lambda index: f"B{5542 + index}")
    expiry_date = factory.LazyFunction(lambda: get_current_date() + timedelta(days=445))
    qty_available = 120
    list_unit_price_kurus = 10_000
    tiers = ((10, 8500), (50, 7500))
    status = OfferStatus.ACTIVE
    seller_city = factory.SelfAttribute("seller.city")
    category = factory.SelfAttribute("product.category")

    @classmethod
    def _create(
        cls, model_class: type[Offer], tiers: list[tuple[int, int]], **fields: Any
    ) -> Offer:
        offer = model_class(
            tiers=[PriceTier(min_qty=min_qty, unit_price_kurus=price) for min_qty, price in tiers],
            **fields,
        )
        update_best_price(offer)
        session.add(offer)
        session.commit()
        return offer
