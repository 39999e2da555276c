"""Installation guides: their file format, revisions and pictures."""
