from datetime import datetime

from pydantic import Field

from firstfix.commands.schemas import TrackerRequest
from firstfix.diagnostics.schemas import RemediationKey
from firstfix.input_tests.models import InputTestStatus
from firstfix.input_tests.states import InputState
from firstfix.schemas import Schema
from firstfix.templates.schemas import InputName


class InputTestRequest(TrackerRequest):
    input: InputName


class InputTestSchema(InputTestRequest):
    status: InputTestStatus
    expected_states: list[InputState]
    observed_count: int = Field(description="How many of expectedStates were reported, in order.")
    started_at: datetime
    deadline_at: datetime
    remediation_key: RemediationKey | None = Field(description="Null unless the test failed.")


class InputTestResponse(Schema):
    test: InputTestSchema
    server_time: datetime
