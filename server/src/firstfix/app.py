from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from firstfix.admin.app import create_admin_app
from firstfix.admin.paths import ADMIN_PATH
from firstfix.auth.router import router as auth_router
from firstfix.body_limits import MAX_JSON_BODY_BYTES, BodyLimitMiddleware, ServerBusyError
from firstfix.commands.notifications import Channel, open_listener
from firstfix.commands.router import router as commands_router
from firstfix.database import create_database_engine, create_session_factory
from firstfix.devices.router import router as devices_router
from firstfix.diagnostics.router import router as diagnostics_router
from firstfix.error_handlers import register_error_handlers
from firstfix.errors import DatabaseUnavailableError, InvalidRequestError, describe_errors
from firstfix.exports.workbook import XLSX_MIME
from firstfix.handovers.router import router as handovers_router
from firstfix.health import router as health_router
from firstfix.input_tests.router import router as input_tests_router
from firstfix.integrations.router import router as integrations_router
from firstfix.json_limits import check_json_limits
from firstfix.media.errors import MediaStoreUnavailableError
from firstfix.media.router import router as media_router
from firstfix.media.storage import create_media_store
from firstfix.reports.router import router as reports_router
from firstfix.settings import ApiSettings
from firstfix.sync.router import router as sync_router
from firstfix.templates.router import router as templates_router

GZIP_LEVEL = 4
ROUTERS = (
    auth_router,
    sync_router,
    devices_router,
    commands_router,
    diagnostics_router,
    input_tests_router,
    handovers_router,
    integrations_router,
    templates_router,
    reports_router,
    health_router,
)


def create_app(settings: ApiSettings) -> FastAPI:
    app = create_unconfigured_app()
    app.state.database_url = settings.database_url
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.gateway_public_address = settings.gateway_public_address
    app.state.media_store = create_media_store(settings.media_storage_url)
    app.mount(ADMIN_PATH, create_admin_app(app.state.engine, app.state.media_store))
    app.add_middleware(BodyLimitMiddleware, spooled_paths=(media_router.prefix, ADMIN_PATH))
    app.add_middleware(
        GZipMiddleware,
        compresslevel=GZIP_LEVEL,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf", XLSX_MIME),
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app


def create_unconfigured_app() -> FastAPI:
    """Build the routes without settings, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="FirstFix API",
        version=version("firstfix"),
        lifespan=_open_connections,
        responses=describe_errors(
            InvalidRequestError,
            DatabaseUnavailableError,
            MediaStoreUnavailableError,
            ServerBusyError,
        ),
        generate_unique_id_function=lambda route: route.name,
        # These pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(
            router, dependencies=[Depends(check_json_limits)], max_body_size=MAX_JSON_BODY_BYTES
        )
    # It streams uploads, and enforces its own limit.
    app.include_router(media_router)
    return app


@asynccontextmanager
async def _open_connections(app: FastAPI) -> AsyncIterator[None]:
    async with (
        open_listener(app.state.database_url, Channel.DEVICE_UPDATES) as device_listener,
        open_listener(app.state.database_url, Channel.DEVICE_REQUESTS) as request_listener,
    ):
        app.state.device_listener = device_listener
        app.state.request_listener = request_listener
        yield
    await app.state.engine.dispose()
