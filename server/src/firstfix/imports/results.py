from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from functools import cached_property

from firstfix.imports.errors import Message


class RowStatus(StrEnum):
    NEW = "new"
    CHANGED = "changed"
    UNCHANGED = "unchanged"


@dataclass(slots=True, kw_only=True)
class ImportRow:
    """A subclass has one attribute for each column, with the column's name."""

    row_number: int
    status: RowStatus = RowStatus.NEW
    changed_column_names: Collection[str] = ()

    def set_changes(self, column_names: Collection[str]) -> None:
        """Mark the row as one whose record exists."""
        self.status = RowStatus.CHANGED if column_names else RowStatus.UNCHANGED
        self.changed_column_names = column_names

    def format_value(self, column_name: str) -> str:
        value = getattr(self, column_name)
        if isinstance(value, datetime):
            # Without seconds, a negative UTC offset would be read back as a time window.
            has_seconds = value.second or f"{value:%z}".startswith("-")
            return value.isoformat(" ", "seconds" if has_seconds else "minutes")
        return str(value or "")


@dataclass(frozen=True)
class ImportResult:
    """What an import did or, in a dry run, would do."""

    # `asyncio.run` builds the repr of its result, which would include every row.
    rows: Collection[ImportRow] = field(repr=False)
    ignored_columns: list[str]
    warnings: list[Message]
    # The other records that the rows create, such as {"companies": ["Nordic Freight"]}.
    new_names_by_kind: dict[str, list[str]] = field(default_factory=dict)

    @cached_property
    def counts(self) -> Counter[RowStatus]:
        return Counter(row.status for row in self.rows)

    def format_counts(self) -> str:
        return ", ".join(f"{self.counts[status]:,} {status}" for status in RowStatus)
