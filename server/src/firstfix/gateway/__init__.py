"""TCP gateway that trackers connect to."""
