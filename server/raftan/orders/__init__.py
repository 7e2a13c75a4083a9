"""Orders, with their shipments, disputes and ratings."""
