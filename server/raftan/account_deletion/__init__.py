"""Deletes a member's account, and keeps its financial records."""
