"""add stop list replay state"""

import sqlalchemy as sa
from alembic import op

revision = "7c27c1ab722f"
down_revision = "0001"


def upgrade() -> None:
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
    op.add_column(
        "stop_lists", sa.Column("name_changed_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "stop_lists", sa.Column("order_changed_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("stop_lists", sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("stops", sa.Column("note_changed_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("stops", sa.Column("skip_reason", sa.Text(), nullable=True))
    op.drop_column("stops", "lat")
    op.drop_column("stops", "formatted_address")
    op.drop_column("stops", "lng")
    op.drop_constraint(op.f("ck_stop_lists_name"), "stop_lists")
    op.create_check_constraint("name", "stop_lists", "(name = '') = (deleted_at IS NOT NULL)")


def downgrade() -> None:
    op.drop_constraint(op.f("ck_stop_lists_name"), "stop_lists")
    op.create_check_constraint("name", "stop_lists", "name <> ''")
    op.add_column(
        "stops",
        sa.Column("lng", sa.DOUBLE_PRECISION(precision=53), autoincrement=False, nullable=True),
    )
    op.add_column(
        "stops", sa.Column("formatted_address", sa.TEXT(), autoincrement=False, nullable=False)
    )
    op.add_column(
        "stops",
        sa.Column("lat", sa.DOUBLE_PRECISION(precision=53), autoincrement=False, nullable=True),
    )
    op.create_check_constraint("coordinate_pair", "stops", "(lat IS NULL) = (lng IS NULL)")
    op.drop_column("stops", "skip_reason")
    op.drop_column("stops", "note_changed_at")
    op.drop_column("stop_lists", "deleted_at")
    op.drop_column("stop_lists", "order_changed_at")
    op.drop_column("stop_lists", "name_changed_at")
    op.drop_table("stop_tombstones")
    op.drop_table("stop_list_mutations")
