"""Club coin rates."""
