"""File storage, uploads and downloads."""
