"""Participation figures of an institution."""
