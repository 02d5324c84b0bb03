"""Reproducible ids, by which a later run recognizes what an earlier one created."""

import datetime as dt
from uuid import NAMESPACE_DNS, UUID, uuid5

NAMESPACE = uuid5(NAMESPACE_DNS, "demo.example.com")


def derive_id(*parts: object) -> UUID:
    return uuid5(NAMESPACE, "/".join(map(str, parts)))


def derive_visit_id(store_id: UUID, date: dt.date) -> UUID:
    return derive_id("visit", store_id, date)


DEMO_ORG_ID = derive_id("organization", "demo")
EMPTY_ORG_ID = derive_id("organization", "empty")
