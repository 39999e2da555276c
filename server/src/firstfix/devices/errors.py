from firstfix.errors import InvalidRequestError


class DeviceInstalledError(InvalidRequestError):
    code = "device_installed"
