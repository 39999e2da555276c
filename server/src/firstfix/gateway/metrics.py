from prometheus_client import Counter, Gauge, Histogram

CONNECTIONS = Gauge("firstfix_gateway_connections", "Open tracker connections")
REFUSED_CONNECTIONS = Counter(
    "firstfix_gateway_refused_connections", "Connections that the gateway refused", ["reason"]
)
STORE_DURATION = Histogram(
    "firstfix_gateway_store_duration_seconds", "Time to commit the records of one frame"
)
