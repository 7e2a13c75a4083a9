from datetime import date, datetime
from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from raftan.clock import ISTANBUL
from raftan.models.offers import Offer
from raftan.offers.expiry_pricing import calculate_tiers
from raftan.offers.listing_terms import ExpiryPricing, ExpiryStep, ListingTerms, Tier
from raftan.offers.tasks import apply_expiry_steps
from tests.support.database import list_rows
from tests.support.listings import build_tiers
from tests.support.vectors import load_cases

EXPIRY_DATE = date(2028, 8, 31)


def build_pricing(steps=((6, 10), (3, 25)), min_unit_price_kurus=6000):
    return {
        "steps": [
            {"months_before_expiry": months, "discount_percent": percent}
            for months, percent in steps
        ],
        "min_unit_price_kurus": min_unit_price_kurus,
    }


def build_terms(steps, min_unit_price_kurus):
    pricing = ExpiryPricing(tuple(ExpiryStep(*step) for step in steps), min_unit_price_kurus)
    return ListingTerms("B1", EXPIRY_DATE, 120, 10_000, (Tier(10, 8500), Tier(50, 7500)), pricing)


@pytest.fixture(autouse=True)
def move_to(time_machine):
    """Start ten days before the first step, and return a function that sets the date."""

    def set_date(month, day):
        time_machine.move_to(datetime(2028, month, day, 0, 5, tzinfo=ISTANBUL))

    set_date(2, 19)
    return set_date


@pytest.fixture
def offer_id(post_offer):
    response = post_offer(expiry_date=EXPIRY_DATE.isoformat(), expiry_pricing=build_pricing())
    return response.json["id"]


@pytest.fixture
def run_job_on(move_to):
    def run_job(month, day):
        move_to(month, day)
        apply_expiry_steps()

    return run_job


def get_stored_prices(offer_id):
    return [tier.unit_price_kurus for tier in list_rows(Offer, id=UUID(offer_id))[0].tiers]


@pytest.mark.parametrize("case", load_cases("expiry_pricing"), ids=lambda case: case["note"])
def test_vector(case):
    terms = build_terms(case["input"]["steps"], case["input"]["min_unit_price_kurus"])

    tiers = calculate_tiers(terms, date.fromisoformat(case["input"]["date"]))

    assert [[tier.min_qty, tier.unit_price_kurus] for tier in tiers] == case["expected"]


@settings(derandomize=True, database=None, deadline=None)
@given(st.integers(1, 90), st.integers(1, 7500))
def test_no_price_falls_below_the_minimum(discount_percent, min_unit_price_kurus):
    tiers = calculate_tiers(build_terms([(6, discount_percent)], min_unit_price_kurus), EXPIRY_DATE)

    assert min(tier.unit_price_kurus for tier in tiers) >= min_unit_price_kurus


def test_listing_shows_the_next_price(client, offer_id):
    assert client.get(f"/listings/{offer_id}").json["next_price_change"] == {
        "date": "2028-02-29",
        "unit_price_kurus": 6750,
    }


def test_job_does_nothing_before_the_step(offer_id, run_job_on):
    run_job_on(2, 28)

    assert get_stored_prices(offer_id) == [8500, 7500]


def test_job_applies_a_step_once(offer_id, run_job_on):
    run_job_on(2, 29)
    run_job_on(3, 1)

    assert get_stored_prices(offer_id) == [9000, 7650, 6750]


def test_job_updates_the_best_discount(offer_id, run_job_on):
    run_job_on(2, 29)

    assert list_rows(Offer)[0].best_discount_tenths == 325


def test_steps_do_not_compound(offer_id, run_job_on):
    run_job_on(2, 29)
    run_job_on(5, 31)

    assert get_stored_prices(offer_id) == [7500, 6375, 6000]


def test_started_step_applies_on_saving(post_offer):
    response = post_offer(
        expiry_date=EXPIRY_DATE.isoformat(), expiry_pricing=build_pricing(steps=[(12, 10)])
    )

    assert response.json["current_tiers"] == build_tiers((1, 9000), (10, 7650), (50, 6750))


def test_saving_the_loaded_listing_after_a_step_keeps_the_prices(client, offer_id, run_job_on):
    run_job_on(2, 29)
    listing = client.get(f"/listings/{offer_id}").json

    response = client.patch(
        f"/offers/{offer_id}", json={name: listing[name] for name in ("tiers", "expiry_pricing")}
    )

    assert response.json["current_tiers"] == build_tiers((1, 9000), (10, 7650), (50, 6750))


def test_edited_price_after_a_step_gets_the_same_discount(client, offer_id, run_job_on):
    run_job_on(2, 29)

    client.patch(f"/offers/{offer_id}", json={"tiers": build_tiers((1, 8000))})

    assert get_stored_prices(offer_id) == [7200]


def test_turning_it_off_restores_the_sellers_prices(client, offer_id, run_job_on):
    run_job_on(2, 29)

    client.patch(f"/offers/{offer_id}", json={"expiry_pricing": None})

    assert get_stored_prices(offer_id) == [8500, 7500]


@pytest.mark.parametrize(
    ("pricing", "invalid_field"),
    [
        (build_pricing(steps=[(3, 10), (6, 25)]), "steps.1.months_before_expiry"),
        (build_pricing(steps=[(6, 25), (3, 10)]), "steps.1.discount_percent"),
        (build_pricing(steps=[(6, 100)]), "steps.0.discount_percent"),
        (build_pricing(min_unit_price_kurus=7501), "min_unit_price_kurus"),
        (build_pricing(min_unit_price_kurus=0), "min_unit_price_kurus"),
    ],
)
def test_invalid_pricing_field_is_named(post_offer, pricing, invalid_field):
    field_errors = post_offer(expiry_pricing=pricing).json["field_errors"]

    assert list(field_errors) == [f"expiry_pricing.{invalid_field}"]
