"""A student's streaks, totals, wallet and scores."""
