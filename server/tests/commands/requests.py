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


def build_template_settings(link):
    return build_tracker_request(link) | {"kind": "apply_template_settings", "payload": {}}


async def post_command(client, request):
    response = await client.post("/commands", json=request)
    return response.raise_for_status().json()["command"]


async def poll_command(client, command, wait_seconds=10):
    response = await client.get(f"/commands/{command['id']}", params={"waitSeconds": wait_seconds})
    return response.raise_for_status().json()["command"]


async def get_device_state(client, link, **params):
    response = await client.get(f"/devices/{link.device_id}/state", params=params)
    return response.raise_for_status().json()


async def run_diagnostics(client, link, **fields):
    response = await client.post("/diagnostics", json=build_tracker_request(link) | fields)
    return response.raise_for_status().json()["run"]


async def apply_template_settings(client, link):
    return await poll_command(client, await post_command(client, build_template_settings(link)))


async def read_sensor(client, link, sensor):
    response = await client.post(
        "/sensor-readings", json=build_tracker_request(link) | {"sensor": sensor}
    )
    return response.raise_for_status().json()


async def start_input_test(client, link, input_name="ignition"):
    response = await client.post(
        "/input-tests", json=build_tracker_request(link) | {"input": input_name}
    )
    return response.raise_for_status().json()["test"]


async def poll_input_test(client, test, **params):
    response = await client.get(f"/input-tests/{test['id']}", params=params)
    return response.raise_for_status().json()["test"]


def get_check(run, name):
    return next(check for check in run["checks"] if check["name"] == name)
