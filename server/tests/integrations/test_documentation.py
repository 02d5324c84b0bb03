"""Runs the examples of docs/add-ons.md as written, against servers on loopback."""

import asyncio
import json
import os
import re
import sys
from pathlib import Path

import httpx
import pytest

from aislemark.integrations.models import Webhook
from aislemark.integrations.sender import build_headers
from tests.support.api_keys import create_api_key
from tests.support.documents import build_document
from tests.support.polling import wait_until
from tests.support.servers import read_until, run_listener, run_server_process
from tests.support.sync import submit_visit

DOCUMENT = (Path(__file__).parents[3] / "docs/add-ons.md").read_text()


def extract_example(heading, language):
    """Returns the code blocks of one section, joined."""
    section = re.search(rf"^##+ {heading}\n(.*?)(?=^##+ |\Z)", DOCUMENT, re.M | re.S)[1]
    return "".join(re.findall(rf"^```{language}\n(.*?)^```", section, re.M | re.S))


@pytest.fixture
def run_shell_example(environment, supervisor, tmp_path):
    async def run(heading, key_scope):
        key = await create_api_key(supervisor, key_scope)
        async with run_server_process(environment) as server:
            variables = {"AISLEMARK_URL": server.url, "AISLEMARK_KEY": key["token"]}
            process = await asyncio.create_subprocess_exec(
                *("sh", "-ec", extract_example(heading, "sh")),
                cwd=tmp_path,
                env={"PATH": f"{Path(sys.executable).parent}:{os.environ['PATH']}", **variables},
                stdout=asyncio.subprocess.PIPE,
            )
            output, _ = await process.communicate()
            assert process.returncode == 0, output
            await wait_until(has_no_running_import)
        return output.decode()

    async def has_no_running_import():
        records = (await supervisor.get("/imports")).json()
        return all(record["status"] != "running" for record in records)

    return run


async def test_the_reading_example(run_shell_example, rep, visit_id, tmp_path):
    await submit_visit(rep, visit_id, build_document())

    output = await run_shell_example("Read reports", "reports")

    assert json.loads(output)["current"]["doneCount"] == 1
    assert str(visit_id) in (tmp_path / "visits.csv").read_text()


async def test_the_sales_import_example(run_shell_example, tenant):
    await tenant.create_store(code="0412")
    await tenant.create_product(sku="COLA-600")

    output = await run_shell_example("Import a sales file", "imports")

    assert [mission["rule"] for mission in json.loads(output)["missions"]] == ["oos"]


async def test_the_other_import_example(run_shell_example, supervisor):
    await run_shell_example("Import any other file", "imports")

    [record] = (await supervisor.get("/imports")).json()
    assert (record["kind"], record["result"]["createdCount"]) == ("stores", 1)


async def test_the_receiver_example_accepts_only_a_signed_event(
    tenant, create_webhook, fetch_deliveries, rep, visit_id
):
    webhook = await create_webhook()
    command = [sys.executable, "-u", "-c", extract_example("Verify a signature", "python")]

    async with run_listener(command, {"WEBHOOK_SECRET": webhook["secret"], "PORT": "0"}) as example:
        async with tenant.open_scope() as scope:
            await scope.connection.execute(scope.update(Webhook).values(url=example.url))
        await submit_visit(rep, visit_id, build_document())
        await read_until(example.output, f"^visit.synced .*{visit_id}")
        [delivery] = await wait_until(lambda: fetch_deliveries(status="succeeded"))

        async with httpx.AsyncClient(trust_env=False) as client:
            headers = build_headers("whsec_b3RoZXI=", delivery["id"], delivery["body"])
            response = await client.post(example.url, content=delivery["body"], headers=headers)

    assert response.status_code == 401
