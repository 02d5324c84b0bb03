"""The sync epoch: a value that changes whenever the database may have lost committed rows."""

from typing import Annotated

from fastapi import Query
from sqlalchemy import column, func, literal_column, select, table

from aislemark.auth.models import UserSession
from aislemark.errors import ConflictError

PG_DATABASE = table("pg_database", column("oid"), column("datname"))
# Nothing stores the epoch, so no restore can bring back an old one. pg_restore gives each table
# another OID, a copy of the database has another OID, and a snapshot, a point-in-time recovery or
# a failover has another start time. It is selected with the session, which each request reads.
SYNC_EPOCH = func.md5(
    func.concat_ws(
        literal_column("' '"),
        literal_column(f"{UserSession.__tablename__}.tableoid"),
        select(PG_DATABASE.c.oid)
        .where(PG_DATABASE.c.datname == func.current_database())
        .scalar_subquery(),
        func.extract("epoch", func.pg_postmaster_start_time()),
    )
).label("sync_epoch")

ExpectedEpoch = Annotated[
    str | None,
    Query(
        alias="syncEpoch",
        description="The `syncEpoch` of the phone's last pull. Any other than the current one is "
        "refused with 409 `sync_epoch_changed`.",
    ),
]


def check_epoch(current_epoch: str, expected_epoch: str | None) -> None:
    if expected_epoch not in (None, current_epoch):
        raise ConflictError("sync_epoch_changed", "The server was restarted. Sync again.")
