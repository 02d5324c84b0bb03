import pytest

from aislemark.users.models import Role


def list_figures(page):
    return [
        (row["name"], row["scores"]["overallScorePct"], row["doneCount"], row["plannedCount"])
        for row in page["items"]
    ]


async def test_groups_have_the_mean_of_their_visits(tenant, create_visit, fetch_report):
    group_id = await tenant.create_group("Kiosks")
    first_id, second_id = [await tenant.create_store(group_id=group_id) for _ in range(2)]
    for store_id, score in [(first_id, 10), (first_id, 20), (second_id, 60)]:
        await create_visit(store_id=store_id, overall_score_pct=score)
    await create_visit(store_id=second_id, status="planned")
    await create_visit(store_id=await tenant.create_store(group_id=None), overall_score_pct=80)

    page = await fetch_report("breakdown", by="group")

    assert list_figures(page) == [("Kiosks", 30, 3, 4), (None, 80, 1, 1)]


@pytest.mark.parametrize(("path", "parameters"), [("breakdown", {"by": "rep"}), ("stores", {})])
@pytest.mark.parametrize(
    ("sort", "descending", "expected_names"),
    [
        ("overallScorePct", False, "CAB"),
        ("overallScorePct", True, "ACB"),
        ("stockCompliancePct", False, "ACB"),
        ("doneCount", True, "CAB"),
        ("name", True, "CBA"),
    ],
)
async def test_rows_sort_across_pages_with_missing_scores_last(
    tenant, create_visit, fetch_report, path, parameters, sort, descending, expected_names
):
    for name, status, scores in [
        ("A", "synced", [90]),
        ("B", "planned", [0]),
        ("C", "synced", [0, 20]),
    ]:
        rep = await tenant.create_user(Role.REP, display_name=name)
        values = {"store_id": await tenant.create_store(name=name), "rep_id": rep.user_id}
        for score in scores:
            await create_visit(
                status=status, overall_score_pct=score, stock_compliance_pct=100 - score, **values
            )

    pages = [
        await fetch_report(
            path, sort=sort, descending=descending, limit=2, offset=offset, **parameters
        )
        for offset in (0, 2)
    ]

    assert "".join(row["name"] for page in pages for row in page["items"]) == expected_names


async def test_unvisited_stores_of_the_filter_are_listed_on_request(
    tenant, create_visit, fetch_report
):
    group_id = await tenant.create_group()
    await tenant.create_store(name="Alder", group_id=group_id)
    await tenant.create_store(name="Elsewhere", group_id=None)
    visited_id = await tenant.create_store(name="Birch", group_id=group_id)
    await create_visit(store_id=visited_id, overall_score_pct=70)

    page = await fetch_report("stores", groupId=group_id, includeUnvisited=True)

    assert list_figures(page) == [("Birch", 70, 1, 1), ("Alder", None, 0, 0)]


async def test_filter_options_match_words_without_accents(tenant, other_tenant, fetch_report):
    await tenant.create_store(name="Café Harbor")
    await tenant.create_store(name="Alder")
    await other_tenant.create_store(name="Café Harbor East")

    options = await fetch_report("filter-options", search="harbor cafe")

    assert [store["name"] for store in options["stores"]] == ["Café Harbor"]


async def test_filter_options_name_only_the_organizations_records(
    tenant, other_tenant, fetch_report
):
    store_id = await tenant.create_store(name="Alder")

    options = await fetch_report(
        "filter-options", storeId=store_id, groupId=await other_tenant.create_group()
    )

    assert (options["storeName"], options["groupName"]) == ("Alder", None)


async def test_filter_options_list_reps_and_promoted_reps(tenant, rep, create_visit, fetch_report):
    promoted_rep = await tenant.create_user(Role.SUPERVISOR)
    await create_visit(rep_id=promoted_rep.user_id)

    options = await fetch_report("filter-options")

    assert {user["id"] for user in options["reps"]} == {str(rep.user_id), str(promoted_rep.user_id)}
