import asyncio
from collections import Counter
from datetime import UTC, datetime
from functools import partial

import pytest
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from firstfix.audit.models import AuditEvent
from firstfix.devices.models import Device
from firstfix.imports import order_plan
from firstfix.imports.service import ImportKind
from firstfix.orders.access import select_writable_order_ids
from firstfix.orders.errors import DuplicateExternalRefError
from firstfix.orders.models import OrderProgress, WorkOrder
from firstfix.sync.models import SyncChange
from firstfix.vehicles.models import Vehicle
from tests import factories
from tests.imports.files import import_rows, list_import_errors, read_write_counters

ROW = {"company": "Müller", "plate": "AB 12", "kit": "Test guide", "technician_email": "Sam@x.test"}
REFERENCED_ROW = ROW | {"external_ref": "PO-1"}
OPTIONAL_CELLS = {
    "carrier": "Humber Haulage",
    "site_address": "4 Dock Road",
    "contact_name": "Ann Lee",
    "contact_phone": "+44 7700 900456",
    "scheduled_at": "2027-07-01 09:30",
    "vin": "WF0XXXTTGXKA12345",
    "make": "Ford",
    "model": "Transit",
    "notes": "Gate 2",
}
FINISHED_AT = datetime(2027, 7, 2, tzinfo=UTC)
COMPLETION = {"progress": OrderProgress.COMPLETED, "completed_at": FINISHED_AT}


@pytest.fixture(autouse=True)
async def template(session):
    await factories.create_user(session, email="sam@x.test")
    return await factories.create_template(session, slug="plug-in", self_install_allowed=False)


@pytest.fixture
def import_orders(session_factory):
    return partial(import_rows, session_factory, ImportKind.ORDERS)


@pytest.fixture
def list_errors(session_factory):
    return partial(list_import_errors, session_factory, ImportKind.ORDERS)


async def list_orders(session):
    options = map(joinedload, (WorkOrder.company, WorkOrder.carrier, WorkOrder.vehicle))
    query = select(WorkOrder).options(*options).order_by(WorkOrder.created_at)
    return list(await session.scalars(query.execution_options(populate_existing=True)))


async def update_order(session, **changes):
    [order] = await list_orders(session)
    await factories.save_record(session, order, changes)


async def test_row_creates_an_order_and_its_records(session, import_orders):
    await import_orders(REFERENCED_ROW | OPTIONAL_CELLS)

    [order] = await list_orders(session)
    assert (order.external_ref, order.instructions) == ("PO-1", "Gate 2")
    assert (order.company.name, order.company.contact_name) == ("Müller", "Ann Lee")
    assert (order.carrier.name, order.carrier.type) == ("Humber Haulage", "carrier")
    assert (order.vehicle.plate, order.vehicle.vin) == ("AB 12", OPTIONAL_CELLS["vin"])


@pytest.fixture
def batched_rows(monkeypatch):
    """Five orders in three batches, each with its own company and vehicle."""
    monkeypatch.setattr(order_plan, "BATCH_SIZE", 2)
    return [ROW | {"company": name, "plate": name, "external_ref": name} for name in "EDCBA"]


async def test_orders_of_each_batch_are_numbered_in_row_order(session, import_orders, batched_rows):
    await import_orders(*batched_rows)

    orders = sorted(await list_orders(session), key=lambda order: order.number)
    assert [(order.company.name, order.vehicle.plate, order.external_ref) for order in orders] == [
        (name, name, name) for name in "EDCBA"
    ]


async def test_records_of_each_batch_are_synced(session, import_orders, batched_rows):
    await import_orders(*batched_rows)

    counts = Counter(await session.scalars(select(SyncChange.entity)))
    assert [counts[entity] for entity in ("workOrder", "vehicle", "company")] == [5, 5, 5]


async def test_each_new_order_is_writable_by_its_assignee(
    session, technician, import_orders, batched_rows
):
    await import_orders(*(row | {"technician_email": technician.email} for row in batched_rows))

    assert len(list(await session.scalars(select_writable_order_ids(technician)))) == 5


