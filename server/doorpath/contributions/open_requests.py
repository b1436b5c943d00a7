from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, exists

from doorpath.contributions.models import Contribution, ContributionStatus, ContributionType


def build_is_requested(building_id: SQLColumnExpression[UUID]) -> Exists:
    """Build the SQL condition that `building_id` has a request that is still open."""
    return exists().where(
        Contribution.building_id == building_id,
        Contribution.type == ContributionType.REQUEST,
        Contribution.status.in_([ContributionStatus.PENDING, ContributionStatus.APPROVED]),
        Contribution.resolved_at.is_(None),
    )
