"""Where the latest order left each tracker, for the swap, removal or repair that follows."""
