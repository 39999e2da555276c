from collections.abc import Callable
from dataclasses import dataclass

from firstfix.imports.cells import Cell


@dataclass(frozen=True)
class Column:
    """A header matches `name`, `title` or one of `synonyms`. `parse` never gets an empty cell."""

    name: str
    title: str
    parse: Callable[[Cell], object]
    description: str = ""
    example: str = ""
    synonyms: tuple[str, ...] = ()
    is_required: bool = False
