"""Record the period that raised a mission"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

# Later imports may have advanced period_end. The raising row is the newest one of the import
# that was running at mission.created_at. If another import has replaced it, the result is null.
FILL_RAISED_PERIOD_END = """
    UPDATE mission SET raised_period_end = (
        SELECT max(sales_row.period_end)
        FROM sales_row
        JOIN import_run
            ON import_run.org_id = sales_row.org_id AND import_run.id = sales_row.import_id
        WHERE sales_row.org_id = mission.org_id
            AND sales_row.store_id = mission.store_id
            AND sales_row.product_id = mission.product_id
            AND sales_row.period_end <= mission.period_end
            AND mission.created_at
                BETWEEN import_run.created_at AND import_run.heartbeat_at + interval '5 seconds'
    )
"""


def upgrade() -> None:
    op.add_column("mission", sa.Column("raised_period_end", sa.Date(), nullable=True))
    op.execute(FILL_RAISED_PERIOD_END)


def downgrade() -> None:
    op.drop_column("mission", "raised_period_end")
