"""Qandil's server."""
