import asyncio
from contextlib import ExitStack
from unittest.mock import patch
from uuid import uuid4

import pytest

from aislemark.auth.sessions import Caller
from aislemark.live.hub import ANNOUNCEMENTS_PER_SECOND, ChangeHub
from aislemark.scope import ChangeNotification
from aislemark.users.models import Role

ORG_ID, USER_ID = uuid4(), uuid4()
PHONE_COUNT = 500
CATALOG_CHANGE = ChangeNotification(org_id=ORG_ID, is_for_all_reps=True)


@pytest.fixture
def hub():
    return ChangeHub()


@pytest.fixture
def phones(hub):
    with ExitStack() as stack:
        callers = [Caller(ORG_ID, uuid4(), uuid4(), Role.REP, "epoch") for _ in range(PHONE_COUNT)]
        yield [stack.enter_context(hub.subscribe(caller)) for caller in callers]


def publish_and_list_timers(hub, *notifications):
    """Returns the (delay, callback) of each timer that the notifications start."""
    with patch.object(asyncio.get_running_loop(), "call_later") as call_later:
        for notification in notifications:
            hub.publish(notification)
    return [call.args for call in call_later.call_args_list]


def list_notified(phones):
    return [phone for phone in phones if phone.has_changes.is_set()]


@pytest.mark.parametrize(
    ("role", "fields", "is_expected"),
    [
        (Role.SUPERVISOR, {}, True),
        (Role.SUPERVISOR, {"org_id": uuid4(), "is_for_all_reps": True}, False),
        (Role.REP, {"rep_ids": {USER_ID}}, True),
        (Role.REP, {"rep_ids": {uuid4()}}, False),
        (Role.REP, {}, False),
    ],
)
async def test_a_change_reaches_only_the_concerned_users(hub, role, fields, is_expected):
    with hub.subscribe(Caller(ORG_ID, USER_ID, uuid4(), role, "epoch")) as subscription:
        hub.publish(ChangeNotification(**{"org_id": ORG_ID} | fields))

    assert subscription.has_changes.is_set() is is_expected


async def test_an_ended_subscription_hears_nothing(hub):
    with hub.subscribe(Caller(ORG_ID, USER_ID, uuid4(), Role.SUPERVISOR, "epoch")) as subscription:
        hub.publish(ChangeNotification(org_id=uuid4()))

    hub.publish(CATALOG_CHANGE)

    assert not subscription.has_changes.is_set()


@pytest.mark.parametrize("rep_count", [1, 100, 400])
async def test_a_change_for_some_reps_reaches_no_other_phone(hub, phones, rep_count):
    rep_ids = {phone.caller.user_id for phone in phones[:rep_count]}
    payloads = ChangeNotification(org_id=ORG_ID, rep_ids=rep_ids).build_payloads()

    timers = publish_and_list_timers(hub, *map(ChangeNotification.model_validate_json, payloads))

    assert (list_notified(phones), timers) == (phones[:rep_count], [])
    assert max(map(len, payloads)) < 8000


async def test_a_change_for_all_reps_is_spread_over_time(hub, phones):
    timers = publish_and_list_timers(hub, CATALOG_CHANGE)

    delays = [delay for delay, _ in timers]
    assert list_notified(phones) == []
    assert max(delays) < PHONE_COUNT / ANNOUNCEMENTS_PER_SECOND
    assert sum(delay < 1 for delay in delays) < 3 * ANNOUNCEMENTS_PER_SECOND


async def test_a_burst_of_changes_reaches_each_phone_once(hub, phones):
    timers = publish_and_list_timers(hub, *[CATALOG_CHANGE] * 20)

    for _, callback in timers:
        callback()

    assert (len(timers), list_notified(phones)) == (PHONE_COUNT, phones)


async def test_a_change_after_the_announcement_is_announced_again(hub, phones):
    [(_, callback), *_] = publish_and_list_timers(hub, CATALOG_CHANGE)
    callback()

    assert len(publish_and_list_timers(hub, CATALOG_CHANGE)) == 1
