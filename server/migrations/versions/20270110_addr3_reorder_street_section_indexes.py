"""Lead the street section indexes with their selective columns"""

from alembic import op

revision = "addr3"
down_revision = "addr2"

TABLE = "street_sections"
OTHER_KEYS = ["cell", "postcode_key", "city_key"]


def upgrade() -> None:
    op.drop_constraint("uq_street_sections_keys", TABLE)
    op.drop_index(op.f("ix_street_sections_organization_id_postcode_key"))
    op.drop_index(op.f("ix_street_sections_organization_id_city_key"))
    op.create_unique_constraint(
        "uq_street_sections_keys", TABLE, ["street_key", "organization_id", *OTHER_KEYS]
    )
    op.create_index(
        None, TABLE, ["organization_id", "postcode_key"], postgresql_where="postcode_key <> ''"
    )
    op.create_index(None, TABLE, ["city_key", "organization_id"])


def downgrade() -> None:
    op.drop_constraint("uq_street_sections_keys", TABLE)
    op.drop_index(op.f("ix_street_sections_organization_id_postcode_key"))
    op.drop_index(op.f("ix_street_sections_city_key_organization_id"))
    op.create_unique_constraint(
        "uq_street_sections_keys", TABLE, ["organization_id", "street_key", *OTHER_KEYS]
    )
    op.create_index(None, TABLE, ["organization_id", "postcode_key"])
    op.create_index(None, TABLE, ["organization_id", "city_key"])
