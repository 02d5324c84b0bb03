"""An organization's writes wait for each other, so each statement under its lock limits them."""

from tests.support.documents import build_document, build_photo, build_product_document
from tests.support.images import upload_photo
from tests.support.statements import count_locked_statements, record_statements
from tests.support.sync import build_progress_item, push_item, submit_visit


async def test_statement_counts_of_a_check_in(app, rep, visit_id):
    item = build_progress_item(visit_id, "in_progress", build_document(checkOutAt=None))

    with record_statements(app) as statements:
        await push_item(rep, item)

    assert (len(statements), count_locked_statements(statements)) == (7, 2)


async def test_statement_counts_of_a_submit(app, rep, visit_id, product_id):
    document = build_product_document(product_id, photos=[build_photo()])

    with record_statements(app) as statements:
        await submit_visit(rep, visit_id, document)

    assert (len(statements), count_locked_statements(statements)) == (10, 2)


async def test_statement_counts_of_the_last_photo(app, rep, visit_id):
    photo = build_photo()
    await submit_visit(rep, visit_id, build_document(photos=[photo]))

    with record_statements(app) as statements:
        await upload_photo(rep, visit_id, photo["id"])

    assert (len(statements), count_locked_statements(statements)) == (6, 2)


async def test_an_earlier_photo_takes_no_change_lock(app, rep, visit_id):
    photos = [build_photo(), build_photo()]
    await submit_visit(rep, visit_id, build_document(photos=photos))

    with record_statements(app) as statements:
        await upload_photo(rep, visit_id, photos[0]["id"])

    assert [statement.split()[0] for statement in statements] == [
        "SELECT",
        "INSERT",
        "SELECT",
        "COMMIT",
    ]


async def test_an_invalid_submit_is_refused_before_the_change_lock(app, rep, visit_id):
    with record_statements(app) as statements:
        response = await submit_visit(rep, visit_id, build_document(checkOutAt=None))

    assert response.json()["code"] == "check_out_required"
    assert [statement.split()[0] for statement in statements] == ["SELECT"] * 3
