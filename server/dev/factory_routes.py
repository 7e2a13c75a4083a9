"""Creates members and offers for the end-to-end tests. A body holds the factory's arguments."""

import random
from datetime import date
from typing import Any

from flask import Blueprint, request

from dev.factories import MemberFactory, OfferFactory, PharmacyFactory, ProductFactory, StaffFactory
from raftan.database import session
from raftan.models.catalog import Product
from raftan.models.members import Pharmacy

blueprint = Blueprint("dev_factories", __name__)


@blueprint.record_once
def randomize_sequences(_state: object) -> None:
    """Avoid the unique values that the seed and earlier processes used."""
    for factory in (MemberFactory, PharmacyFactory, ProductFactory):
        factory.reset_sequence(random.randrange(10_000, 900_000))


@blueprint.post("/members")
def create_member() -> dict[str, Any]:
    member = MemberFactory(**request.get_json())
    return {"member_id": member.id, "email": member.email}


@blueprint.post("/staff")
def create_staff() -> dict[str, Any]:
    member = StaffFactory(**request.get_json())
    return {"member_id": member.id, "email": member.email}


@blueprint.post("/pharmacies")
def create_pharmacy() -> dict[str, Any]:
    pharmacy = PharmacyFactory(**request.get_json())
    return {
        "id": pharmacy.id,
        "name": pharmacy.name,
        "member_id": pharmacy.member_id,
        "email": pharmacy.member.email,
    }


@blueprint.post("/offers")
def create_offer() -> dict[str, Any]:
    arguments = request.get_json()
    if "seller_id" in arguments:
        arguments["seller"] = session.get_one(Pharmacy, arguments.pop("seller_id"))
    if "product_id" in arguments:
        arguments["product"] = session.get_one(Product, arguments.pop("product_id"))
    if "expiry_date" in arguments:
        arguments["expiry_date"] = date.fromisoformat(arguments["expiry_date"])
    offer = OfferFactory(**arguments)
    product = offer.product
    return {
        "id": offer.id,
        "batch": offer.batch,
        "product": {"id": product.id, "name": product.name, "gtin": product.gtin},
    }
