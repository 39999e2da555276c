from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import Company
from firstfix.database import set_columns
from firstfix.errors import ForbiddenError
from firstfix.identifiers import normalize_identifier
from firstfix.references import check_reference
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.vehicles.errors import DuplicatePlateError
from firstfix.vehicles.models import Vehicle
from firstfix.vehicles.schemas import VehiclePayload, VehicleUpdatePayload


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


async def update_vehicle(
    session: AsyncSession, vehicle: Vehicle, payload: VehicleUpdatePayload
) -> None:
    normalized_plate = normalize_identifier(payload.plate)
    owner_id = await session.scalar(
        select(Vehicle.id).filter_by(
            company_id=vehicle.company_id, normalized_plate=normalized_plate
        )
    )
    if owner_id not in (None, vehicle.id):
        raise DuplicatePlateError(f"vehicle {owner_id} already has plate {payload.plate}")
    set_columns(vehicle, dict(payload, normalized_plate=normalized_plate))
    record_change(session, SyncEntity.VEHICLE, vehicle.id)


async def save_pushed_vehicle(
    session: AsyncSession, vehicle_id: UUID, payload: VehiclePayload
) -> Vehicle:
    """Create a vehicle or update its details. A phone corrects a plate on the order instead."""
    vehicle = await session.get(Vehicle, vehicle_id)
    if vehicle is None:
        return await create_vehicle(session, payload, vehicle_id)

    if vehicle.company_id != payload.company_id:
        raise ForbiddenError(f"the companyId of vehicle {vehicle.id} cannot change")
    # The plate differs if the office corrected it while the phone was offline.
    has_same_plate = vehicle.normalized_plate == normalize_identifier(payload.plate)
    set_columns(vehicle, payload.model_dump(exclude=None if has_same_plate else {"plate"}))
    record_change(session, SyncEntity.VEHICLE, vehicle.id)
    return vehicle
