import resource

import pytest

from firstfix.descriptors import raise_descriptor_limit


@pytest.fixture
def hard_limit():
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (256, hard_limit))
    yield hard_limit
    resource.setrlimit(resource.RLIMIT_NOFILE, (soft_limit, hard_limit))


def test_soft_limit_is_raised(hard_limit):
    raise_descriptor_limit(1000)

    assert resource.getrlimit(resource.RLIMIT_NOFILE) == (1000, hard_limit)


def test_count_is_reduced_to_the_hard_limit(hard_limit):
    if hard_limit == resource.RLIM_INFINITY:
        pytest.skip("the system has no hard limit")

    assert raise_descriptor_limit(hard_limit + 1) == hard_limit
