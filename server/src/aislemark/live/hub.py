"""Routes change notifications to the WebSockets of this process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from aislemark.auth.sessions import Caller
from aislemark.scope import ChangeNotification
from aislemark.users.models import Role


@dataclass(eq=False)
class Subscription:
    caller: Caller
    # An event rather than a queue, so that changes coalesce for a slow client.
    has_changes: asyncio.Event = field(default_factory=asyncio.Event)

    def is_concerned(self, notification: ChangeNotification) -> bool:
        return (
            self.caller.role is Role.SUPERVISOR
            or notification.is_for_all_reps
            or self.caller.user_id in notification.rep_ids
        )


class ChangeHub:
    def __init__(self) -> None:
        self._subscriptions_by_org: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, caller: Caller) -> Iterator[Subscription]:
        subscription = Subscription(caller)
        subscriptions = self._subscriptions_by_org.setdefault(caller.org_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)

    def publish(self, notification: ChangeNotification) -> None:
        for subscription in self._subscriptions_by_org.get(notification.org_id, ()):
            if subscription.is_concerned(notification):
                subscription.has_changes.set()

    def publish_to_everyone(self) -> None:
        for org_id in self._subscriptions_by_org:
            self.publish(ChangeNotification(org_id=org_id, is_for_all_reps=True))
