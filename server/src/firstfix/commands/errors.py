from http import HTTPStatus

from firstfix.errors import ApiError


class OrderFinishedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "order_finished"


class DeviceNotLinkedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "device_not_linked"


class GatewayAddressMissingError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "gateway_address_missing"
