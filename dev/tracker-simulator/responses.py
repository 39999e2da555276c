"""Responses to text commands, in the wording of the FMB firmware."""

MAX_COMMAND_LENGTH = 160


def execute_command(command: str, parameters: dict[str, str], imei: str, firmware: str) -> str:
    """Return the response to `command`. `setparam` updates `parameters` in place."""
    name, _, arguments = command[:MAX_COMMAND_LENGTH].partition(" ")
    match name:
        case "getver":
            return f"Ver:{firmware} GPS:AXN_5.10_3333 Hw:FMB130 Mod:15 IMEI:{imei} BL:1.10 BT:4"
        case "getparam":
            return _get_parameters(parameters, arguments.split(";"))
        case "setparam":
            return _set_parameters(parameters, arguments.split(";"))
        case "auto_calibrate:set":
            return "Auto calibration started"
        case _:
            return "Unknown command or invalid format"


def _get_parameters(parameters: dict[str, str], parameter_ids: list[str]) -> str:
    for parameter_id in parameter_ids:
        if parameter_id not in parameters:
            return f"Param ID:{parameter_id} doesn't exist"
    first_id, *other_ids = parameter_ids
    other_pairs = "".join(f";{other_id}:{parameters[other_id]}" for other_id in other_ids)
    return f"Param ID:{first_id} Value:{parameters[first_id]}{other_pairs}"


def _set_parameters(parameters: dict[str, str], pairs: list[str]) -> str:
    response = "New value "
    for pair in pairs:
        parameter_id, _, value = pair.partition(":")
        if parameter_id in parameters and parameters[parameter_id] != value:
            parameters[parameter_id] = value
            response += f"{pair};"
    return response
