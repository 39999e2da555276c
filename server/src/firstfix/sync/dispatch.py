"""Routes each kind of outbox item to its service function."""

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import User
from firstfix.auth.service import require_technician
from firstfix.calibrations.service import save_calibration
from firstfix.companies.service import create_company
from firstfix.devices.links import link_device
from firstfix.devices.service import create_device
from firstfix.orders.completion import complete_order
from firstfix.orders.deletion import delete_child
from firstfix.orders.evidence import add_attachment, merge_step_result, save_note
from firstfix.orders.intervention import start_intervention
from firstfix.orders.service import save_pushed_header
from firstfix.orders.sign_off import save_sign_off, withdraw_sign_off
from firstfix.removals.service import save_removal
from firstfix.sync import push_schemas as schemas
from firstfix.sync.aliases import save_alias
from firstfix.sync.models import TombstoneEntity
from firstfix.vehicles.service import save_pushed_vehicle


async def dispatch_item(  # noqa: C901 - one flat case for each entity
    session: AsyncSession, user: User, item: schemas.PushItem
) -> schemas.PushResultSchema:
    result = schemas.PushResultSchema(id=item.id, entity_id=item.entity_id)
    match item:
        case schemas.CompanyItem():
            require_technician(user, "create a company")
            await create_company(session, item.payload, item.entity_id)
        case schemas.VehicleItem():
            require_technician(user, "create or edit a vehicle")
            vehicle = await save_pushed_vehicle(session, item.entity_id, item.payload)
            await save_alias(session, user, item.entity_id, vehicle.id)
            result.entity_id = vehicle.id
        case schemas.DeviceItem():
            require_technician(user, "create a device")
            device = await create_device(session, item.payload, item.entity_id)
            await save_alias(session, user, item.entity_id, device.id)
            result.entity_id = device.id
        case schemas.WorkOrderItem():
            order = await save_pushed_header(
                session, user, item.entity_id, item.payload, item.version
            )
            result.version = order.version
            result.number = order.number
        case schemas.InterventionItem():
            await start_intervention(session, user, item.entity_id, item.payload)
        case schemas.DeviceLinkItem():
            await link_device(session, user, item.entity_id, item.payload)
        case schemas.DeviceRemovalItem():
            await save_removal(session, user, item.entity_id, item.payload)
        case schemas.StepResultItem():
            step_result = await merge_step_result(session, user, item.entity_id, item.payload)
            result.entity_id = step_result.id
        case schemas.SensorCalibrationItem():
            calibration = await save_calibration(session, user, item.entity_id, item.payload)
            result.entity_id = calibration.id
        case schemas.OrderNoteItem():
            await save_note(session, user, item.entity_id, item.payload)
        case schemas.AttachmentItem():
            await add_attachment(session, user, item.entity_id, item.payload)
        case schemas.SignOffItem():
            await save_sign_off(session, user, item.entity_id, item.payload)
        case schemas.CompletionItem():
            await complete_order(session, user, item.entity_id, item.payload)
        case schemas.DeleteItem(entity="signOff"):
            await withdraw_sign_off(session, user, item.payload.work_order_id)
        case schemas.DeleteItem():
            entity = TombstoneEntity(item.entity)
            await delete_child(session, user, item.payload.work_order_id, entity, item.entity_id)
    return result
