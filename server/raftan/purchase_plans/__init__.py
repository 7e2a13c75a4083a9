"""The shopping list, and the cheapest way to buy it."""
