import asyncio
import json
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.operation.support import (
    create_client,
    hold_push,
    open_websocket,
    read_remaining_output,
    wait_for_close_code,
)
from tests.support.locks import wait_for_blocked_backend
from tests.support.servers import read_until, run_server_process


@pytest.mark.parametrize("worker_count", [1, 2])
async def test_sigterm_closes_websockets_and_finishes_requests(
    environment, tenant, supervisor, worker_count
):
    async with run_server_process(environment, "--workers", str(worker_count)) as server:
        for _ in range(worker_count if worker_count > 1 else 0):
            await read_until(server.output, "startup complete")
        async with (
            create_client(server, supervisor) as client,
            open_websocket(server, supervisor) as websocket,
        ):
            assert json.loads(await websocket.recv()) == {"type": "ready"}
            async with hold_push(tenant, client, uuid4()) as (push, _):
                server.process.terminate()
                close_code = await wait_for_close_code(websocket)
                await read_until(server.output, "Waiting for connections to close")
            response = await push
        output = await read_remaining_output(server)

    assert close_code == 1012
    assert response.json()["results"][0]["outcome"] == "applied"
    assert "Traceback" not in output


async def test_sigterm_lets_a_running_job_finish(app, environment):
    async with app.state.engine.connect() as connection:
        # The job that sends reports runs at start-up and reads this table.
        await connection.execute(text("LOCK TABLE report_subscription"))
        async with run_server_process(environment) as server:
            await wait_for_blocked_backend(connection)
            server.process.terminate()
            await read_until(server.output, "Waiting for application shutdown")
            # A process that did not wait for the job would exit within this time.
            await asyncio.sleep(1)
            assert server.process.returncode is None
            await connection.rollback()
            output = await read_remaining_output(server)

    assert [line for line in output.splitlines() if not line.startswith("INFO:")] == []
