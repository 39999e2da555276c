"""The HTTP endpoints through which the dev toolbar and the end-to-end tests select scenarios."""

from http import HTTPStatus
from typing import Annotated

from fastapi import FastAPI, HTTPException, Path
from fastapi.middleware.cors import CORSMiddleware
from pydantic import BaseModel
from registry import TrackerRegistry
from scenarios import SCENARIOS
from tracker import SimulatedTracker


class ScenarioSchema(BaseModel):
    id: str
    label: str


class ScenarioRequest(BaseModel):
    scenario: str


class TrackerSchema(BaseModel):
    imei: str
    plate: str | None
    scenario: str
    connected: bool


def create_control_app(registry: TrackerRegistry) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )

    @app.get("/scenarios")
    async def list_scenarios() -> list[ScenarioSchema]:
        return [
            ScenarioSchema(id=scenario_id, label=scenario.label)
            for scenario_id, scenario in SCENARIOS.items()
        ]

    @app.get("/trackers")
    async def list_trackers() -> list[TrackerSchema]:
        """The most recently added tracker is first."""
        trackers = reversed(registry.trackers_by_imei.values())
        return [_serialize_tracker(tracker) for tracker in trackers]

    @app.put("/trackers/{imei}")
    async def set_scenario(
        imei: Annotated[str, Path(pattern=r"^[0-9]{15}$")], request: ScenarioRequest
    ) -> TrackerSchema:
        if request.scenario not in SCENARIOS:
            message = f"scenario {request.scenario!r} is not one of {', '.join(SCENARIOS)}"
            raise HTTPException(HTTPStatus.UNPROCESSABLE_ENTITY, message)
        return _serialize_tracker(await registry.set_scenario(imei, request.scenario))

    return app


def _serialize_tracker(tracker: SimulatedTracker) -> TrackerSchema:
    return TrackerSchema(
        imei=tracker.imei,
        plate=tracker.plate,
        scenario=tracker.scenario_id,
        connected=tracker.is_connected,
    )
