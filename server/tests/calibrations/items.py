from firstfix.clock import get_current_time
from tests.sync.protocol import build_item

FUEL_POINTS = [(100, 0), (1100, 100), (1600, 200)]


def build_calibration_item(link, sensor="fuel_level_1", points=FUEL_POINTS, **overrides):
    payload = {
        "workOrderId": link.work_order_id,
        "deviceId": link.device_id,
        "sensor": sensor,
        "points": [{"rawValue": raw, "referenceValue": reference} for raw, reference in points],
        "calibratedAt": get_current_time(),
    }
    return build_item("sensorCalibration", payload | overrides)
