"""Tie a building to a street section of its own organization"""

from alembic import op

revision = "addr2"
down_revision = "1b2dbe62f901"


def upgrade() -> None:
    op.create_unique_constraint(None, "street_sections", ["id", "organization_id"])
    op.drop_constraint(op.f("fk_buildings_organization_id"), "buildings")
    op.drop_constraint(op.f("fk_buildings_street_section_id"), "buildings")
    op.drop_constraint(op.f("fk_street_terms_organization_id"), "street_terms")
    op.create_foreign_key(
        None,
        "buildings",
        "street_sections",
        ["street_section_id", "organization_id"],
        ["id", "organization_id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_buildings_street_section_id_organization_id"), "buildings")
    op.drop_constraint(op.f("uq_street_sections_id_organization_id"), "street_sections")
    op.create_foreign_key(None, "buildings", "street_sections", ["street_section_id"], ["id"])
    for table in ("buildings", "street_terms"):
        op.create_foreign_key(
            None, table, "organizations", ["organization_id"], ["id"], ondelete="CASCADE"
        )
