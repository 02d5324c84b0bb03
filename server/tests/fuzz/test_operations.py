"""Schemathesis generates valid and invalid requests for every operation. None may cause a 5xx.

Requests go to the application in this process. FUZZ_SEED and FUZZ_EXAMPLE_COUNT vary the run.
"""

import asyncio
import os

import hypothesis
import pytest
import requests
import schemathesis
from pydantic.alias_generators import to_camel
from schemathesis import GenerationMode

from aislemark.integrations.models import Webhook
from aislemark.main import create_app
from tests.support.receivers import run_receiver

SEED = int(os.environ.get("FUZZ_SEED", "1"))
# For each operation and GenerationMode.
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
# Every fourth case keeps its generated ids, which are unknown.
UNKNOWN_ID_INTERVAL = 4

SCHEMA = schemathesis.openapi.from_dict(create_app().openapi())
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def generate_cases(operation):
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=2 * EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(hypothesis.strategies.one_of(map(operation.as_strategy, GenerationMode)))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def insert_known_values(value, known_values, name=""):
    """Replaces each scalar in value whose field name, or its singular, is in known_values."""
    if isinstance(value, dict):
        return {key: insert_known_values(item, known_values, key) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_known_values(item, known_values, name.removesuffix("s")) for item in value]
    return known_values.get(to_camel(name), value) if isinstance(value, str | int) else value


def insert_ids(case, ids):
    known_values = ids | {"id": ids["missionId"], "formVersion": 1, "submissionRevision": 0}
    case.path_parameters = insert_known_values(case.path_parameters, known_values)
    case.query = insert_known_values(case.query, known_values)
    case.body = insert_known_values(case.body, known_values)


def confine_webhook_url(case, receiver_url):
    """Keeps every generated URL from the server, which would resolve and request it."""
    if (case.method, case.path) == ("POST", "/webhooks"):
        case.body = (case.body if isinstance(case.body, dict) else {}) | {"url": receiver_url}
        case.media_type = "application/json"


async def send_case(client, case):
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    return await client.request(
        request.method, request.url, headers=dict(request.headers), content=request.body
    )


@pytest.fixture
async def receiver_url(records):
    """Adds a webhook and a delivery to records, and deletes all webhooks afterwards."""
    supervisor, ids = records.supervisor, records.ids
    async with run_receiver() as receiver:
        webhook = {"url": receiver.url, "events": ["visit.synced"]}
        ids["webhookId"] = (await supervisor.post("/webhooks", json=webhook)).json()["id"]
        await supervisor.post(f"/webhooks/{ids['webhookId']}/test")
        ids["deliveryId"] = (await supervisor.get("/webhook-deliveries")).json()["items"][0]["id"]
        yield receiver.url
        async with records.tenant.open_scope() as scope:
            await scope.connection.execute(scope.delete(Webhook))


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_no_generated_request_causes_a_server_error(records, receiver_url, operation):
    cases = await asyncio.to_thread(generate_cases, operation)

    for case_number, case in enumerate(cases, start=1):
        if case_number % UNKNOWN_ID_INTERVAL:
            insert_ids(case, records.ids)
        confine_webhook_url(case, receiver_url)
        # pytest shows this output after a failure.
        print(ascii((case.path_parameters, case.query, case.body)))
        for client in (records.rep, records.supervisor):
            response = await send_case(client, case)

            assert response.status_code < 500
            if response.is_client_error:
                assert response.json().keys() == {"code", "message"}
