from collections.abc import Callable, Hashable, Iterable
from typing import TypeVar

from firstfix.imports.errors import quote_value
from firstfix.imports.results import ImportRow
from firstfix.imports.tables import Table

RowT = TypeVar("RowT", bound=ImportRow)


def remove_duplicate_rows(
    table: Table,
    rows: Iterable[RowT],
    get_key: Callable[[RowT], Hashable],
    conflict_template: str,
) -> list[RowT]:
    """Keep the first row with each key. A later one that differs from it is an error.

    `conflict_template` is formatted with the first row's `row_number` and `value`.
    """
    rows_by_key: dict[Hashable, RowT] = {}
    for row in rows:
        first_row = rows_by_key.setdefault(get_key(row), row)
        if first_row is row:
            continue
        for column in table.columns:
            first_value = first_row.format_value(column.name)
            if first_value != row.format_value(column.name):
                value = quote_value(first_value) if first_value else "nothing"
                text = conflict_template.format(row_number=first_row.row_number, value=value)
                table.add_error(row.row_number, column.name, text)
                break
    return list(rows_by_key.values())
