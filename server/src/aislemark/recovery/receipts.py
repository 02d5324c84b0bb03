"""Receipts, which prove to a restored server what it had once told a phone about a visit."""

import hmac
from collections.abc import Iterable
from uuid import UUID

from aislemark.auth.sessions import Caller
from aislemark.settings import Settings
from aislemark.signing import compute_signature
from aislemark.visits.schemas import VisitRecord


def build_receipt(
    settings: Settings, caller: Caller, epoch: str, visit_id: UUID, store_id: UUID, revision: int
) -> str:
    facts = f"{epoch}:{caller.org_id}:{caller.user_id}:{visit_id}:{store_id}:{revision}"
    return f"{epoch}.{compute_signature(settings, 'visit-receipt', facts)}"


def get_receipt_epoch(receipt: str) -> str:
    return receipt.partition(".")[0]


def is_valid_receipt(
    settings: Settings, caller: Caller, receipt: str, visit_id: UUID, store_id: UUID, revision: int
) -> bool:
    epoch = get_receipt_epoch(receipt)
    expected = build_receipt(settings, caller, epoch, visit_id, store_id, revision)
    return hmac.compare_digest(receipt.encode(), expected.encode())


def add_receipts(settings: Settings, caller: Caller, visits: Iterable[VisitRecord]) -> None:
    """Sets the receipt of each of caller's own visits."""
    for visit in visits:
        if visit.rep_id == caller.user_id:
            visit.receipt = build_receipt(
                settings,
                caller,
                caller.sync_epoch,
                visit.id,
                visit.store_id,
                visit.submission_revision,
            )
