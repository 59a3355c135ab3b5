"""The download that keeps a phone's local database current."""
