import resource

import structlog

logger = structlog.get_logger()


def raise_descriptor_limit(required_count: int) -> int:
    """Return how many of `required_count` file descriptors the process can then open.

    The soft limit is usually 1,024, and a process may raise it up to the hard limit.
    """
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    available_count = required_count
    if hard_limit != resource.RLIM_INFINITY and hard_limit < required_count:
        logger.warning("descriptor_limit_low", hard_limit=hard_limit, required_count=required_count)
        available_count = hard_limit
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, available_count), hard_limit))
    return available_count
