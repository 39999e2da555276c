from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import Company
from firstfix.errors import ForbiddenError
from firstfix.identifiers import normalize_identifier
from firstfix.references import check_reference
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.vehicles.models import Vehicle
from firstfix.vehicles.schemas import VehiclePayload


async def create_vehicle(
    session: AsyncSession, payload: VehiclePayload, vehicle_id: UUID | None = None
) -> Vehicle:
    """Create a vehicle. If the company has the plate already, fill that vehicle's empty fields."""
    await check_reference(session, Company, payload.company_id)
    normalized_plate = normalize_identifier(payload.plate)
    await session.execute(
        insert(Vehicle)
        .values(id=vehicle_id or uuid4(), normalized_plate=normalized_plate, **payload.model_dump())
        .on_conflict_do_nothing()
    )
    result = await session.scalars(
        select(Vehicle).filter_by(company_id=payload.company_id, normalized_plate=normalized_plate)
    )
    vehicle = result.one()
    vehicle.vin = vehicle.vin or payload.vin
    vehicle.make = vehicle.make or payload.make
    vehicle.model = vehicle.model or payload.model
    record_change(session, SyncEntity.VEHICLE, vehicle.id)
    return vehicle


async def save_pushed_vehicle(
    session: AsyncSession, vehicle_id: UUID, payload: VehiclePayload
) -> Vehicle:
    """Create a vehicle or update its details. A wrong plate is corrected on the order instead."""
    vehicle = await session.get(Vehicle, vehicle_id)
    if vehicle is None:
        return await create_vehicle(session, payload, vehicle_id)

    has_same_plate = vehicle.normalized_plate == normalize_identifier(payload.plate)
    if not has_same_plate or vehicle.company_id != payload.company_id:
        raise ForbiddenError(f"the plate and companyId of vehicle {vehicle.id} cannot change")
    for field_name, value in payload:
        setattr(vehicle, field_name, value)
    record_change(session, SyncEntity.VEHICLE, vehicle.id)
    return vehicle
