from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import Company
from firstfix.identifiers import normalize_identifier
from firstfix.references import check_reference
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.vehicles.models import Vehicle
from firstfix.vehicles.schemas import VehiclePayload


def select_matching_vehicle(payload: VehiclePayload) -> Select[Vehicle]:
    return select(Vehicle).where(
        Vehicle.company_id == payload.company_id,
        Vehicle.normalized_plate == normalize_identifier(payload.plate),
    )


async def create_vehicle(
    session: AsyncSession, payload: VehiclePayload, vehicle_id: UUID | None = None
) -> Vehicle:
    """Create a vehicle. If the company has the plate already, fill that vehicle's empty fields."""
    await check_reference(session, Company, payload.company_id)
    await session.execute(
        insert(Vehicle)
        .values(
            id=vehicle_id or uuid4(),
            normalized_plate=normalize_identifier(payload.plate),
            **payload.model_dump(),
        )
        .on_conflict_do_nothing()
    )
    vehicle = (await session.scalars(select_matching_vehicle(payload))).one()
    vehicle.vin = vehicle.vin or payload.vin
    vehicle.make = vehicle.make or payload.make
    vehicle.model = vehicle.model or payload.model
    record_change(session, SyncEntity.VEHICLE, vehicle.id)
    return vehicle


async def update_vehicle(session: AsyncSession, vehicle: Vehicle, payload: VehiclePayload) -> None:
    await check_reference(session, Company, payload.company_id)
    for field_name, value in payload:
        setattr(vehicle, field_name, value)
    vehicle.normalized_plate = normalize_identifier(payload.plate)
    record_change(session, SyncEntity.VEHICLE, vehicle.id)
