"""Creates a self-installer with a company, a tracker and an order, for an end-to-end test."""

import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.models import UserRole
from firstfix.auth.schemas import UserPayload
from firstfix.auth.service import create_user
from firstfix.cli_support import run_in_transaction
from firstfix.companies.models import CompanyType
from firstfix.companies.schemas import CompanyPayload
from firstfix.companies.service import create_company
from firstfix.devices.schemas import DevicePayload
from firstfix.devices.service import create_device
from firstfix.orders.payloads import WorkOrderPayload
from firstfix.orders.service import create_order
from firstfix.settings import DatabaseSettings
from firstfix.templates.models import GuideTemplate
from firstfix.vehicles.schemas import VehiclePayload
from firstfix.vehicles.service import create_vehicle

COMPANY = CompanyPayload(
    name="Larkfield Bakery", type=CompanyType.CUSTOMER, contact_name="Maya Lind", contact_phone=""
)
TEMPLATE_QUERY = select(GuideTemplate.id).filter_by(slug="obd-plug-in")


def create_self_installer(email: str, password: str, plate: str, imei: str) -> None:
    async def create_records(session: AsyncSession) -> None:
        company = await create_company(session, COMPANY)
        device = DevicePayload(imei=imei, serial=imei[-10:], model="Teltonika FMB003")
        (await create_device(session, device)).company_id = company.id
        user = UserPayload(
            email=email,
            password=password,
            display_name=COMPANY.contact_name,
            role=UserRole.SELF_INSTALLER,
            company_id=company.id,
            feature_self_install=True,
        )
        vehicle = VehiclePayload(
            company_id=company.id, plate=plate, vin=None, make="Toyota", model="Proace"
        )
        header = WorkOrderPayload(
            vehicle_id=(await create_vehicle(session, vehicle)).id,
            company_id=company.id,
            carrier_id=None,
            template_id=(await session.scalars(TEMPLATE_QUERY)).one(),
            assignee_id=(await create_user(session, user)).id,
            scheduled_at=None,
            site_address=None,
            instructions=None,
        )
        await create_order(session, header)

    run_in_transaction(DatabaseSettings().database_url, create_records)


typer.run(create_self_installer)