async def test_each_new_order_has_one_audit_event(session, import_orders, batched_rows):
    await import_orders(*batched_rows)

    events = await session.scalars(select(AuditEvent).filter_by(table_name="work_orders"))
    assert sorted(event.new_values["external_ref"] for event in events) == list("ABCDE")


async def test_linked_device_follows_the_new_plate_of_its_own_order(
    session, import_orders, batched_rows
):
    await import_orders(*batched_rows)
    for order in await list_orders(session):
        device = await factories.create_device(session, model=order.external_ref)
        await factories.create_link(session, order, device)

    await import_orders(*(row | {"plate": f"{row['plate']}2"} for row in batched_rows))

    rows = await session.execute(select(Device.model, Vehicle.plate).join(Vehicle))
    assert dict(rows.all()) == {name: f"{name}2" for name in "ABCDE"}


@pytest.fixture
def run_after_planning(monkeypatch):
    def run_after_planning(write):
        async def apply_plan(session, plan):
            await write()
            await order_plan.apply_order_plan(session, plan)

        monkeypatch.setattr("firstfix.imports.orders.apply_order_plan", apply_plan)

    return run_after_planning


async def test_vehicle_created_during_the_import_is_used(
    session, import_orders, run_after_planning
):
    company = await factories.create_company(session, name=ROW["company"])
    run_after_planning(partial(factories.create_vehicle, session, company.id, "AB-12"))

    await import_orders(ROW)

    assert (await list_orders(session))[0].vehicle.plate == "AB-12"


async def test_reference_taken_during_the_import_stops_every_batch(
    session, technician, import_orders, batched_rows, run_after_planning
):
    run_after_planning(partial(factories.create_order, session, technician, external_ref="A"))

    with pytest.raises(DuplicateExternalRefError):
        await import_orders(*batched_rows)

    assert len(await list_orders(session)) == 1


async def test_time_is_in_the_time_zone_of_the_installer_profile(session, import_orders):
    await factories.create_installer_profile(session, "Europe/Paris")

    await import_orders(ROW | OPTIONAL_CELLS)

    assert (await list_orders(session))[0].scheduled_at == datetime(2027, 7, 1, 7, 30, tzinfo=UTC)


async def test_only_unknown_records_are_listed_as_new(session, import_orders):
    company = await factories.create_company(session, name="MULLER")
    await factories.create_vehicle(session, company.id, "AB-12")

    result = await import_orders(ROW, ROW | {"plate": "CD 34", "kit": "plug-in", "carrier": "Haul"})

    assert result.new_names_by_kind == {"carriers": ["Haul"], "vehicles": ["CD 34"]}


async def test_plate_selects_one_of_two_companies_with_the_same_name(session, import_orders):
    await factories.create_company(session, name="Müller")
    owner = await factories.create_company(session, name="Müller")
    await factories.create_vehicle(session, owner.id, "AB 12")

    await import_orders(ROW)

    assert (await list_orders(session))[0].company_id == owner.id


async def test_dry_run_writes_nothing_and_takes_no_order_number(session, import_orders):
    counters = await read_write_counters(session)

    await import_orders(ROW | OPTIONAL_CELLS, is_dry_run=True)

    assert await read_write_counters(session) == counters


@pytest.mark.parametrize("row", [ROW, REFERENCED_ROW])
@pytest.mark.parametrize("changes", [{}, COMPLETION, {"cancelled_at": FINISHED_AT}])
async def test_repeated_import_writes_nothing(session, import_orders, row, changes):
    await import_orders(row | OPTIONAL_CELLS)
    await update_order(session, **changes)
    await factories.create_template(session, slug="plug-in", revision=2)
    counters = await read_write_counters(session)

    result = await import_orders(row | OPTIONAL_CELLS)

    assert result.format_counts() == "0 new, 0 changed, 1 unchanged"
    assert await read_write_counters(session) == counters


async def test_concurrent_imports_create_one_order(session, import_orders):
    await asyncio.gather(import_orders(ROW), import_orders(ROW))

    assert len(await list_orders(session)) == 1


async def test_row_dated_after_a_finished_order_is_a_new_order(session, import_orders):
    await import_orders(ROW | OPTIONAL_CELLS)
    await update_order(session, **COMPLETION)

    await import_orders(ROW | {"scheduled_at": "2028-01-10"})

    assert len(await list_orders(session)) == 2


