"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "hourly_rollups",
        sa.Column("series_id", sa.BigInteger(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("average", sa.Double(), nullable=False),
        sa.Column("minimum", sa.Double(), nullable=False),
        sa.Column("maximum", sa.Double(), nullable=False),
        sa.Column("last_value", sa.Double(), nullable=False),
        sa.Column("last_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reading_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("series_id", "starts_at", name=op.f("pk_hourly_rollups")),
    )
    op.create_table(
        "mail_outbox",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attachment_name", sa.Text(), nullable=True),
        sa.Column("attachment_media_type", sa.Text(), nullable=True),
        sa.Column("attachment_content", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_outbox")),
    )
    op.create_index(
        op.f("ix_mail_outbox_next_attempt_at"), "mail_outbox", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "meter_days",
        sa.Column("series_id", sa.BigInteger(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("increase", sa.Numeric(), nullable=True),
        sa.Column("outside_hours_increase", sa.Numeric(), nullable=True),
        sa.Column("corrected_consumption", sa.Numeric(), nullable=True),
        sa.Column("flag_bits", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("series_id", "starts_on", name=op.f("pk_meter_days")),
    )
    op.create_table(
        "meter_intervals",
        sa.Column("series_id", sa.BigInteger(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("filtered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_value", sa.Numeric(), nullable=True),
        sa.Column("increase", sa.Numeric(), nullable=True),
        sa.Column("has_reset", sa.Boolean(), nullable=False),
        sa.Column("retained_times", sa.ARRAY(sa.DateTime(timezone=True)), nullable=True),
        sa.Column("retained_values", sa.ARRAY(sa.Numeric()), nullable=True),
        sa.PrimaryKeyConstraint("series_id", "starts_at", name=op.f("pk_meter_intervals")),
    )
    op.create_table(
        "meter_months",
        sa.Column("series_id", sa.BigInteger(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("increase", sa.Numeric(), nullable=True),
        sa.Column("outside_hours_increase", sa.Numeric(), nullable=True),
        sa.Column("corrected_consumption", sa.Numeric(), nullable=True),
        sa.Column("flag_bits", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("series_id", "starts_on", name=op.f("pk_meter_months")),
    )
    op.create_table(
        "meter_states",
        sa.Column("series_id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("pending_from", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pending_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column("opening_hours_version", sa.Integer(), nullable=True),
        sa.Column("parent_point_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("series_id", name=op.f("pk_meter_states")),
    )
    op.create_table(
        "mqtt_sessions",
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("share_group", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("client_id", name=op.f("pk_mqtt_sessions")),
    )
    op.create_table(
        "partition_writes",
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("written_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("week_start", name=op.f("pk_partition_writes")),
    )
    op.create_table(
        "pending_file_removals",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_pending_file_removals")),
    )
    op.create_table(
        "pending_rollups",
        sa.Column("series_id", sa.BigInteger(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("series_id", "week_start", name=op.f("pk_pending_rollups")),
    )
    op.create_index(
        op.f("ix_pending_rollups_queued_at"), "pending_rollups", ["queued_at"], unique=False
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("floor_area", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("escalation_timeout_sec", sa.Integer(), server_default="900", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "readings",
        sa.Column("series_id", sa.BigInteger(), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("series_id", "ts", name=op.f("pk_readings")),
        postgresql_partition_by="RANGE (ts)",
    )
    op.create_table(
        "relay_outbox",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("message", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_relay_outbox")),
    )
    op.create_index(
        op.f("ix_relay_outbox_next_attempt_at"), "relay_outbox", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "server_heartbeat",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resumed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_server_heartbeat")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("language", sa.Enum("en", "zh", name="language"), nullable=False),
        sa.Column("last_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "buildings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("floors", sa.Integer(), nullable=False),
        sa.Column("basement_floor_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_buildings_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_buildings")),
    )
    op.create_index(op.f("ix_buildings_project_id"), "buildings", ["project_id"], unique=False)
    op.create_index(
        "uq_buildings_name",
        "buildings",
        ["project_id", "name"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "energy_rates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type", sa.Enum("electricity", "water", "gas", name="energytype"), nullable=False
        ),
        sa.Column("kind", sa.Enum("price", "emission_factor", name="ratekind"), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("value", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_energy_rates_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_energy_rates")),
    )
    op.create_index(
        "uq_energy_rates_start",
        "energy_rates",
        ["project_id", "type", "kind", "starts_on"],
        unique=True,
    )
    op.create_table(
        "gateways",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("api_key_digest", sa.LargeBinary(), nullable=False),
        sa.Column("last_contact_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_gateways_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gateways")),
        sa.UniqueConstraint("api_key_digest", name=op.f("uq_gateways_api_key_digest")),
    )
    op.create_index(op.f("ix_gateways_project_id"), "gateways", ["project_id"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("response_body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "opening_hours",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("opens_at_minute", sa.Integer(), nullable=False),
        sa.Column("closes_at_minute", sa.Integer(), nullable=False),
        sa.Column("weekdays", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_opening_hours_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_opening_hours")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.LargeBinary(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sign_in_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "staff",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("admin", "manager", "technician", name="role"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "is_alarm_push_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.Column(
            "is_offline_push_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_staff_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_staff")),
    )
    op.create_table(
        "equipment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "system_type",
            sa.Enum(
                "hvac",
                "power",
                "water",
                "lift",
                "fire",
                "lighting",
                "security",
                "other",
                name="systemtype",
            ),
            nullable=False,
        ),
        sa.Column("floor", sa.Integer(), nullable=False),
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column("plan_x", sa.Double(), nullable=True),
        sa.Column("plan_y", sa.Double(), nullable=True),
        sa.Column("upstream_equipment_id", sa.Uuid(), nullable=True),
        sa.Column("is_monitored", sa.Boolean(), nullable=False),
        sa.Column("offline_timeout_sec", sa.Integer(), nullable=False),
        sa.Column("points_version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("alarm", "offline", "warning", "normal", name="equipmentstatus"),
            nullable=False,
        ),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rollup_pending_from", sa.DateTime(timezone=True), nullable=True),
        sa.Column("offline_timer_reset_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_equipment_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_equipment_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["upstream_equipment_id"],
            ["equipment.id"],
            name=op.f("fk_equipment_upstream_equipment_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_equipment")),
    )
    op.create_index(op.f("ix_equipment_building_id"), "equipment", ["building_id"], unique=False)
    op.create_index(
        op.f("ix_equipment_project_id_status_code_id"),
        "equipment",
        ["project_id", "status", "code", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_equipment_status_code_id"), "equipment", ["status", "code", "id"], unique=False
    )
    op.create_index(
        op.f("ix_equipment_upstream_equipment_id"),
        "equipment",
        ["upstream_equipment_id"],
        unique=False,
    )
    op.create_index(
        "uq_equipment_code",
        "equipment",
        ["project_id", "code"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "gateway_rejections",
        sa.Column("gateway_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_code", sa.Text(), nullable=False),
        sa.Column("point_key", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "unknown_equipment",
                "unknown_point",
                "invalid_value",
                "invalid_timestamp",
                "timestamp_in_future",
                "timestamp_too_old",
                "hour_compacted",
                "malformed_message",
                name="rejectionreason",
            ),
            nullable=False,
        ),
        sa.Column("reading_count", sa.BigInteger(), nullable=False),
        sa.Column("last_rejected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["gateway_id"],
            ["gateways.id"],
            name=op.f("fk_gateway_rejections_gateway_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "gateway_id",
            "equipment_code",
            "point_key",
            "reason",
            name=op.f("pk_gateway_rejections"),
        ),
    )
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_images_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["staff.user_id"], name=op.f("fk_images_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_index(op.f("ix_images_project_id"), "images", ["project_id"], unique=False)
    op.create_table(
        "inspection_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "frequency", sa.Enum("daily", "weekly", "monthly", name="frequency"), nullable=False
        ),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("equipment_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("next_round_date", sa.Date(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["staff.user_id"], name=op.f("fk_inspection_templates_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_inspection_templates_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspection_templates")),
    )
    op.create_index(
        op.f("ix_inspection_templates_assignee_id"),
        "inspection_templates",
        ["assignee_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspection_templates_project_id_name_id"),
        "inspection_templates",
        ["project_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_session_id"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["staff.user_id"], name=op.f("fk_push_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(
        op.f("ix_push_tokens_auth_session_id"), "push_tokens", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "staff_projects",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_staff_projects_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["staff.user_id"],
            name=op.f("fk_staff_projects_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "project_id", name=op.f("pk_staff_projects")),
    )
    op.create_index(
        op.f("ix_staff_projects_project_id"), "staff_projects", ["project_id"], unique=False
    )
    op.create_table(
        "floor_plans",
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("floor", sa.Integer(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_floor_plans_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_floor_plans_image_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("building_id", "floor", name=op.f("pk_floor_plans")),
    )
    op.create_index(op.f("ix_floor_plans_image_id"), "floor_plans", ["image_id"], unique=False)
    op.create_table(
        "inspection_rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "frequency", sa.Enum("daily", "weekly", "monthly", name="frequency"), nullable=False
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("stop_count", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("scheduled", "in_progress", "submitted", "overdue", name="roundstate"),
            nullable=False,
        ),
        sa.Column("has_assignee_changed", sa.Boolean(), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submitted_date", sa.Date(), nullable=True),
        sa.Column("submitted_by", sa.Uuid(), nullable=True),
        sa.Column("results", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("flag_count", sa.Integer(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["staff.user_id"], name=op.f("fk_inspection_rounds_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_inspection_rounds_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["submitted_by"], ["staff.user_id"], name=op.f("fk_inspection_rounds_submitted_by")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["inspection_templates.id"],
            name=op.f("fk_inspection_rounds_template_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspection_rounds")),
        sa.UniqueConstraint(
            "template_id",
            "start_date",
            "frequency",
            name=op.f("uq_inspection_rounds_template_id_start_date_frequency"),
        ),
    )
    op.create_index(
        op.f("ix_inspection_rounds_assignee_id_submitted_at"),
        "inspection_rounds",
        ["assignee_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspection_rounds_due_date"), "inspection_rounds", ["due_date"], unique=False
    )
    op.create_index(
        "ix_inspection_rounds_pending",
        "inspection_rounds",
        ["project_id", "state"],
        unique=False,
        postgresql_where=sa.text("submitted_at IS NULL AND withdrawn_at IS NULL"),
    )
    op.create_index(
        op.f("ix_inspection_rounds_project_id_due_date"),
        "inspection_rounds",
        ["project_id", "due_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspection_rounds_project_id_submitted_at"),
        "inspection_rounds",
        ["project_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspection_rounds_submitted_at"),
        "inspection_rounds",
        ["submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspection_rounds_template_id_submitted_at"),
        "inspection_rounds",
        ["template_id", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "maintenance_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("urgent", "high", "normal", "low", name="workorderpriority"),
            nullable=False,
        ),
        sa.Column("due_after_days", sa.Integer(), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("interval_count", sa.Integer(), nullable=False),
        sa.Column(
            "interval_unit", sa.Enum("day", "week", "month", name="intervalunit"), nullable=False
        ),
        sa.Column("next_date", sa.Date(), nullable=False),
        sa.Column("last_raised_date", sa.Date(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["staff.user_id"], name=op.f("fk_maintenance_plans_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["equipment_id"],
            ["equipment.id"],
            name=op.f("fk_maintenance_plans_equipment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_maintenance_plans_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_plans")),
    )
    op.create_index(
        op.f("ix_maintenance_plans_assignee_id"), "maintenance_plans", ["assignee_id"], unique=False
    )
    op.create_index(
        op.f("ix_maintenance_plans_equipment_id"),
        "maintenance_plans",
        ["equipment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_plans_next_date_id"),
        "maintenance_plans",
        ["next_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_plans_project_id_next_date_id"),
        "maintenance_plans",
        ["project_id", "next_date", "id"],
        unique=False,
    )
    op.create_table(
        "maintenance_windows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=True),
        sa.Column("building_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_maintenance_windows_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["staff.user_id"], name=op.f("fk_maintenance_windows_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["equipment_id"],
            ["equipment.id"],
            name=op.f("fk_maintenance_windows_equipment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_maintenance_windows_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_windows")),
    )
    op.create_index(
        op.f("ix_maintenance_windows_building_id"),
        "maintenance_windows",
        ["building_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_windows_created_at"),
        "maintenance_windows",
        ["created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_windows_ends_at"),
        "maintenance_windows",
        ["ends_at"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_maintenance_windows_equipment_id"),
        "maintenance_windows",
        ["equipment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_windows_project_id_created_at"),
        "maintenance_windows",
        ["project_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "points",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("analog", "binary", "meter", name="pointkind"), nullable=False),
        sa.Column(
            "energy_type", sa.Enum("electricity", "water", "gas", name="energytype"), nullable=True
        ),
        sa.Column("multiplier", sa.Double(), nullable=False),
        sa.Column("parent_point_id", sa.Uuid(), nullable=True),
        sa.Column("warn_low", sa.Double(), nullable=True),
        sa.Column("warn_high", sa.Double(), nullable=True),
        sa.Column("alarm_low", sa.Double(), nullable=True),
        sa.Column("alarm_high", sa.Double(), nullable=True),
        sa.Column("delay_sec", sa.Integer(), nullable=False),
        sa.Column("hysteresis", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["equipment_id"],
            ["equipment.id"],
            name=op.f("fk_points_equipment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["parent_point_id"],
            ["points.id"],
            name=op.f("fk_points_parent_point_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_points_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points")),
        sa.UniqueConstraint("series_id", name=op.f("uq_points_series_id")),
    )
    op.create_index(op.f("ix_points_equipment_id"), "points", ["equipment_id"], unique=False)
    op.create_index(op.f("ix_points_key_series_id"), "points", ["key", "series_id"], unique=False)
    op.create_index(op.f("ix_points_parent_point_id"), "points", ["parent_point_id"], unique=False)
    op.create_index(
        op.f("ix_points_project_id_kind"), "points", ["project_id", "kind"], unique=False
    )
    op.create_index(
        "uq_points_key",
        "points",
        ["equipment_id", "key"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "alarms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("point_id", sa.Uuid(), nullable=True),
        sa.Column(
            "severity", sa.Enum("alarm", "offline", "warning", name="severity"), nullable=False
        ),
        sa.Column(
            "code", sa.Enum("high", "low", "on", "off", "offline", name="alarmcode"), nullable=False
        ),
        sa.Column("limit", sa.Double(), nullable=True),
        sa.Column("value", sa.Double(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("active", "acknowledged", "resolved", name="alarmstate"),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_breach_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("occurrence_count", sa.Integer(), nullable=False),
        sa.Column("recovered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ack_by", sa.Uuid(), nullable=True),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolve_note", sa.Text(), nullable=True),
        sa.Column("work_order_id", sa.Uuid(), nullable=True),
        sa.Column("work_order_number", sa.Text(), nullable=True),
        sa.Column("is_planned", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "escalation_level", sa.Enum("managers", "admins", name="escalationlevel"), nullable=True
        ),
        sa.Column("escalated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["ack_by"], ["staff.user_id"], name=op.f("fk_alarms_ack_by")),
        sa.ForeignKeyConstraint(
            ["equipment_id"],
            ["equipment.id"],
            name=op.f("fk_alarms_equipment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["point_id"], ["points.id"], name=op.f("fk_alarms_point_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_alarms_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by"], ["staff.user_id"], name=op.f("fk_alarms_resolved_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarms")),
    )
    op.create_index(
        op.f("ix_alarms_equipment_id_resolved_at"),
        "alarms",
        ["equipment_id", "resolved_at"],
        unique=False,
    )
    op.create_index(op.f("ix_alarms_point_id"), "alarms", ["point_id"], unique=False)
    op.create_index(
        op.f("ix_alarms_project_id_resolved_at"),
        "alarms",
        ["project_id", "resolved_at"],
        unique=False,
    )
    op.create_index(op.f("ix_alarms_resolved_at"), "alarms", ["resolved_at"], unique=False)
    op.create_index(
        "ix_alarms_unresolved",
        "alarms",
        ["project_id", "severity", sa.literal_column("last_breach_started_at DESC")],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        "ix_alarms_unresolved_all_projects",
        "alarms",
        ["severity", sa.literal_column("last_breach_started_at DESC")],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        "uq_alarms_offline",
        "alarms",
        ["equipment_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL AND point_id IS NULL"),
    )
    op.create_index(
        "uq_alarms_point",
        "alarms",
        ["point_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "early_warning_checks",
        sa.Column("series_id", sa.BigInteger(), nullable=False),
        sa.Column("checked_hour", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["series_id"],
            ["points.series_id"],
            name=op.f("fk_early_warning_checks_series_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("series_id", name=op.f("pk_early_warning_checks")),
    )
    op.create_table(
        "early_warnings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dismissed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("high", "low", "rising", "falling", "frozen", name="earlywarningkind"),
            nullable=False,
        ),
        sa.Column("onset_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("detected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("usual_low", sa.Double(), nullable=True),
        sa.Column("usual_high", sa.Double(), nullable=True),
        sa.Column("change_per_day", sa.Double(), nullable=True),
        sa.Column("limit", sa.Double(), nullable=True),
        sa.Column("reaches_limit_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("frozen_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["point_id"], ["points.id"], name=op.f("fk_early_warnings_point_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_early_warnings_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_early_warnings")),
    )
    op.create_index(
        "ix_early_warnings_open",
        "early_warnings",
        ["started_at"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_early_warnings_point_id_detected_at"),
        "early_warnings",
        ["point_id", "detected_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_early_warnings_project_id_ended_at"),
        "early_warnings",
        ["project_id", "ended_at"],
        unique=False,
    )
    op.create_table(
        "energy_corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("consumption", sa.Numeric(), nullable=False),
        sa.Column("original_consumption", sa.Numeric(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("reverted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reverted_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["staff.user_id"], name=op.f("fk_energy_corrections_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["point_id"],
            ["points.id"],
            name=op.f("fk_energy_corrections_point_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_energy_corrections_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reverted_by_id"], ["staff.user_id"], name=op.f("fk_energy_corrections_reverted_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_energy_corrections")),
    )
    op.create_index(
        op.f("ix_energy_corrections_point_id"), "energy_corrections", ["point_id"], unique=False
    )
    op.create_index(
        op.f("ix_energy_corrections_project_id_day"),
        "energy_corrections",
        ["project_id", "day"],
        unique=False,
    )
    op.create_index(
        "uq_energy_corrections_day",
        "energy_corrections",
        ["point_id", "day"],
        unique=True,
        postgresql_where=sa.text("reverted_at IS NULL"),
    )
    op.create_table(
        "point_breaches",
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("warning_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("warning_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("warning_has_expired", sa.Boolean(), nullable=False),
        sa.Column("alarm_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alarm_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alarm_has_expired", sa.Boolean(), nullable=False),
        sa.Column("next_alarm_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["point_id"], ["points.id"], name=op.f("fk_point_breaches_point_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("point_id", name=op.f("pk_point_breaches")),
    )
    op.create_index(
        op.f("ix_point_breaches_equipment_id"), "point_breaches", ["equipment_id"], unique=False
    )
    op.create_table(
        "round_stops",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unreachable_reason", sa.Text(), nullable=True),
        sa.Column("flag_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["equipment_id"],
            ["equipment.id"],
            name=op.f("fk_round_stops_equipment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["round_id"],
            ["inspection_rounds.id"],
            name=op.f("fk_round_stops_round_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("round_id", "equipment_id", name=op.f("pk_round_stops")),
    )
    op.create_index(
        op.f("ix_round_stops_equipment_id"), "round_stops", ["equipment_id"], unique=False
    )
    op.create_table(
        "threshold_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column("point_version", sa.Integer(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("old_thresholds", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("new_thresholds", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["staff.user_id"], name=op.f("fk_threshold_changes_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["point_id"],
            ["points.id"],
            name=op.f("fk_threshold_changes_point_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threshold_changes")),
        sa.UniqueConstraint(
            "point_id", "point_version", name=op.f("uq_threshold_changes_point_id_point_version")
        ),
    )
    op.create_table(
        "alarm_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("alarm_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "raised",
                "severity_raised",
                "recovered",
                "repeated",
                "escalated",
                "acknowledged",
                "resolved",
                name="alarmeventkind",
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "recipients",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["staff.user_id"], name=op.f("fk_alarm_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["alarm_id"], ["alarms.id"], name=op.f("fk_alarm_events_alarm_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarm_events")),
    )
    op.create_index(op.f("ix_alarm_events_alarm_id"), "alarm_events", ["alarm_id"], unique=False)
    op.create_table(
        "push_outbox",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("alarm_id", sa.Uuid(), nullable=False),
        sa.Column("is_repeat", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["alarm_id"], ["alarms.id"], name=op.f("fk_push_outbox_alarm_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_outbox")),
    )
    op.create_index(op.f("ix_push_outbox_alarm_id"), "push_outbox", ["alarm_id"], unique=False)
    op.create_index(op.f("ix_push_outbox_sent_at"), "push_outbox", ["sent_at"], unique=False)
    op.create_table(
        "work_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sequence_number",
            sa.BigInteger(),
            sa.Identity(always=False, start=1001),
            nullable=False,
        ),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("urgent", "high", "normal", "low", name="workorderpriority"),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("photos", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("alarm", "inspection", "manual", "plan", name="workordersource"),
            nullable=False,
        ),
        sa.Column("alarm_id", sa.Uuid(), nullable=True),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("round_id", sa.Uuid(), nullable=True),
        sa.Column(
            "item", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "answer", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "assigned",
                "in_progress",
                "paused",
                "done",
                "cancelled",
                name="workorderstate",
            ),
            nullable=False,
        ),
        sa.Column("last_event_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("worked_sec", sa.Integer(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_by", sa.Uuid(), nullable=True),
        sa.Column("completion_note", sa.Text(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alarm_id"], ["alarms.id"], name=op.f("fk_work_orders_alarm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["staff.user_id"], name=op.f("fk_work_orders_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["completed_by"], ["staff.user_id"], name=op.f("fk_work_orders_completed_by")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["staff.user_id"], name=op.f("fk_work_orders_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["equipment_id"],
            ["equipment.id"],
            name=op.f("fk_work_orders_equipment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"],
            ["maintenance_plans.id"],
            name=op.f("fk_work_orders_plan_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_work_orders_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["round_id"],
            ["inspection_rounds.id"],
            name=op.f("fk_work_orders_round_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_orders")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_work_orders_sequence_number")),
    )
    op.create_index(op.f("ix_work_orders_alarm_id"), "work_orders", ["alarm_id"], unique=False)
    op.create_index(
        op.f("ix_work_orders_assignee_id_finished_at"),
        "work_orders",
        ["assignee_id", "finished_at"],
        unique=False,
    )
    op.create_index(op.f("ix_work_orders_created_at"), "work_orders", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_work_orders_equipment_id_finished_at"),
        "work_orders",
        ["equipment_id", "finished_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_finished_at"), "work_orders", ["finished_at"], unique=False
    )
    op.create_index(op.f("ix_work_orders_plan_id"), "work_orders", ["plan_id"], unique=False)
    op.create_index(
        op.f("ix_work_orders_project_id_created_at"),
        "work_orders",
        ["project_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_project_id_finished_at"),
        "work_orders",
        ["project_id", "finished_at"],
        unique=False,
    )
    op.create_index(op.f("ix_work_orders_round_id"), "work_orders", ["round_id"], unique=False)
    op.create_index(
        "uq_work_orders_alarm",
        "work_orders",
        ["alarm_id"],
        unique=True,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_index(
        "uq_work_orders_plan",
        "work_orders",
        ["plan_id"],
        unique=True,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_table(
        "work_order_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "created",
                "assigned",
                "unassigned",
                "started",
                "paused",
                "resumed",
                "completed",
                "cancelled",
                name="workordereventkind",
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["staff.user_id"], name=op.f("fk_work_order_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["staff.user_id"], name=op.f("fk_work_order_events_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"],
            ["work_orders.id"],
            name=op.f("fk_work_order_events_work_order_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_order_events")),
    )
    op.create_index(
        op.f("ix_work_order_events_work_order_id"),
        "work_order_events",
        ["work_order_id"],
        unique=False,
    )
