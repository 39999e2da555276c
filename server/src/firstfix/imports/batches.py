from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar

ItemT = TypeVar("ItemT")


def split_batches(items: Iterable[ItemT], batch_size: int) -> Iterator[list[ItemT]]:
    """`itertools.batched` needs Python 3.12."""
    iterator = iter(items)
    while batch := list(islice(iterator, batch_size)):
        yield batch
