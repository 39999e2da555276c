from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import Company
from firstfix.companies.service import load_companies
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
    [vehicle] = await create_vehicles(session, {vehicle_id or uuid4(): payload})
    return vehicle


async def create_vehicles(
    session: AsyncSession, payloads_by_id: Mapping[UUID, VehiclePayload]
) -> list[Vehicle]:
    """Return the new or existing vehicle of each payload, in the order of `payloads_by_id`."""
    if not payloads_by_id:
        return []
    company_ids = {payload.company_id for payload in payloads_by_id.values()}
    for company_id in company_ids.difference(await load_companies(session, company_ids)):
        await check_reference(session, Company, company_id)
    rows: list[dict[str, Any]] = [
        dict(payload, id=vehicle_id, normalized_plate=normalize_identifier(payload.plate))
        for vehicle_id, payload in payloads_by_id.items()
    ]
    await session.execute(
        insert(Vehicle).on_conflict_do_nothing().execution_options(render_nulls=True), rows
    )
    matches = await session.scalars(
        select(Vehicle).where(Vehicle.normalized_plate.in_(row["normalized_plate"] for row in rows))
    )
    vehicles_by_key = {(match.company_id, match.normalized_plate): match for match in matches}
    vehicles = [vehicles_by_key[row["company_id"], row["normalized_plate"]] for row in rows]
    for vehicle, payload in zip(vehicles, payloads_by_id.values(), strict=True):
        vehicle.vin = vehicle.vin or payload.vin
        vehicle.make = vehicle.make or payload.make
        vehicle.model = vehicle.model or payload.model
        record_change(session, SyncEntity.VEHICLE, vehicle.id)
    return vehicles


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
    # The plate differs if an admin corrected it while the phone was offline.
    has_same_plate = vehicle.normalized_plate == normalize_identifier(payload.plate)
    set_columns(vehicle, payload.model_dump(exclude=None if has_same_plate else {"plate"}))
    record_change(session, SyncEntity.VEHICLE, vehicle.id)
    return vehicle
