"""Changes to lists. A device can send a change late or twice; neither undoes a later change."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from doorpath.auth.identity import Member
from doorpath.database import db, get_current_time
from doorpath.errors import ConflictError
from doorpath.organizations.models import Membership
from doorpath.realtime.events import emit_to_members
from doorpath.stop_lists.errors import ListLimitReachedError
from doorpath.stop_lists.limits import MAX_LIST_COUNT
from doorpath.stop_lists.models import AppliedMutation, Stop, StopList, StopTombstone
from doorpath.stop_lists.queries import build_owner_filter, require_stop_list, select_stop_list
from doorpath.stop_lists.schemas import NewStopList, StopListRename


def lock_stop_list(member: Member, list_id: UUID) -> StopList:
    """Load the member's list with a row lock, which serializes all changes to it."""
    return require_stop_list(db.session.scalar(select_stop_list(member, list_id).with_for_update()))


def register_mutation(stop_list: StopList, mutation_id: UUID | None) -> bool:
    """Record `mutation_id`, and return False if the list has applied it before.

    Timestamps alone cannot detect a repeat: one from a fast clock is capped anew each time.
    """
    if mutation_id is None:
        return True
    statement = insert(AppliedMutation).values(list_id=stop_list.id, id=mutation_id)
    inserted_id = db.session.scalar(
        statement.on_conflict_do_nothing().returning(AppliedMutation.id)
    )
    return inserted_id is not None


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
    if db.session.scalar(select_stop_list(member, new_list.id)):
        return
    list_count = db.session.execute(
        select(func.count()).where(build_owner_filter(member), StopList.deleted_at.is_(None))
    ).scalar_one()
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
    stop_list = db.session.scalar(select_stop_list(member, list_id).with_for_update())
    if stop_list is not None and stop_list.deleted_at is not None:
        return
    stop_list = require_stop_list(stop_list)
    for model in (Stop, StopTombstone, AppliedMutation):
        db.session.execute(delete(model).filter_by(list_id=list_id))
    stop_list.name = ""
    stop_list.deleted_at = get_current_time()
    publish_change(stop_list)
