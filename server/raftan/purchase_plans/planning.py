"""Plans the purchase of the list, around what the cart holds already."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from uuid import UUID

from sqlalchemy import select

from raftan.checkout.cart import LOAD_OFFER, select_lines
from raftan.checkout.cart_pricing import PricedLine, price_line
from raftan.checkout.errors import CHECKOUT_ALREADY_OPEN
from raftan.checkout.reservation import require_shipping_fees
from raftan.database import session
from raftan.errors import ApiError
from raftan.models.checkout import CartLine
from raftan.models.members import Pharmacy
from raftan.purchase_plans.market import Allocation, Demand, ShippingFees
from raftan.purchase_plans.plan_types import Plan, PlanGroup, PlanLine, QuantityDifference
from raftan.purchase_plans.shopping_list import ListContents, get_list
from raftan.purchase_plans.solver_threads import optimize_on_thread
from raftan.purchase_plans.supplies import Supplies, load_supplies


def create_plan(buyer: Pharmacy) -> Plan:
    """The plan replaces the cart's lines of the products that it buys, and keeps the others."""
    contents = get_list(buyer)
    cart_lines = session.scalars(select_lines(buyer).options(LOAD_OFFER)).all()
    check_not_reserved(cart_lines)
    supplies = load_supplies(buyer, [line.product.id for line in contents.lines])
    # Returns the connection to the pool before the carrier's and the solver's waits.
    session.commit()

    demands = list_demands(contents, supplies)
    product_ids = {demand.product_id for demand in demands}
    priced_lines = [price_line(line, buyer) for line in cart_lines]
    kept_lines = [
        line
        for line in priced_lines
        if line.total_kurus and line.offer.product_id not in product_ids
    ]
    kept_cities = {line.offer.seller.id: line.offer.seller.city for line in kept_lines}
    fees = get_fees_by_seller(supplies.seller_cities | kept_cities, buyer)
    # The cart pays these sellers' fees anyway, so buying more from them adds no shipping.
    solution = optimize_on_thread(demands, fees | dict.fromkeys(kept_cities, 0))

    lines = list_plan_lines(solution.allocation, contents)
    quantities = {line.offer_id: line.qty for line in lines}
    differences = list_differences(contents, supplies, lines)
    return Plan(
        groups=group_lines([*lines, *map(convert_kept_line, kept_lines)], fees),
        saving_kurus=solution.item_by_item_total_kurus - solution.total_kurus,
        is_lowest=solution.is_lowest,
        shortages=[item for item in differences if item.planned_qty < item.listed_qty],
        surpluses=[item for item in differences if item.planned_qty > item.listed_qty],
        replaced_lines=[
            priced for priced in priced_lines if is_replaced(priced.line, product_ids, quantities)
        ],
    )


def check_not_reserved(cart_lines: Iterable[CartLine]) -> None:
    if any(line.checkout_id for line in cart_lines):
        raise ApiError(CHECKOUT_ALREADY_OPEN)


def is_replaced(
    line: CartLine, product_ids: Collection[UUID], quantities: Mapping[UUID, int]
) -> bool:
    """`product_ids` and `quantities` (by offer id) describe what the plan buys."""
    return line.offer.product_id in product_ids and quantities.get(line.offer_id) != line.qty


def get_fees_by_seller(seller_cities: Mapping[UUID, str], buyer: Pharmacy) -> dict[UUID, int]:
    fees_by_city = require_shipping_fees(set(seller_cities.values()), buyer)
    return {seller_id: fees_by_city[city] for seller_id, city in seller_cities.items()}


def list_demands(contents: ListContents, supplies: Supplies) -> list[Demand]:
    """A product with too little stock is bought as far as the stock goes."""
    min_expiry_date = contents.min_expiry_date
    demands = []
    for line in contents.lines:
        product_supplies = [
            supply
            for supply in supplies.by_product_id[line.product.id]
            if supply.expiry_date >= min_expiry_date
        ]
        if stock := sum(supply.stock for supply in product_supplies):
            demands.append(Demand(line.product.id, min(line.qty, stock), product_supplies))
    return demands


def list_plan_lines(allocation: Allocation, contents: ListContents) -> list[PlanLine]:
    products = {line.product.id: line.product for line in contents.lines}
    return [
        PlanLine(
            offer_id=supply.offer_id,
            seller_id=supply.seller_id,
            product=products[demand.product_id],
            expiry_date=supply.expiry_date,
            qty=qty,
            unit_price_kurus=unit_price_kurus,
        )
        for demand, purchases in allocation.items()
        for supply, qty, unit_price_kurus in purchases
    ]


def convert_kept_line(line: PricedLine) -> PlanLine:
    return PlanLine(
        offer_id=line.offer.id,
        seller_id=line.offer.seller_pharmacy_id,
        product=line.offer.product,
        expiry_date=line.offer.expiry_date,
        qty=line.current.qty,
        unit_price_kurus=line.current.unit_price_kurus,
        is_kept=True,
    )


def list_differences(
    contents: ListContents, supplies: Supplies, lines: Sequence[PlanLine]
) -> list[QuantityDifference]:
    min_expiry_date = contents.min_expiry_date
    planned_quantities: defaultdict[UUID, int] = defaultdict(int)
    for line in lines:
        planned_quantities[line.product.id] += line.qty
    return [
        QuantityDifference(
            product=listed.product,
            listed_qty=listed.qty,
            planned_qty=planned_quantities[listed.product.id],
            short_dated_qty=sum(
                supply.stock
                for supply in supplies.by_product_id[listed.product.id]
                if supply.expiry_date < min_expiry_date
            ),
        )
        for listed in contents.lines
        if planned_quantities[listed.product.id] != listed.qty
    ]


def group_lines(lines: Iterable[PlanLine], fees: ShippingFees) -> list[PlanGroup]:
    """Return a group per seller, the largest total first."""
    lines_by_seller_id = defaultdict(list)
    for line in lines:
        lines_by_seller_id[line.seller_id].append(line)
    sellers = session.scalars(select(Pharmacy).where(Pharmacy.id.in_(lines_by_seller_id)))
    groups = [
        PlanGroup(seller, lines_by_seller_id[seller.id], fees[seller.id]) for seller in sellers
    ]
    return sorted(groups, key=lambda group: (-group.total_kurus, group.seller.id))
