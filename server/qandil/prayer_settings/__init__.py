"""A school's parameters for prayer-time calculation."""
