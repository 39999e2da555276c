"""Points the trackers of a synced order at the customer's fleet platform."""
