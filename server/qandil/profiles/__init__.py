"""Profiles of students and admins."""
