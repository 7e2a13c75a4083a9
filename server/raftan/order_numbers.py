"""How members see an order's number."""


def format_order_number(number: int) -> str:
    """Group the digits in threes: 104218 becomes "104 218"."""
    return f"{number:,}".replace(",", " ")
