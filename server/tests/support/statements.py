"""Counts round trips to PostgreSQL."""

from contextlib import contextmanager
from contextvars import ContextVar

from sqlalchemy import event

# The application's background tasks share the engine, but not the test's context.
recorded_statements = ContextVar("recorded_statements")


def record_statement(_connection, _cursor, statement, *_arguments):
    recorded_statements.get([]).append(statement)


def record_commit(_connection):
    recorded_statements.get([]).append("COMMIT")


@contextmanager
def record_statements(app):
    """Yields the list of the statements that the block runs, without BEGIN."""

    engine, statements = app.state.engine.sync_engine, []
    token = recorded_statements.set(statements)
    event.listen(engine, "before_cursor_execute", record_statement)
    event.listen(engine, "commit", record_commit)
    try:
        yield statements
    finally:
        event.remove(engine, "commit", record_commit)
        event.remove(engine, "before_cursor_execute", record_statement)
        recorded_statements.reset(token)


def count_locked_statements(statements):
    """Counts the statements after the one that takes the change lock, up to its COMMIT."""
    is_lock = ["UPDATE organization SET changed_at" in statement for statement in statements]
    lock_index = is_lock.index(True)
    return statements.index("COMMIT", lock_index) - lock_index
