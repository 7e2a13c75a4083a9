"""Conversations between a member and staff."""
