from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from firstfix.commands.dependencies import WaitSeconds
from firstfix.database import DatabaseSession
from firstfix.errors import NotFoundError, UnauthorizedError, describe_errors
from firstfix.integrations import commands, installations, statuses
from firstfix.integrations.dependencies import CurrentKey, RequestListenerDependency
from firstfix.integrations.schemas import (
    ClaimedCommandsSchema,
    CommandResultPayload,
    InstallationPageSchema,
    StatusBatchPayload,
    StatusBatchSchema,
)

router = APIRouter(
    prefix="/integrations", tags=["integrations"], responses=describe_errors(UnauthorizedError)
)


@router.post("/statuses")
async def post_statuses(
    session: DatabaseSession, key: CurrentKey, batch: StatusBatchPayload
) -> StatusBatchSchema:
    """Store records. A duplicate, or a record dated over 30 s ahead, is ignored."""
    return StatusBatchSchema(
        unknown_imeis=await statuses.store_records(session, key, batch.records)
    )


@router.post("/commands/claim")
async def claim_commands(
    session: DatabaseSession,
    listener: RequestListenerDependency,
    key: CurrentKey,
    wait_seconds: WaitSeconds = 0,
) -> ClaimedCommandsSchema:
    """Respond as soon as there is a command. One without a result is returned again after 30 s."""
    return ClaimedCommandsSchema(
        commands=await commands.wait_for_commands(session, listener, key, wait_seconds)
    )


@router.post(
    "/commands/{command_id}/result",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(NotFoundError),
)
async def post_command_result(
    session: DatabaseSession, key: CurrentKey, command_id: UUID, result: CommandResultPayload
) -> None:
    await commands.record_result(session, key, command_id, result)


@router.get("/installations")
async def list_installations(
    session: DatabaseSession,
    key: CurrentKey,
    since: Annotated[str | None, Query(pattern=installations.CURSOR_PATTERN)] = None,
) -> InstallationPageSchema:
    """The trackers of synced orders. `since` is the `cursor` of the previous page."""
    return await installations.list_installations(session, key, since)
