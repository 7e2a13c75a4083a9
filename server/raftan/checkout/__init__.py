"""The cart, the stock reservation and the card payment."""
