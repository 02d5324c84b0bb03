"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # For text_search.py. Autogenerate does not detect extensions.
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.create_table(
        "organization",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "score_targets",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organization")),
    )
    op.create_table(
        "applied_mutation",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("record_version", sa.Integer(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_applied_mutation_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_applied_mutation")),
    )
    op.create_table(
        "form_definition",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("form_version", sa.Integer(), nullable=False),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("group_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("store_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_form_definition_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_form_definition")),
    )
    op.create_index(
        op.f("ix_form_definition_org_id_updated_at"),
        "form_definition",
        ["org_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "product",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), server_default="", nullable=False),
        sa.Column("category", sa.Text(), server_default="", nullable=False),
        sa.Column("is_own_brand", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("suggested_price", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("price_tolerance_pct", sa.Double(), server_default="5", nullable=False),
        sa.Column("min_stock", sa.Integer(), server_default="0", nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_product_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_product")),
    )
    op.create_index(
        op.f("ix_product_org_id_updated_at"), "product", ["org_id", "updated_at"], unique=False
    )
    op.create_index(
        "uq_product_sku",
        "product",
        ["org_id", sa.literal_column("lower(sku)")],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "store_group",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_store_group_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_store_group")),
    )
    op.create_index(
        op.f("ix_store_group_org_id_updated_at"),
        "store_group",
        ["org_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "user_account",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("rep", "supervisor", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_user_account_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_user_account")),
    )
    op.create_index(
        op.f("ix_user_account_org_id_updated_at"),
        "user_account",
        ["org_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        "uq_user_account_email", "user_account", [sa.literal_column("lower(email)")], unique=True
    )
    op.create_table(
        "api_key",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum("reports", "imports", name="apikeyscope", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("token_suffix", sa.Text(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "creator_id"],
            ["user_account.org_id", "user_account.id"],
            name=op.f("fk_api_key_user_account"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_api_key_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_api_key")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_api_key_token_hash")),
    )
    op.create_table(
        "report_subscription",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "frequency",
            sa.Enum(
                "weekly", "daily", "none", name="reportfrequency", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("sent_end_date", sa.Date(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["user_account.org_id", "user_account.id"],
            name=op.f("fk_report_subscription_user_account"),
        ),
        sa.PrimaryKeyConstraint("org_id", "user_id", name=op.f("pk_report_subscription")),
    )
    op.create_table(
        "webhook",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("events", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("secret", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_webhook_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_webhook")),
    )
    op.create_table(
        "webhook_delivery",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("webhook_id", sa.Uuid(), nullable=False),
        sa.Column("event_type", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                name="deliverystatus",
                native_enum=False,
                length=32,
            ),
            server_default="pending",
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=True,
        ),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("response_status", sa.Integer(), nullable=True),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "webhook_id"],
            ["webhook.org_id", "webhook.id"],
            name=op.f("fk_webhook_delivery_webhook"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_webhook_delivery_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_webhook_delivery")),
    )
    op.create_index(
        "ix_webhook_delivery_due",
        "webhook_delivery",
        ["org_id", "webhook_id", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_webhook_delivery_org_id_created_at"),
        "webhook_delivery",
        ["org_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "assortment_item",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("suggested_price", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("min_stock", sa.Integer(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "group_id"],
            ["store_group.org_id", "store_group.id"],
            name=op.f("fk_assortment_item_store_group"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "product_id"],
            ["product.org_id", "product.id"],
            name=op.f("fk_assortment_item_product"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_assortment_item_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_assortment_item")),
    )
    op.create_index(
        op.f("ix_assortment_item_org_id_updated_at"),
        "assortment_item",
        ["org_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        "uq_assortment_item_product",
        "assortment_item",
        ["org_id", "group_id", "product_id"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "form_version",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("form_version", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "form_id"],
            ["form_definition.org_id", "form_definition.id"],
            name=op.f("fk_form_version_form_definition"),
        ),
        sa.PrimaryKeyConstraint("org_id", "form_id", "form_version", name=op.f("pk_form_version")),
    )
    op.create_table(
        "import_run",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "stores",
                "products",
                "assortments",
                "visits",
                "sales",
                name="importkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("api_key_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "uploaded",
                "running",
                "succeeded",
                "failed",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress_pct", sa.Integer(), server_default="0", nullable=False),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column(
            "result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("skipped_rows_csv", sa.LargeBinary(), nullable=True),
        sa.Column("header_digest", sa.Text(), nullable=True),
        sa.Column(
            "column_mapping",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "heartbeat_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["user_account.org_id", "user_account.id"],
            name=op.f("fk_import_run_user_account"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "api_key_id"],
            ["api_key.org_id", "api_key.id"],
            name=op.f("fk_import_run_api_key"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_import_run_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_import_run")),
    )
    op.create_index(
        op.f("ix_import_run_org_id_created_at"),
        "import_run",
        ["org_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "planogram_item",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("ref_image_key", sa.Uuid(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "group_id"],
            ["store_group.org_id", "store_group.id"],
            name=op.f("fk_planogram_item_store_group"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_planogram_item_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_planogram_item")),
    )
    op.create_index(
        op.f("ix_planogram_item_org_id_updated_at"),
        "planogram_item",
        ["org_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "pop_material",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("ref_image_key", sa.Uuid(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "group_id"],
            ["store_group.org_id", "store_group.id"],
            name=op.f("fk_pop_material_store_group"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_pop_material_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_pop_material")),
    )
    op.create_index(
        op.f("ix_pop_material_org_id_updated_at"),
        "pop_material",
        ["org_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_token",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["user_account.org_id", "user_account.id"],
            name=op.f("fk_sign_in_token_user_account"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_sign_in_token_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_sign_in_token")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_sign_in_token_token_hash")),
    )
    op.create_index(
        op.f("ix_sign_in_token_org_id_user_id"),
        "sign_in_token",
        ["org_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "store",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("contact_name", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("geofence_m", sa.Integer(), server_default="150", nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "group_id"],
            ["store_group.org_id", "store_group.id"],
            name=op.f("fk_store_store_group"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_store_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_store")),
    )
    op.create_index(
        op.f("ix_store_org_id_updated_at"), "store", ["org_id", "updated_at"], unique=False
    )
    op.create_index(
        "uq_store_code",
        "store",
        ["org_id", sa.literal_column("lower(code)")],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "user_session",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["user_account.org_id", "user_account.id"],
            name=op.f("fk_user_session_user_account"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_user_session_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_user_session")),
    )
    op.create_index(
        op.f("ix_user_session_org_id_user_id"), "user_session", ["org_id", "user_id"], unique=False
    )
    op.create_table(
        "sales_row",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("units_sold", sa.Integer(), nullable=True),
        sa.Column("stock_on_hand", sa.Integer(), nullable=True),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "product_id"],
            ["product.org_id", "product.id"],
            name=op.f("fk_sales_row_product"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "store_id"], ["store.org_id", "store.id"], name=op.f("fk_sales_row_store")
        ),
        sa.PrimaryKeyConstraint(
            "org_id", "store_id", "product_id", "period_end", name=op.f("pk_sales_row")
        ),
    )
    op.create_index(
        "ix_sales_row_sales_period",
        "sales_row",
        ["org_id", "store_id", "period_end"],
        unique=False,
        postgresql_where=sa.text("units_sold IS NOT NULL"),
    )
    op.create_table(
        "visit",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "in_progress",
                "completed",
                "submitted",
                "synced",
                "rejected",
                "skipped",
                name="visitstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("submission_revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "document", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_lat", sa.Double(), nullable=True),
        sa.Column("check_in_lng", sa.Double(), nullable=True),
        sa.Column("check_in_accuracy_m", sa.Double(), nullable=True),
        sa.Column("check_in_distance_m", sa.Integer(), nullable=True),
        sa.Column("check_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("rejection_note", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "skip_reason",
            sa.Enum(
                "closed", "entry_refused", "other", name="skipreason", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("skip_note", sa.Text(), nullable=True),
        sa.Column("share_of_shelf_pct", sa.Double(), nullable=True),
        sa.Column("availability_pct", sa.Double(), nullable=True),
        sa.Column("stock_compliance_pct", sa.Double(), nullable=True),
        sa.Column("planogram_compliance_pct", sa.Double(), nullable=True),
        sa.Column("price_compliance_pct", sa.Double(), nullable=True),
        sa.Column("pop_compliance_pct", sa.Double(), nullable=True),
        sa.Column("overall_score_pct", sa.Double(), nullable=True),
        sa.Column("scorecard_compliance_pct", sa.Double(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "rep_id"],
            ["user_account.org_id", "user_account.id"],
            name=op.f("fk_visit_user_account"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "store_id"], ["store.org_id", "store.id"], name=op.f("fk_visit_store")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_visit_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_visit")),
    )
    op.create_index(op.f("ix_visit_org_id_date"), "visit", ["org_id", "date"], unique=False)
    op.create_index(
        op.f("ix_visit_org_id_rep_id_updated_at"),
        "visit",
        ["org_id", "rep_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visit_org_id_store_id_date"), "visit", ["org_id", "store_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_visit_org_id_updated_at"), "visit", ["org_id", "updated_at"], unique=False
    )
    op.create_table(
        "form_response",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("form_version", sa.Integer(), nullable=False),
        sa.Column(
            "answers", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "form_id"],
            ["form_definition.org_id", "form_definition.id"],
            name=op.f("fk_form_response_form_definition"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"],
            ["visit.org_id", "visit.id"],
            name=op.f("fk_form_response_visit"),
        ),
        sa.PrimaryKeyConstraint("org_id", "visit_id", "form_id", name=op.f("pk_form_response")),
    )
    op.create_table(
        "mission",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("required_action", sa.Text(), nullable=False),
        sa.Column(
            "rule",
            sa.Enum(
                "oos", "low_stock", "sales_drop", name="missionrule", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("requires_photo", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "suggested",
                "accepted",
                "assigned",
                "done",
                "dismissed",
                name="missionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("sales_at_risk", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "product_id"],
            ["product.org_id", "product.id"],
            name=op.f("fk_mission_product"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "store_id"], ["store.org_id", "store.id"], name=op.f("fk_mission_store")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visit.org_id", "visit.id"], name=op.f("fk_mission_visit")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_mission_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_mission")),
    )
    op.create_index(
        op.f("ix_mission_org_id_store_id_product_id"),
        "mission",
        ["org_id", "store_id", "product_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_mission_org_id_visit_id"), "mission", ["org_id", "visit_id"], unique=False
    )
    op.create_table(
        "photo_file",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("is_lost", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visit.org_id", "visit.id"], name=op.f("fk_photo_file_visit")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_photo_file_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_photo_file")),
    )
    op.create_table(
        "placement",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "end_cap",
                "island",
                "cooler",
                "other",
                name="placementtype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("product_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("facings", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visit.org_id", "visit.id"], name=op.f("fk_placement_visit")
        ),
        sa.PrimaryKeyConstraint("org_id", "visit_id", "id", name=op.f("pk_placement")),
    )
    op.create_table(
        "planogram_answer",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("compliant", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "item_id"],
            ["planogram_item.org_id", "planogram_item.id"],
            name=op.f("fk_planogram_answer_planogram_item"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"],
            ["visit.org_id", "visit.id"],
            name=op.f("fk_planogram_answer_visit"),
        ),
        sa.PrimaryKeyConstraint("org_id", "visit_id", "item_id", name=op.f("pk_planogram_answer")),
    )
    op.create_table(
        "pop_answer",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("material_id", sa.Uuid(), nullable=False),
        sa.Column("present", sa.Boolean(), nullable=False),
        sa.Column("correct", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "material_id"],
            ["pop_material.org_id", "pop_material.id"],
            name=op.f("fk_pop_answer_pop_material"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visit.org_id", "visit.id"], name=op.f("fk_pop_answer_visit")
        ),
        sa.PrimaryKeyConstraint("org_id", "visit_id", "material_id", name=op.f("pk_pop_answer")),
    )
    op.create_table(
        "price_entry",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("price", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("in_range", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "product_id"],
            ["product.org_id", "product.id"],
            name=op.f("fk_price_entry_product"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visit.org_id", "visit.id"], name=op.f("fk_price_entry_visit")
        ),
        sa.PrimaryKeyConstraint("org_id", "visit_id", "product_id", name=op.f("pk_price_entry")),
    )
    op.create_table(
        "shelf_entry",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("facings", sa.Integer(), nullable=True),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("is_own_brand", sa.Boolean(), nullable=False),
        sa.Column("category_share_pct", sa.Double(), nullable=True),
        sa.Column("visit_share_pct", sa.Double(), nullable=True),
        sa.Column("price", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("suggested_price", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("in_range", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "product_id"],
            ["product.org_id", "product.id"],
            name=op.f("fk_shelf_entry_product"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visit.org_id", "visit.id"], name=op.f("fk_shelf_entry_visit")
        ),
        sa.PrimaryKeyConstraint("org_id", "visit_id", "product_id", name=op.f("pk_shelf_entry")),
    )
    op.create_table(
        "shelf_total",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("total_facings", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visit.org_id", "visit.id"], name=op.f("fk_shelf_total_visit")
        ),
        sa.PrimaryKeyConstraint("org_id", "visit_id", "category", name=op.f("pk_shelf_total")),
    )
    op.create_table(
        "stock_entry",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("units", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "product_id"],
            ["product.org_id", "product.id"],
            name=op.f("fk_stock_entry_product"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visit.org_id", "visit.id"], name=op.f("fk_stock_entry_visit")
        ),
        sa.PrimaryKeyConstraint("org_id", "visit_id", "product_id", name=op.f("pk_stock_entry")),
    )
    op.create_table(
        "visit_event",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "in_progress",
                "completed",
                "submitted",
                "synced",
                "rejected",
                "skipped",
                name="visitstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("submission_revision", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "unscored_document",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["user_account.org_id", "user_account.id"],
            name=op.f("fk_visit_event_user_account"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visit.org_id", "visit.id"], name=op.f("fk_visit_event_visit")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organization.id"], name=op.f("fk_visit_event_organization")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_visit_event")),
    )
    op.create_index(
        op.f("ix_visit_event_org_id_visit_id"), "visit_event", ["org_id", "visit_id"], unique=False
    )
    op.create_table(
        "visit_photo",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "owner_type",
            sa.Enum(
                "shelf",
                "planogram",
                "pop",
                "placement",
                "mission",
                "form",
                name="photoownertype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("owner_key", sa.Text(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"], ["visit.org_id", "visit.id"], name=op.f("fk_visit_photo_visit")
        ),
        sa.PrimaryKeyConstraint("org_id", "visit_id", "id", name=op.f("pk_visit_photo")),
    )
    op.create_table(
        "mission_answer",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("mission_id", sa.Uuid(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "mission_id"],
            ["mission.org_id", "mission.id"],
            name=op.f("fk_mission_answer_mission"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "visit_id"],
            ["visit.org_id", "visit.id"],
            name=op.f("fk_mission_answer_visit"),
        ),
        sa.PrimaryKeyConstraint("org_id", "visit_id", "mission_id", name=op.f("pk_mission_answer")),
    )
    op.create_index(
        op.f("ix_mission_answer_org_id_mission_id"),
        "mission_answer",
        ["org_id", "mission_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_mission_answer_org_id_mission_id"), table_name="mission_answer")
    op.drop_table("mission_answer")
    op.drop_table("visit_photo")
    op.drop_index(op.f("ix_visit_event_org_id_visit_id"), table_name="visit_event")
    op.drop_table("visit_event")
    op.drop_table("stock_entry")
    op.drop_table("shelf_total")
    op.drop_table("shelf_entry")
    op.drop_table("price_entry")
    op.drop_table("pop_answer")
    op.drop_table("planogram_answer")
    op.drop_table("placement")
    op.drop_table("photo_file")
    op.drop_index(op.f("ix_mission_org_id_visit_id"), table_name="mission")
    op.drop_index(op.f("ix_mission_org_id_store_id_product_id"), table_name="mission")
    op.drop_table("mission")
    op.drop_table("form_response")
    op.drop_index(op.f("ix_visit_org_id_updated_at"), table_name="visit")
    op.drop_index(op.f("ix_visit_org_id_store_id_date"), table_name="visit")
    op.drop_index(op.f("ix_visit_org_id_rep_id_updated_at"), table_name="visit")
    op.drop_index(op.f("ix_visit_org_id_date"), table_name="visit")
    op.drop_table("visit")
    op.drop_index(
        "ix_sales_row_sales_period",
        table_name="sales_row",
        postgresql_where=sa.text("units_sold IS NOT NULL"),
    )
    op.drop_table("sales_row")
    op.drop_index(op.f("ix_user_session_org_id_user_id"), table_name="user_session")
    op.drop_table("user_session")
    op.drop_index(
        "uq_store_code", table_name="store", postgresql_where=sa.text("deleted_at IS NULL")
    )
    op.drop_index(op.f("ix_store_org_id_updated_at"), table_name="store")
    op.drop_table("store")
    op.drop_index(op.f("ix_sign_in_token_org_id_user_id"), table_name="sign_in_token")
    op.drop_table("sign_in_token")
    op.drop_index(op.f("ix_pop_material_org_id_updated_at"), table_name="pop_material")
    op.drop_table("pop_material")
    op.drop_index(op.f("ix_planogram_item_org_id_updated_at"), table_name="planogram_item")
    op.drop_table("planogram_item")
    op.drop_index(op.f("ix_import_run_org_id_created_at"), table_name="import_run")
    op.drop_table("import_run")
    op.drop_table("form_version")
    op.drop_index(
        "uq_assortment_item_product",
        table_name="assortment_item",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(op.f("ix_assortment_item_org_id_updated_at"), table_name="assortment_item")
    op.drop_table("assortment_item")
    op.drop_index(op.f("ix_webhook_delivery_org_id_created_at"), table_name="webhook_delivery")
    op.drop_index(
        "ix_webhook_delivery_due",
        table_name="webhook_delivery",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("webhook_delivery")
    op.drop_table("report_subscription")
    op.drop_table("api_key")
    op.drop_table("webhook")
    op.drop_index("uq_user_account_email", table_name="user_account")
    op.drop_index(op.f("ix_user_account_org_id_updated_at"), table_name="user_account")
    op.drop_table("user_account")
    op.drop_index(op.f("ix_store_group_org_id_updated_at"), table_name="store_group")
    op.drop_table("store_group")
    op.drop_index(
        "uq_product_sku", table_name="product", postgresql_where=sa.text("deleted_at IS NULL")
    )
    op.drop_index(op.f("ix_product_org_id_updated_at"), table_name="product")
    op.drop_table("product")
    op.drop_index(op.f("ix_form_definition_org_id_updated_at"), table_name="form_definition")
    op.drop_table("form_definition")
    op.drop_table("applied_mutation")
    op.drop_table("organization")
