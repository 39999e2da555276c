from http import HTTPStatus

from firstfix.errors import ApiError, InvalidRequestError


class FileTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "file_too_large"


class UnsupportedFileTypeError(ApiError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_file_type"


class ChecksumMismatchError(InvalidRequestError):
    code = "checksum_mismatch"


class MediaStoreUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "media_store_unavailable"
