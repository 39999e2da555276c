"""Imports devices and orders from CSV and XLSX files."""
