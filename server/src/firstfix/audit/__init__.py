"""The audit trail, which database triggers write."""
