"""The back office of `npm run test:sync`: HTTP endpoints over the server's service functions."""

from contextlib import asynccontextmanager
from uuid import UUID

from argon2 import PasswordHasher, profiles
from fastapi import FastAPI
from sqlalchemy import delete, select, text, update
from sqlalchemy.exc import DBAPIError

from firstfix.auth.models import AuthSession, TokenPair, User, UserRole
from firstfix.clock import get_current_time
from firstfix.companies.models import Company
from firstfix.companies.schemas import CompanySchema
from firstfix.database import DatabaseSession, SessionFactoryDependency, open_database
from firstfix.devices.models import Device
from firstfix.devices.schemas import DeviceSchema
from firstfix.orders import service as orders
from firstfix.orders.aggregates import load_aggregates
from firstfix.orders.models import Attachment, AttachmentKind, WorkOrder
from firstfix.settings import DatabaseSettings
from firstfix.sync.models import PushReceipt
from firstfix.vehicles.models import Vehicle
from firstfix.vehicles.schemas import VehicleSchema
from tests import factories
from tests.database import delete_all_rows

# A hash holds its own cost parameters, so the API verifies this one quickly.
PASSWORD_HASH = PasswordHasher.from_parameters(profiles.CHEAPEST).hash(factories.PASSWORD)
GUIDE_STEPS = [
    factories.build_step(
        "mount",
        factories.build_requirement("photo", "photo"),
        factories.build_requirement("position", "note"),
        factories.build_requirement("remark", "note", required=False),
    )
]


@asynccontextmanager
async def open_connections(app):
    async with open_database(DatabaseSettings().database_url) as app.state.session_factory:
        async with app.state.session_factory.begin() as session:
            name = session.bind.url.database
            await session.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        yield


app = FastAPI(lifespan=open_connections)


@app.post("/reset-data")
async def reset_data(
    stock_imeis: list[str], session: DatabaseSession, session_factory: SessionFactoryDependency
):
    """Leave two technicians with one order each, and return their logins."""
    try:
        await delete_all_rows(session_factory)
    except DBAPIError:
        # A request that the previous run abandoned inserted a row between two deletions.
        await delete_all_rows(session_factory)
    template = await factories.create_template(session, steps=GUIDE_STEPS)
    company = await factories.create_company(session)
    for imei in stock_imeis:
        await factories.create_device(session, imei=imei)
    logins = []
    for index in range(2):
        email = f"technician{index}@example.com"
        user = User(email=email, display_name="Sam Carter", role=UserRole.TECHNICIAN)
        await factories.save_record(session, user, {"password_hash": PASSWORD_HASH})
        vehicle = await factories.create_vehicle(session, company.id, f"OFFICE-{index}")
        await factories.create_order(session, user, vehicle, template, site_address=vehicle.plate)
        logins.append({"userId": user.id, "email": email, "password": factories.PASSWORD})
    spare_vehicle = await factories.create_vehicle(session, company.id, "SPARE")
    return {
        "logins": logins,
        "templateId": template.id,
        "companyId": company.id,
        "spareVehicle": VehicleSchema.model_validate(spare_vehicle),
    }


@app.post("/update-order/{order_id}")
async def update_order(order_id: UUID, changes: dict[str, str], session: DatabaseSession):
    await orders.update_order_header(session, order_id, **changes)


@app.post("/cancel-order/{order_id}")
async def cancel_order(order_id: UUID, session: DatabaseSession):
    await orders.cancel_order(session, order_id)


@app.post("/expire-access-tokens")
async def expire_access_tokens(session: DatabaseSession):
    await session.execute(update(TokenPair).values(access_expires_at=get_current_time()))


@app.post("/revoke-sessions")
async def revoke_sessions(session: DatabaseSession):
    await session.execute(delete(AuthSession))


@app.post("/has-pending-report")
async def has_pending_report(session: DatabaseSession):
    reported_ids = select(Attachment.work_order_id).filter_by(kind=AttachmentKind.REPORT)
    query = select(WorkOrder).where(
        WorkOrder.synced_at.is_not(None), WorkOrder.id.not_in(reported_ids)
    )
    return await session.scalar(select(query.exists()))


@app.post("/read-state")
async def read_state(session: DatabaseSession):
    async def list_records(model, schema):
        return [schema.model_validate(row) for row in await session.scalars(select(model))]

    work_orders = await session.scalars(select(WorkOrder).order_by(WorkOrder.site_address))
    return {
        "workOrders": await load_aggregates(session, work_orders.all()),
        "companies": await list_records(Company, CompanySchema),
        "vehicles": await list_records(Vehicle, VehicleSchema),
        "devices": await list_records(Device, DeviceSchema),
        "appliedItems": (await session.scalars(select(PushReceipt.item))).all(),
    }
