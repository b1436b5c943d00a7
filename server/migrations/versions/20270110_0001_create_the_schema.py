"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("logo_photo_id", sa.Uuid(), nullable=True),
        sa.Column("primary_color", sa.String(length=7), nullable=False),
        sa.Column("default_lat", sa.Double(), nullable=False),
        sa.Column("default_lng", sa.Double(), nullable=False),
        sa.Column(
            "unlock_policy", sa.Enum("unlimited", "quota", name="unlockpolicy"), nullable=False
        ),
        sa.Column("monthly_quota", sa.Integer(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False, comment="An IANA time zone name."),
        sa.Column(
            "country", sa.String(length=2), nullable=False, comment="An ISO 3166-1 alpha-2 code."
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "primary_color ~ '^#[0-9A-Fa-f]{6}$'", name=op.f("ck_organizations_primary_color")
        ),
        sa.CheckConstraint(
            "unlock_policy <> 'quota' OR monthly_quota IS NOT NULL",
            name=op.f("ck_organizations_policy"),
        ),
        sa.CheckConstraint(
            "abs(default_lat) <= 90 AND abs(default_lng) <= 180",
            name=op.f("ck_organizations_coordinates"),
        ),
        sa.CheckConstraint("monthly_quota >= 0", name=op.f("ck_organizations_monthly_quota")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "code_hash", sa.Text(), nullable=True, comment="Null until the mail task draws it."
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("attempt_count >= 0", name=op.f("ck_sign_in_codes_attempt_count")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "street_terms",
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("street", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("organization_id", "term", "street", name=op.f("pk_street_terms")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False, comment="In lower case."),
        sa.Column("display_name", sa.String(length=80), nullable=False),
        sa.Column("google_subject", sa.Text(), nullable=True),
        sa.Column(
            "preferred_nav_app",
            sa.Enum("ask", "google_maps", "waze", "apple_maps", name="navigationapp"),
            nullable=False,
        ),
        sa.Column("units", sa.Enum("metric", "imperial", name="units"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("google_subject", name=op.f("uq_users_google_subject")),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"),
        "users",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where="deletion_requested_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_users_email"),
        "users",
        ["email"],
        unique=True,
        postgresql_where="deletion_requested_at IS NULL",
    )
    op.create_table(
        "memberships",
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("courier", "contributor", "admin", name="role"), nullable=False),
        sa.Column(
            "status",
            sa.Enum("invited", "active", "removed", name="membershipstatus"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "invitation_due_at",
            sa.DateTime(timezone=True),
            nullable=True,
            comment="When the unsent invitation mail was requested; null once it is sent.",
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_memberships_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("organization_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(
        "ix_memberships_active_admins",
        "memberships",
        ["organization_id"],
        unique=False,
        postgresql_where="role = 'admin' AND status = 'active'",
    )
    op.create_index(
        op.f("ix_memberships_invitation_due_at"),
        "memberships",
        ["invitation_due_at"],
        unique=False,
        postgresql_where="invitation_due_at IS NOT NULL",
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.Enum("photo", "logo", name="photopurpose"), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("width > 0 AND height > 0", name=op.f("ck_photos_dimensions")),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_photos_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["users.id"], name=op.f("fk_photos_uploaded_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_photos_storage_key")),
    )
    op.create_index(op.f("ix_photos_organization_id"), "photos", ["organization_id"], unique=False)
    op.create_index(op.f("ix_photos_uploaded_by"), "photos", ["uploaded_by"], unique=False)
    op.create_table(
        "stop_lists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=60), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("order_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(name = '') = (deleted_at IS NOT NULL)", name=op.f("ck_stop_lists_name")
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_stop_lists_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stop_lists_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stop_lists")),
    )
    op.create_index(
        op.f("ix_stop_lists_user_id_organization_id_created_at"),
        "stop_lists",
        ["user_id", "organization_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "street_sections",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("street_key", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "cell",
            sa.Text(collation="C"),
            nullable=False,
            comment="Empty for addresses without coordinates.",
        ),
        sa.Column("postcode_key", sa.Text(collation="C"), nullable=False),
        sa.Column("city_key", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True, comment="The position of its first building."),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_street_sections_organization_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_street_sections")),
        sa.UniqueConstraint(
            "id", "organization_id", name=op.f("uq_street_sections_id_organization_id")
        ),
        sa.UniqueConstraint(
            "street_key",
            "organization_id",
            "cell",
            "postcode_key",
            "city_key",
            name="uq_street_sections_keys",
        ),
    )
    op.create_index(
        op.f("ix_street_sections_city_key_organization_id"),
        "street_sections",
        ["city_key", "organization_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_street_sections_organization_id_postcode_key"),
        "street_sections",
        ["organization_id", "postcode_key"],
        unique=False,
        postgresql_where="postcode_key <> ''",
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "buildings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("formatted_address", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("house_number", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("street_section_id", sa.BigInteger(), nullable=False),
        sa.Column("number_key", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "geocoder_id",
            sa.Text(collation="C"),
            nullable=True,
            comment="The id in the imported file.",
        ),
        sa.Column("status", sa.Enum("available", "draft", name="buildingstatus"), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("last_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "status = 'draft' OR lat IS NOT NULL",
            name=op.f("ck_buildings_available_has_coordinates"),
        ),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_buildings_coordinate_pair")
        ),
        sa.CheckConstraint(
            "abs(lat) <= 90 AND abs(lng) <= 180", name=op.f("ck_buildings_coordinates")
        ),
        sa.CheckConstraint("version >= 0", name=op.f("ck_buildings_version")),
        sa.ForeignKeyConstraint(
            ["street_section_id", "organization_id"],
            ["street_sections.id", "street_sections.organization_id"],
            name=op.f("fk_buildings_street_section_id_organization_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_buildings")),
    )
    op.create_index(
        "ix_buildings_available",
        "buildings",
        ["organization_id", "number_key", "lat"],
        unique=False,
        postgresql_where=sa.text("status = 'available'"),
    )
    op.create_index(
        op.f("ix_buildings_organization_id_geocoder_id"),
        "buildings",
        ["organization_id", "geocoder_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_buildings_street_section_id_number_key"),
        "buildings",
        ["street_section_id", "number_key"],
        unique=False,
    )
    op.create_table(
        "stop_list_mutations",
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["list_id"],
            ["stop_lists.id"],
            name=op.f("fk_stop_list_mutations_list_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("list_id", "id", name=op.f("pk_stop_list_mutations")),
    )
    op.create_table(
        "stop_tombstones",
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["list_id"],
            ["stop_lists.id"],
            name=op.f("fk_stop_tombstones_list_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("list_id", "id", name=op.f("pk_stop_tombstones")),
    )
    op.create_table(
        "contributions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("building_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("new_building", "edit", "request", name="contributiontype"),
            nullable=False,
        ),
        sa.Column("formatted_address", sa.Text(), nullable=False),
        sa.Column(
            "base_version",
            sa.Integer(),
            nullable=False,
            comment="The building version that the author saw; 0 without directions.",
        ),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("author_note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", "withdrawn", name="contributionstatus"),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("review_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "approved_version",
            sa.Integer(),
            nullable=True,
            comment="The building version that the approval created.",
        ),
        sa.Column(
            "resolved_at",
            sa.DateTime(timezone=True),
            nullable=True,
            comment="For a request: when a change to its building was approved.",
        ),
        sa.Column(
            "typed_address_id",
            sa.Uuid(),
            nullable=True,
            comment="Shared by the requests for one address that has no record.",
        ),
        sa.Column("street_key", sa.Text(), nullable=True),
        sa.Column("number_key", sa.Text(), nullable=True),
        sa.Column("postcode", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_contributions_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_contributions_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_contributions_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"],
            ["users.id"],
            name=op.f("fk_contributions_reviewer_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contributions")),
        sa.UniqueConstraint(
            "building_id",
            "approved_version",
            name=op.f("uq_contributions_building_id_approved_version"),
        ),
    )
    op.create_index(
        op.f("ix_contributions_author_id_organization_id_created_at"),
        "contributions",
        ["author_id", "organization_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contributions_organization_id_status_created_at"),
        "contributions",
        ["organization_id", "status", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contributions_reviewer_id"), "contributions", ["reviewer_id"], unique=False
    )
    op.create_index(
        "ix_contributions_unresolved_requests",
        "contributions",
        ["organization_id", "street_key", "number_key"],
        unique=False,
        postgresql_where="type = 'request' AND resolved_at IS NULL",
    )
    op.create_table(
        "former_addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("street_key", sa.Text(collation="C"), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("house_number", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_former_addresses_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_former_addresses_organization_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_former_addresses")),
    )
    op.create_index(
        op.f("ix_former_addresses_building_id"), "former_addresses", ["building_id"], unique=False
    )
    op.create_index(
        op.f("ix_former_addresses_organization_id_street_key"),
        "former_addresses",
        ["organization_id", "street_key"],
        unique=False,
    )
    op.create_table(
        "markers",
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "order",
            sa.Integer(),
            nullable=False,
            comment="The position in the contribution, from 1.",
        ),
        sa.Column(
            "type",
            sa.Enum("parking", "door", "access", "elevator", "trolley_ramp", name="markertype"),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("label", sa.String(length=60), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("unit_ranges", sa.Text(), nullable=True),
        sa.Column("access_code", sa.Text(), nullable=True),
        sa.Column("access_hours", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "abs(lat) <= 90 AND abs(lng) <= 180", name=op.f("ck_markers_coordinates")
        ),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_markers_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_markers_photo_id")),
        sa.PrimaryKeyConstraint("building_id", "id", name=op.f("pk_markers")),
    )
    op.create_index(op.f("ix_markers_photo_id"), "markers", ["photo_id"], unique=False)
    op.create_table(
        "source_id_aliases",
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Text(collation="C"), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_source_id_aliases_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_source_id_aliases_organization_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "organization_id", "source_id", "building_id", name=op.f("pk_source_id_aliases")
        ),
    )
    op.create_index(
        op.f("ix_source_id_aliases_building_id"), "source_id_aliases", ["building_id"], unique=False
    )
    op.create_table(
        "stops",
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("original_text", sa.Text(), nullable=False),
        sa.Column("unit_number", sa.Text(), nullable=True),
        sa.Column("building_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("note_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status", sa.Enum("pending", "done", "skipped", name="stopstatus"), nullable=False
        ),
        sa.Column("skip_reason", sa.Text(), nullable=True),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_stops_building_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["list_id"], ["stop_lists.id"], name=op.f("fk_stops_list_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("list_id", "id", name=op.f("pk_stops")),
    )
    op.create_index(op.f("ix_stops_building_id"), "stops", ["building_id"], unique=False)
    op.create_table(
        "unlocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("expires_at > created_at", name=op.f("ck_unlocks_duration")),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name=op.f("fk_unlocks_building_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_unlocks_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_unlocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unlocks")),
    )
    op.create_index(op.f("ix_unlocks_building_id"), "unlocks", ["building_id"], unique=False)
    op.create_index(
        op.f("ix_unlocks_user_id_building_id_expires_at"),
        "unlocks",
        ["user_id", "building_id", "expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_unlocks_user_id_organization_id_created_at"),
        "unlocks",
        ["user_id", "organization_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "contribution_photos",
        sa.Column("contribution_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contribution_id"],
            ["contributions.id"],
            name=op.f("fk_contribution_photos_contribution_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_contribution_photos_photo_id")
        ),
        sa.PrimaryKeyConstraint("contribution_id", "photo_id", name=op.f("pk_contribution_photos")),
    )
    op.create_index(
        op.f("ix_contribution_photos_photo_id"), "contribution_photos", ["photo_id"], unique=False
    )
    op.create_table(
        "steps",
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "approach",
                "doorbell",
                "door",
                "elevator",
                "floor",
                "corridor",
                "handover",
                name="stepkind",
            ),
            nullable=False,
        ),
        sa.Column("text", sa.String(length=280), nullable=False),
        sa.Column("floor", sa.Integer(), nullable=True),
        sa.Column("doorbell_name", sa.String(length=60), nullable=True),
        sa.Column("elevator", sa.Boolean(), nullable=False),
        sa.Column("trolley_ok", sa.Boolean(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("marker_id", sa.Uuid(), nullable=True),
        sa.Column("door_marker_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint('"order" BETWEEN 1 AND 30', name=op.f("ck_steps_order")),
        sa.ForeignKeyConstraint(
            ["building_id", "door_marker_id"],
            ["markers.building_id", "markers.id"],
            name=op.f("fk_steps_building_id_door_marker_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["building_id", "marker_id"],
            ["markers.building_id", "markers.id"],
            name=op.f("fk_steps_building_id_marker_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["building_id"], ["buildings.id"], name=op.f("fk_steps_building_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_steps_photo_id")),
        sa.PrimaryKeyConstraint("building_id", "id", name=op.f("pk_steps")),
        sa.UniqueConstraint(
            "building_id",
            "order",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_steps_building_id_order"),
        ),
    )
    op.create_index(op.f("ix_steps_photo_id"), "steps", ["photo_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_organizations_logo_photo_id"),
        "organizations",
        "photos",
        ["logo_photo_id"],
        ["id"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_organizations_logo_photo_id"), "organizations", type_="foreignkey")
    op.drop_index(op.f("ix_steps_photo_id"), table_name="steps")
    op.drop_table("steps")
    op.drop_index(op.f("ix_contribution_photos_photo_id"), table_name="contribution_photos")
    op.drop_table("contribution_photos")
    op.drop_index(op.f("ix_unlocks_user_id_organization_id_created_at"), table_name="unlocks")
    op.drop_index(op.f("ix_unlocks_user_id_building_id_expires_at"), table_name="unlocks")
    op.drop_index(op.f("ix_unlocks_building_id"), table_name="unlocks")
    op.drop_table("unlocks")
    op.drop_index(op.f("ix_stops_building_id"), table_name="stops")
    op.drop_table("stops")
    op.drop_index(op.f("ix_source_id_aliases_building_id"), table_name="source_id_aliases")
    op.drop_table("source_id_aliases")
    op.drop_index(op.f("ix_markers_photo_id"), table_name="markers")
    op.drop_table("markers")
    op.drop_index(
        op.f("ix_former_addresses_organization_id_street_key"), table_name="former_addresses"
    )
    op.drop_index(op.f("ix_former_addresses_building_id"), table_name="former_addresses")
    op.drop_table("former_addresses")
    op.drop_index(
        "ix_contributions_unresolved_requests",
        table_name="contributions",
        postgresql_where="type = 'request' AND resolved_at IS NULL",
    )
    op.drop_index(op.f("ix_contributions_reviewer_id"), table_name="contributions")
    op.drop_index(
        op.f("ix_contributions_organization_id_status_created_at"), table_name="contributions"
    )
    op.drop_index(
        op.f("ix_contributions_author_id_organization_id_created_at"), table_name="contributions"
    )
    op.drop_table("contributions")
    op.drop_table("stop_tombstones")
    op.drop_table("stop_list_mutations")
    op.drop_index(op.f("ix_buildings_street_section_id_number_key"), table_name="buildings")
    op.drop_index(op.f("ix_buildings_organization_id_geocoder_id"), table_name="buildings")
    op.drop_index(
        "ix_buildings_available",
        table_name="buildings",
        postgresql_where=sa.text("status = 'available'"),
    )
    op.drop_table("buildings")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(
        op.f("ix_street_sections_organization_id_postcode_key"),
        table_name="street_sections",
        postgresql_where="postcode_key <> ''",
    )
    op.drop_index(op.f("ix_street_sections_city_key_organization_id"), table_name="street_sections")
    op.drop_table("street_sections")
    op.drop_index(op.f("ix_stop_lists_user_id_organization_id_created_at"), table_name="stop_lists")
    op.drop_table("stop_lists")
    op.drop_index(op.f("ix_photos_uploaded_by"), table_name="photos")
    op.drop_index(op.f("ix_photos_organization_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_index(
        op.f("ix_memberships_invitation_due_at"),
        table_name="memberships",
        postgresql_where="invitation_due_at IS NOT NULL",
    )
    op.drop_index(
        "ix_memberships_active_admins",
        table_name="memberships",
        postgresql_where="role = 'admin' AND status = 'active'",
    )
    op.drop_table("memberships")
    op.drop_index(
        op.f("ix_users_email"), table_name="users", postgresql_where="deletion_requested_at IS NULL"
    )
    op.drop_index(
        op.f("ix_users_deletion_requested_at"),
        table_name="users",
        postgresql_where="deletion_requested_at IS NOT NULL",
    )
    op.drop_table("users")
    op.drop_table("street_terms")
    op.drop_index(op.f("ix_sign_in_codes_email"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("organizations")
    for enum_name in (
        "buildingstatus",
        "contributionstatus",
        "contributiontype",
        "markertype",
        "membershipstatus",
        "navigationapp",
        "photopurpose",
        "role",
        "stepkind",
        "stopstatus",
        "units",
        "unlockpolicy",
    ):
        sa.Enum(name=enum_name).drop(op.get_bind())
