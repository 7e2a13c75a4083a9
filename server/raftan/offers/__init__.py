"""Offers: pricing, stock, listing and search."""
