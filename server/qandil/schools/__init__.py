"""Administration of schools."""
