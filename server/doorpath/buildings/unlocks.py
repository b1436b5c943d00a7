"""Unlocks and the monthly quota."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, func, insert, select

from doorpath.auth.identity import Member
from doorpath.buildings.models import Unlock
from doorpath.buildings.schemas import UnlockQuota
from doorpath.database import db, get_current_time
from doorpath.errors import ApiError
from doorpath.organizations.models import Membership, Organization, UnlockPolicy
from doorpath.organizations.time_zones import get_month_bounds

UNLOCK_DURATION = timedelta(days=30)

POLICY_QUERY = select(
    Organization.unlock_policy, Organization.monthly_quota, Organization.time_zone
).where(Organization.id == bindparam("organization_id"))

UNLOCK_COUNT_QUERY = select(func.count()).where(
    Unlock.user_id == bindparam("user_id"),
    Unlock.organization_id == bindparam("organization_id"),
    Unlock.created_at >= bindparam("month_start"),
)

LOCK_MEMBERSHIP_QUERY = (
    select(Membership.user_id)
    .filter_by(user_id=bindparam("user_id"), organization_id=bindparam("organization_id"))
    .with_for_update(key_share=True)
)

EXPIRY_QUERY = select(func.max(Unlock.expires_at)).where(
    Unlock.user_id == bindparam("user_id"), Unlock.building_id == bindparam("building_id")
)

INSERT_STATEMENT = insert(Unlock)


class UnlockLimitReachedError(ApiError):
    status = HTTPStatus.PAYMENT_REQUIRED
    code = "unlock_limit_reached"
    message = "Monthly unlock limit reached"


def get_quota(member: Member) -> UnlockQuota:
    keys = {"user_id": member.user_id, "organization_id": member.organization_id}
    connection = db.session.connection()
    policy, monthly_quota, time_zone = connection.execute(POLICY_QUERY, keys).one()
    month_start, next_month_start = get_month_bounds(get_current_time(), time_zone)
    used = connection.execute(UNLOCK_COUNT_QUERY, {**keys, "month_start": month_start}).scalar_one()
    limit = monthly_quota if policy is UnlockPolicy.QUOTA and not member.is_contributor else None
    return UnlockQuota(
        limit=limit,
        used=used,
        remaining=None if limit is None else max(limit - used, 0),
        resets_at=next_month_start,
    )


def add_unlock(member: Member, building_id: UUID) -> None:
    """Unlock the building for a courier, at no cost if an unlock of it is still valid."""
    connection = db.session.connection()
    keys = {
        "user_id": member.user_id,
        "organization_id": member.organization_id,
        "building_id": building_id,
    }
    # The lock serializes one member's unlocks, so that the checks below cannot go stale.
    connection.execute(LOCK_MEMBERSHIP_QUERY, keys)
    now = get_current_time()
    expires_at = connection.scalar(EXPIRY_QUERY, keys)
    if expires_at is not None and expires_at > now:
        return
    if get_quota(member).remaining == 0:
        raise UnlockLimitReachedError
    connection.execute(
        INSERT_STATEMENT, {**keys, "created_at": now, "expires_at": now + UNLOCK_DURATION}
    )
