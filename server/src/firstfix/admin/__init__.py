"""The back office, at /admin."""
