"""Assessments and their scores."""
