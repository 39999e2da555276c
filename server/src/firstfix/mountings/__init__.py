"""Where the latest job left each tracker, for the swap, removal or repair that follows."""
