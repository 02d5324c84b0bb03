"""Assembles the FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from aislemark import health, portal
from aislemark.auth.router import router as auth_router
from aislemark.body_limits import BodyLimitMiddleware
from aislemark.database import create_engine
from aislemark.deadlines import REQUEST_DEADLINE
from aislemark.errors import ErrorReply, register_error_handler
from aislemark.forms.router import router as forms_router
from aislemark.imports.router import router as imports_router
from aislemark.integrations.dispatcher import run_dispatcher
from aislemark.integrations.router import router as integrations_router
from aislemark.jobs import run_scheduler
from aislemark.live.hub import ChangeHub
from aislemark.live.listener import run_change_listener
from aislemark.live.router import router as live_router
from aislemark.mission_outcomes.router import router as mission_outcomes_router
from aislemark.missions.router import router as missions_router
from aislemark.organizations.router import router as organization_router
from aislemark.phantom_stock.router import router as phantom_stock_router
from aislemark.photos.router import router as photos_router
from aislemark.recovery.router import router as recovery_router
from aislemark.report_emails.router import router as report_emails_router
from aislemark.reports.answers.router import router as answer_reports_router
from aislemark.reports.router import router as reports_router
from aislemark.request_context import RequestContextMiddleware
from aislemark.settings import Settings
from aislemark.sync.router import router as sync_router
from aislemark.users.router import router as users_router
from aislemark.visits.router import router as visits_router

# Ends an import or a job on a database that hangs. Their statements take far less.
COMMAND_TIMEOUT_SECONDS = 300
# With the defaults, a large pull or import rescans its own rows in several full collections.
COLLECTION_THRESHOLDS = (2_000, 50, 10)

ROUTERS = [
    health.router,
    portal.router,
    sync_router,
    visits_router,
    recovery_router,
    auth_router,
    forms_router,
    imports_router,
    integrations_router,
    live_router,
    missions_router,
    mission_outcomes_router,
    reports_router,
    answer_reports_router,
    phantom_stock_router,
    report_emails_router,
    organization_router,
    photos_router,
    users_router,
]
ROUTERS_WITHOUT_DEADLINE = [imports_router, live_router]


def create_app(settings: Settings | None = None) -> FastAPI:
    """Creates the application. Without settings, it reads the environment at start-up."""

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        app.state.settings = settings or Settings()
        app.state.engine = create_engine(app.state.settings.database_url, COMMAND_TIMEOUT_SECONDS)
        app.state.change_hub = ChangeHub()
        # Imported modules live forever, and scanning them adds about 0.1 s to a full collection.
        gc.freeze()
        gc.set_threshold(*COLLECTION_THRESHOLDS)
        try:
            async with (
                run_change_listener(app.state.settings.database_url, app.state.change_hub),
                run_dispatcher(app.state.engine, app.state.settings),
                run_scheduler(app.state.engine, app.state.settings) as app.state.scheduler,
            ):
                yield
        finally:
            await app.state.engine.dispose()

    app = FastAPI(
        title="Aislemark",
        version=version("aislemark"),
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorReply}},
        # FastAPI's documentation pages load scripts from another host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    # Level 1 takes a fraction of the default's CPU time, and JSON still shrinks several times.
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=1)
    app.add_middleware(RequestContextMiddleware)
    register_error_handler(app)
    for router in ROUTERS:
        dependencies = [] if router in ROUTERS_WITHOUT_DEADLINE else [REQUEST_DEADLINE]
        app.include_router(router, dependencies=dependencies)
    return app
