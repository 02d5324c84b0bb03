from uuid import uuid4

import pytest

from aislemark.auth.sessions import Caller
from aislemark.live.hub import ChangeHub
from aislemark.scope import ChangeNotification
from aislemark.users.models import Role

ORG_ID, USER_ID = uuid4(), uuid4()


@pytest.mark.parametrize(
    ("role", "fields", "is_expected"),
    [
        (Role.SUPERVISOR, {}, True),
        (Role.SUPERVISOR, {"org_id": uuid4(), "is_for_all_reps": True}, False),
        (Role.REP, {"rep_ids": {USER_ID}}, True),
        (Role.REP, {"is_for_all_reps": True}, True),
        (Role.REP, {"rep_ids": {uuid4()}}, False),
        (Role.REP, {}, False),
    ],
)
def test_a_change_reaches_only_the_concerned_users(role, fields, is_expected):
    hub = ChangeHub()

    with hub.subscribe(Caller(ORG_ID, USER_ID, uuid4(), role)) as subscription:
        hub.publish(ChangeNotification(**{"org_id": ORG_ID} | fields))

    assert subscription.has_changes.is_set() is is_expected


def test_an_ended_subscription_hears_nothing():
    hub = ChangeHub()
    with hub.subscribe(Caller(ORG_ID, USER_ID, uuid4(), Role.SUPERVISOR)) as subscription:
        hub.publish(ChangeNotification(org_id=uuid4()))

    hub.publish_to_everyone()

    assert not subscription.has_changes.is_set()