async def test_known_reference_updates_only_the_filled_cells(session, import_orders):
    await import_orders(REFERENCED_ROW | OPTIONAL_CELLS)

    result = await import_orders(REFERENCED_ROW | {"site_address": "Depot", "notes": ""})

    [order] = await list_orders(session)
    assert (order.site_address, order.instructions, order.version) == ("Depot", "Gate 2", 2)
    assert result.rows[0].changed_column_names == ["site_address"]


async def test_row_that_only_adds_a_vin_counts_as_changed(session, import_orders):
    await import_orders(REFERENCED_ROW)

    result = await import_orders(REFERENCED_ROW | {"vin": "VIN1"})

    assert result.rows[0].status == "changed"
    assert (await list_orders(session))[0].vehicle.vin == "VIN1"


async def test_completed_order_is_not_updated(session, import_orders):
    await import_orders(REFERENCED_ROW)
    await update_order(session, **COMPLETION)
    counters = await read_write_counters(session)

    result = await import_orders(REFERENCED_ROW | OPTIONAL_CELLS | {"plate": "CD 34"})

    assert "is completed" in result.warnings[0].text
    assert await read_write_counters(session) == counters


async def test_second_contact_is_appended_to_the_instructions_once(session, import_orders):
    await factories.create_company(session, name="Müller", contact_name="Head office")
    await import_orders(REFERENCED_ROW | OPTIONAL_CELLS)

    await import_orders(REFERENCED_ROW | OPTIONAL_CELLS | {"notes": ""})

    [order] = await list_orders(session)
    assert order.instructions == "Gate 2\nSite contact: Ann Lee, +44 7700 900456"
    assert order.company.contact_name == "Head office"


@pytest.mark.parametrize(
    ("cells", "expected_text"),
    [
        ({"kit": "Radar"}, '(kit): No guide is called "Radar". Use one of: Test guide.'),
        ({"technician_email": "nobody@x.test"}, "(technician_email): No app user"),
        ({"technician_email": "former@x.test"}, "is deactivated"),
        ({"technician_email": "customer@x.test"}, "Customers cannot fit"),
        ({"job_type": "survey"}, '(job_type): "survey" is not a job type'),
    ],
)
async def test_invalid_reference_is_refused(session, list_errors, cells, expected_text):
    await factories.create_user(session, email="former@x.test", is_active=False)
    await factories.create_self_installer(session, email="customer@x.test")

    [error] = await list_errors(ROW | {"plate": "CD 34"}, ROW | cells)

    assert error.startswith("Row 3, ")
    assert expected_text in error
    assert await list_orders(session) == []


async def test_vin_that_differs_from_the_vehicles_is_refused(session, list_errors):
    company = await factories.create_company(session, name="Müller")
    await factories.create_vehicle(session, company.id, "AB 12", vin="VIN1")

    [error] = await list_errors(ROW | {"vin": "VIN2"})

    assert 'AB 12 already has "VIN1"' in error


async def test_reference_of_another_company_is_refused(import_orders, list_errors):
    await import_orders(REFERENCED_ROW)

    [error] = await list_errors(REFERENCED_ROW | {"company": "Other Fleet"})

    assert "of Müller already has this reference" in error


@pytest.mark.parametrize("row", [ROW, REFERENCED_ROW])
async def test_conflicting_duplicate_rows_are_refused(list_errors, row):
    [error] = await list_errors(row | {"notes": "Gate 2"}, row | {"notes": "Gate 3"})

    assert "(notes): Row 2 has the same" in error


async def test_started_order_keeps_its_vehicle(session, import_orders):
    await import_orders(REFERENCED_ROW)
    await update_order(session, started_at=FINISHED_AT)

    await import_orders(REFERENCED_ROW | {"plate": "CD 34"})

    [order] = await list_orders(session)
    assert order.vehicle.plate == "AB 12"


async def test_self_installer_of_another_company_is_refused(session, list_errors):
    await factories.create_self_installer(session, email="customer@x.test")
    await factories.create_template(session, slug="easy")

    [error] = await list_errors(ROW | {"kit": "easy", "technician_email": "customer@x.test"})

    assert "belongs to another company" in error
