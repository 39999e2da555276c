"""A fleet platform's side of the integration API."""

from firstfix.clock import get_current_time


def build_record(device, **overrides):
    position = {"latitude": 51.5, "longitude": -0.12, "satelliteCount": 9, "hdop": 0.9}
    header = {"imei": device.imei, "timestamp": get_current_time().isoformat()}
    return header | position | {"signalLevel": 22} | overrides


class FleetPlatform:
    def __init__(self, client, key):
        self.client = client
        self.key = key

    async def post_records(self, *records):
        return await self.client.post("/integrations/statuses", json={"records": records})

    async def claim_commands(self, wait_seconds=0):
        response = await self.client.post(
            "/integrations/commands/claim", params={"waitSeconds": wait_seconds}
        )
        return [item["command"] for item in response.raise_for_status().json()["commands"]]

    async def post_result(self, command, **fields):
        return await self.client.post(
            f"/integrations/commands/{command['id']}/result", json={"errorCode": None} | fields
        )

    async def execute_next_command(self, *records, **result):
        [command] = await self.claim_commands(wait_seconds=10)
        await self.post_records(*records)
        (await self.post_result(command, **result)).raise_for_status()
        return command

    async def list_installations(self, **params):
        return (await self.client.get("/integrations/installations", params=params)).json()
