from decimal import Decimal

from aislemark.csv_responses import BATCH_SIZE
from tests.support.csv_files import download_rows
from tests.support.documents import build_mission_document
from tests.support.sync import submit_visit

EXPORT_PATH = "/missions/export.csv"


async def test_the_matching_missions_are_ranked_across_batches(supervisor, create_mission):
    await create_mission(status="dismissed")
    for amount in range(BATCH_SIZE + 1):
        await create_mission(sales_at_risk=Decimal(amount))

    rows = await download_rows(supervisor, EXPORT_PATH, status="suggested")

    assert [Decimal(row["Sales at risk"]) for row in rows] == list(range(BATCH_SIZE, -1, -1))


async def test_a_done_mission_has_its_result(supervisor, rep, visit_id, create_mission):
    mission_id = await create_mission(visit_id=visit_id)
    await submit_visit(
        rep, visit_id, build_mission_document(mission_id, done=True, note="+2 cases")
    )

    [row] = await download_rows(supervisor, EXPORT_PATH)

    assert (row["Status"], row["Rep"], row["Done"]) == ("Done", "Test rep", "1")
    assert row["Note"] == "'+2 cases"
