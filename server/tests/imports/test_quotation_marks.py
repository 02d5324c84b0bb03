import pytest

from tests.support.imports import list_values, post_file, preview_file


@pytest.mark.parametrize(
    "lines",
    [
        '1,"Cola,Fizzwell\n2,Tea,Leaf\n3,Pizza 12",Oven',
        '1,"Cola,Fizzwell\r\n2,Tea,Leaf\r\n3,Pizza,Oven 9.5"',
        '1,Cola,"Fizzwell\n2,Tea,Leaf\n3,Pizza 12",Oven',
    ],
    ids=["same column", "later column", "earlier column"],
)
async def test_a_stray_quote_that_an_inch_mark_closes_is_named(supervisor, lines):
    response = await post_file(supervisor, "products", f"SKU,Name,Brand\n{lines}\n4,Water,Well\n")

    assert response.status_code == 422
    assert "on line 2 is closed by an inch mark on line 4" in response.json()["message"]


@pytest.mark.parametrize(
    "address", ["12 Main St\nSuite 4", "12 Main St\nSpringfield, IL, 62701", "Mall, B\nUnit 12"]
)
async def test_a_quoted_cell_may_span_lines(supervisor, address):
    content = f'Code,Name,Address\n1,Northgate,"{address}"\n2,Alder,1 Oak St\n'

    assert list_values(await preview_file(supervisor, "stores", content), "code") == ["1", "2"]


async def test_an_inch_mark_alone_is_text(supervisor):
    preview = await preview_file(supervisor, "products", 'SKU,Name\n1,Pizza 12"\n2,Pizza 14"\n')

    assert list_values(preview, "name") == ['Pizza 12"', 'Pizza 14"']
