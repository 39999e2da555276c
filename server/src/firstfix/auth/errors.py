from http import HTTPStatus

from firstfix.errors import ApiError, ForbiddenError, UnauthorizedError


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


class WrongPasswordError(ForbiddenError):
    """Not a 401, which would make the app refresh its tokens and repeat the request."""

    code = "wrong_password"


class SelfInstallDisabledError(ForbiddenError):
    code = "self_install_disabled"


class DuplicateEmailError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "duplicate_email"


class TooManyAttemptsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_attempts"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"too many password attempts; retry in {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}
