"""The installation certificate, rendered as a PDF."""
