from contextlib import asynccontextmanager

from aislemark.database import create_engine
from aislemark.main import create_app


@asynccontextmanager
async def open_app(settings, database_url):
    """Yields an app without the background tasks that hold connections."""
    app = create_app(settings)
    app.state.settings = settings
    app.state.engine = create_engine(database_url)
    try:
        yield app
    finally:
        await app.state.engine.dispose()
