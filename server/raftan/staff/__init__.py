"""The staff console: queues and decisions."""
