from sqlalchemy import func, select

from aislemark.database import create_engine
from tests.support.databases import execute_admin_statement
from tests.support.polling import wait_until


async def test_a_pooled_connection_that_postgresql_closed_is_replaced(database_url):
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        backend_pid = await connection.scalar(select(func.pg_backend_pid()))
        driver_connection = (await connection.get_raw_connection()).driver_connection

    async def is_closed():
        return driver_connection.is_closed()

    await execute_admin_statement(f"SELECT pg_terminate_backend({backend_pid})")
    await wait_until(is_closed)

    async with engine.connect() as connection:
        assert await connection.scalar(select(func.pg_backend_pid())) != backend_pid
    await engine.dispose()


async def test_connections_do_not_compile_plans(app):
    async with app.state.engine.connect() as connection:
        assert await connection.scalar(select(func.current_setting("jit"))) == "off"
