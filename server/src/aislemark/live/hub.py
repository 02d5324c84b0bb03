"""Routes change notifications to the WebSockets of this process."""

import asyncio
import random
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from itertools import chain
from uuid import UUID

from aislemark.auth.sessions import Caller
from aislemark.scope import ChangeNotification
from aislemark.users.models import Role

# Each announcement causes a pull, so those of a change for all reps are spread at this rate.
ANNOUNCEMENTS_PER_SECOND = 40


@dataclass(eq=False)
class Subscription:
    caller: Caller
    # An event rather than a queue, so that changes coalesce for a slow client.
    has_changes: asyncio.Event = field(default_factory=asyncio.Event)
    is_scheduled: bool = False

    def is_addressed(self, notification: ChangeNotification) -> bool:
        return self.caller.role is Role.SUPERVISOR or self.caller.user_id in notification.rep_ids

    def announce_scheduled(self) -> None:
        self.is_scheduled = False
        self.has_changes.set()


def schedule_announcements(subscriptions: Collection[Subscription]) -> None:
    """Gives each a random delay. One that is scheduled already covers this change too."""
    loop = asyncio.get_running_loop()
    maximum_delay = (len(subscriptions) - 1) / ANNOUNCEMENTS_PER_SECOND
    for subscription in subscriptions:
        if not subscription.is_scheduled:
            subscription.is_scheduled = True
            loop.call_later(random.uniform(0, maximum_delay), subscription.announce_scheduled)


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
        other_reps = []
        for subscription in self._subscriptions_by_org.get(notification.org_id, ()):
            if subscription.is_addressed(notification):
                subscription.has_changes.set()
            elif notification.is_for_all_reps:
                other_reps.append(subscription)
        schedule_announcements(other_reps)

    def publish_to_everyone(self) -> None:
        schedule_announcements([*chain.from_iterable(self._subscriptions_by_org.values())])
