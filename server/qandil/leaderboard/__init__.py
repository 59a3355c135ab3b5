"""Ranks of students, clubs, schools and institutions."""
