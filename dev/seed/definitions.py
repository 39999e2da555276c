"""The structure of records.yaml and of test-data.json."""

import datetime
from pathlib import Path

import yaml
from pydantic import BaseModel

from firstfix.auth.models import UserRole
from firstfix.auth.schemas import AccountPayload
from firstfix.companies.schemas import CompanyPayload
from firstfix.reports.schemas import InstallerProfilePayload
from firstfix.schemas import Schema

SEED_DIRECTORY = Path(__file__).parent


class Definition(BaseModel, extra="forbid"):
    pass


class CompanyDefinition(CompanyPayload):
    fleet_platform_address: str | None = None


class UserDefinition(Definition):
    role: UserRole
    company: str | None = None
    feature_self_install: bool = False


class VehicleDefinition(Definition):
    plate: str
    company: str
    make: str
    model: str
    vin: str | None = None


class DeviceDefinition(Definition):
    imei: str
    serial: str
    model: str
    firmware: str
    company: str | None = None


class WorkDefinition(Definition):
    device_serial: str
    step_count: int | None = None
    values: dict[str, str | bool] = {}
    note: str | None = None
    firmware_override: str | None = None


class OrderDefinition(Definition):
    plate: str
    assignee: str = "technician@example.com"
    guide: str = "hardwired-tracker"
    carrier: str | None = None
    day: int = 0
    time: datetime.time | None = None
    site_address: str
    instructions: str | None = None
    work: WorkDefinition | None = None


class SeedDefinition(Definition):
    installer: InstallerProfilePayload
    companies: dict[str, CompanyDefinition]
    users: dict[str, UserDefinition]
    vehicles: list[VehicleDefinition]
    devices: list[DeviceDefinition]
    orders: list[OrderDefinition]
    default_values: dict[str, str | bool]


class LocationDefinition(Schema):
    latitude: float
    longitude: float
    accuracy_meters: float


class TestDataDefinition(Schema):
    logins: list[AccountPayload]
    admin_login: AccountPayload
    location: LocationDefinition


def load_seed_definition() -> SeedDefinition:
    document = yaml.safe_load((SEED_DIRECTORY / "records.yaml").read_bytes())
    return SeedDefinition.model_validate(document)


def load_test_data() -> TestDataDefinition:
    content = (SEED_DIRECTORY.parent / "test-data.json").read_bytes()
    return TestDataDefinition.model_validate_json(content)
