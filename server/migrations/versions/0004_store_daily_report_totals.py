"""Store daily report totals"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

DONE_VISITS = """(
    SELECT org_id, id AS visit_id, date FROM visit
    WHERE status IN ('submitted', 'synced') AND deleted_at IS NULL
) AS visit"""
# The watermarks come first, so that a visit that changes during the backfill is newer than them.
BACKFILLS = {
    "rollup_watermark": "SELECT id, changed_at FROM organization",
    "daily_product_total": f"""
        SELECT org_id, date, product_id, count(*), count(*) FILTER (WHERE NOT available),
            count(*) FILTER (WHERE NOT in_range), count(price), count(suggested_price),
            sum(price), sum(suggested_price), min(price), max(price)
        FROM {DONE_VISITS} JOIN shelf_entry USING (org_id, visit_id)
        GROUP BY org_id, date, product_id
    """,
    "daily_brand_total": f"""
        SELECT org_id, date, category, brand, is_own_brand,
            sum(category_share_pct), sum(visit_share_pct)
        FROM {DONE_VISITS} JOIN shelf_entry USING (org_id, visit_id)
        WHERE category_share_pct IS NOT NULL
        GROUP BY org_id, date, category, brand, is_own_brand
    """,
    "daily_category_total": f"""
        SELECT org_id, date, category, count(*)
        FROM {DONE_VISITS} JOIN shelf_total USING (org_id, visit_id)
        WHERE total_facings > 0
        GROUP BY org_id, date, category
    """,
    "daily_shelf_total": f"""
        SELECT org_id, date, count(DISTINCT visit_id)
        FROM {DONE_VISITS} JOIN shelf_total USING (org_id, visit_id)
        WHERE total_facings > 0
        GROUP BY org_id, date
    """,
}


def create_daily_table(table_name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        table_name,
        sa.Column("org_id", sa.Uuid(), primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True),
        *columns,
    )


def upgrade() -> None:
    op.create_table(
        "rollup_watermark",
        sa.Column("org_id", sa.Uuid(), primary_key=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
    )
    create_daily_table(
        "daily_product_total",
        sa.Column("product_id", sa.Uuid(), primary_key=True),
        sa.Column("listed_count", sa.Integer(), nullable=False),
        sa.Column("unavailable_count", sa.Integer(), nullable=False),
        sa.Column("out_of_range_count", sa.Integer(), nullable=False),
        sa.Column("price_count", sa.Integer(), nullable=False),
        sa.Column("suggested_price_count", sa.Integer(), nullable=False),
        sa.Column("price_sum", sa.Numeric()),
        sa.Column("suggested_price_sum", sa.Numeric()),
        sa.Column("lowest_price", sa.Numeric(10, 2)),
        sa.Column("highest_price", sa.Numeric(10, 2)),
    )
    create_daily_table(
        "daily_brand_total",
        sa.Column("category", sa.Text(), primary_key=True),
        sa.Column("brand", sa.Text(), primary_key=True),
        sa.Column("is_own_brand", sa.Boolean(), primary_key=True),
        sa.Column("category_share_sum", sa.Double(), nullable=False),
        sa.Column("visit_share_sum", sa.Double(), nullable=False),
    )
    create_daily_table(
        "daily_category_total",
        sa.Column("category", sa.Text(), primary_key=True),
        sa.Column("visit_count", sa.Integer(), nullable=False),
    )
    create_daily_table("daily_shelf_total", sa.Column("visit_count", sa.Integer(), nullable=False))
    for table_name, query in BACKFILLS.items():
        op.execute(f"INSERT INTO {table_name} {query}")
        op.execute(f"ANALYZE {table_name}")


def downgrade() -> None:
    for table_name in BACKFILLS:
        op.drop_table(table_name)
