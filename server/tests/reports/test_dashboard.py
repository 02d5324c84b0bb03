import datetime as dt

import pytest

DELETED_AT = dt.datetime(2026, 3, 1, tzinfo=dt.UTC)


async def test_an_empty_organization_has_no_figures(fetch_report):
    dashboard = await fetch_report("dashboard")

    assert dashboard["hasSubmittedVisits"] is False
    assert set(dashboard["current"]["scores"].values()) == {None}
    assert dashboard["current"]["plannedCount"] == 0
    assert dashboard["attentionStores"] == dashboard["flaggedVisits"] == []
    assert dashboard["targets"]["availabilityPct"] == 95


async def test_a_submitted_visit_outside_the_filter_ends_the_empty_state(
    create_visit, fetch_report
):
    await create_visit("2020-01-01")

    assert (await fetch_report("dashboard"))["hasSubmittedVisits"] is True


async def test_a_kpi_is_the_mean_of_the_visits_non_null_scores(create_visit, fetch_report):
    await create_visit("2026-03-09", availability_pct=100, pop_compliance_pct=0)
    await create_visit("2026-03-09", availability_pct=50)
    await create_visit("2026-03-10", availability_pct=30, status="submitted")
    await create_visit("2026-03-11")

    scores = (await fetch_report("dashboard"))["current"]["scores"]

    assert scores["availabilityPct"] == 60
    assert scores["popCompliancePct"] == 0
    assert scores["priceCompliancePct"] is None


async def test_every_visit_is_planned_and_only_submitted_ones_are_done(create_visit, fetch_report):
    for status in ("planned", "in_progress", "completed", "submitted", "synced", "skipped"):
        await create_visit(status=status)

    current = (await fetch_report("dashboard"))["current"]

    assert (current["plannedCount"], current["doneCount"], current["skippedCount"]) == (6, 2, 1)


async def test_a_deleted_visit_is_neither_planned_nor_done(create_visit, fetch_report):
    await create_visit(status="planned", deleted_at=DELETED_AT)

    assert (await fetch_report("dashboard"))["current"]["plannedCount"] == 0


async def test_a_rejected_visit_drops_out_of_scores_and_flags(create_visit, fetch_report):
    await create_visit(
        status="in_progress", rejection_note="Blurred", overall_score_pct=10, flags=["short_visit"]
    )

    dashboard = await fetch_report("dashboard")

    assert dashboard["current"]["scores"]["overallScorePct"] is None
    assert (dashboard["current"]["plannedCount"], dashboard["current"]["flaggedCount"]) == (1, 0)
    assert dashboard["attentionStores"] == dashboard["flaggedVisits"] == []


async def test_both_periods_have_equal_length_and_include_their_end_dates(
    create_visit, fetch_report
):
    scores = {"02-28": 1, "03-01": 20, "03-07": 40, "03-08": 60, "03-14": 80, "03-15": 2}
    for day, score in scores.items():
        await create_visit(f"2026-{day}", overall_score_pct=score)

    dashboard = await fetch_report("dashboard")

    previous = dashboard["previous"]
    assert (previous["startDate"], previous["endDate"]) == ("2026-03-01", "2026-03-07")
    assert previous["scores"]["overallScorePct"] == 30
    assert dashboard["current"]["scores"]["overallScorePct"] == 70


async def test_a_short_period_has_a_trend_point_for_every_day(create_visit, fetch_report):
    await create_visit("2026-03-09", availability_pct=80)
    await create_visit("2026-03-09", availability_pct=90)

    dashboard = await fetch_report("dashboard", end="2026-03-10")

    assert dashboard["trendInterval"] == "day"
    assert [(p["startDate"], p["scores"]["availabilityPct"]) for p in dashboard["trend"]] == [
        ("2026-03-08", None),
        ("2026-03-09", 85),
        ("2026-03-10", None),
    ]


