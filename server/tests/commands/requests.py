from uuid import uuid4


def build_tracker_request(link):
    return {
        "id": str(uuid4()),
        "workOrderId": str(link.work_order_id),
        "deviceId": str(link.device_id),
    }


def build_set_param(link, parameter="overspeedThresholdKmh", value=110):
    payload = {"parameter": parameter, "value": value}
    return build_tracker_request(link) | {"kind": "set_param", "payload": payload}


def build_firmware_check(link):
    return build_tracker_request(link) | {"kind": "firmware_check", "payload": {}}


def build_calibrate(link):
    payload = {"sensor": "accelerometer"}
    return build_tracker_request(link) | {"kind": "calibrate", "payload": payload}


async def post_command(client, request):
    response = await client.post("/commands", json=request)
    return response.raise_for_status().json()["command"]


async def poll_command(client, command, wait_seconds=10):
    response = await client.get(f"/commands/{command['id']}", params={"waitSeconds": wait_seconds})
    return response.raise_for_status().json()["command"]


async def get_device_state(client, link, **params):
    response = await client.get(f"/devices/{link.device_id}/state", params=params)
    return response.raise_for_status().json()


async def run_diagnostics(client, link):
    response = await client.post("/diagnostics", json=build_tracker_request(link))
    return response.raise_for_status().json()["run"]
