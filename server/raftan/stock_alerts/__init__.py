"""Tells a pharmacy when a product that it follows is offered at its price."""
