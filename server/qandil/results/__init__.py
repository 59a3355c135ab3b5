"""Export of a season's results."""
