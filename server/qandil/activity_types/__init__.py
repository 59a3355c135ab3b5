"""Activity types and their coin values."""
