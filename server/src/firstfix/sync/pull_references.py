"""Loads the companies, vehicles and devices of a pull page."""

from collections.abc import Iterable
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by, array
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.companies.models import Company
from firstfix.devices.models import Device
from firstfix.devices.schemas import DeviceSchema
from firstfix.references import match_ids
from firstfix.sync.models import SyncEntity
from firstfix.sync.pull_schemas import RowSetSchema
from firstfix.sync.streams import ChangeBatch, IdsByEntity
from firstfix.vehicles.models import Vehicle
from firstfix.vehicles.schemas import VehicleSchema


async def load_references(
    session: AsyncSession, ids: IdsByEntity, batch: ChangeBatch
) -> dict[str, object]:
    """Return fields of PullPageSchema, with the records of `ids` and of the batch's id range."""
    fields: dict[str, object] = {}
    if ids[SyncEntity.COMPANY] or batch.first_snapshot_id:
        condition = _match_records(Company.id, ids[SyncEntity.COMPANY], batch)
        fields["companies"] = (
            await session.execute(select(Company.__table__).where(condition))
        ).all()
    if ids[SyncEntity.VEHICLE] or batch.first_snapshot_id:
        condition = _match_records(Vehicle.id, ids[SyncEntity.VEHICLE], batch)
        names = [*VehicleSchema.model_fields, "normalized_plate"]
        fields["vehicles"] = await _load_row_set(session, Vehicle, names, condition)
    if ids[SyncEntity.DEVICE] or batch.first_snapshot_id:
        condition = _match_records(Device.id, ids[SyncEntity.DEVICE], batch)
        names = list(DeviceSchema.model_fields)
        fields["devices"] = await _load_row_set(session, Device, names, condition)
    return fields


def _match_records(
    id_column: SQLColumnExpression[UUID], ids: Iterable[UUID], batch: ChangeBatch
) -> ColumnElement[bool]:
    if batch.first_snapshot_id is None:
        return match_ids(id_column, ids)
    is_before_end = id_column < batch.next_snapshot_id if batch.next_snapshot_id else true()
    return match_ids(id_column, ids) | ((id_column >= batch.first_snapshot_id) & is_before_end)


async def _load_row_set(
    session: AsyncSession,
    model: type[Vehicle | Device],
    column_names: list[str],
    condition: ColumnElement[bool],
) -> RowSetSchema | None:
    # json_build_array would look up the type of each value, and add spaces.
    row = array([cast(model.__table__.c[name], Text) for name in column_names])
    rows_text = cast(func.to_json(func.array_agg(aggregate_order_by(row, model.id))), Text)
    row_count, rows = (
        await session.execute(select(func.count(), rows_text).where(condition))
    ).one()
    if row_count == 0:
        return None
    return RowSetSchema(columns=list(map(to_camel, column_names)), row_count=row_count, rows=rows)
