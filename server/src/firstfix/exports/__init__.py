"""Exports of many orders: a workbook, and an archive with every file."""
