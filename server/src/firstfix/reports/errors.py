from http import HTTPStatus

from firstfix.errors import ApiError


class OrderNotSyncedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "order_not_synced"
