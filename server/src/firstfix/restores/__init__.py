"""Detects that the database was restored from a backup."""
