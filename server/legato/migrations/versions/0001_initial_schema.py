"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "blocked_terms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(), nullable=False),
        sa.Column("pattern", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocked_terms")),
        sa.UniqueConstraint("pattern", name=op.f("uq_blocked_terms_pattern")),
    )
    op.create_table(
        "deletion_markers",
        sa.Column("user_id_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("user_id_hash", name=op.f("pk_deletion_markers")),
    )
    op.create_index(
        op.f("ix_deletion_markers_expires_at"), "deletion_markers", ["expires_at"], unique=False
    )
    op.create_table(
        "moderators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("session_key", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderators")),
        sa.UniqueConstraint("session_key", name=op.f("uq_moderators_session_key")),
        sa.UniqueConstraint("username", name=op.f("uq_moderators_username")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_challenges")),
    )
    op.create_index(
        op.f("ix_sign_in_challenges_email"), "sign_in_challenges", ["email"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_challenges_expires_at"), "sign_in_challenges", ["expires_at"], unique=False
    )
    op.create_table(
        "store_notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("notification_id", sa.Text(), nullable=False),
        sa.Column("payload", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_notifications")),
        sa.UniqueConstraint(
            "store", "notification_id", name=op.f("uq_store_notifications_store_notification_id")
        ),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=True),
        sa.Column(
            "nickname_key",
            sa.Text(collation="C"),
            sa.Computed('lower(nickname COLLATE "C")', persisted=True),
            nullable=True,
        ),
        sa.Column("avatar_id", sa.Uuid(), nullable=True),
        sa.Column("active_car_id", sa.Uuid(), nullable=True),
        sa.Column("is_public", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "default_audience",
            sa.Enum(
                "private", "followers", "everyone", name="audience", native_enum=False, length=32
            ),
            server_default="followers",
            nullable=False,
        ),
        sa.Column(
            "onboarding_completed", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("pro_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pro_product_id", sa.Text(), nullable=True),
        sa.Column("has_used_trial", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("activity_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("nickname_key", name=op.f("uq_users_nickname_key")),
    )
    op.create_index(op.f("ix_users_active_car_id"), "users", ["active_car_id"], unique=False)
    op.create_index(op.f("ix_users_avatar_id"), "users", ["avatar_id"], unique=False)
    op.create_index(
        "ix_users_unlisted",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL OR nickname IS NULL"),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(
        op.f("ix_blocks_blocked_id_blocker_id"),
        "blocks",
        ["blocked_id", "blocker_id"],
        unique=False,
    )
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follows_distinct_users")),
        sa.ForeignKeyConstraint(
            ["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(
        "ix_follows_followers",
        "follows",
        ["followee_id", "created_at", "follower_id"],
        unique=False,
        postgresql_include=["accepted_at"],
    )
    op.create_index(
        "ix_follows_following",
        "follows",
        ["follower_id", "created_at", "followee_id"],
        unique=False,
        postgresql_include=["accepted_at"],
    )
    op.create_index(
        "ix_follows_requests",
        "follows",
        ["followee_id", "created_at", "follower_id"],
        unique=False,
        postgresql_where=sa.text("accepted_at IS NULL"),
    )
    op.create_table(
        "leaderboard_totals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("drive_count", sa.Integer(), nullable=False),
        sa.Column("distance_km", sa.BigInteger(), nullable=False),
        sa.Column("avg_score", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_leaderboard_totals_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_leaderboard_totals")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("image", "track", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "hide",
                "restore",
                "suspend",
                "reinstate",
                "dismiss",
                "addTerm",
                "removeTerm",
                name="actionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "user", "drive", "comment", name="reporttargettype", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        "ix_moderation_actions_log", "moderation_actions", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_user_id"), "moderation_actions", ["user_id"], unique=False
    )
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("payload", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "verified", "refused", name="receiptstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "refusal_reason",
            sa.Enum(
                "invalid",
                "expired",
                "refunded",
                "inactive",
                "otherApp",
                "otherAccount",
                "testPurchase",
                name="refusalreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
    )
    op.create_index(
        "ix_receipts_pending",
        "receipts",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("payload IS NOT NULL"),
    )
    op.create_index(op.f("ix_receipts_user_id"), "receipts", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "user", "drive", "comment", name="reporttargettype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "abuse",
                "unsafeDriving",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("snapshot_fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("snapshot_image", sa.LargeBinary(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"],
            ["users.id"],
            name=op.f("fk_reports_reported_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index("ix_reports_queue", "reports", ["status", "created_at", "id"], unique=False)
    op.create_index(
        "ix_reports_reported_user", "reports", ["reported_user_id", "created_at"], unique=False
    )
    op.create_index(
        "ix_reports_reporter_target",
        "reports",
        ["reporter_id", "target_type", "target_id"],
        unique=False,
    )
    op.create_table(
        "roads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("source_drive_id", sa.Uuid(), nullable=True),
        sa.Column("polyline", sa.Text(), nullable=False),
        sa.Column("start_lat", sa.Double(), nullable=False),
        sa.Column("start_lon", sa.Double(), nullable=False),
        sa.Column("end_lat", sa.Double(), nullable=False),
        sa.Column("end_lon", sa.Double(), nullable=False),
        sa.Column("length_m", sa.Double(), nullable=False),
        sa.Column("corner_count", sa.Integer(), nullable=False),
        sa.Column("elev_gain_m", sa.Double(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_roads_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roads")),
    )
    op.create_index(
        op.f("ix_roads_owner_id_revision"), "roads", ["owner_id", "revision"], unique=False
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_jti", sa.Uuid(), nullable=False),
        sa.Column("previous_refresh_jti", sa.Uuid(), nullable=True),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_expires_at"), "sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "active",
                "inactive",
                "revoked",
                "replaced",
                name="purchasestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("grace_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store", "purchase_id", name=op.f("uq_subscriptions_store_purchase_id")
        ),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "tombstones",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "entity_type",
            sa.Enum("car", "drive", "road", name="entitytype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_tombstones_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "entity_type", "entity_id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_owner_id_revision"),
        "tombstones",
        ["owner_id", "revision"],
        unique=False,
    )
    op.create_table(
        "cars",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("power_kw", sa.Double(), nullable=True),
        sa.Column(
            "drivetrain",
            sa.Enum("fwd", "rwd", "awd", name="drivetrain", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_cars_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["media.id"], name=op.f("fk_cars_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cars")),
    )
    op.create_index(
        op.f("ix_cars_owner_id_revision"), "cars", ["owner_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_cars_photo_id"), "cars", ["photo_id"], unique=False)
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("watched_drive_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_socket_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connections_user_id"), "socket_connections", ["user_id"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connections_watched_drive_id"),
        "socket_connections",
        ["watched_drive_id"],
        unique=False,
    )
    op.create_table(
        "drives",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("car_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column(
            "audience",
            sa.Enum(
                "private", "followers", "everyone", name="audience", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("show_route_ends", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("recorded", "imported", name="drivesource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("import_hash", sa.Text(), nullable=True),
        sa.Column("analysis_version", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("moving_time_s", sa.Integer(), nullable=False),
        sa.Column("avg_speed_kmh", sa.Double(), nullable=False),
        sa.Column("top_speed_kmh", sa.Double(), nullable=False),
        sa.Column("elev_gain_m", sa.Double(), nullable=False),
        sa.Column("corner_count", sa.Integer(), nullable=False),
        sa.Column("twist_index", sa.Double(), nullable=False),
        sa.Column("flow_score", sa.Integer(), nullable=True),
        sa.Column("brake_score", sa.Integer(), nullable=True),
        sa.Column("throttle_score", sa.Integer(), nullable=True),
        sa.Column("corner_score", sa.Integer(), nullable=True),
        sa.Column("brake_points_lost", sa.Double(), nullable=True),
        sa.Column("throttle_points_lost", sa.Double(), nullable=True),
        sa.Column("corner_points_lost", sa.Double(), nullable=True),
        sa.Column("motion_coverage", sa.Double(), nullable=False),
        sa.Column(
            "unscored_reason",
            sa.Enum("tooShort", "noSpeedData", name="unscoredreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("like_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("track_id", sa.Uuid(), nullable=True),
        sa.Column("track_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "is_leaderboard_eligible", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.Column("size_bytes", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("thumbnail_polyline", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("shared_thumbnail_polyline", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("polyline", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("shared_polyline", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "moments", postgresql.JSON(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["car_id"], ["cars.id"], name=op.f("fk_drives_car_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_drives_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["track_id"], ["media.id"], name=op.f("fk_drives_track_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drives")),
    )
    op.create_index(op.f("ix_drives_car_id"), "drives", ["car_id"], unique=False)
    op.create_index(
        op.f("ix_drives_owner_id_revision"), "drives", ["owner_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_drives_owner_id_started_at_id"),
        "drives",
        ["owner_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_drives_shared_by_owner",
        "drives",
        ["owner_id", "started_at", "id"],
        unique=False,
        postgresql_include=[
            "audience",
            "car_id",
            "distance_m",
            "flow_score",
            "source",
            "is_leaderboard_eligible",
        ],
        postgresql_where=sa.text("audience <> 'private' AND hidden_at IS NULL"),
    )
    op.create_index(
        "ix_drives_shared_by_time",
        "drives",
        ["started_at", "id"],
        unique=False,
        postgresql_include=["owner_id"],
        postgresql_where=sa.text("audience <> 'private' AND hidden_at IS NULL"),
    )
    op.create_index(op.f("ix_drives_track_id"), "drives", ["track_id"], unique=False)
    op.create_index(
        "ix_drives_unchecked",
        "drives",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("track_id IS NOT NULL AND track_checked_at IS NULL"),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("drive_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("drive_owner_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["drive_id"], ["drives.id"], name=op.f("fk_comments_drive_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(
        "ix_comments_activity",
        "comments",
        ["drive_owner_id", "created_at", "author_id"],
        unique=False,
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comments_drive_id_created_at_id"),
        "comments",
        ["drive_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "likes",
        sa.Column("drive_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("drive_owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["drive_id"], ["drives.id"], name=op.f("fk_likes_drive_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("drive_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(
        "ix_likes_activity", "likes", ["drive_owner_id", "created_at", "user_id"], unique=False
    )
    op.create_index(
        op.f("ix_likes_user_id_drive_id"), "likes", ["user_id", "drive_id"], unique=False
    )
    op.create_table(
        "road_runs",
        sa.Column("road_id", sa.Uuid(), nullable=False),
        sa.Column("drive_id", sa.Uuid(), nullable=False),
        sa.Column("lap_index", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("flow_score", sa.Integer(), nullable=True),
        sa.Column("is_braking_only", sa.Boolean(), nullable=False),
        sa.Column("matched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["drive_id"], ["drives.id"], name=op.f("fk_road_runs_drive_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_road_runs_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["road_id"], ["roads.id"], name=op.f("fk_road_runs_road_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("road_id", "drive_id", "lap_index", name=op.f("pk_road_runs")),
    )
    op.create_index(op.f("ix_road_runs_drive_id"), "road_runs", ["drive_id"], unique=False)
    op.create_index(
        op.f("ix_road_runs_owner_id_revision"), "road_runs", ["owner_id", "revision"], unique=False
    )
    op.create_foreign_key(
        op.f("fk_users_active_car_id"),
        "users",
        "cars",
        ["active_car_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_foreign_key(
        op.f("fk_users_avatar_id"), "users", "media", ["avatar_id"], ["id"], ondelete="SET NULL"
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_users_active_car_id"), "users", type_="foreignkey")
    op.drop_constraint(op.f("fk_users_avatar_id"), "users", type_="foreignkey")
    op.drop_table("road_runs")
    op.drop_table("likes")
    op.drop_table("comments")
    op.drop_table("drives")
    op.drop_table("socket_connections")
    op.drop_table("cars")
    op.drop_table("tombstones")
    op.drop_table("subscriptions")
    op.drop_table("sessions")
    op.drop_table("roads")
    op.drop_table("reports")
    op.drop_table("receipts")
    op.drop_table("moderation_actions")
    op.drop_table("media")
    op.drop_table("leaderboard_totals")
    op.drop_table("follows")
    op.drop_table("blocks")
    op.drop_table("users")
    op.drop_table("store_notifications")
    op.drop_table("sign_in_challenges")
    op.drop_table("moderators")
    op.drop_table("deletion_markers")
    op.drop_table("blocked_terms")
