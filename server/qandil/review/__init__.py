"""An admin's review of a student's logs."""
