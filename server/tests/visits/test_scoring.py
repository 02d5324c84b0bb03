import json
from pathlib import Path
from uuid import NAMESPACE_OID, uuid4, uuid5

import pytest

from aislemark.organizations.schemas import ScoreTargets
from aislemark.visits.document import VisitDocument
from aislemark.visits.scoring import score_document
from tests.support.documents import (
    build_document,
    build_listed_product,
    build_product_document,
    build_snapshot,
)

CASES_PATH = Path(__file__).parents[3] / "contracts" / "scoring-cases.json"
CASES = json.loads(CASES_PATH.read_text(encoding="utf-8"))
ID_KEYS = {"id", "productId", "itemId", "materialId"}
NO_TARGETS = dict.fromkeys(ScoreTargets.model_fields)


def convert_id(readable_id):
    return str(uuid5(NAMESPACE_OID, readable_id))


def convert_ids(record):
    return {key: convert_id(value) if key in ID_KEYS else value for key, value in record.items()}


def build_case_document(case_input):
    lists = {
        name: [convert_ids(record) for record in records]
        for name, records in case_input.items()
        if name != "popMaterialIds"
    }
    snapshot = build_snapshot(
        products=[build_listed_product(item["id"]) | item for item in lists.pop("products")],
        popMaterials=[
            {"id": convert_id(name), "name": name, "refImageKey": None}
            for name in case_input["popMaterialIds"]
        ],
    )
    return VisitDocument.model_validate(build_document(configSnapshot=snapshot, **lists))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_scoring_case(case):
    scores = score_document(build_case_document(case["input"]))

    actual = scores.model_dump(by_alias=True, exclude={"scorecard_compliance_pct"})
    assert actual == pytest.approx(case["expected"], abs=1e-6)


@pytest.mark.parametrize(
    ("targets", "expected"),
    [
        ({}, None),
        ({"pop_compliance_pct": 90}, None),
        ({"share_of_shelf_pct": 25}, 100),
        ({"share_of_shelf_pct": 25.1}, 0),
        ({"share_of_shelf_pct": 30, "availability_pct": 0, "pop_compliance_pct": 90}, 50),
    ],
)
def test_scorecard_compliance_counts_the_targets_that_have_a_score(targets, expected):
    document = build_product_document(uuid4(), facings=10)
    document["configSnapshot"]["scoreTargets"] = NO_TARGETS | targets

    scores = score_document(VisitDocument.model_validate(document))

    assert scores.scorecard_compliance_pct == expected
