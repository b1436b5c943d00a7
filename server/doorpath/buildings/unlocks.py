"""Unlocks and the monthly quota."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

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

HAS_UNLOCK_QUERY = select(
    exists().where(
        Unlock.user_id == bindparam("user_id"),
        Unlock.building_id == bindparam("building_id"),
        Unlock.expires_at > bindparam("now"),
    )
)


class UnlockLimitReachedError(ApiError):
    status = HTTPStatus.PAYMENT_REQUIRED
    code = "unlock_limit_reached"
    message = "Monthly unlock limit reached"


def get_quota(member: Member) -> UnlockQuota:
    keys = {"user_id": member.user_id, "organization_id": member.organization_id}
    policy, monthly_quota, time_zone = db.session.execute(POLICY_QUERY, keys).one()
    month_start, next_month_start = get_month_bounds(get_current_time(), time_zone)
    used = db.session.execute(UNLOCK_COUNT_QUERY, {**keys, "month_start": month_start}).scalar_one()
    limit = monthly_quota if policy is UnlockPolicy.QUOTA and not member.is_contributor else None
    return UnlockQuota(
        limit=limit,
        used=used,
        remaining=None if limit is None else max(limit - used, 0),
        resets_at=next_month_start,
    )


def add_unlock(member: Member, building_id: UUID) -> None:
    """Unlock the building for a courier, at no cost if an unlock of it is still valid."""
    # The lock serializes one member's unlocks, so that the count below cannot go stale.
    db.session.get(
        Membership, (member.organization_id, member.user_id), with_for_update={"key_share": True}
    )
    now = get_current_time()
    keys = {"user_id": member.user_id, "building_id": building_id}
    if db.session.scalar(HAS_UNLOCK_QUERY, {**keys, "now": now}):
        return
    if get_quota(member).remaining == 0:
        raise UnlockLimitReachedError
    db.session.add(
        Unlock(
            **keys,
            organization_id=member.organization_id,
            created_at=now,
            expires_at=now + UNLOCK_DURATION,
        )
    )
