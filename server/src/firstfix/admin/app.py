"""sqladmin serves the lists and forms in `views`. The routes in `routers` serve the other pages."""

from pathlib import Path
from typing import Any

from fastapi import FastAPI, Request
from fastapi.staticfiles import StaticFiles
from sqladmin import Admin
from sqlalchemy.ext.asyncio import AsyncEngine

from firstfix.admin.error_pages import register_error_pages
from firstfix.admin.formatters import TEMPLATE_FILTERS
from firstfix.admin.guard import guard_request
from firstfix.admin.labels import TEMPLATE_GLOBALS
from firstfix.admin.routers import (
    devices,
    downloads,
    exports,
    guides,
    imports,
    integration_keys,
    order_actions,
    orders,
    overview,
    search,
    settings,
    sign_in,
)
from firstfix.admin.views.accounts import AdminUserView, UserView
from firstfix.admin.views.audit_events import AuditEventView
from firstfix.admin.views.companies import CompanyView
from firstfix.admin.views.devices import DeviceView
from firstfix.admin.views.guides import GuideView
from firstfix.admin.views.integration_keys import IntegrationKeyView
from firstfix.admin.views.manuals import ManualView
from firstfix.admin.views.orders import OrderView
from firstfix.admin.views.vehicles import VehicleView
from firstfix.database import create_session_factory
from firstfix.media.limits import MAX_UPLOAD_BODY_BYTES
from firstfix.media.storage import MediaStore

MAX_SIGN_IN_BODY_BYTES = 16 * 1024
ROUTERS = (
    overview.router,
    search.router,
    orders.router,
    order_actions.router,
    downloads.router,
    devices.router,
    exports.router,
    guides.router,
    imports.router,
    settings.router,
    integration_keys.router,
)
VIEWS = (
    OrderView,
    CompanyView,
    VehicleView,
    DeviceView,
    GuideView,
    ManualView,
    UserView,
    AdminUserView,
    IntegrationKeyView,
    AuditEventView,
)


class AdminSite(Admin):
    @staticmethod
    def get_save_redirect_url(request: Request, *_args: Any, **_kwargs: Any) -> str:  # noqa: ANN401
        url: str = request.state.save_redirect_url
        return url


def create_admin_app(engine: AsyncEngine, media_store: MediaStore) -> FastAPI:
    app = FastAPI(openapi_url=None, max_body_size=MAX_UPLOAD_BODY_BYTES)
    app.middleware("http")(guard_request)
    app.include_router(sign_in.router, max_body_size=MAX_SIGN_IN_BODY_BYTES)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/assets/fonts", StaticFiles(packages=[("font_source_sans_pro", "files")]))
    app.mount("/assets", StaticFiles(packages=[("firstfix.admin", "assets")]))

    # It mounts itself at the root, so it has to follow the other routes.
    admin = AdminSite(
        app, engine, base_url="", templates_dir=str(Path(__file__).parent / "templates")
    )
    admin.templates.env.filters.update(TEMPLATE_FILTERS)
    admin.templates.env.globals.update(TEMPLATE_GLOBALS)
    for view in VIEWS:
        # sqladmin stores the engine on a view's class, so each app needs its own subclass.
        admin.add_view(type(view.__name__, (view,), {}))
    register_error_pages(app)
    register_error_pages(admin.admin)

    app.state.session_factory = create_session_factory(engine)
    app.state.media_store = media_store
    app.state.templates = admin.templates
    return app
