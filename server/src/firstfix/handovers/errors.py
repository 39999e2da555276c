from http import HTTPStatus

from firstfix.errors import ApiError


class FleetPlatformMissingError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "fleet_platform_missing"
