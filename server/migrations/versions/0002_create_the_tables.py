"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("member", "staff", name="memberrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "suspended",
                name="memberstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("tr", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("notify_orders", sa.Boolean(), nullable=False),
        sa.Column("notify_listings", sa.Boolean(), nullable=False),
        sa.Column("notify_support", sa.Boolean(), nullable=False),
        sa.Column("notify_by_email", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_members_auth_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_members_email")),
    )
    op.create_index(op.f("ix_members_created_at_id"), "members", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_members_not_approved",
        "members",
        ["status"],
        unique=False,
        postgresql_where="status <> 'approved'",
    )
    op.create_index(
        "ix_members_staff", "members", ["id"], unique=False, postgresql_where="role = 'staff'"
    )
    op.create_table(
        "stock_alert_scans",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_stock_alert_scans_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_alert_scans")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "iban_change", name="codepurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("previous_refresh_token_hash", sa.Text(), nullable=True),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_auth_sessions_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint(
            "previous_refresh_token_hash", name=op.f("uq_auth_sessions_previous_refresh_token_hash")
        ),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_auth_sessions_refresh_token_hash")),
    )
    op.create_index(
        op.f("ix_auth_sessions_member_id"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "account",
                "orders",
                "listings",
                "support",
                name="notificationtopic",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "target",
            sa.Enum(
                "order",
                "thread",
                "offer",
                "listing",
                "stock_alerts",
                "wallet",
                "profile",
                name="notificationtarget",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_attempt_count", sa.Integer(), nullable=False),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_notifications_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_email_due_at"),
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where="email_due_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_notifications_member_id"),
        "notifications",
        ["member_id"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
    op.create_index(
        op.f("ix_notifications_member_id_created_at_id"),
        "notifications",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where="push_due_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_notifications_target_id"),
        "notifications",
        ["target_id"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
    op.create_table(
        "pharmacies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("normalize_words(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("license_no", sa.Text(), nullable=False),
        sa.Column("tax_no", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("phone_verified", sa.Boolean(), nullable=False),
        sa.Column("iban", sa.Text(), nullable=False),
        sa.Column("license_doc_path", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_pharmacies_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pharmacies")),
        sa.UniqueConstraint("member_id", name=op.f("uq_pharmacies_member_id")),
    )
    op.create_index(op.f("ix_pharmacies_iban"), "pharmacies", ["iban"], unique=False)
    op.create_index(op.f("ix_pharmacies_license_no"), "pharmacies", ["license_no"], unique=False)
    op.create_index(op.f("ix_pharmacies_phone"), "pharmacies", ["phone"], unique=False)
    op.create_index(
        op.f("ix_pharmacies_search_name"),
        "pharmacies",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_pharmacies_submitted_at_id"),
        "pharmacies",
        ["submitted_at", "id"],
        unique=False,
        postgresql_where="verified_at IS NULL",
    )
    op.create_index(op.f("ix_pharmacies_tax_no"), "pharmacies", ["tax_no"], unique=False)
    op.create_index(
        "uq_pharmacies_verified_license_no",
        "pharmacies",
        ["license_no"],
        unique=True,
        postgresql_where="verified_at IS NOT NULL",
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gtin", sa.String(length=14), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "form",
            sa.Enum(
                "bottle",
                "box",
                "tube",
                "pump",
                "jar",
                "dropper",
                name="productform",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "supplements",
                "skin_care",
                "hair_care",
                "mother_and_baby",
                "oral_care",
                "personal_care",
                "medical_supplies",
                name="productcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("vat_percent", sa.Integer(), nullable=False),
        sa.Column(
            "review_status",
            sa.Enum(
                "pending",
                "approved",
                "restricted",
                name="productreviewstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(collation="C"),
            sa.Computed("normalize_words(name)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "array_to_tsvector(string_to_array(normalize_words(name), ' '))", persisted=True
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_products_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("gtin", name=op.f("uq_products_gtin")),
    )
    op.create_index(
        op.f("ix_products_review_status_created_at_id"),
        "products",
        ["review_status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_search_vector"),
        "products",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "staff_decisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("counterparty_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "approve_application",
                "reject_application",
                "approve_iban",
                "reject_iban",
                "verify_phone",
                "unverify_phone",
                "correct_pharmacy",
                "suspend_member",
                "reinstate_member",
                "approve_product",
                "correct_product",
                "restrict_product",
                "refund_dispute",
                "partially_refund_dispute",
                "release_dispute",
                "retry_transfer",
                name="staffaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_label", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["counterparty_id"], ["members.id"], name=op.f("fk_staff_decisions_counterparty_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_staff_decisions_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["members.id"], name=op.f("fk_staff_decisions_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_decisions")),
    )
    op.create_index(
        op.f("ix_staff_decisions_counterparty_id"),
        "staff_decisions",
        ["counterparty_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_staff_decisions_member_id_created_at_id"),
        "staff_decisions",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "checkouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "paid", "cancelled", name="checkoutstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("total_kurus", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_pharmacy_id"], ["pharmacies.id"], name=op.f("fk_checkouts_buyer_pharmacy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkouts")),
        sa.UniqueConstraint(
            "buyer_pharmacy_id",
            "idempotency_key",
            name=op.f("uq_checkouts_buyer_pharmacy_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_checkouts_expires_at"),
        "checkouts",
        ["expires_at"],
        unique=False,
        postgresql_where="status = 'open'",
    )
    op.create_index(
        "uq_checkouts_open",
        "checkouts",
        ["buyer_pharmacy_id"],
        unique=True,
        postgresql_where="status = 'open'",
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("android", "ios", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_device_tokens_member_id")
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_auth_session_id"), "device_tokens", ["auth_session_id"], unique=False
    )
    op.create_index(
        op.f("ix_device_tokens_member_id"), "device_tokens", ["member_id"], unique=False
    )
    op.create_table(
        "iban_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("iban", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "cancelled",
                name="ibanchangestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("is_announced", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pharmacy_id"], ["pharmacies.id"], name=op.f("fk_iban_changes_pharmacy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_iban_changes")),
    )
    op.create_index(
        op.f("ix_iban_changes_pharmacy_id_created_at"),
        "iban_changes",
        ["pharmacy_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_iban_changes_unannounced",
        "iban_changes",
        ["created_at"],
        unique=False,
        postgresql_where="NOT is_announced",
    )
    op.create_index(
        "uq_iban_changes_pending",
        "iban_changes",
        ["pharmacy_id"],
        unique=True,
        postgresql_where="status = 'pending'",
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seller_pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("batch", sa.Text(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=False),
        sa.Column("qty_available", sa.Integer(), nullable=False),
        sa.Column("qty_sold", sa.Integer(), server_default="0", nullable=False),
        sa.Column("list_unit_price_kurus", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "active",
                "paused",
                "sold_out",
                "deleted",
                name="offerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "pause_reason",
            sa.Enum(
                "seller",
                "expiry",
                "order_cancelled",
                "suspension",
                "product_review",
                "product_restricted",
                name="pausereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("auto_pause_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "expiry_pricing",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("next_step_date", sa.Date(), nullable=True),
        sa.Column("price_change_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("seller_city", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "supplements",
                "skin_care",
                "hair_care",
                "mother_and_baby",
                "oral_care",
                "personal_care",
                "medical_supplies",
                name="productcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("best_min_qty", sa.Integer(), nullable=False),
        sa.Column("best_unit_price_kurus", sa.BigInteger(), nullable=False),
        sa.Column("best_discount_tenths", sa.Integer(), nullable=False),
        sa.CheckConstraint("qty_available >= 0", name=op.f("ck_offers_qty_available_not_negative")),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_offers_product_id")),
        sa.ForeignKeyConstraint(
            ["seller_pharmacy_id"], ["pharmacies.id"], name=op.f("fk_offers_seller_pharmacy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(
        "ix_offers_active_by_city",
        "offers",
        ["seller_city", "category"],
        unique=False,
        postgresql_include=[
            "id",
            "product_id",
            "expiry_date",
            "best_unit_price_kurus",
            "best_discount_tenths",
            "created_at",
        ],
        postgresql_where="status = 'active'",
    )
    op.create_index(
        "ix_offers_active_by_creation",
        "offers",
        ["created_at", "id"],
        unique=False,
        postgresql_include=[
            "product_id",
            "seller_city",
            "category",
            "expiry_date",
            "best_unit_price_kurus",
            "best_discount_tenths",
        ],
        postgresql_where="status = 'active'",
    )
    op.create_index(
        "ix_offers_active_by_discount",
        "offers",
        ["best_discount_tenths", "id"],
        unique=False,
        postgresql_include=[
            "product_id",
            "seller_city",
            "category",
            "expiry_date",
            "best_unit_price_kurus",
            "created_at",
        ],
        postgresql_where="status = 'active'",
    )
    op.create_index(
        "ix_offers_active_by_expiry",
        "offers",
        ["expiry_date", "id"],
        unique=False,
        postgresql_include=[
            "product_id",
            "seller_city",
            "category",
            "best_unit_price_kurus",
            "best_discount_tenths",
            "created_at",
        ],
        postgresql_where="status = 'active'",
    )
    op.create_index(
        "ix_offers_active_by_price",
        "offers",
        ["best_unit_price_kurus", "id"],
        unique=False,
        postgresql_include=[
            "product_id",
            "seller_city",
            "category",
            "expiry_date",
            "best_discount_tenths",
            "created_at",
        ],
        postgresql_where="status = 'active'",
    )
    op.create_index(
        "ix_offers_active_by_product",
        "offers",
        ["product_id", "best_unit_price_kurus", "id"],
        unique=False,
        postgresql_include=[
            "seller_city",
            "category",
            "expiry_date",
            "best_discount_tenths",
            "created_at",
        ],
        postgresql_where="status = 'active'",
    )
    op.create_index(
        op.f("ix_offers_next_step_date"),
        "offers",
        ["next_step_date"],
        unique=False,
        postgresql_where="next_step_date IS NOT NULL",
    )
    op.create_index(op.f("ix_offers_product_id"), "offers", ["product_id"], unique=False)
    op.create_index(
        op.f("ix_offers_seller_pharmacy_id_created_at_id"),
        "offers",
        ["seller_pharmacy_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_offers_updated_at"), "offers", ["updated_at"], unique=False)
    op.create_table(
        "seller_registrations",
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pharmacy_id"], ["pharmacies.id"], name=op.f("fk_seller_registrations_pharmacy_id")
        ),
        sa.PrimaryKeyConstraint("pharmacy_id", name=op.f("pk_seller_registrations")),
    )
    op.create_table(
        "shopping_lists",
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("min_shelf_life_months", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["pharmacy_id"], ["pharmacies.id"], name=op.f("fk_shopping_lists_pharmacy_id")
        ),
        sa.PrimaryKeyConstraint("pharmacy_id", name=op.f("pk_shopping_lists")),
    )
    op.create_table(
        "stock_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("max_unit_price_kurus", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pharmacy_id"], ["pharmacies.id"], name=op.f("fk_stock_alerts_pharmacy_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_stock_alerts_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_alerts")),
        sa.UniqueConstraint(
            "product_id", "pharmacy_id", name=op.f("uq_stock_alerts_product_id_pharmacy_id")
        ),
    )
    op.create_index(
        op.f("ix_stock_alerts_pharmacy_id_created_at_id"),
        "stock_alerts",
        ["pharmacy_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "cart_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price_snapshot_kurus", sa.BigInteger(), nullable=False),
        sa.Column("qty_available_snapshot", sa.Integer(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checkout_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("qty >= 1", name=op.f("ck_cart_lines_qty_positive")),
        sa.ForeignKeyConstraint(
            ["checkout_id"], ["checkouts.id"], name=op.f("fk_cart_lines_checkout_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_cart_lines_member_id")
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_cart_lines_offer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cart_lines")),
        sa.UniqueConstraint("member_id", "offer_id", name=op.f("uq_cart_lines_member_id_offer_id")),
    )
    op.create_index(
        op.f("ix_cart_lines_checkout_id"),
        "cart_lines",
        ["checkout_id"],
        unique=False,
        postgresql_where="checkout_id IS NOT NULL",
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "number", sa.BigInteger(), sa.Identity(always=False, start=100001), nullable=False
        ),
        sa.Column("checkout_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("seller_pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "awaiting_payment",
                "paid",
                "shipped",
                "delivered",
                "confirmed",
                "disputed",
                "refunded",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("goods_total_kurus", sa.BigInteger(), nullable=False),
        sa.Column("shipping_kurus", sa.BigInteger(), nullable=False),
        sa.Column("commission_basis_points", sa.Integer(), nullable=False),
        sa.Column("commission_kurus", sa.BigInteger(), nullable=False),
        sa.Column("withholding_basis_points", sa.Integer(), nullable=False),
        sa.Column("withholding_kurus", sa.BigInteger(), nullable=False),
        sa.Column("refunded_goods_kurus", sa.BigInteger(), nullable=False),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("buyer_address", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("seller_address", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("restocked", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shipping_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_cancel_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_dispute_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirm_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_confirm_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["buyer_pharmacy_id"], ["pharmacies.id"], name=op.f("fk_orders_buyer_pharmacy_id")
        ),
        sa.ForeignKeyConstraint(
            ["checkout_id"], ["checkouts.id"], name=op.f("fk_orders_checkout_id")
        ),
        sa.ForeignKeyConstraint(
            ["seller_pharmacy_id"], ["pharmacies.id"], name=op.f("fk_orders_seller_pharmacy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
    )
    op.create_index(
        op.f("ix_orders_auto_cancel_at"),
        "orders",
        ["auto_cancel_at"],
        unique=False,
        postgresql_where="auto_cancel_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_orders_auto_confirm_at"),
        "orders",
        ["auto_confirm_at"],
        unique=False,
        postgresql_where="auto_confirm_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_orders_auto_dispute_at"),
        "orders",
        ["auto_dispute_at"],
        unique=False,
        postgresql_where="auto_dispute_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_orders_buyer_pharmacy_id_created_at_id"),
        "orders",
        ["buyer_pharmacy_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_buyer_pharmacy_id_status_created_at_id"),
        "orders",
        ["buyer_pharmacy_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_orders_checkout_id"), "orders", ["checkout_id"], unique=False)
    op.create_index(
        op.f("ix_orders_confirm_reminder_at"),
        "orders",
        ["confirm_reminder_at"],
        unique=False,
        postgresql_where="confirm_reminder_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_orders_seller_pharmacy_id_created_at_id"),
        "orders",
        ["seller_pharmacy_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_seller_pharmacy_id_status_created_at_id"),
        "orders",
        ["seller_pharmacy_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "payment_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("checkout_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                "expired",
                name="paymentattemptstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("hosted_page_url", sa.Text(), nullable=True),
        sa.Column("charged_kurus", sa.BigInteger(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["checkout_id"], ["checkouts.id"], name=op.f("fk_payment_attempts_checkout_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_attempts")),
        sa.UniqueConstraint("payment_ref", name=op.f("uq_payment_attempts_payment_ref")),
    )
    op.create_index(
        op.f("ix_payment_attempts_checkout_id"), "payment_attempts", ["checkout_id"], unique=False
    )
    op.create_index(
        op.f("ix_payment_attempts_created_at"),
        "payment_attempts",
        ["created_at"],
        unique=False,
        postgresql_where="status IN ('pending', 'failed')",
    )
    op.create_table(
        "price_tiers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("min_qty", sa.Integer(), nullable=False),
        sa.Column("unit_price_kurus", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "min_qty >= 1 AND unit_price_kurus > 0", name=op.f("ck_price_tiers_positive")
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_price_tiers_offer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_tiers")),
        sa.UniqueConstraint(
            "offer_id",
            "min_qty",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_price_tiers_offer_id_min_qty"),
        ),
    )
    op.create_table(
        "shopping_list_lines",
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("qty_set_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("qty >= 1", name=op.f("ck_shopping_list_lines_qty_positive")),
        sa.ForeignKeyConstraint(
            ["pharmacy_id"],
            ["shopping_lists.pharmacy_id"],
            name=op.f("fk_shopping_list_lines_pharmacy_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_shopping_list_lines_product_id")
        ),
        sa.PrimaryKeyConstraint("pharmacy_id", "product_id", name=op.f("pk_shopping_list_lines")),
    )
    op.create_table(
        "stock_alert_matches",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("unit_price_kurus", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "preexisting",
                "pending",
                "notified",
                name="matchstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["stock_alerts.id"],
            name=op.f("fk_stock_alert_matches_alert_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["offers.id"], name=op.f("fk_stock_alert_matches_offer_id")
        ),
        sa.PrimaryKeyConstraint("alert_id", "offer_id", name=op.f("pk_stock_alert_matches")),
    )
    op.create_index(
        op.f("ix_stock_alert_matches_offer_id"), "stock_alert_matches", ["offer_id"], unique=False
    )
    op.create_index(
        "ix_stock_alert_matches_pending",
        "stock_alert_matches",
        ["alert_id"],
        unique=False,
        postgresql_where="status = 'pending'",
    )
    op.create_table(
        "disputes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "missing",
                "damaged",
                "wrong_item",
                "expiry_issue",
                "other",
                "returned",
                "undelivered",
                name="disputereason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("seller_answer", sa.Text(), nullable=True),
        sa.Column("seller_answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "resolution",
            sa.Enum("refund", "release", name="disputeresolution", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_disputes_order_id")),
        sa.ForeignKeyConstraint(
            ["resolved_by"], ["members.id"], name=op.f("fk_disputes_resolved_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_disputes")),
        sa.UniqueConstraint("order_id", name=op.f("uq_disputes_order_id")),
    )
    op.create_index(
        "ix_disputes_open",
        "disputes",
        ["created_at", "id"],
        unique=False,
        postgresql_where="resolution IS NULL",
    )
    op.create_table(
        "order_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "awaiting_payment",
                "paid",
                "shipped",
                "delivered",
                "confirmed",
                "disputed",
                "refunded",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "actor",
            sa.Enum(
                "buyer",
                "seller",
                "staff",
                "system",
                name="orderactor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_events")),
    )
    op.create_index(op.f("ix_order_events_order_id"), "order_events", ["order_id"], unique=False)
    op.create_table(
        "order_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=False),
        sa.Column("gtin", sa.Text(), nullable=False),
        sa.Column("batch", sa.Text(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("refunded_qty", sa.Integer(), nullable=False),
        sa.Column("vat_percent", sa.Integer(), nullable=False),
        sa.Column("list_unit_price_kurus", sa.BigInteger(), nullable=False),
        sa.Column("unit_price_kurus", sa.BigInteger(), nullable=False),
        sa.Column("discount_pct", sa.Numeric(precision=4, scale=1), nullable=False),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_order_lines_offer_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_order_lines_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_lines")),
    )
    op.create_index(op.f("ix_order_lines_offer_id"), "order_lines", ["offer_id"], unique=False)
    op.create_index(op.f("ix_order_lines_order_id"), "order_lines", ["order_id"], unique=False)
    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_for", sa.Date(), nullable=False),
        sa.Column("amount_kurus", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled", "sent", "failed", name="transferstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_payouts_order_id")),
        sa.ForeignKeyConstraint(
            ["pharmacy_id"], ["pharmacies.id"], name=op.f("fk_payouts_pharmacy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
        sa.UniqueConstraint("order_id", name=op.f("uq_payouts_order_id")),
    )
    op.create_index(
        op.f("ix_payouts_pharmacy_id_scheduled_for_id"),
        "payouts",
        ["pharmacy_id", "scheduled_for", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payouts_pharmacy_id_sent_at"), "payouts", ["pharmacy_id", "sent_at"], unique=False
    )
    op.create_index(
        op.f("ix_payouts_status_next_attempt_at"),
        "payouts",
        ["status", "next_attempt_at"],
        unique=False,
        postgresql_where="status <> 'sent'",
    )
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("score BETWEEN 1 AND 5", name=op.f("ck_ratings_score_in_range")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_ratings_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint("order_id", name=op.f("uq_ratings_order_id")),
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("checkout_id", sa.Uuid(), nullable=False),
        sa.Column("payment_ref", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("amount_kurus", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled", "sent", "failed", name="transferstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["checkout_id"], ["checkouts.id"], name=op.f("fk_refunds_checkout_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_refunds_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint("order_id", name=op.f("uq_refunds_order_id")),
    )
    op.create_index(op.f("ix_refunds_checkout_id"), "refunds", ["checkout_id"], unique=False)
    op.create_index(
        op.f("ix_refunds_status_next_attempt_at"),
        "refunds",
        ["status", "next_attempt_at"],
        unique=False,
        postgresql_where="status <> 'sent'",
    )
    op.create_index(
        "uq_refunds_whole_payment",
        "refunds",
        ["payment_ref"],
        unique=True,
        postgresql_where="order_id IS NULL",
    )
    op.create_table(
        "shipments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("carrier_code", sa.Text(), nullable=False),
        sa.Column("carrier_name", sa.Text(), nullable=False),
        sa.Column("tracking_no", sa.Text(), nullable=True),
        sa.Column("label_url", sa.Text(), nullable=True),
        sa.Column("parcel_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "created",
                "in_transit",
                "delivered",
                "returned",
                "cancelled",
                name="shipmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("quote_kurus", sa.BigInteger(), nullable=False),
        sa.Column("is_polled", sa.Boolean(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_shipments_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shipments")),
        sa.UniqueConstraint("order_id", name=op.f("uq_shipments_order_id")),
    )
    op.create_index(
        "ix_shipments_polled", "shipments", ["order_id"], unique=False, postgresql_where="is_polled"
    )
    op.create_table(
        "support_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("agent_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "closed", name="threadstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column(
            "folded_subject",
            sa.Text(),
            sa.Computed("fold_text(subject)", persisted=True),
            nullable=False,
        ),
        sa.Column("last_message_excerpt", sa.Text(), nullable=False),
        sa.Column("is_last_message_from_staff", sa.Boolean(), nullable=False),
        sa.Column("member_unread_count", sa.Integer(), nullable=False),
        sa.Column("staff_unread_count", sa.Integer(), nullable=False),
        sa.Column("waiting_since_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["agent_id"], ["members.id"], name=op.f("fk_support_threads_agent_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_support_threads_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_support_threads_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_threads")),
    )
    op.create_index(
        op.f("ix_support_threads_member_id_updated_at_id"),
        "support_threads",
        ["member_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_threads_status_updated_at_id"),
        "support_threads",
        ["status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_threads_waiting_since_at_id"),
        "support_threads",
        ["waiting_since_at", "id"],
        unique=False,
        postgresql_where="waiting_since_at IS NOT NULL",
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("attached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_uploads_order_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["members.id"], name=op.f("fk_uploads_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
        sa.UniqueConstraint("path", name=op.f("uq_uploads_path")),
    )
    op.create_index(op.f("ix_uploads_order_id"), "uploads", ["order_id"], unique=False)
    op.create_index(op.f("ix_uploads_owner_id"), "uploads", ["owner_id"], unique=False)
    op.create_index(
        "ix_uploads_unattached",
        "uploads",
        ["created_at"],
        unique=False,
        postgresql_where="attached_at IS NULL",
    )
    op.create_table(
        "dispute_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dispute_id", sa.Uuid(), nullable=False),
        sa.Column("order_line_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.CheckConstraint("qty >= 1", name=op.f("ck_dispute_lines_qty_positive")),
        sa.ForeignKeyConstraint(
            ["dispute_id"], ["disputes.id"], name=op.f("fk_dispute_lines_dispute_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_line_id"], ["order_lines.id"], name=op.f("fk_dispute_lines_order_line_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dispute_lines")),
        sa.UniqueConstraint(
            "dispute_id", "order_line_id", name=op.f("uq_dispute_lines_dispute_id_order_line_id")
        ),
    )
    op.create_table(
        "dispute_photos",
        sa.Column("dispute_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dispute_id"], ["disputes.id"], name=op.f("fk_dispute_photos_dispute_id")
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"],
            ["uploads.id"],
            name=op.f("fk_dispute_photos_upload_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("dispute_id", "upload_id", name=op.f("pk_dispute_photos")),
    )
    op.create_index(
        op.f("ix_dispute_photos_upload_id"), "dispute_photos", ["upload_id"], unique=False
    )
    op.create_table(
        "invoices",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_invoices_order_id")),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_invoices_upload_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("upload_id", name=op.f("uq_invoices_upload_id")),
    )
    op.create_table(
        "support_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("is_from_staff", sa.Boolean(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["members.id"], name=op.f("fk_support_messages_sender_id")
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["support_threads.id"],
            name=op.f("fk_support_messages_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_messages")),
        sa.UniqueConstraint(
            "sender_id",
            "idempotency_key",
            name=op.f("uq_support_messages_sender_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_support_messages_thread_id_sequence_number"),
        "support_messages",
        ["thread_id", "sequence_number"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_support_messages_thread_id_sequence_number"), table_name="support_messages"
    )
    op.drop_table("support_messages")
    op.drop_table("invoices")
    op.drop_index(op.f("ix_dispute_photos_upload_id"), table_name="dispute_photos")
    op.drop_table("dispute_photos")
    op.drop_table("dispute_lines")
    op.drop_index(
        "ix_uploads_unattached", table_name="uploads", postgresql_where="attached_at IS NULL"
    )
    op.drop_index(op.f("ix_uploads_owner_id"), table_name="uploads")
    op.drop_index(op.f("ix_uploads_order_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_index(
        op.f("ix_support_threads_waiting_since_at_id"),
        table_name="support_threads",
        postgresql_where="waiting_since_at IS NOT NULL",
    )
    op.drop_index(op.f("ix_support_threads_status_updated_at_id"), table_name="support_threads")
    op.drop_index(op.f("ix_support_threads_member_id_updated_at_id"), table_name="support_threads")
    op.drop_table("support_threads")
    op.drop_index("ix_shipments_polled", table_name="shipments", postgresql_where="is_polled")
    op.drop_table("shipments")
    op.drop_index(
        "uq_refunds_whole_payment", table_name="refunds", postgresql_where="order_id IS NULL"
    )
    op.drop_index(
        op.f("ix_refunds_status_next_attempt_at"),
        table_name="refunds",
        postgresql_where="status <> 'sent'",
    )
    op.drop_index(op.f("ix_refunds_checkout_id"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_table("ratings")
    op.drop_index(
        op.f("ix_payouts_status_next_attempt_at"),
        table_name="payouts",
        postgresql_where="status <> 'sent'",
    )
    op.drop_index(op.f("ix_payouts_pharmacy_id_sent_at"), table_name="payouts")
    op.drop_index(op.f("ix_payouts_pharmacy_id_scheduled_for_id"), table_name="payouts")
    op.drop_table("payouts")
    op.drop_index(op.f("ix_order_lines_order_id"), table_name="order_lines")
    op.drop_index(op.f("ix_order_lines_offer_id"), table_name="order_lines")
    op.drop_table("order_lines")
    op.drop_index(op.f("ix_order_events_order_id"), table_name="order_events")
    op.drop_table("order_events")
    op.drop_index("ix_disputes_open", table_name="disputes", postgresql_where="resolution IS NULL")
    op.drop_table("disputes")
    op.drop_index(
        "ix_stock_alert_matches_pending",
        table_name="stock_alert_matches",
        postgresql_where="status = 'pending'",
    )
    op.drop_index(op.f("ix_stock_alert_matches_offer_id"), table_name="stock_alert_matches")
    op.drop_table("stock_alert_matches")
    op.drop_table("shopping_list_lines")
    op.drop_table("price_tiers")
    op.drop_index(
        op.f("ix_payment_attempts_created_at"),
        table_name="payment_attempts",
        postgresql_where="status IN ('pending', 'failed')",
    )
    op.drop_index(op.f("ix_payment_attempts_checkout_id"), table_name="payment_attempts")
    op.drop_table("payment_attempts")
    op.drop_index(op.f("ix_orders_seller_pharmacy_id_status_created_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_seller_pharmacy_id_created_at_id"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_confirm_reminder_at"),
        table_name="orders",
        postgresql_where="confirm_reminder_at IS NOT NULL",
    )
    op.drop_index(op.f("ix_orders_checkout_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_buyer_pharmacy_id_status_created_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_buyer_pharmacy_id_created_at_id"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_auto_dispute_at"),
        table_name="orders",
        postgresql_where="auto_dispute_at IS NOT NULL",
    )
    op.drop_index(
        op.f("ix_orders_auto_confirm_at"),
        table_name="orders",
        postgresql_where="auto_confirm_at IS NOT NULL",
    )
    op.drop_index(
        op.f("ix_orders_auto_cancel_at"),
        table_name="orders",
        postgresql_where="auto_cancel_at IS NOT NULL",
    )
    op.drop_table("orders")
    op.drop_index(
        op.f("ix_cart_lines_checkout_id"),
        table_name="cart_lines",
        postgresql_where="checkout_id IS NOT NULL",
    )
    op.drop_table("cart_lines")
    op.drop_index(op.f("ix_stock_alerts_pharmacy_id_created_at_id"), table_name="stock_alerts")
    op.drop_table("stock_alerts")
    op.drop_table("shopping_lists")
    op.drop_table("seller_registrations")
    op.drop_index(op.f("ix_offers_updated_at"), table_name="offers")
    op.drop_index(op.f("ix_offers_seller_pharmacy_id_created_at_id"), table_name="offers")
    op.drop_index(op.f("ix_offers_product_id"), table_name="offers")
    op.drop_index(
        op.f("ix_offers_next_step_date"),
        table_name="offers",
        postgresql_where="next_step_date IS NOT NULL",
    )
    op.drop_index(
        "ix_offers_active_by_product",
        table_name="offers",
        postgresql_include=[
            "seller_city",
            "category",
            "expiry_date",
            "best_discount_tenths",
            "created_at",
        ],
        postgresql_where="status = 'active'",
    )
    op.drop_index(
        "ix_offers_active_by_price",
        table_name="offers",
        postgresql_include=[
            "product_id",
            "seller_city",
            "category",
            "expiry_date",
            "best_discount_tenths",
            "created_at",
        ],
        postgresql_where="status = 'active'",
    )
    op.drop_index(
        "ix_offers_active_by_expiry",
        table_name="offers",
        postgresql_include=[
            "product_id",
            "seller_city",
            "category",
            "best_unit_price_kurus",
            "best_discount_tenths",
            "created_at",
        ],
        postgresql_where="status = 'active'",
    )
    op.drop_index(
        "ix_offers_active_by_discount",
        table_name="offers",
        postgresql_include=[
            "product_id",
            "seller_city",
            "category",
            "expiry_date",
            "best_unit_price_kurus",
            "created_at",
        ],
        postgresql_where="status = 'active'",
    )
    op.drop_index(
        "ix_offers_active_by_creation",
        table_name="offers",
        postgresql_include=[
            "product_id",
            "seller_city",
            "category",
            "expiry_date",
            "best_unit_price_kurus",
            "best_discount_tenths",
        ],
        postgresql_where="status = 'active'",
    )
    op.drop_index(
        "ix_offers_active_by_city",
        table_name="offers",
        postgresql_include=[
            "id",
            "product_id",
            "expiry_date",
            "best_unit_price_kurus",
            "best_discount_tenths",
            "created_at",
        ],
        postgresql_where="status = 'active'",
    )
    op.drop_table("offers")
    op.drop_index(
        "uq_iban_changes_pending", table_name="iban_changes", postgresql_where="status = 'pending'"
    )
    op.drop_index(
        "ix_iban_changes_unannounced",
        table_name="iban_changes",
        postgresql_where="NOT is_announced",
    )
    op.drop_index(op.f("ix_iban_changes_pharmacy_id_created_at"), table_name="iban_changes")
    op.drop_table("iban_changes")
    op.drop_index(op.f("ix_device_tokens_member_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_auth_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index("uq_checkouts_open", table_name="checkouts", postgresql_where="status = 'open'")
    op.drop_index(
        op.f("ix_checkouts_expires_at"), table_name="checkouts", postgresql_where="status = 'open'"
    )
    op.drop_table("checkouts")
    op.drop_index(op.f("ix_staff_decisions_member_id_created_at_id"), table_name="staff_decisions")
    op.drop_index(op.f("ix_staff_decisions_counterparty_id"), table_name="staff_decisions")
    op.drop_table("staff_decisions")
    op.drop_index(
        op.f("ix_products_search_vector"),
        table_name="products",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_products_review_status_created_at_id"), table_name="products")
    op.drop_table("products")
    op.drop_index(
        "uq_pharmacies_verified_license_no",
        table_name="pharmacies",
        postgresql_where="verified_at IS NOT NULL",
    )
    op.drop_index(op.f("ix_pharmacies_tax_no"), table_name="pharmacies")
    op.drop_index(
        op.f("ix_pharmacies_submitted_at_id"),
        table_name="pharmacies",
        postgresql_where="verified_at IS NULL",
    )
    op.drop_index(
        op.f("ix_pharmacies_search_name"),
        table_name="pharmacies",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_pharmacies_phone"), table_name="pharmacies")
    op.drop_index(op.f("ix_pharmacies_license_no"), table_name="pharmacies")
    op.drop_index(op.f("ix_pharmacies_iban"), table_name="pharmacies")
    op.drop_table("pharmacies")
    op.drop_index(
        op.f("ix_notifications_target_id"),
        table_name="notifications",
        postgresql_where="read_at IS NULL",
    )
    op.drop_index(
        op.f("ix_notifications_push_due_at"),
        table_name="notifications",
        postgresql_where="push_due_at IS NOT NULL",
    )
    op.drop_index(op.f("ix_notifications_member_id_created_at_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_member_id"),
        table_name="notifications",
        postgresql_where="read_at IS NULL",
    )
    op.drop_index(
        op.f("ix_notifications_email_due_at"),
        table_name="notifications",
        postgresql_where="email_due_at IS NOT NULL",
    )
    op.drop_table("notifications")
    op.drop_index(op.f("ix_auth_sessions_member_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("verification_codes")
    op.drop_table("stock_alert_scans")
    op.drop_index("ix_members_staff", table_name="members", postgresql_where="role = 'staff'")
    op.drop_index(
        "ix_members_not_approved", table_name="members", postgresql_where="status <> 'approved'"
    )
    op.drop_index(op.f("ix_members_created_at_id"), table_name="members")
    op.drop_table("members")
