"""Observes the transactions that wait for a lock."""

from sqlalchemy import text

from tests.support.polling import wait_until

SELECT_BLOCKED_BACKEND = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def wait_for_blocked_backend(connection):
    """Returns the pid of a backend that waits for a lock of connection's transaction."""
    return await wait_until(lambda: connection.scalar(SELECT_BLOCKED_BACKEND))
