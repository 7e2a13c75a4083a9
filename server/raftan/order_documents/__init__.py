"""Packing slips, the pick list, and the invoices that sellers attach."""
