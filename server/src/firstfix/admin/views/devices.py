from typing import Any
from uuid import uuid4

from fastapi import Request
from sqladmin.exceptions import ModelValidationError
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload
from wtforms import Field

from firstfix.admin.pagination import SortOrder
from firstfix.admin.views import fields
from firstfix.admin.views.base import FormValues, FormView
from firstfix.devices import service
from firstfix.devices.models import Device
from firstfix.devices.schemas import DevicePayload, DeviceUpdatePayload
from firstfix.devices.search import match_identifier
from firstfix.identifiers import normalize_identifier


def select_listed_devices() -> Select[Device]:
    return select(Device).options(selectinload(Device.vehicle), selectinload(Device.company))


def filter_devices(query: Select[Device], search_text: str) -> Select[Device]:
    return query.where(
        match_identifier(normalize_identifier(search_text), Device.imei, Device.serial)
    )


class DeviceView(FormView[Device], model=Device):
    list_template = "lists/devices.html"
    sort_order = SortOrder([Device.imei])
    form_edit_rules = ("serial", "model", "firmware", "sim_phone_number", "iccid", "company_id")
    form_create_rules = ("imei", *form_edit_rules)

    def list_query(self, _request: Request) -> Select[Any]:
        return select_listed_devices()

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        return filter_devices(stmt, term)

    def get_record_url(self, record: Device) -> str:
        return f"/admin/devices/{record.id}"

    async def build_fields(self, session: AsyncSession) -> dict[str, Field]:
        companies = await fields.load_choices(session, fields.select_company_names())
        return {
            "imei": fields.build_required_field("IMEI", "It cannot be changed later."),
            "serial": fields.build_required_field("Serial number"),
            "model": fields.build_required_field("Model", "Such as Teltonika FMB130."),
            "firmware": fields.build_nullable_field(
                "Firmware", "The tracker's own answer replaces it."
            ),
            "sim_phone_number": fields.build_nullable_field("SIM phone number"),
            "iccid": fields.build_nullable_field("ICCID"),
            "company_id": fields.build_reference_field(
                "Company",
                companies,
                description="Set it before you send the tracker to a self-installer.",
            ),
        }

    async def create_record(
        self, request: Request, session: AsyncSession, values: FormValues
    ) -> Device:
        device_id = uuid4()
        device = await service.create_device(session, DevicePayload(**values), device_id)
        if device.id != device_id:
            raise ModelValidationError(imei="A device with this IMEI already exists.")
        await self.update_record(request, session, device, values)
        return device

    async def update_record(
        self, _request: Request, session: AsyncSession, record: Device, values: FormValues
    ) -> None:
        await service.update_device(session, record, DeviceUpdatePayload(**values))
