"""A failed push is returned, not raised, because the items before the failure must commit."""

from http import HTTPStatus
from uuid import UUID

from fastapi.responses import JSONResponse

from firstfix.auth.errors import SelfInstallDisabledError
from firstfix.errors import (
    ApiError,
    ErrorSchema,
    ForbiddenError,
    InvalidRequestError,
    NotFoundError,
    UnauthorizedError,
    describe_errors,
)
from firstfix.orders.errors import CompletionRefusedError, FilesMissingError, VersionConflictError
from firstfix.references import UnknownReferenceError
from firstfix.sync.push_schemas import PushErrorSchema, PushResultSchema


class StaleEpochError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "stale_epoch"


PUSH_ERROR_RESPONSES = {
    **describe_errors(UnauthorizedError),
    **describe_errors(
        NotFoundError,
        VersionConflictError,
        FilesMissingError,
        StaleEpochError,
        model=PushErrorSchema,
    ),
    # These statuses can also refuse the whole request, before any item is read.
    **describe_errors(
        ForbiddenError,
        SelfInstallDisabledError,
        InvalidRequestError,
        UnknownReferenceError,
        CompletionRefusedError,
        model=PushErrorSchema | ErrorSchema,
    ),
}


def build_error_response(
    error: ApiError, results: list[PushResultSchema], failed_item_id: UUID | None
) -> JSONResponse:
    body = PushErrorSchema(
        code=error.code,
        message=error.message,
        results=results,
        failed_item_id=failed_item_id,
        header=error.header if isinstance(error, VersionConflictError) else None,
        missing_attachment_ids=error.attachment_ids if isinstance(error, FilesMissingError) else [],
    )
    return JSONResponse(body.model_dump(mode="json", by_alias=True), error.status_code)
