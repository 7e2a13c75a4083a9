"""A member's application, profile and IBAN."""
