"""An institution's settings."""
