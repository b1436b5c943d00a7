from uuid import UUID

from sqlalchemy import delete, update

from doorpath.contributions.models import Contribution, ContributionStatus
from doorpath.database import db


def erase_author_data(user_id: UUID) -> None:
    """Delete a user's unapproved contributions, and the notes on the approved ones."""
    is_by_user = Contribution.author_id == user_id
    db.session.execute(
        delete(Contribution).where(is_by_user, Contribution.status != ContributionStatus.APPROVED)
    )
    db.session.execute(update(Contribution).where(is_by_user).values(author_note=None))