async def test_a_long_period_has_weeks_that_are_cut_to_it(create_visit, fetch_report):
    await create_visit("2025-12-29", availability_pct=0)
    await create_visit("2025-12-31", availability_pct=30)
    await create_visit("2026-01-04", availability_pct=90)
    await create_visit("2026-01-04", availability_pct=90)

    dashboard = await fetch_report("dashboard", start="2025-12-31", end="2026-03-31")

    first, second, *_, last = dashboard["trend"]
    assert dashboard["trendInterval"] == "week"
    assert (first["startDate"], first["endDate"]) == ("2025-12-31", "2026-01-04")
    assert first["scores"]["availabilityPct"] == 70
    assert (second["startDate"], second["endDate"]) == ("2026-01-05", "2026-01-11")
    assert (last["startDate"], last["endDate"]) == ("2026-03-30", "2026-03-31")


@pytest.mark.parametrize("parameter", ["storeId", "groupId", "repId"])
async def test_each_filter_applies_to_every_part(tenant, create_visit, fetch_report, parameter):
    group_id = await tenant.create_group()
    store_id = await tenant.create_store(group_id=group_id)
    rep_id = (await tenant.create_user("rep")).user_id
    values = {"overall_score_pct": 50, "flags": ["short_visit"]}
    for date in ("2026-03-03", "2026-03-10"):
        await create_visit(date, **values)
        await create_visit(date, store_id=store_id, rep_id=rep_id, **values)
    value = {"storeId": store_id, "groupId": group_id, "repId": rep_id}[parameter]

    dashboard = await fetch_report("dashboard", **{parameter: value})

    assert dashboard["current"]["doneCount"] == dashboard["previous"]["doneCount"] == 1
    assert [store["id"] for store in dashboard["attentionStores"]] == [str(store_id)]
    assert [visit["storeId"] for visit in dashboard["flaggedVisits"]] == [str(store_id)]


async def test_the_five_lowest_scoring_stores_need_attention(tenant, create_visit, fetch_report):
    for score in (70, 20, 90, 40, 10, 60):
        store_id = await tenant.create_store(name=f"Store {score}")
        await create_visit(store_id=store_id, overall_score_pct=score)

    stores = (await fetch_report("dashboard"))["attentionStores"]

    assert [store["scores"]["overallScorePct"] for store in stores] == [10, 20, 40, 60, 70]


async def test_a_deleted_store_counts_but_needs_no_attention(tenant, create_visit, fetch_report):
    store_id = await tenant.create_store(deleted_at=DELETED_AT)
    await create_visit(store_id=store_id, overall_score_pct=10)

    dashboard = await fetch_report("dashboard")

    assert dashboard["current"]["scores"]["overallScorePct"] == 10
    assert dashboard["attentionStores"] == []


async def test_the_newest_flagged_visits_are_listed_and_all_are_counted(create_visit, fetch_report):
    await create_visit("2026-03-14")
    for day in range(8, 14):
        await create_visit(f"2026-03-{day:02}", flags=["outside_geofence"])

    dashboard = await fetch_report("dashboard")

    assert dashboard["current"]["flaggedCount"] == 6
    assert [int(visit["date"][-2:]) for visit in dashboard["flaggedVisits"]] == [13, 12, 11, 10, 9]


async def test_another_organizations_visits_are_not_counted(other_tenant, store_id, fetch_report):
    await other_tenant.create_store(id=store_id)
    other_rep = await other_tenant.create_user("rep")
    await other_tenant.create_visit(
        store_id, other_rep.user_id, date=dt.date(2026, 3, 10), status="synced"
    )

    dashboard = await fetch_report("dashboard", storeId=store_id)

    assert (dashboard["current"]["plannedCount"], dashboard["hasSubmittedVisits"]) == (0, False)


@pytest.mark.parametrize(
    ("start", "end", "expected_message"),
    [
        ("2026-03-02", "2026-03-01", "The start date is after the end date."),
        ("2010-01-01", "2026-01-01", "Choose a period of at most 10 years."),
        ("0001-01-01", "0001-01-02", "1900-01-01"),
    ],
)
async def test_an_invalid_period_is_refused(supervisor, start, end, expected_message):
    response = await supervisor.get("/reports/dashboard", params={"from": start, "to": end})

    assert response.status_code == 422
    assert expected_message in response.json()["message"]
