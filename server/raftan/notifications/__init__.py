"""The notification inbox, and delivery by push and e-mail."""
