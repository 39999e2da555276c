from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from firstfix.auth.dependencies import AUTH_ERRORS, CurrentUser
from firstfix.clock import get_current_time
from firstfix.commands.access import ACCESS_ERRORS
from firstfix.commands.dependencies import DeviceListenerDependency, WaitSeconds
from firstfix.database import DatabaseSession
from firstfix.errors import NotFoundError, describe_errors
from firstfix.input_tests import service
from firstfix.input_tests.models import InputTest
from firstfix.input_tests.schemas import InputTestRequest, InputTestResponse, InputTestSchema

router = APIRouter(tags=["diagnostics"])


@router.post("/input-tests", responses=describe_errors(*AUTH_ERRORS, *ACCESS_ERRORS))
async def start_input_test(
    session: DatabaseSession,
    listener: DeviceListenerDependency,
    user: CurrentUser,
    request: InputTestRequest,
) -> InputTestResponse:
    """Enable the input, which takes up to 15 s. If it has passed on this link, return that test."""
    return _build_response(await service.start_input_test(session, listener, user, request))


@router.get("/input-tests/{test_id}", responses=describe_errors(*AUTH_ERRORS, NotFoundError))
async def get_input_test(
    *,
    session: DatabaseSession,
    listener: DeviceListenerDependency,
    user: CurrentUser,
    test_id: UUID,
    observed_count: Annotated[int, Query(alias="observedCount", ge=0)] = 0,
    wait_seconds: WaitSeconds = 0,
) -> InputTestResponse:
    """Respond once the test has ended or exceeds `observedCount`, or after `waitSeconds`."""
    test = await service.get_input_test(session, user, test_id)
    await service.wait_for_progress(session, listener, test, observed_count, wait_seconds)
    return _build_response(test)


def _build_response(test: InputTest) -> InputTestResponse:
    return InputTestResponse(
        test=InputTestSchema.model_validate(test), server_time=get_current_time()
    )
