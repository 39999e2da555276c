"""The API through which a fleet platform serves trackers that report to it."""
