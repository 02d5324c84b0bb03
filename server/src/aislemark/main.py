"""Assembles the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from aislemark import health
from aislemark.auth.router import router as auth_router
from aislemark.database import create_engine
from aislemark.errors import ErrorReply, register_error_handler
from aislemark.organizations.router import router as organization_router
from aislemark.settings import Settings
from aislemark.sync.router import router as sync_router
from aislemark.users.router import router as users_router
from aislemark.visits.router import router as visits_router

ROUTERS = [
    health.router,
    sync_router,
    visits_router,
    auth_router,
    organization_router,
    users_router,
]


def create_app(settings: Settings | None = None) -> FastAPI:
    """Creates the application. Without settings, it reads the environment at start-up."""

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        app.state.settings = settings or Settings()
        app.state.engine = create_engine(app.state.settings.database_url)
        try:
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
    register_error_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
