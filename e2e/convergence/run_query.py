"""Prints the value of a query on the database that DATABASE_URL names: run_query.py SQL."""

import asyncio
import os
import sys

import asyncpg


async def fetch_value(sql: str) -> object:
    connection = await asyncpg.connect(os.environ["DATABASE_URL"])
    try:
        return await connection.fetchval(sql)
    finally:
        await connection.close()


if __name__ == "__main__":
    print(asyncio.run(fetch_value(sys.argv[1])))
