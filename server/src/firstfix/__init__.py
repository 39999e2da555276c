"""FirstFix server: the HTTP API and the tracker gateway."""
