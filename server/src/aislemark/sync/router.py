from fastapi import APIRouter

from aislemark.auth.dependencies import SignedInCaller
from aislemark.dependencies import AppSettings, Engine
from aislemark.recovery.receipts import add_receipts, build_pull_receipt
from aislemark.sync.cursor import Cursor
from aislemark.sync.epoch import ExpectedEpoch, check_epoch
from aislemark.sync.pull import pull_changes
from aislemark.sync.push import push_changes
from aislemark.sync.schemas import PullReply, PushReply, PushRequest

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("")
async def pull_records(
    caller: SignedInCaller,
    engine: Engine,
    settings: AppSettings,
    since: str | None = None,
    expected_epoch: ExpectedEpoch = None,
) -> PullReply:
    """Returns a page of the records that changed after the cursor `since`.

    Without `since`, returns all records except finished visits older than 30 days.
    """
    check_epoch(caller.sync_epoch, expected_epoch)
    reply = await pull_changes(engine, caller, Cursor.parse(since) if since else None)
    reply.receipt = build_pull_receipt(settings, caller, caller.sync_epoch)
    add_receipts(settings, caller, reply.records.visits)
    return reply


@router.post("/push")
async def push_records(
    request: PushRequest,
    caller: SignedInCaller,
    engine: Engine,
    settings: AppSettings,
    expected_epoch: ExpectedEpoch = None,
) -> PushReply:
    """Applies the items in order. A conflict or refusal affects only its own item."""
    check_epoch(caller.sync_epoch, expected_epoch)
    reply = await push_changes(engine, caller, request)
    add_receipts(settings, caller, reply.records.visits)
    return reply
