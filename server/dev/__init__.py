"""Development entry point and stand-ins. Nothing in `raftan` imports this package."""
