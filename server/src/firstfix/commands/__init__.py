"""Commands for trackers, and the state that trackers report in response."""
