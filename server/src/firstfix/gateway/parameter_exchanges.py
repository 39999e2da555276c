"""Reads and writes a tracker's parameters, in as many commands as the length limit requires."""

from collections.abc import Iterable, Mapping

from firstfix.gateway.connection import TrackerConnection
from firstfix.gateway.teltonika import commands
from firstfix.gateway.teltonika.reading_settings import AcceptedValues


async def read_parameters(
    connection: TrackerConnection, parameter_ids: Iterable[int]
) -> dict[int, str]:
    values_by_id: dict[int, str] = {}
    for batch in commands.split_into_batches(parameter_ids):
        values = await connection.send_command(commands.build_get_parameters(batch))
        values_by_id.update(zip(batch, values, strict=True))
    return values_by_id


async def write_parameters(
    connection: TrackerConnection, values_by_id: Mapping[int, str]
) -> dict[int, str]:
    """Return the values as read back, because a tracker can ignore a write without an error."""
    for batch in commands.split_into_batches(values_by_id):
        await send_parameters(connection, {key: values_by_id[key] for key in batch})
    return await read_parameters(connection, values_by_id)


async def send_parameters(connection: TrackerConnection, values_by_id: Mapping[int, str]) -> bool:
    """Send one `setparam`, and tell whether the tracker's response repeats every value."""
    response = await connection.wait_for_optional_response(
        connection.send_command(commands.build_set_parameters(values_by_id))
    )
    pairs = response[0].split(";") if response else []
    return all(f"{parameter_id}:{value}" in pairs for parameter_id, value in values_by_id.items())


async def ensure_parameters(connection: TrackerConnection, accepted_values: AcceptedValues) -> bool:
    """Write only the parameters that need it, and tell whether all now have accepted values."""
    changes = _select_changes(await read_parameters(connection, accepted_values), accepted_values)
    return not _select_changes(await write_parameters(connection, changes), accepted_values)


def _select_changes(
    values_by_id: Mapping[int, str], accepted_values: AcceptedValues
) -> dict[int, str]:
    return {
        parameter_id: accepted_values[parameter_id][0]
        for parameter_id, value in values_by_id.items()
        if value not in accepted_values[parameter_id]
    }
