"""Trackers that an order takes off a vehicle."""
