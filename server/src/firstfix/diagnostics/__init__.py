"""Tracker status records, and the checks that are evaluated on them."""
