"""Each `create_` function commits one valid record. Keyword arguments override its columns."""

import itertools
from io import BytesIO
from uuid import uuid4

from PIL import Image
from stdnum import luhn

from firstfix.auth.models import AdminUser, User, UserRole
from firstfix.auth.passwords import hash_password
from firstfix.clock import get_current_time
from firstfix.companies.models import Company, CompanyType
from firstfix.devices import links
from firstfix.devices.models import Device, DeviceLink
from firstfix.devices.schemas import DeviceLinkPayload
from firstfix.diagnostics.models import DiagnosticRun
from firstfix.orders import service as orders
from firstfix.orders.models import Attachment, AttachmentKind
from firstfix.orders.payloads import WorkOrderPayload
from firstfix.reports.models import INSTALLER_PROFILE_ID, InstallerProfile
from firstfix.sync.changes import record_change
from firstfix.sync.models import SyncEntity
from firstfix.templates.models import GuideTemplate
from firstfix.vehicles import service as vehicles
from firstfix.vehicles.schemas import VehiclePayload

PASSWORD = "correct-password"

_sequence = itertools.count(1)


async def save_record(session, record, overrides, entity=None):
    for name, value in overrides.items():
        assert hasattr(record, name), f"{type(record).__name__} has no column {name}"
        setattr(record, name, value)
    session.add(record)
    await session.flush()
    if entity is not None:
        record_change(session, entity, record.id)
    await session.commit()
    return record


def build_imei():
    digits = f"35209308{next(_sequence):06}"
    return digits + luhn.calc_check_digit(digits)


def build_requirement(requirement_id, requirement_type, **overrides):
    identity = {"id": requirement_id, "type": requirement_type, "label": requirement_id}
    limits = {"required": True, "min": None, "max": None, "unit": None, "options": []}
    return identity | limits | {"internal": False, "prefill": None} | overrides


def build_step(step_id, *requirements, **overrides):
    content = {"id": step_id, "order": 1, "title": step_id, "body": "", "warning": None}
    options = {"image_urls": [], "self_install_visible": True, "action": None}
    return content | options | {"requirements": list(requirements)} | overrides


async def create_user(session, **overrides):
    user = User(
        email=f"user{next(_sequence)}@example.com",
        display_name="Sam Carter",
        password_hash=await hash_password(PASSWORD),
        role=UserRole.TECHNICIAN,
    )
    return await save_record(session, user, overrides)


async def create_admin_user(session, **overrides):
    admin_user = AdminUser(
        email=f"office{next(_sequence)}@example.com",
        display_name="Robin Hale",
        password_hash=await hash_password(PASSWORD),
    )
    return await save_record(session, admin_user, overrides)


async def create_self_installer(session, **overrides):
    company = await create_company(session)
    fields = {"company_id": company.id, "feature_self_install": True} | overrides
    return await create_user(session, role=UserRole.SELF_INSTALLER, **fields)


async def create_company(session, **overrides):
    company = Company(
        name="Nordic Freight", type=CompanyType.CUSTOMER, contact_name="", contact_phone=""
    )
    return await save_record(session, company, overrides, SyncEntity.COMPANY)


async def create_vehicle(session, company_id=None, plate=None, **overrides):
    payload = VehiclePayload(
        company_id=company_id or (await create_company(session)).id,
        plate=plate or f"ZZ-{next(_sequence)}",
        make="Ford",
        model="Transit",
    )
    return await save_record(session, await vehicles.create_vehicle(session, payload), overrides)


async def create_device(session, **overrides):
    serial = f"SN{next(_sequence):06}"
    device = Device(imei=build_imei(), serial=serial, model="Teltonika FMB130", firmware="03.28.07")
    return await save_record(session, device, overrides, SyncEntity.DEVICE)


async def create_template(session, **overrides):
    template = GuideTemplate(
        slug=f"guide-{next(_sequence)}",
        revision=1,
        name="Test guide",
        icon="plug",
        estimated_minutes=30,
        applies_to_models=["Teltonika FMB130"],
        min_firmware="03.27.07",
        self_install_allowed=True,
        steps=[build_step("mount")],
        sensor_ranges=[],
        recommended_parameters={
            "reporting_interval_seconds": None,
            "overspeed_threshold_kmh": None,
        },
    )
    return await save_record(session, template, overrides, SyncEntity.TEMPLATE)


async def create_order(session, assignee, vehicle=None, template=None, **overrides):
    vehicle = vehicle or await create_vehicle(session, assignee.company_id)
    header = WorkOrderPayload(
        vehicle_id=vehicle.id,
        company_id=vehicle.company_id,
        template_id=(template or await create_template(session)).id,
        assignee_id=assignee.id,
    )
    return await save_record(session, await orders.create_order(session, header), overrides)


async def create_link(session, order, device=None):
    device = device or await create_device(session, company_id=order.company_id)
    payload = DeviceLinkPayload(
        work_order_id=order.id,
        device_id=device.id,
        linked_at=get_current_time(),
        previous_vehicle_id=device.vehicle_id,
    )
    link_id = uuid4()
    await links.link_device(session, await session.get(User, order.assignee_id), link_id, payload)
    return await save_record(session, await session.get(DeviceLink, link_id), {})


async def create_attachment(session, order, **overrides):
    attachment = Attachment(
        work_order_id=order.id,
        kind=AttachmentKind.PHOTO,
        file_name="photo.jpg",
        mime="image/jpeg",
        size_bytes=1000,
        sha256="0" * 64,
        created_by_id=order.assignee_id,
    )
    return await save_record(session, attachment, overrides)


async def create_diagnostic_run(session, link, **overrides):
    run = DiagnosticRun(
        id=uuid4(),
        work_order_id=link.work_order_id,
        device_id=link.device_id,
        device_link_id=link.id,
        ran_at=get_current_time(),
        checks=[],
        passed=True,
    )
    return await save_record(session, run, overrides)


async def create_uploaded_image(session, media_store, order, **overrides):
    file = BytesIO()
    Image.new("RGB", (8, 8)).save(file, "JPEG")
    await media_store.save_file("image.jpg", BytesIO(file.getvalue()))
    return await create_attachment(session, order, remote_key="image.jpg", **overrides)


async def create_installer_profile(session, time_zone):
    profile = InstallerProfile(id=INSTALLER_PROFILE_ID, company_name="Fit", time_zone=time_zone)
    return await save_record(session, profile, {})
