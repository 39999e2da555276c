"""Corrections that convert a sensor's raw readings into reference values."""
