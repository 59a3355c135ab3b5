"""Create the initial schema and the nine clubs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

INSERT_CLUBS = """
    INSERT INTO clubs (id, name, coin_symbol, base_rate) VALUES
        (1, 'Creative Arts', 'ARTS', 0.1),
        (2, 'Digital Media & Technology', 'TECH', 0.1),
        (3, 'Oratory & Performing Arts', 'ORAT', 0.1),
        (4, 'Traditional Kitabs & Islamic Studies', 'KITB', 0.1),
        (5, 'Quran Memorisation & Recitation', 'HIFZ', 0.1),
        (6, 'Languages & Translation', 'LANG', 0.1),
        (7, 'Writing & Journalism', 'QLAM', 0.1),
        (8, 'Sports & Martial Arts', 'SPRT', 0.1),
        (9, 'Scouting & Community Service', 'KHDM', 0.1)
"""


def upgrade() -> None:
    op.create_table(
        "clubs",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("coin_symbol", sa.String(length=4), nullable=False),
        sa.Column("base_rate", sa.Numeric(precision=8, scale=4), nullable=False),
        sa.CheckConstraint("base_rate > 0", name=op.f("ck_clubs_base_rate")),
        sa.CheckConstraint("id BETWEEN 1 AND 9", name=op.f("ck_clubs_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
        sa.UniqueConstraint("coin_symbol", name=op.f("uq_clubs_coin_symbol")),
    )
    op.create_table(
        "institutions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=100, collation="und-x-icu"), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("catalog_revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_institutions")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("action", "email", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "activity_types",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(length=64), nullable=False),
        sa.Column("label", sa.String(length=100), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("max_per_day", sa.Integer(), nullable=False),
        sa.Column("max_coins_per_day", sa.Integer(), nullable=True),
        sa.Column("needs_quantity", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_custom", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("available_from", sa.Date(), nullable=True),
        sa.Column("retired_from", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "max_coins_per_day > 0", name=op.f("ck_activity_types_max_coins_per_day")
        ),
        sa.CheckConstraint("max_per_day > 0", name=op.f("ck_activity_types_max_per_day")),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_activity_types_institution_id")
        ),
        sa.PrimaryKeyConstraint("institution_id", "code", name=op.f("pk_activity_types")),
    )
    op.create_table(
        "rate_ticks",
        sa.Column("club_id", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rate", sa.Numeric(precision=8, scale=4), nullable=False),
        sa.Column("log_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("log_count >= 0", name=op.f("ck_rate_ticks_log_count")),
        sa.CheckConstraint("rate > 0", name=op.f("ck_rate_ticks_rate")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_rate_ticks_club_id")),
        sa.PrimaryKeyConstraint("club_id", "at", name=op.f("pk_rate_ticks")),
    )
    op.create_index(op.f("ix_rate_ticks_at"), "rate_ticks", ["at"], unique=False)
    op.create_table(
        "schools",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=100, collation="und-x-icu"), nullable=False),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_schools_institution_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schools")),
        sa.UniqueConstraint("id", "institution_id", name=op.f("uq_schools_id_institution_id")),
    )
    op.create_index(
        "uq_schools_name",
        "schools",
        ["institution_id", sa.literal_column("lower(name::text)")],
        unique=True,
    )
    op.create_table(
        "seasons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("hijri_year", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("day_count", sa.Integer(), server_default="30", nullable=False),
        sa.CheckConstraint("day_count IN (29, 30)", name=op.f("ck_seasons_day_count")),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_seasons_institution_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_seasons")),
        sa.UniqueConstraint(
            "institution_id", "hijri_year", name=op.f("uq_seasons_institution_id_hijri_year")
        ),
    )
    op.create_table(
        "assessments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Integer(), nullable=True),
        sa.Column("title", sa.String(length=100), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("max_score", sa.Integer(), nullable=False),
        sa.CheckConstraint("max_score BETWEEN 1 AND 1000", name=op.f("ck_assessments_max_score")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_assessments_club_id")),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_assessments_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["season_id"], ["seasons.id"], name=op.f("fk_assessments_season_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessments")),
    )
    op.create_index(
        op.f("ix_assessments_season_id_date"), "assessments", ["season_id", "date"], unique=False
    )
    op.create_table(
        "coin_values",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("type_code", sa.String(length=64), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("coins", sa.Integer(), nullable=False),
        sa.CheckConstraint("coins BETWEEN 0 AND 1000", name=op.f("ck_coin_values_coins")),
        sa.ForeignKeyConstraint(
            ["institution_id", "type_code"],
            ["activity_types.institution_id", "activity_types.code"],
            name=op.f("fk_coin_values_institution_id_type_code"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "institution_id", "type_code", "effective_from", name=op.f("pk_coin_values")
        ),
    )
    op.create_table(
        "prayer_settings",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("asr_rule", sa.Text(), nullable=False),
        sa.Column("adjustments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint(
            "asr_rule IN ('standard', 'hanafi')", name=op.f("ck_prayer_settings_asr_rule")
        ),
        sa.CheckConstraint("latitude BETWEEN -90 AND 90", name=op.f("ck_prayer_settings_latitude")),
        sa.CheckConstraint(
            "longitude BETWEEN -180 AND 180", name=op.f("ck_prayer_settings_longitude")
        ),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_prayer_settings_school_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("school_id", name=op.f("pk_prayer_settings")),
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("student", "admin", name="profile_role"), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=True),
        sa.Column("club_id", sa.Integer(), nullable=True),
        sa.Column("class_name", sa.String(length=40, collation="und-x-icu"), nullable=True),
        sa.Column("display_name", sa.String(length=100, collation="und-x-icu"), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("token_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "role = 'admin' OR (school_id IS NOT NULL AND club_id IS NOT NULL)",
            name=op.f("ck_profiles_student_has_school_and_club"),
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_profiles_club_id")),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_profiles_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "institution_id"],
            ["schools.id", "schools.institution_id"],
            name=op.f("fk_profiles_school_id_institution_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
    )
    op.create_index(op.f("ix_profiles_email"), "profiles", ["email"], unique=False)
    op.create_index(
        "ix_profiles_classes",
        "profiles",
        ["institution_id", "class_name", "role", "school_id", "club_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_profiles_institution_id_display_name_id"),
        "profiles",
        ["institution_id", "display_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_profiles_school_id_active"), "profiles", ["school_id", "active"], unique=False
    )
    op.create_index(
        "uq_profiles_admin_email",
        "profiles",
        ["email"],
        unique=True,
        postgresql_where=sa.text("role = 'admin'"),
    )
    op.create_table(
        "season_archives",
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("results", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["season_id"],
            ["seasons.id"],
            name=op.f("fk_season_archives_season_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("season_id", name=op.f("pk_season_archives")),
    )
    op.create_table(
        "assessment_scores",
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("score", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.CheckConstraint("score >= 0", name=op.f("ck_assessment_scores_score")),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_assessment_scores_assessment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["profiles.id"],
            name=op.f("fk_assessment_scores_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("assessment_id", "student_id", name=op.f("pk_assessment_scores")),
    )
    op.create_index(
        op.f("ix_assessment_scores_student_id"), "assessment_scores", ["student_id"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_sign_in_codes_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "wallets",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Integer(), nullable=False),
        sa.Column("club_coins", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "skill_coins", sa.Numeric(precision=12, scale=4), server_default="0", nullable=False
        ),
        sa.Column("accepted_log_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint("accepted_log_count >= 0", name=op.f("ck_wallets_accepted_log_count")),
        sa.CheckConstraint("skill_coins >= 0", name=op.f("ck_wallets_skill_coins")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_wallets_club_id")),
        sa.ForeignKeyConstraint(["season_id"], ["seasons.id"], name=op.f("fk_wallets_season_id")),
        sa.ForeignKeyConstraint(
            ["student_id"], ["profiles.id"], name=op.f("fk_wallets_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("student_id", "season_id", name=op.f("pk_wallets")),
    )
    op.create_index(op.f("ix_wallets_season_id"), "wallets", ["season_id"], unique=False)
    op.create_table(
        "activity_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("client_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("activity_date", sa.Date(), nullable=False),
        sa.Column("coins_awarded", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("club_id", sa.SmallInteger(), nullable=False),
        sa.Column("utc_offset_minutes", sa.SmallInteger(), nullable=False),
        sa.Column("quantity", sa.SmallInteger(), nullable=True),
        sa.Column("type_code", sa.String(length=64), nullable=False),
        sa.Column("note", sa.String(length=200), nullable=True),
        sa.Column(
            "reject_reason",
            sa.Enum(
                "daily_limit",
                "invalid_day",
                "invalid_quantity",
                "unknown_type",
                "id_conflict",
                "season_closed",
                "voided_by_admin",
                name="reject_reason",
            ),
            nullable=True,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.String(length=200), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(void_reason, voided_by_id, voided_at) = CASE WHEN reject_reason = 'voided_by_admin' THEN 3 ELSE 0 END",
            name=op.f("ck_activity_logs_void_is_recorded"),
        ),
        sa.CheckConstraint("club_id BETWEEN 1 AND 9", name=op.f("ck_activity_logs_club_id")),
        sa.CheckConstraint("coins_awarded >= 0", name=op.f("ck_activity_logs_coins_awarded")),
        sa.CheckConstraint("quantity BETWEEN 1 AND 604", name=op.f("ck_activity_logs_quantity")),
        sa.CheckConstraint(
            "reject_reason IS NULL OR coins_awarded = 0",
            name=op.f("ck_activity_logs_rejected_has_no_coins"),
        ),
        sa.ForeignKeyConstraint(
            ["student_id", "season_id"],
            ["wallets.student_id", "wallets.season_id"],
            name=op.f("fk_activity_logs_student_id_season_id"),
        ),
        sa.ForeignKeyConstraint(
            ["voided_by_id"], ["profiles.id"], name=op.f("fk_activity_logs_voided_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_logs")),
    )
    op.create_index(
        "ix_activity_logs_counted",
        "activity_logs",
        ["season_id", "student_id", "activity_date"],
        unique=False,
        postgresql_where=sa.text("reject_reason IS NULL AND deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_activity_logs_received_at"),
        "activity_logs",
        ["received_at"],
        unique=False,
        postgresql_using="brin",
        postgresql_with={"autosummarize": "on"},
    )
    op.create_index(
        op.f("ix_activity_logs_student_id_season_id_revision"),
        "activity_logs",
        ["student_id", "season_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_logs_voided_by_id"),
        "activity_logs",
        ["voided_by_id"],
        unique=False,
        postgresql_where=sa.text("voided_by_id IS NOT NULL"),
    )
    op.create_table(
        "exchange_quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Integer(), nullable=False),
        sa.Column("club_coins_in", sa.Integer(), nullable=False),
        sa.Column("rate", sa.Numeric(precision=8, scale=4), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("club_coins_in > 0", name=op.f("ck_exchange_quotes_club_coins_in")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_exchange_quotes_club_id")),
        sa.ForeignKeyConstraint(
            ["student_id", "season_id"],
            ["wallets.student_id", "wallets.season_id"],
            name=op.f("fk_exchange_quotes_student_id_season_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exchange_quotes")),
    )
    op.create_index(
        op.f("ix_exchange_quotes_student_id"), "exchange_quotes", ["student_id"], unique=False
    )
    op.create_table(
        "exchanges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Enum("quote", "club_change", name="exchange_kind"), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("club_coins_in", sa.Integer(), nullable=False),
        sa.Column("rate", sa.Numeric(precision=8, scale=4), nullable=False),
        sa.Column("skill_coins_out", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Enum("done", "failed", name="exchange_status"), nullable=False),
        sa.CheckConstraint(
            "(kind = 'quote') = (quote_id IS NOT NULL)", name=op.f("ck_exchanges_quote_id")
        ),
        sa.CheckConstraint("club_coins_in > 0", name=op.f("ck_exchanges_club_coins_in")),
        sa.CheckConstraint("skill_coins_out >= 0", name=op.f("ck_exchanges_skill_coins_out")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_exchanges_club_id")),
        sa.ForeignKeyConstraint(
            ["student_id", "season_id"],
            ["wallets.student_id", "wallets.season_id"],
            name=op.f("fk_exchanges_student_id_season_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exchanges")),
        sa.UniqueConstraint("quote_id", name=op.f("uq_exchanges_quote_id")),
    )
    op.create_index(
        op.f("ix_exchanges_student_id_season_id_at"),
        "exchanges",
        ["student_id", "season_id", "at"],
        unique=False,
    )
    op.execute(INSERT_CLUBS)


def downgrade() -> None:
    op.drop_table("exchanges")
    op.drop_table("exchange_quotes")
    op.drop_table("activity_logs")
    op.drop_table("wallets")
    op.drop_table("sign_in_codes")
    op.drop_table("assessment_scores")
    op.drop_table("season_archives")
    op.drop_table("profiles")
    op.drop_table("prayer_settings")
    op.drop_table("coin_values")
    op.drop_table("assessments")
    op.drop_table("seasons")
    op.drop_table("schools")
    op.drop_table("rate_ticks")
    op.drop_table("activity_types")
    op.drop_table("rate_limit_counters")
    op.drop_table("institutions")
    op.drop_table("clubs")
    op.execute("DROP TYPE exchange_kind, exchange_status, profile_role, reject_reason")
