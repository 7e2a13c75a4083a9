"""Refunds and payouts: scheduling, sending and reconciliation."""
