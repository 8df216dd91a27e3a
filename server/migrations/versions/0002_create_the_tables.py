"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "auth_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_failures")),
    )
    op.create_index(
        op.f("ix_auth_failures_email_created_at"),
        "auth_failures",
        ["email", "created_at"],
        unique=False,
    )
    op.create_table(
        "one_time_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_in",
                "current_email",
                "new_email",
                "password",
                "account_deletion",
                name="codepurpose",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column("digest", sa.LargeBinary(), nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_one_time_codes")),
    )
    op.create_table(
        "settlement_terms",
        sa.Column("size_class", sa.SmallInteger(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("settlement_id", sa.Integer(), nullable=False),
        sa.Column("weight", sa.Integer(), nullable=False),
        sa.Column("is_alternate", sa.Boolean(), nullable=False),
        sa.Column("spellings", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint(
            "size_class", "term", "settlement_id", name=op.f("pk_settlement_terms")
        ),
    )
    op.create_table(
        "settlements",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_settlements")),
    )
    op.create_index(
        op.f("ix_settlements_country_code"), "settlements", ["country_code"], unique=False
    )
    op.create_table(
        "spot_counts",
        sa.Column("region", sa.Text(collation="C"), nullable=False),
        sa.Column("country_code", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "railway",
                "urban",
                "nature",
                "architecture",
                "culture",
                "nightscape",
                "portrait",
                "wildlife",
                "transport",
                "aerial",
                "other",
                name="spottype",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column("spot_count", sa.Integer(), nullable=False),
        sa.Column("south", sa.Double(), nullable=True),
        sa.Column("north", sa.Double(), nullable=True),
        sa.Column("west", sa.Double(), nullable=True),
        sa.Column("east", sa.Double(), nullable=True),
        sa.Column("shifted_west", sa.Double(), nullable=True),
        sa.Column("shifted_east", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("region", "country_code", "type", name=op.f("pk_spot_counts")),
    )
    op.create_index(
        op.f("ix_spot_counts_country_code"), "spot_counts", ["country_code"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("avatar_media_id", sa.Uuid(), nullable=True),
        sa.Column("bio", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "moderator", name="userrole", native_enum=False, length=24),
            nullable=False,
        ),
        sa.Column("is_member", sa.Boolean(), nullable=False),
        sa.Column("member_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("notify_dm", sa.Boolean(), nullable=False),
        sa.Column("notify_comments", sa.Boolean(), nullable=False),
        sa.Column("notify_likes", sa.Boolean(), nullable=False),
        sa.Column("notify_system", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_avatar_media_id"), "users", ["avatar_media_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_index(
        op.f("ix_blocks_blocker_id_created_at_blocked_id"),
        "blocks",
        ["blocker_id", "created_at", "blocked_id"],
        unique=False,
    )
    op.create_table(
        "collections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "item_kind",
            sa.Enum("spot", "work", name="itemkind", native_enum=False, length=24),
            nullable=False,
        ),
        sa.Column("save_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "hidden", "deleted", name="contentstatus", native_enum=False, length=24
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_collections_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_collections")),
    )
    op.create_index(
        op.f("ix_collections_created_at_id"), "collections", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_collections_owner_id_created_at_id"),
        "collections",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "dynamics",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "news",
                "event",
                "qa",
                "announcement",
                "reminder",
                name="dynamiccategory",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("event_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("event_lat", sa.Double(), nullable=True),
        sa.Column("event_lng", sa.Double(), nullable=True),
        sa.Column("event_time_zone", sa.Text(), nullable=True),
        sa.Column("event_country_code", sa.Text(), nullable=True),
        sa.Column("event_region", sa.Text(), nullable=True),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "hidden", "deleted", name="contentstatus", native_enum=False, length=24
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_dynamics_author_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dynamics")),
    )
    op.create_index(op.f("ix_dynamics_author_id"), "dynamics", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_dynamics_category_created_at_id"),
        "dynamics",
        ["category", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_dynamics_created_at_id"), "dynamics", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_dynamics_event_start"),
        "dynamics",
        ["event_start"],
        unique=False,
        postgresql_include=["event_lat", "event_lng", "id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND category = 'event'"),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("image", "video", name="mediakind", native_enum=False, length=24),
            nullable=False,
        ),
        sa.Column(
            "purpose",
            sa.Enum("public", "message", name="mediapurpose", native_enum=False, length=24),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("blurhash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "first_user_id < second_user_id", name=op.f("ck_threads_users_are_ordered")
        ),
        sa.ForeignKeyConstraint(
            ["first_user_id"],
            ["users.id"],
            name=op.f("fk_threads_first_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["second_user_id"],
            ["users.id"],
            name=op.f("fk_threads_second_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "first_user_id", "second_user_id", name=op.f("uq_threads_first_user_id_second_user_id")
        ),
    )
    op.create_index(op.f("ix_threads_second_user_id"), "threads", ["second_user_id"], unique=False)
    op.create_table(
        "collection_terms",
        sa.Column("collection_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["collections.id"],
            name=op.f("fk_collection_terms_collection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("collection_id", "position", name=op.f("pk_collection_terms")),
    )
    op.create_index(
        "ix_collection_terms_inner",
        "collection_terms",
        ["term", "collection_id"],
        unique=False,
        postgresql_where="position > 0",
    )
    op.create_index(
        "ix_collection_terms_title",
        "collection_terms",
        ["term", "collection_id"],
        unique=False,
        postgresql_where="position = 0",
    )
    op.create_table(
        "dynamic_images",
        sa.Column("dynamic_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dynamic_id"],
            ["dynamics.id"],
            name=op.f("fk_dynamic_images_dynamic_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_dynamic_images_media_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("dynamic_id", "position", name=op.f("pk_dynamic_images")),
    )
    op.create_index(
        op.f("ix_dynamic_images_media_id"), "dynamic_images", ["media_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("image_media_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_media_id"],
            ["media.id"],
            name=op.f("fk_messages_image_media_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_index(
        op.f("ix_messages_image_media_id"), "messages", ["image_media_id"], unique=False
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_table(
        "spots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "railway",
                "urban",
                "nature",
                "architecture",
                "culture",
                "nightscape",
                "portrait",
                "wildlife",
                "transport",
                "aerial",
                "other",
                name="spottype",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("geohash", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), server_default="", nullable=False),
        sa.Column("shooting_direction", sa.Integer(), nullable=True),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column("transport", sa.Text(), server_default="", nullable=False),
        sa.Column("gear_advice", sa.Text(), server_default="", nullable=False),
        sa.Column("tips", sa.Text(), server_default="", nullable=False),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column("best_time", sa.Text(), server_default="", nullable=False),
        sa.Column("source_lang", sa.Text(), nullable=False),
        sa.Column(
            "translated_names",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("is_name_translation_pending", sa.Boolean(), nullable=False),
        sa.Column("cover_media_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("save_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "hidden", "deleted", name="contentstatus", native_enum=False, length=24
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_spots_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["cover_media_id"],
            ["media.id"],
            name=op.f("fk_spots_cover_media_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spots")),
    )
    op.create_index(op.f("ix_spots_cover_media_id"), "spots", ["cover_media_id"], unique=False)
    op.create_index(
        "ix_spots_most_saved",
        "spots",
        ["type", "save_count", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_spots_most_saved_in_country",
        "spots",
        ["country_code", "type", "save_count", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_spots_most_saved_in_region",
        "spots",
        ["region", "type", "save_count", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id", "country_code"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_spots_most_saved_of_author",
        "spots",
        ["author_id", "type", "save_count", "created_at", "id"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_index(
        "ix_spots_name_translation_pending",
        "spots",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("is_name_translation_pending"),
    )
    op.create_index(
        "ix_spots_newest",
        "spots",
        ["type", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_spots_newest_in_country",
        "spots",
        ["country_code", "type", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_spots_newest_in_region",
        "spots",
        ["region", "type", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id", "country_code"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_spots_newest_of_author",
        "spots",
        ["author_id", "type", "created_at", "id"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_index(
        "ix_spots_type_cover",
        "spots",
        ["type", "save_count", "created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND cover_media_id IS NOT NULL"),
    )
    op.create_table(
        "thread_members",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("unread_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_thread_members_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_thread_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_thread_members")),
    )
    op.create_index(
        op.f("ix_thread_members_mail_due_at"),
        "thread_members",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_thread_members_unread",
        "thread_members",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_index(
        op.f("ix_thread_members_user_id_last_message_at_thread_id"),
        "thread_members",
        ["user_id", "last_message_at", "thread_id"],
        unique=False,
    )
    op.create_table(
        "cached_translations",
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["spot_id"],
            ["spots.id"],
            name=op.f("fk_cached_translations_spot_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("spot_id", "language", name=op.f("pk_cached_translations")),
    )
    op.create_table(
        "spot_positions",
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("geohash", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "railway",
                "urban",
                "nature",
                "architecture",
                "culture",
                "nightscape",
                "portrait",
                "wildlife",
                "transport",
                "aerial",
                "other",
                name="spottype",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column("country_code", sa.Text(collation="C"), nullable=False),
        sa.Column("region", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "hidden", "deleted", name="contentstatus", native_enum=False, length=24
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_spot_positions_spot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("spot_id", name=op.f("pk_spot_positions")),
    )
    op.create_index(
        op.f("ix_spot_positions_author_id"),
        "spot_positions",
        ["author_id"],
        unique=False,
        postgresql_include=["type", "status", "lat", "lng", "spot_id"],
    )
    op.create_index(
        "ix_spot_positions_cells",
        "spot_positions",
        ["geohash"],
        unique=False,
        postgresql_include=["lat", "lng", "spot_id", "author_id", "type", "country_code"],
        postgresql_where=sa.text("status = 'active' AND geohash IS NOT NULL"),
    )
    op.create_index(
        "ix_spot_positions_country_code_cells",
        "spot_positions",
        ["country_code", "geohash"],
        unique=False,
        postgresql_include=["lat", "lng", "spot_id", "author_id", "type"],
        postgresql_where=sa.text("status = 'active' AND geohash IS NOT NULL"),
    )
    op.create_index(
        "ix_spot_positions_country_code_type_cells",
        "spot_positions",
        ["country_code", "type", "geohash"],
        unique=False,
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND geohash IS NOT NULL"),
    )
    op.create_index(
        "ix_spot_positions_nearest_aerial",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND type = 'aerial'"),
    )
    op.create_index(
        "ix_spot_positions_nearest_architecture",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND type = 'architecture'"),
    )
    op.create_index(
        "ix_spot_positions_nearest_culture",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND type = 'culture'"),
    )
    op.create_index(
        "ix_spot_positions_nearest_in_country",
        "spot_positions",
        [
            "country_code",
            sa.literal_column(
                "cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])"
            ),
        ],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND country_code IS NOT NULL"),
    )
    op.create_index(
        "ix_spot_positions_nearest_in_region",
        "spot_positions",
        [
            "region",
            sa.literal_column(
                "cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])"
            ),
        ],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id", "country_code", "type"],
        postgresql_where=sa.text("status = 'active' AND region IS NOT NULL"),
    )
    op.create_index(
        "ix_spot_positions_nearest_in_world",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND true"),
    )
    op.create_index(
        "ix_spot_positions_nearest_nature",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND type = 'nature'"),
    )
    op.create_index(
        "ix_spot_positions_nearest_nightscape",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND type = 'nightscape'"),
    )
    op.create_index(
        "ix_spot_positions_nearest_of_type_in_country",
        "spot_positions",
        [
            "country_code",
            "type",
            sa.literal_column(
                "cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])"
            ),
        ],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text(
            "status = 'active' AND country_code IS NOT NULL AND type IS NOT NULL"
        ),
    )
    op.create_index(
        "ix_spot_positions_nearest_other",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND type = 'other'"),
    )
    op.create_index(
        "ix_spot_positions_nearest_portrait",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND type = 'portrait'"),
    )
    op.create_index(
        "ix_spot_positions_nearest_railway",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND type = 'railway'"),
    )
    op.create_index(
        "ix_spot_positions_nearest_transport",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND type = 'transport'"),
    )
    op.create_index(
        "ix_spot_positions_nearest_urban",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND type = 'urban'"),
    )
    op.create_index(
        "ix_spot_positions_nearest_wildlife",
        "spot_positions",
        [sa.literal_column("cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=["lat", "lng", "spot_id", "author_id"],
        postgresql_where=sa.text("status = 'active' AND type = 'wildlife'"),
    )
    op.create_index(
        "ix_spot_positions_region_cells",
        "spot_positions",
        ["region", "geohash"],
        unique=False,
        postgresql_include=["lat", "lng", "spot_id", "author_id", "type", "country_code"],
        postgresql_where=sa.text("status = 'active' AND geohash IS NOT NULL"),
    )
    op.create_index(
        "ix_spot_positions_type_cells",
        "spot_positions",
        ["type", "geohash"],
        unique=False,
        postgresql_include=["lat", "lng", "spot_id", "author_id", "country_code"],
        postgresql_where=sa.text("status = 'active' AND geohash IS NOT NULL"),
    )
    op.create_table(
        "spot_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=True),
        sa.Column("before", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("after", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reverted_number", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["users.id"],
            name=op.f("fk_spot_revisions_editor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_spot_revisions_spot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spot_revisions")),
        sa.UniqueConstraint("spot_id", "number", name=op.f("uq_spot_revisions_spot_id_number")),
    )
    op.create_index(
        op.f("ix_spot_revisions_editor_id"), "spot_revisions", ["editor_id"], unique=False
    )
    op.create_table(
        "spot_terms",
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("rank", sa.SmallInteger(), nullable=False),
        sa.Column("min_query_length", sa.SmallInteger(), nullable=False),
        sa.Column("language", sa.Text(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "railway",
                "urban",
                "nature",
                "architecture",
                "culture",
                "nightscape",
                "portrait",
                "wildlife",
                "transport",
                "aerial",
                "other",
                name="spottype",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column("country_code", sa.Text(collation="C"), nullable=False),
        sa.Column("region", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "hidden", "deleted", name="contentstatus", native_enum=False, length=24
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_spot_terms_spot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("spot_id", "term", name=op.f("pk_spot_terms")),
    )
    op.create_index(
        "ix_spot_terms",
        "spot_terms",
        ["type", "rank", "term", "spot_id"],
        unique=False,
        postgresql_include=["author_id", "min_query_length", "language"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_spot_terms_in_country",
        "spot_terms",
        ["country_code", "type", "rank", "term", "spot_id"],
        unique=False,
        postgresql_include=["author_id", "min_query_length", "language"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_spot_terms_in_region",
        "spot_terms",
        ["region", "type", "rank", "term", "spot_id"],
        unique=False,
        postgresql_include=["author_id", "country_code", "min_query_length", "language"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_spot_terms_of_author",
        "spot_terms",
        ["author_id", "type", "rank", "term", "spot_id"],
        unique=False,
        postgresql_include=["status", "min_query_length", "language"],
    )
    op.create_table(
        "weather_snapshots",
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("report", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_weather_snapshots_spot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("spot_id", name=op.f("pk_weather_snapshots")),
    )
    op.create_index(
        op.f("ix_weather_snapshots_viewed_at"), "weather_snapshots", ["viewed_at"], unique=False
    )
    op.create_table(
        "works",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=True),
        sa.Column(
            "spot_type",
            sa.Enum(
                "railway",
                "urban",
                "nature",
                "architecture",
                "culture",
                "nightscape",
                "portrait",
                "wildlife",
                "transport",
                "aerial",
                "other",
                name="spottype",
                native_enum=False,
                length=24,
            ),
            nullable=True,
        ),
        sa.Column("caption", sa.Text(), server_default="", nullable=False),
        sa.Column("camera", sa.Text(), nullable=True),
        sa.Column("lens", sa.Text(), nullable=True),
        sa.Column("focal_mm", sa.Double(), nullable=True),
        sa.Column("aperture", sa.Text(), nullable=True),
        sa.Column("shutter", sa.Text(), nullable=True),
        sa.Column("iso", sa.Integer(), nullable=True),
        sa.Column("captured_at", sa.DateTime(), nullable=True),
        sa.Column("processing", sa.Text(), server_default="", nullable=False),
        sa.Column("like_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("save_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "hidden", "deleted", name="contentstatus", native_enum=False, length=24
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_works_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_works_spot_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_works")),
    )
    op.create_index(
        op.f("ix_works_author_id_created_at_id"),
        "works",
        ["author_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_works_cover_rank",
        "works",
        ["spot_id", "like_count", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND spot_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_works_created_at_id"), "works", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_works_spot_id_created_at_id"),
        "works",
        ["spot_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_works_spot_type_created_at_id"),
        "works",
        ["spot_type", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "collection_items",
        sa.Column("collection_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=True),
        sa.Column("work_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(spot_id, work_id) = 1", name=op.f("ck_collection_items_one_target")
        ),
        sa.CheckConstraint(
            "position BETWEEN 0 AND 199", name=op.f("ck_collection_items_item_limit")
        ),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["collections.id"],
            name=op.f("fk_collection_items_collection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_collection_items_spot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["work_id"], ["works.id"], name=op.f("fk_collection_items_work_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("collection_id", "position", name=op.f("pk_collection_items")),
    )
    op.create_index(
        op.f("ix_collection_items_spot_id_collection_id"),
        "collection_items",
        ["spot_id", "collection_id"],
        unique=True,
        postgresql_where=sa.text("spot_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_collection_items_work_id_collection_id"),
        "collection_items",
        ["work_id", "collection_id"],
        unique=True,
        postgresql_where=sa.text("work_id IS NOT NULL"),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=True),
        sa.Column("work_id", sa.Uuid(), nullable=True),
        sa.Column("collection_id", sa.Uuid(), nullable=True),
        sa.Column("dynamic_id", sa.Uuid(), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "hidden", "deleted", name="contentstatus", native_enum=False, length=24
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(spot_id, work_id, collection_id, dynamic_id) = 1",
            name=op.f("ck_comments_one_target"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["collections.id"],
            name=op.f("fk_comments_collection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["dynamic_id"], ["dynamics.id"], name=op.f("fk_comments_dynamic_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["comments.id"], name=op.f("fk_comments_parent_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_comments_spot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["work_id"], ["works.id"], name=op.f("fk_comments_work_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comments_collection_id_created_at_id"),
        "comments",
        ["collection_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("collection_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_comments_dynamic_id_created_at_id"),
        "comments",
        ["dynamic_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("dynamic_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_comments_parent_id_created_at_id"),
        "comments",
        ["parent_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_comments_spot_id_created_at_id"),
        "comments",
        ["spot_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("spot_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_comments_work_id_created_at_id"),
        "comments",
        ["work_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("work_id IS NOT NULL"),
    )
    op.create_table(
        "work_media",
        sa.Column("work_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_work_media_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["work_id"], ["works.id"], name=op.f("fk_work_media_work_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("work_id", "position", name=op.f("pk_work_media")),
    )
    op.create_index(op.f("ix_work_media_media_id"), "work_media", ["media_id"], unique=False)
    op.create_table(
        "work_search_terms",
        sa.Column("work_id", sa.Uuid(), nullable=False),
        sa.Column("is_inner_word", sa.Boolean(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("is_spot_name", sa.Boolean(), nullable=False),
        sa.Column(
            "spot_type",
            sa.Enum(
                "railway",
                "urban",
                "nature",
                "architecture",
                "culture",
                "nightscape",
                "portrait",
                "wildlife",
                "transport",
                "aerial",
                "other",
                name="spottype",
                native_enum=False,
                length=24,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["work_id"], ["works.id"], name=op.f("fk_work_search_terms_work_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "work_id", "is_inner_word", "term", "is_spot_name", name=op.f("pk_work_search_terms")
        ),
    )
    op.create_index(
        op.f("ix_work_search_terms_is_inner_word_term_work_id"),
        "work_search_terms",
        ["is_inner_word", "term", "work_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_search_terms_spot_type_is_inner_word_term_work_id"),
        "work_search_terms",
        ["spot_type", "is_inner_word", "term", "work_id"],
        unique=False,
    )
    op.create_table(
        "likes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=True),
        sa.Column("work_id", sa.Uuid(), nullable=True),
        sa.Column("collection_id", sa.Uuid(), nullable=True),
        sa.Column("dynamic_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(spot_id, work_id, collection_id, dynamic_id, comment_id) = 1",
            name=op.f("ck_likes_one_target"),
        ),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["collections.id"],
            name=op.f("fk_likes_collection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_likes_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["dynamic_id"], ["dynamics.id"], name=op.f("fk_likes_dynamic_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_likes_spot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["work_id"], ["works.id"], name=op.f("fk_likes_work_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_likes")),
    )
    op.create_index(
        op.f("ix_likes_collection_id_user_id"),
        "likes",
        ["collection_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("collection_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_likes_comment_id_user_id"),
        "likes",
        ["comment_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("comment_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_likes_dynamic_id_user_id"),
        "likes",
        ["dynamic_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("dynamic_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_likes_spot_id_user_id"),
        "likes",
        ["spot_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("spot_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_likes_work_id_user_id"),
        "likes",
        ["work_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("work_id IS NOT NULL"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "system", "interactions", name="notificationcategory", native_enum=False, length=24
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "system",
                "like",
                "comment",
                "save",
                "follow_dm",
                name="notificationkind",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column(
            "code",
            sa.Enum(
                "work_liked",
                "content_saved",
                "comment_added",
                "comment_replied",
                "spot_edited",
                "revision_reverted",
                "content_hidden",
                "content_restored",
                name="notificationcode",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=True),
        sa.Column("work_id", sa.Uuid(), nullable=True),
        sa.Column("collection_id", sa.Uuid(), nullable=True),
        sa.Column("dynamic_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(spot_id, work_id, collection_id, dynamic_id, comment_id) <= 1",
            name=op.f("ck_notifications_at_most_one_target"),
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["collections.id"],
            name=op.f("fk_notifications_collection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"],
            ["comments.id"],
            name=op.f("fk_notifications_comment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["dynamic_id"],
            ["dynamics.id"],
            name=op.f("fk_notifications_dynamic_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_notifications_spot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["work_id"], ["works.id"], name=op.f("fk_notifications_work_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_collection_id"),
        "notifications",
        ["collection_id"],
        unique=False,
        postgresql_where=sa.text("collection_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_comment_id"),
        "notifications",
        ["comment_id"],
        unique=False,
        postgresql_where=sa.text("comment_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_dynamic_id"),
        "notifications",
        ["dynamic_id"],
        unique=False,
        postgresql_where=sa.text("dynamic_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_spot_id"),
        "notifications",
        ["spot_id"],
        unique=False,
        postgresql_where=sa.text("spot_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id", "category", "created_at"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_category_created_at_id"),
        "notifications",
        ["user_id", "category", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_work_id"),
        "notifications",
        ["work_id"],
        unique=False,
        postgresql_where=sa.text("work_id IS NOT NULL"),
    )
    op.create_index(
        "uq_notifications_reaction",
        "notifications",
        [
            "user_id",
            "actor_id",
            "kind",
            "spot_id",
            "work_id",
            "collection_id",
            "dynamic_id",
            "comment_id",
        ],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("kind IN ('like', 'save')"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "spot",
                "work",
                "collection",
                "dynamic",
                "comment",
                name="targettype",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "abuse",
                "wrong_info",
                "other",
                name="reportreason",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "open", "hidden", "dismissed", name="reportstate", native_enum=False, length=24
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=True),
        sa.Column("work_id", sa.Uuid(), nullable=True),
        sa.Column("collection_id", sa.Uuid(), nullable=True),
        sa.Column("dynamic_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(spot_id, work_id, collection_id, dynamic_id, comment_id) = 1",
            name=op.f("ck_reports_one_target"),
        ),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["collections.id"],
            name=op.f("fk_reports_collection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_reports_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["dynamic_id"], ["dynamics.id"], name=op.f("fk_reports_dynamic_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_reports_spot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["work_id"], ["works.id"], name=op.f("fk_reports_work_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_collection_id"),
        "reports",
        ["collection_id"],
        unique=False,
        postgresql_where=sa.text("collection_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_reports_comment_id"),
        "reports",
        ["comment_id"],
        unique=False,
        postgresql_where=sa.text("comment_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_reports_created_at_id"),
        "reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_reports_dynamic_id"),
        "reports",
        ["dynamic_id"],
        unique=False,
        postgresql_where=sa.text("dynamic_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_spot_id"),
        "reports",
        ["spot_id"],
        unique=False,
        postgresql_where=sa.text("spot_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_reports_target_id_target_type_reporter_id"),
        "reports",
        ["target_id", "target_type", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_reports_work_id"),
        "reports",
        ["work_id"],
        unique=False,
        postgresql_where=sa.text("work_id IS NOT NULL"),
    )
    op.create_table(
        "saves",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=True),
        sa.Column("work_id", sa.Uuid(), nullable=True),
        sa.Column("collection_id", sa.Uuid(), nullable=True),
        sa.Column("dynamic_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(spot_id, work_id, collection_id, dynamic_id, comment_id) = 1",
            name=op.f("ck_saves_one_target"),
        ),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["collections.id"],
            name=op.f("fk_saves_collection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_saves_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["dynamic_id"], ["dynamics.id"], name=op.f("fk_saves_dynamic_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_saves_spot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saves_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["work_id"], ["works.id"], name=op.f("fk_saves_work_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saves")),
    )
    op.create_index(
        op.f("ix_saves_collection_id_user_id"),
        "saves",
        ["collection_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("collection_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_saves_comment_id_user_id"),
        "saves",
        ["comment_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("comment_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_saves_dynamic_id_user_id"),
        "saves",
        ["dynamic_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("dynamic_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_saves_spot_id_user_id"),
        "saves",
        ["spot_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("spot_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_saves_user_id_created_at_id"),
        "saves",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_saves_work_id_user_id"),
        "saves",
        ["work_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("work_id IS NOT NULL"),
    )
    # users and media refer to each other, so this key follows both tables.
    op.create_foreign_key(
        op.f("fk_users_avatar_media_id"),
        "users",
        "media",
        ["avatar_media_id"],
        ["id"],
        ondelete="SET NULL",
    )
