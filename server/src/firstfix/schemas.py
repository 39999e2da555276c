"""The base class of every API schema, and the bounded types for request fields."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_SHORT_TEXT_LENGTH = 255
MAX_LONG_TEXT_LENGTH = 10_000


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        # An unhandled validation error is logged, and its input can be a password.
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def _reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("text must not contain U+0000, which PostgreSQL cannot store")
    return text


# Pydantic itself rejects a lone surrogate in any string that has a length constraint.
ShortText = Annotated[
    str, StringConstraints(max_length=MAX_SHORT_TEXT_LENGTH), AfterValidator(_reject_nul)
]
RequiredText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SHORT_TEXT_LENGTH),
    AfterValidator(_reject_nul),
]
LongText = Annotated[
    str, StringConstraints(max_length=MAX_LONG_TEXT_LENGTH), AfterValidator(_reject_nul)
]

# The range admits any wrong phone clock, and excludes values that overflow on conversion to UTC.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    # PostgreSQL cannot parse an offset of 16 hours or more.
    AfterValidator(lambda time: time.astimezone(UTC)),
]
