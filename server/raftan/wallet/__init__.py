"""A member's balances, payout history and monthly statements."""
