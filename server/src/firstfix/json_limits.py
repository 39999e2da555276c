"""Limits the depth and the value count of a JSON body.

Pydantic builds an error of about 1 KB for each invalid value, so this check precedes it.
"""

from collections.abc import Iterable

from fastapi import Request
from starlette.requests import ClientDisconnect

from firstfix.errors import InvalidRequestError

MAX_JSON_DEPTH = 32
MAX_JSON_VALUE_COUNT = 50_000
NESTING_MESSAGE = f"body: JSON nesting exceeds {MAX_JSON_DEPTH} levels"


async def check_json_limits(request: Request) -> None:
    if request.method == "GET":
        return
    try:
        values = [await request.json()]
    except (ValueError, RecursionError, ClientDisconnect):
        # FastAPI parses first, so this body has another content type, or its route ignores it.
        return
    value_count = 0
    for _ in range(MAX_JSON_DEPTH + 1):
        value_count += len(values)
        if value_count > MAX_JSON_VALUE_COUNT:
            raise InvalidRequestError(f"body: JSON has more than {MAX_JSON_VALUE_COUNT} values")
        values = [child for value in values for child in _get_children(value)]
        if not values:
            return
    raise InvalidRequestError(NESTING_MESSAGE)


def _get_children(value: object) -> Iterable[object]:
    if isinstance(value, dict):
        return value.values()
    return value if isinstance(value, list) else ()
