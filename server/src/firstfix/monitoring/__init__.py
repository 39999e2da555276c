"""Logs and Prometheus metrics of the API and the gateway."""
