from fastapi import APIRouter

from aislemark.auth.dependencies import SignedInCaller
from aislemark.dependencies import Engine
from aislemark.sync.cursor import Cursor
from aislemark.sync.pull import pull_changes
from aislemark.sync.push import push_changes
from aislemark.sync.schemas import PullReply, PushReply, PushRequest

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("")
async def pull_records(
    caller: SignedInCaller, engine: Engine, since: str | None = None
) -> PullReply:
    """Returns a page of the records that changed after the cursor `since`.

    Without `since`, returns all records except finished visits older than 30 days.
    """
    return await pull_changes(engine, caller, Cursor.parse(since) if since else None)


@router.post("/push")
async def push_records(request: PushRequest, caller: SignedInCaller, engine: Engine) -> PushReply:
    """Applies the items in order. A conflict or refusal affects only its own item."""
    return await push_changes(engine, caller, request)
