"""Changes to lists. A device can send a change late or twice; neither undoes a later change."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from doorpath.auth.identity import Member
from doorpath.database import db, get_current_time
from doorpath.errors import ConflictError
from doorpath.organizations.models import Membership
from doorpath.realtime.events import emit_to_members
from doorpath.stop_lists.errors import (
    ListLimitReachedError,
    StopListDeletedError,
    StopListNotFoundError,
)
from doorpath.stop_lists.limits import MAX_LIST_COUNT
from doorpath.stop_lists.models import AppliedMutation, Stop, StopList, StopTombstone
from doorpath.stop_lists.queries import IS_OWNED, build_owner_parameters
from doorpath.stop_lists.schemas import NewStopList, StopListRename

_LOCK_QUERY = (
    select(StopList).where(IS_OWNED, StopList.id == bindparam("list_id")).with_for_update()
)
_COUNT_QUERY = select(func.count()).where(IS_OWNED, StopList.deleted_at.is_(None))
_REGISTER_STATEMENT = insert(AppliedMutation).on_conflict_do_nothing().returning(AppliedMutation.id)


def _lock_row(member: Member, list_id: UUID) -> StopList | None:
    return db.session.scalar(_LOCK_QUERY, build_owner_parameters(member) | {"list_id": list_id})


def lock_stop_list(member: Member, list_id: UUID) -> StopList:
    """Load the member's list with a row lock, which serializes all changes to it."""
    stop_list = _lock_row(member, list_id)
    if stop_list is None:
        raise StopListNotFoundError
    if stop_list.deleted_at is not None:
        raise StopListDeletedError
    return stop_list


def register_mutation(stop_list: StopList, mutation_id: UUID | None) -> bool:
    """Record `mutation_id`, and return False if the list has applied it before.

    Timestamps alone cannot detect a repeat: one from a fast clock is capped anew each time.
    """
    if mutation_id is None:
        return True
    values = {"list_id": stop_list.id, "id": mutation_id}
    return db.session.connection().scalar(_REGISTER_STATEMENT, values) is not None


def is_latest_change(changed_at: datetime, stored_changed_at: datetime | None) -> bool:
    return stored_changed_at is None or changed_at >= stored_changed_at


def publish_change(stop_list: StopList) -> None:
    stop_list.updated_at = get_current_time()
    emit_to_members(stop_list.organization_id, [stop_list.user_id], "stop_list", stop_list.id)


def create_stop_list(member: Member, new_list: NewStopList) -> None:
    """Create the list, unless the member has, or has deleted, a list with its id."""
    # The membership's lock serializes the count below.
    db.session.execute(
        select(Membership.user_id)
        .filter_by(user_id=member.user_id, organization_id=member.organization_id)
        .with_for_update(key_share=True)
    )
    if _lock_row(member, new_list.id) is not None:
        return
    list_count = db.session.execute(_COUNT_QUERY, build_owner_parameters(member)).scalar_one()
    if list_count >= MAX_LIST_COUNT:
        raise ListLimitReachedError
    statement = insert(StopList).values(
        user_id=member.user_id, organization_id=member.organization_id, **new_list.model_dump()
    )
    stop_list = db.session.scalar(statement.on_conflict_do_nothing().returning(StopList))
    if stop_list is None:
        raise ConflictError("This list id is already in use")
    publish_change(stop_list)


def rename_stop_list(member: Member, list_id: UUID, update: StopListRename) -> None:
    stop_list = lock_stop_list(member, list_id)
    if not register_mutation(stop_list, update.mutation_id):
        return
    if is_latest_change(update.changed_at, stop_list.name_changed_at):
        stop_list.name = update.name
        stop_list.name_changed_at = update.changed_at
        publish_change(stop_list)


def delete_stop_list(member: Member, list_id: UUID) -> None:
    """Erase the list's content. Its row remains as a tombstone, so no replay recreates it."""
    try:
        stop_list = lock_stop_list(member, list_id)
    except StopListDeletedError:
        return
    for model in (Stop, StopTombstone, AppliedMutation):
        db.session.execute(delete(model).filter_by(list_id=list_id))
    stop_list.name = ""
    stop_list.deleted_at = get_current_time()
    publish_change(stop_list)
