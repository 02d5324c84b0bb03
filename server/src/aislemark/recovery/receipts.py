"""Receipts, which prove to a restored server what it had once told a phone."""

import hmac
from collections.abc import Iterable
from uuid import UUID

from aislemark.auth.sessions import Caller
from aislemark.recovery.schemas import VisitRecovery
from aislemark.settings import Settings
from aislemark.signing import compute_signature
from aislemark.visits.schemas import VisitRecord


def sign_facts(settings: Settings, caller: Caller, epoch: str, *facts: object) -> str:
    message = ":".join(map(str, (epoch, caller.org_id, caller.user_id, *facts)))
    return f"{epoch}.{compute_signature(settings, 'visit-receipt', message)}"


def build_visit_receipt(
    settings: Settings,
    caller: Caller,
    epoch: str,
    visit_id: UUID,
    visit: VisitRecord | VisitRecovery,
) -> str:
    facts = (visit_id, visit.store_id, visit.submission_revision, visit.is_unplanned)
    return sign_facts(settings, caller, epoch, *facts)


def build_pull_receipt(settings: Settings, caller: Caller, epoch: str) -> str:
    """Proves only that caller pulled the catalog of epoch."""
    return sign_facts(settings, caller, epoch)


def get_receipt_epoch(receipt: str) -> str:
    return receipt.partition(".")[0]


def is_valid_receipt(
    settings: Settings, caller: Caller, visit_id: UUID, recovery: VisitRecovery
) -> bool:
    epoch = get_receipt_epoch(recovery.receipt)
    receipts = [build_visit_receipt(settings, caller, epoch, visit_id, recovery)]
    # A rep may create such a visit at any time, so it needs no receipt of its own.
    if recovery.is_unplanned and recovery.submission_revision == 0:
        receipts.append(build_pull_receipt(settings, caller, epoch))
    return any(hmac.compare_digest(recovery.receipt.encode(), text.encode()) for text in receipts)


def add_receipts(settings: Settings, caller: Caller, visits: Iterable[VisitRecord]) -> None:
    """Sets the receipt of each of caller's own visits."""
    for visit in visits:
        if visit.rep_id == caller.user_id:
            visit.receipt = build_visit_receipt(
                settings, caller, caller.sync_epoch, visit.id, visit
            )
