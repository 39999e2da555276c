from functools import partial

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import OperationalError

from firstfix.audit.models import AuditEvent
from firstfix.commands.models import DeviceState
from firstfix.devices import bulk
from firstfix.devices.models import Device
from firstfix.imports import devices
from firstfix.imports.service import ImportKind
from firstfix.sync.models import SyncChange
from tests.factories import build_imei, create_company, create_device, create_link, save_record
from tests.imports.files import (
    ICCID,
    IMEI,
    OTHER_IMEI,
    import_rows,
    list_import_errors,
    read_write_counters,
)

ROW = {"imei": IMEI, "serial": "SN01", "model": "Teltonika FMB130"}
OPTIONAL_CELLS = {"firmware": "03.27.00", "iccid": ICCID, "sim_phone": "+447700900123"}


@pytest.fixture
def import_devices(session_factory):
    return partial(import_rows, session_factory, ImportKind.DEVICES)


async def load_device(session):
    query = select(Device).filter_by(imei=IMEI).execution_options(populate_existing=True)
    return await session.scalar(query)


async def test_row_creates_a_device(session, import_devices):
    company = await create_company(session, name="Müller Kühltransporte")

    await import_devices(ROW | OPTIONAL_CELLS | {"company": "MULLER Kühltransporte"})

    device = await load_device(session)
    assert (device.serial, device.model, device.company_id) == ("SN01", ROW["model"], company.id)
    assert [device.firmware, device.iccid, device.sim_phone_number] == [*OPTIONAL_CELLS.values()]


async def test_each_device_of_each_batch_is_audited_and_synced(
    session, import_devices, monkeypatch
):
    monkeypatch.setattr(devices, "BATCH_SIZE", 2)

    await import_devices(*(ROW | {"imei": build_imei()} for _ in range(5)))

    device_ids = set(await session.scalars(select(Device.id)))
    assert len(device_ids) == 5
    assert set(await session.scalars(select(SyncChange.entity_id))) == device_ids
    assert set(await session.scalars(select(AuditEvent.record_id))) == set(map(str, device_ids))


async def test_new_ids_ascend_with_the_imeis_across_batches(session, import_devices, monkeypatch):
    monkeypatch.setattr(devices, "BATCH_SIZE", 2)
    imeis = sorted(build_imei() for _ in range(9))

    await import_devices(*(ROW | {"imei": imei} for imei in reversed(imeis)))

    assert list(await session.scalars(select(Device.imei).order_by(Device.id))) == imeis


async def test_device_created_during_the_import_is_updated(session, import_devices, monkeypatch):
    async def insert_after_phone(*arguments):
        await create_device(session, imei=IMEI, serial="PHONE")
        await bulk.insert_devices(*arguments)

    monkeypatch.setattr(devices, "BATCH_SIZE", 1)
    monkeypatch.setattr(devices, "insert_devices", insert_after_phone)

    await import_devices(ROW | {"imei": OTHER_IMEI}, ROW)

    device_ids = set(await session.scalars(select(Device.id).filter_by(serial=ROW["serial"])))
    assert len(device_ids) == 2
    assert set(await session.scalars(select(SyncChange.entity_id))) == device_ids


async def test_known_imei_updates_the_device(session, import_devices):
    await create_device(session, imei=IMEI, serial="SN01")

    result = await import_devices(ROW | {"firmware": "03.29.00"})

    assert result.rows[0].changed_column_names == ("firmware",)
    assert (await load_device(session)).firmware == "03.29.00"


async def test_repeated_import_writes_nothing(session, import_devices):
    await import_devices(ROW | OPTIONAL_CELLS)
    counters = await read_write_counters(session)

    result = await import_devices(ROW | OPTIONAL_CELLS)

    assert result.format_counts() == "0 new, 0 changed, 1 unchanged"
    assert await read_write_counters(session) == counters


async def test_empty_cells_keep_the_stored_values(session, import_devices):
    company = await create_company(session)
    optional_cells = OPTIONAL_CELLS | {"company": company.name}
    await import_devices(ROW | optional_cells)

    await import_devices(ROW | dict.fromkeys(optional_cells, "") | {"serial": "SN02"})

    device = await load_device(session)
    assert (device.serial, device.company_id) == ("SN02", company.id)
    assert [device.firmware, device.iccid, device.sim_phone_number] == [*OPTIONAL_CELLS.values()]


@pytest.mark.parametrize(
    ("serial", "expected_status"), [("SN01", "unchanged"), ("SN02", "changed")]
)
async def test_reported_firmware_is_kept(session, import_devices, serial, expected_status):
    device = await create_device(session, imei=IMEI, serial=serial, firmware="03.29.00")
    await save_record(session, DeviceState(device_id=device.id, firmware="03.29.00"), {})

    result = await import_devices(ROW | {"firmware": "03.27.00"})

    assert (await load_device(session)).firmware == "03.29.00"
    assert result.rows[0].status == expected_status
    assert "keeps 03.29.00" in result.warnings[0].text


async def test_installed_device_keeps_the_company_of_its_vehicle(session, import_devices, order):
    await create_link(session, order, await create_device(session, imei=IMEI))
    await create_company(session, name="Other Fleet")

    result = await import_devices(ROW | {"company": "Other Fleet"})

    assert (await load_device(session)).company_id == order.company_id
    assert "is fitted" in result.warnings[0].text


async def test_errors_are_reported_together_and_prevent_every_write(session, session_factory):
    rows = [ROW, ROW | {"imei": build_imei(), "company": "Unknown"}, ROW | {"imei": "12"}]

    errors = await list_import_errors(session_factory, ImportKind.DEVICES, *rows)

    locations = [error.partition(":")[0] for error in errors]
    assert locations == ["Row 3, column D (company)", "Row 4, column A (imei)"]
    assert await load_device(session) is None


async def test_name_of_two_companies_is_refused(session, session_factory):
    await create_company(session, name="Twin")
    await create_company(session, name="Twin")

    errors = await list_import_errors(
        session_factory, ImportKind.DEVICES, ROW | {"company": "Twin"}
    )

    assert '2 companies are called "Twin"' in errors[0]


async def test_installed_device_keeps_its_sim(session, import_devices, order):
    await create_link(session, order, await create_device(session, imei=IMEI, iccid=ICCID))

    await import_devices(ROW | {"iccid": "8944500102198304834"})

    assert (await load_device(session)).iccid == ICCID


async def test_national_prefix_is_dropped_from_a_sim_number(session, import_devices):
    await import_devices(ROW | {"sim_phone": "+44 (0)7700 900123"})

    assert (await load_device(session)).sim_phone_number == "+447700900123"


async def test_timeout_during_copy_raises_the_handled_exception_class(session, session_factory):
    await session.execute(text("LOCK devices"))

    async with session_factory() as other_session:
        await other_session.execute(text("SET LOCAL lock_timeout = 1"))
        with pytest.raises(OperationalError, match="lock timeout"):
            await bulk.insert_devices(other_session, [[]])
