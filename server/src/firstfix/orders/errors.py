from http import HTTPStatus
from uuid import UUID

from firstfix.errors import ApiError, InvalidRequestError
from firstfix.orders.schemas import WorkOrderHeaderSchema


class VersionConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "version_conflict"

    def __init__(self, message: str, header: WorkOrderHeaderSchema) -> None:
        super().__init__(message)
        self.header = header


class FilesMissingError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "files_missing"

    def __init__(self, attachment_ids: list[UUID]) -> None:
        super().__init__(f"{len(attachment_ids)} of attachmentIds have no uploaded file")
        self.attachment_ids = attachment_ids


class OrderCompletedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "order_completed"


class CompletionRefusedError(InvalidRequestError):
    code = "completion_refused"


class InactiveAssigneeError(InvalidRequestError):
    code = "inactive_assignee"


class SelfInstallNotAllowedError(InvalidRequestError):
    pass


class DuplicateExternalRefError(InvalidRequestError):
    code = "duplicate_external_ref"


class ForeignAssigneeError(InvalidRequestError):
    pass


class VehicleFixedError(InvalidRequestError):
    pass
