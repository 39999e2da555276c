from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.calibrations.models import SensorCalibration
from firstfix.calibrations.schemas import SensorCalibrationPayload, SensorCalibrationSchema
from firstfix.devices.models import Device, DeviceLink
from firstfix.orders.intervention import lock_order_for_work
from firstfix.references import check_reference


async def save_calibration(
    session: AsyncSession, user: User, calibration_id: UUID, payload: SensorCalibrationPayload
) -> SensorCalibration:
    """The key is the order, device and sensor, so the returned id can differ from the given one.

    On a completed order, a calibration can be added but not changed.
    """
    order = await lock_order_for_work(session, user, payload.work_order_id)
    await check_reference(session, Device, payload.device_id)
    key = payload.model_dump(include={"work_order_id", "device_id", "sensor"})
    calibration = await session.scalar(select(SensorCalibration).filter_by(**key))
    if calibration is None:
        is_id_taken = await session.get(SensorCalibration, calibration_id) is not None
        calibration = SensorCalibration(id=uuid4() if is_id_taken else calibration_id, **key)
    elif order.is_completed:
        return calibration
    calibration.points = [point.model_dump(by_alias=True) for point in payload.points]
    calibration.calibrated_at = payload.calibrated_at
    session.add(calibration)
    return calibration


async def list_calibrations(
    session: AsyncSession, link: DeviceLink
) -> list[SensorCalibrationSchema]:
    calibrations = await session.scalars(
        select(SensorCalibration).filter_by(
            work_order_id=link.work_order_id, device_id=link.device_id
        )
    )
    return [SensorCalibrationSchema.model_validate(calibration) for calibration in calibrations]
