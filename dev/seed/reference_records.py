"""Creates the records that work orders refer to."""

from dataclasses import dataclass
from io import BytesIO
from uuid import UUID

from definitions import SeedDefinition, load_test_data
from manual import MANUAL_TITLE, render_manual
from sqlalchemy.ext.asyncio import AsyncSession
from stdnum import luhn

from firstfix.auth.models import User
from firstfix.auth.schemas import UserPayload
from firstfix.auth.service import create_admin_user, create_user
from firstfix.companies.service import create_company
from firstfix.devices.models import Device
from firstfix.devices.schemas import DevicePayload
from firstfix.devices.service import create_device
from firstfix.documents.models import LibraryDocument
from firstfix.documents.schemas import LibraryDocumentPayload
from firstfix.documents.service import save_library_document
from firstfix.media.storage import MediaStore
from firstfix.templates.schemas import GuideTemplateSchema
from firstfix.templates.service import publish_shipped_guides
from firstfix.vehicles.models import Vehicle
from firstfix.vehicles.schemas import VehiclePayload
from firstfix.vehicles.service import create_vehicle


@dataclass(frozen=True)
class ReferenceRecords:
    company_ids: dict[str, UUID]
    users_by_email: dict[str, User]
    vehicles_by_plate: dict[str, Vehicle]
    devices_by_serial: dict[str, Device]
    templates_by_slug: dict[str, GuideTemplateSchema]
    manual: LibraryDocument


async def create_reference_records(
    session: AsyncSession, media_store: MediaStore, seed: SeedDefinition
) -> ReferenceRecords:
    company_ids = {
        key: (await create_company(session, payload)).id for key, payload in seed.companies.items()
    }
    templates_by_slug = {
        template.slug: GuideTemplateSchema.model_validate(template)
        for template in await publish_shipped_guides(session)
    }
    manual = LibraryDocumentPayload(
        title=MANUAL_TITLE, device_models=templates_by_slug["hardwired-tracker"].applies_to_models
    )
    return ReferenceRecords(
        company_ids=company_ids,
        users_by_email=await _create_accounts(session, seed, company_ids),
        vehicles_by_plate=await _create_vehicles(session, seed, company_ids),
        devices_by_serial=await _create_devices(session, seed, company_ids),
        templates_by_slug=templates_by_slug,
        manual=await save_library_document(session, media_store, BytesIO(render_manual()), manual),
    )


async def _create_accounts(
    session: AsyncSession, seed: SeedDefinition, company_ids: dict[str, UUID]
) -> dict[str, User]:
    test_data = load_test_data()
    await create_admin_user(session, test_data.admin_login)
    users = {}
    for login in test_data.logins:
        definition = seed.users[login.email]
        payload = UserPayload(
            **login.model_dump(),
            role=definition.role,
            company_id=company_ids[definition.company] if definition.company else None,
            feature_self_install=definition.feature_self_install,
        )
        users[login.email] = await create_user(session, payload)
    return users


async def _create_vehicles(
    session: AsyncSession, seed: SeedDefinition, company_ids: dict[str, UUID]
) -> dict[str, Vehicle]:
    vehicles = {}
    for definition in seed.vehicles:
        payload = VehiclePayload(
            company_id=company_ids[definition.company], **definition.model_dump(exclude={"company"})
        )
        vehicles[definition.plate] = await create_vehicle(session, payload)
    return vehicles


async def _create_devices(
    session: AsyncSession, seed: SeedDefinition, company_ids: dict[str, UUID]
) -> dict[str, Device]:
    devices = {}
    for definition in seed.devices:
        device = await create_device(session, DevicePayload.model_validate(definition))
        # Ofcom reserves these numbers for fiction.
        device.sim_phone_number = f"+447700900{device.serial[-3:]}"
        iccid_digits = f"89441000{device.serial}"
        device.iccid = iccid_digits + luhn.calc_check_digit(iccid_digits)
        device.firmware = definition.firmware
        device.company_id = company_ids[definition.company] if definition.company else None
        devices[device.serial] = device
    return devices
