"""A student's balances in one season."""
