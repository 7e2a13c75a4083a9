"""Sign-in, tokens and the access rules of routes."""
