"""Add the address index and the contribution columns that refer to it"""

import sqlalchemy as sa
from alembic import op

revision = "1b2dbe62f901"
down_revision = "core2"


def upgrade() -> None:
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
            "organization_id",
            "street_key",
            "cell",
            "postcode_key",
            "city_key",
            name="uq_street_sections_keys",
        ),
    )
    op.create_index(
        op.f("ix_street_sections_organization_id_city_key"),
        "street_sections",
        ["organization_id", "city_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_street_sections_organization_id_postcode_key"),
        "street_sections",
        ["organization_id", "postcode_key"],
        unique=False,
    )
    op.create_table(
        "street_terms",
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("street", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_street_terms_organization_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("organization_id", "term", "street", name=op.f("pk_street_terms")),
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
    op.add_column("buildings", sa.Column("street_section_id", sa.BigInteger(), nullable=False))
    op.add_column("buildings", sa.Column("number_key", sa.Text(collation="C"), nullable=False))
    op.alter_column(
        "buildings",
        "geocoder_id",
        existing_type=sa.TEXT(),
        comment="The id in the imported file.",
        existing_nullable=True,
    )
    op.create_index(
        "ix_buildings_available",
        "buildings",
        ["organization_id", "number_key", "lat"],
        unique=False,
        postgresql_where=sa.text("status = 'available'"),
    )
    op.create_index(
        op.f("ix_buildings_geocoder_id"),
        "buildings",
        ["geocoder_id"],
        unique=False,
        postgresql_where=sa.text("geocoder_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_buildings_street_section_id_number_key"),
        "buildings",
        ["street_section_id", "number_key"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_buildings_street_section_id"),
        "buildings",
        "street_sections",
        ["street_section_id"],
        ["id"],
    )
    op.add_column("contributions", sa.Column("formatted_address", sa.Text(), nullable=False))
    op.add_column(
        "contributions",
        sa.Column(
            "approved_version",
            sa.Integer(),
            nullable=True,
            comment="The building version that the approval created.",
        ),
    )
    op.add_column(
        "contributions",
        sa.Column(
            "typed_address_id",
            sa.Uuid(),
            nullable=True,
            comment="Shared by the requests for one address that has no record.",
        ),
    )
    op.add_column("contributions", sa.Column("street_key", sa.Text(), nullable=True))
    op.add_column("contributions", sa.Column("number_key", sa.Text(), nullable=True))
    op.add_column("contributions", sa.Column("postcode", sa.Text(), nullable=True))
    op.add_column("contributions", sa.Column("city", sa.Text(), nullable=True))
    op.alter_column(
        "contributions",
        "base_version",
        existing_type=sa.INTEGER(),
        nullable=False,
        comment="The building version that the author saw; 0 without directions.",
    )
    op.drop_index(op.f("ix_contributions_building_id"), table_name="contributions")
    op.create_index(
        "ix_contributions_unresolved_requests",
        "contributions",
        ["organization_id", "street_key", "number_key"],
        unique=False,
        postgresql_where="type = 'request' AND resolved_at IS NULL",
    )
    op.create_unique_constraint(
        op.f("uq_contributions_building_id_approved_version"),
        "contributions",
        ["building_id", "approved_version"],
    )


def downgrade() -> None:
    op.drop_constraint(
        op.f("uq_contributions_building_id_approved_version"), "contributions", type_="unique"
    )
    op.drop_index(
        "ix_contributions_unresolved_requests",
        table_name="contributions",
        postgresql_where="type = 'request' AND resolved_at IS NULL",
    )
    op.create_index(
        op.f("ix_contributions_building_id"), "contributions", ["building_id"], unique=False
    )
    op.alter_column(
        "contributions",
        "base_version",
        existing_type=sa.INTEGER(),
        nullable=True,
        comment=None,
        existing_comment="The building version that the author saw; 0 without directions.",
    )
    op.drop_column("contributions", "city")
    op.drop_column("contributions", "postcode")
    op.drop_column("contributions", "number_key")
    op.drop_column("contributions", "street_key")
    op.drop_column("contributions", "typed_address_id")
    op.drop_column("contributions", "approved_version")
    op.drop_column("contributions", "formatted_address")
    op.drop_constraint(op.f("fk_buildings_street_section_id"), "buildings", type_="foreignkey")
    op.drop_index(op.f("ix_buildings_street_section_id_number_key"), table_name="buildings")
    op.drop_index(
        op.f("ix_buildings_geocoder_id"),
        table_name="buildings",
        postgresql_where=sa.text("geocoder_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_buildings_available",
        table_name="buildings",
        postgresql_where=sa.text("status = 'available'"),
    )
    op.alter_column(
        "buildings",
        "geocoder_id",
        existing_type=sa.TEXT(),
        comment=None,
        existing_comment="The id in the imported file.",
        existing_nullable=True,
    )
    op.drop_column("buildings", "number_key")
    op.drop_column("buildings", "street_section_id")
    op.drop_index(op.f("ix_contribution_photos_photo_id"), table_name="contribution_photos")
    op.drop_table("contribution_photos")
    op.drop_index(op.f("ix_source_id_aliases_building_id"), table_name="source_id_aliases")
    op.drop_table("source_id_aliases")
    op.drop_index(
        op.f("ix_former_addresses_organization_id_street_key"), table_name="former_addresses"
    )
    op.drop_index(op.f("ix_former_addresses_building_id"), table_name="former_addresses")
    op.drop_table("former_addresses")
    op.drop_table("street_terms")
    op.drop_index(
        op.f("ix_street_sections_organization_id_postcode_key"), table_name="street_sections"
    )
    op.drop_index(op.f("ix_street_sections_organization_id_city_key"), table_name="street_sections")
    op.drop_table("street_sections")
