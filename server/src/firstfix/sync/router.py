from fastapi import APIRouter, BackgroundTasks
from fastapi.responses import JSONResponse

from firstfix.auth.dependencies import AUTH_ERRORS, CurrentUser
from firstfix.database import DatabaseSession, SessionFactoryDependency
from firstfix.errors import describe_errors
from firstfix.media.storage import MediaStoreDependency
from firstfix.reports.recovery import try_render_report
from firstfix.schemas import ShortText
from firstfix.sync.pull import read_pull_page
from firstfix.sync.pull_schemas import PullPageSchema
from firstfix.sync.push import apply_push
from firstfix.sync.push_errors import PUSH_ERROR_RESPONSES, build_error_response
from firstfix.sync.push_schemas import CompletionItem, PushRequest, PushResponseSchema

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("/pull", responses=describe_errors(*AUTH_ERRORS))
async def pull_changes(
    session: DatabaseSession, user: CurrentUser, since: ShortText | None = None
) -> PullPageSchema:
    """Return the changes after the cursor `since`. A cursor of another epoch starts over."""
    return await read_pull_page(session, user, since)


@router.post("/push", response_model=PushResponseSchema, responses=PUSH_ERROR_RESPONSES)
async def push_items(
    body: PushRequest,
    session: DatabaseSession,
    user: CurrentUser,
    session_factory: SessionFactoryDependency,
    media_store: MediaStoreDependency,
    background_tasks: BackgroundTasks,
) -> PushResponseSchema | JSONResponse:
    """Apply the items in order, up to the first that fails. An error lists the applied items."""
    outcome = await apply_push(session, user, body.items, body.epoch)
    for item in body.items[: len(outcome.results)]:
        if isinstance(item, CompletionItem):
            background_tasks.add_task(
                try_render_report, session_factory, media_store, item.entity_id
            )
    if outcome.error is not None:
        return build_error_response(outcome.error, outcome.results, outcome.failed_item_id)
    return PushResponseSchema(results=outcome.results)
