"""Routing, validation and OpenAPI generation shared by all features."""
