import pytest


async def test_a_store_has_its_means_counts_and_flags(tenant, create_visit, fetch_report):
    group_id = await tenant.create_group("Convenience")
    store_id = await tenant.create_store(code="004551", name="Corner Pantry", group_id=group_id)
    await create_visit(store_id=store_id, overall_score_pct=40, flags=["short_visit"])
    await create_visit(
        store_id=store_id, overall_score_pct=60, flags=["outside_geofence", "short_visit"]
    )
    await create_visit(store_id=store_id, status="in_progress", flags=["mock_location"])

    [store] = (await fetch_report("stores"))["items"]

    assert (store["code"], store["name"]) == ("004551", "Corner Pantry")
    assert store["groupName"] == "Convenience"
    assert store["scores"]["overallScorePct"] == 50
    assert (store["plannedCount"], store["doneCount"], store["flaggedCount"]) == (3, 2, 2)
    assert store["flags"] == ["outside_geofence", "short_visit"]


async def test_stores_are_paged_by_score_with_unscored_ones_last(
    tenant, create_visit, fetch_report
):
    for name, score in (("Unscored", None), ("High", 90), ("Low", 20)):
        await create_visit(store_id=await tenant.create_store(name=name), overall_score_pct=score)

    first_page = await fetch_report("stores", limit=2)
    last_page = await fetch_report("stores", limit=2, offset=first_page["nextOffset"])

    names = [store["name"] for store in first_page["items"] + last_page["items"]]
    assert names == ["Low", "High", "Unscored"]
    assert (last_page["totalCount"], last_page["nextOffset"]) == (3, None)


async def test_a_store_without_a_visit_in_the_period_is_not_listed(create_visit, fetch_report):
    await create_visit("2026-03-01")

    assert (await fetch_report("stores"))["items"] == []


@pytest.mark.parametrize("search", ["cafe", "ÑANDÚ", "nandu café", "sor", "0045", "100%", "\x00ñ"])
async def test_search_ignores_case_accents_and_word_order(
    tenant, create_visit, fetch_report, search
):
    await create_visit(store_id=await tenant.create_store(name="Café Ñandú Sør 100%", code="0045"))
    await create_visit(store_id=await tenant.create_store(name="Market 1000", code="A"))

    page = await fetch_report("stores", search=search)

    assert [store["code"] for store in page["items"]] == ["0045"]


async def test_a_store_report_covers_only_that_store(tenant, store_id, create_visit, fetch_report):
    await create_visit("2026-03-03", overall_score_pct=70)
    await create_visit("2026-03-08", overall_score_pct=80)
    await create_visit("2026-03-08", store_id=await tenant.create_store(), overall_score_pct=0)

    report = await fetch_report(f"stores/{store_id}")

    assert report["store"]["name"] == "Northgate Market"
    assert report["previous"]["scores"]["overallScorePct"] == 70
    assert report["current"]["scores"]["overallScorePct"] == 80
    assert report["trend"][0]["scores"]["overallScorePct"] == 80


async def test_another_organizations_store_has_no_report(other_tenant, supervisor):
    store_id = await other_tenant.create_store()

    response = await supervisor.get(f"/reports/stores/{store_id}?from=2026-03-01&to=2026-03-02")

    assert (response.status_code, response.json()["code"]) == (404, "store_not_found")
