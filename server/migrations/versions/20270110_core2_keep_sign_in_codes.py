"""Keep one row for each requested sign-in code"""

from alembic import op

revision = "core2"
down_revision = "7c27c1ab722f"


def upgrade() -> None:
    op.drop_constraint("uq_sign_in_codes_email", "sign_in_codes")
    op.create_index("ix_sign_in_codes_email", "sign_in_codes", ["email"])
    op.drop_column("sign_in_codes", "sent_at")
