from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    Discriminator,
    Field,
    Tag,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from firstfix.calibrations.schemas import SensorCalibrationPayload
from firstfix.companies.schemas import CompanyPayload
from firstfix.devices.schemas import DeviceLinkPayload, DevicePayload
from firstfix.errors import ErrorSchema, format_validation_errors
from firstfix.orders.payloads import (
    AttachmentPayload,
    CompletionPayload,
    InterventionPayload,
    OrderChildPayload,
    OrderNotePayload,
    SignOffPayload,
    StepResultPayload,
    WorkOrderPayload,
)
from firstfix.orders.schemas import WorkOrderHeaderSchema
from firstfix.removals.schemas import DeviceRemovalPayload
from firstfix.schemas import Schema
from firstfix.vehicles.schemas import VehiclePayload

MAX_PUSH_ITEM_COUNT = 200


class Item(Schema):
    id: UUID
    entity_id: UUID
    version: int | None = None


class UpsertItem(Item):
    op: Literal["upsert"]


class CompanyItem(UpsertItem):
    entity: Literal["company"]
    payload: CompanyPayload


class VehicleItem(UpsertItem):
    entity: Literal["vehicle"]
    payload: VehiclePayload


class DeviceItem(UpsertItem):
    entity: Literal["device"]
    payload: DevicePayload


class WorkOrderItem(UpsertItem):
    """`version` is the version that the edit is based on. It is ignored for a new order."""

    entity: Literal["workOrder"]
    payload: WorkOrderPayload


class InterventionItem(UpsertItem):
    """`entityId` is the order's id."""

    entity: Literal["intervention"]
    payload: InterventionPayload


class DeviceLinkItem(UpsertItem):
    entity: Literal["deviceLink"]
    payload: DeviceLinkPayload


class DeviceRemovalItem(UpsertItem):
    entity: Literal["deviceRemoval"]
    payload: DeviceRemovalPayload


class StepResultItem(UpsertItem):
    entity: Literal["stepResult"]
    payload: StepResultPayload


class SensorCalibrationItem(UpsertItem):
    entity: Literal["sensorCalibration"]
    payload: SensorCalibrationPayload


class OrderNoteItem(UpsertItem):
    entity: Literal["orderNote"]
    payload: OrderNotePayload


class AttachmentItem(UpsertItem):
    entity: Literal["attachment"]
    payload: AttachmentPayload


class SignOffItem(UpsertItem):
    """`entityId` is the order's id."""

    entity: Literal["signOff"]
    payload: SignOffPayload


class CompletionItem(UpsertItem):
    """`entityId` is the order's id."""

    entity: Literal["completion"]
    payload: CompletionPayload


class DeleteItem(Item):
    op: Literal["delete"]
    entity: Literal["deviceLink", "deviceRemoval", "orderNote", "attachment", "signOff"]
    payload: OrderChildPayload


class InvalidItem(Schema):
    """An item that failed validation. It keeps its position, so that earlier items still apply."""

    id: UUID
    message: str


def _get_item_tag(item: object) -> str | None:
    if not isinstance(item, dict):
        return None
    return "delete" if item.get("op") == "delete" else str(item.get("entity"))


def _capture_invalid_item(item: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(item)
    except ValidationError as error:
        if not isinstance(item, dict):
            raise
        message = format_validation_errors(error.errors())
        return InvalidItem.model_validate({"id": item.get("id"), "message": message})


PushItem = Annotated[
    Annotated[CompanyItem, Tag("company")]
    | Annotated[VehicleItem, Tag("vehicle")]
    | Annotated[DeviceItem, Tag("device")]
    | Annotated[WorkOrderItem, Tag("workOrder")]
    | Annotated[InterventionItem, Tag("intervention")]
    | Annotated[DeviceLinkItem, Tag("deviceLink")]
    | Annotated[DeviceRemovalItem, Tag("deviceRemoval")]
    | Annotated[StepResultItem, Tag("stepResult")]
    | Annotated[SensorCalibrationItem, Tag("sensorCalibration")]
    | Annotated[OrderNoteItem, Tag("orderNote")]
    | Annotated[AttachmentItem, Tag("attachment")]
    | Annotated[SignOffItem, Tag("signOff")]
    | Annotated[CompletionItem, Tag("completion")]
    | Annotated[DeleteItem, Tag("delete")],
    Discriminator(_get_item_tag),
]


class PushRequest(Schema):
    epoch: UUID | None = Field(default=None, description="The epoch of the phone's latest pull.")
    items: list[Annotated[PushItem, WrapValidator(_capture_invalid_item)]] = Field(
        max_length=MAX_PUSH_ITEM_COUNT
    )


class PushResultSchema(Schema):
    id: UUID
    entity_id: UUID = Field(description="Differs from the item's if the record has another id.")
    version: int | None = Field(default=None, description="For a `workOrder` item.")
    number: str | None = Field(default=None, description="For a `workOrder` item.")


class PushResponseSchema(Schema):
    results: list[PushResultSchema]


class PushErrorSchema(ErrorSchema):
    results: list[PushResultSchema] = Field(description="The items applied before the failure.")
    failed_item_id: UUID | None
    header: WorkOrderHeaderSchema | None = Field(description="For `version_conflict`.")
    missing_attachment_ids: list[UUID] = Field(description="For `files_missing`.")
