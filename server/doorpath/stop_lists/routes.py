from http import HTTPStatus

from doorpath.auth.access import get_current_member
from doorpath.database import db
from doorpath.routing import Access, create_blueprint, max_body_size, read_only, requires
from doorpath.schemas import IdPath
from doorpath.stop_lists import queries, service, stops
from doorpath.stop_lists.schemas import (
    NewStopList,
    NewStops,
    StopList,
    StopListRename,
    StopListSummaries,
    StopNoteUpdate,
    StopOrderUpdate,
    StopPath,
    StopStatusUpdate,
)

blueprint = create_blueprint("stop_lists", __name__)


@blueprint.get("/lists", responses={200: StopListSummaries})
@requires(Access.MEMBER)
@read_only
def get_stop_lists() -> StopListSummaries:
    """List the caller's stop lists"""
    return StopListSummaries(lists=queries.load_summaries(get_current_member()))


@blueprint.post("/lists", responses={201: StopList})
@requires(Access.MEMBER)
def create_stop_list(body: NewStopList) -> tuple[StopList, HTTPStatus]:
    """Create a stop list, or return the list that already has the id"""
    member = get_current_member()
    service.create_stop_list(member, body)
    db.session.commit()
    return queries.load_stop_list(member, body.id), HTTPStatus.CREATED


@blueprint.get("/lists/<uuid:id>", responses={200: StopList})
@requires(Access.MEMBER)
@read_only
def get_stop_list(path: IdPath) -> StopList:
    """Get a stop list with its stops and their current availability"""
    return queries.load_stop_list(get_current_member(), path.id)


@blueprint.patch("/lists/<uuid:id>", responses={204: None})
@requires(Access.MEMBER)
def rename_stop_list(path: IdPath, body: StopListRename) -> None:
    """Rename a stop list"""
    service.rename_stop_list(get_current_member(), path.id, body)
    db.session.commit()


@blueprint.delete("/lists/<uuid:id>", responses={204: None})
@requires(Access.MEMBER)
def delete_stop_list(path: IdPath) -> None:
    """Delete a stop list and its stops"""
    service.delete_stop_list(get_current_member(), path.id)
    db.session.commit()


@blueprint.put("/lists/<uuid:id>/order", responses={204: None})
@requires(Access.MEMBER)
def reorder_stops(path: IdPath, body: StopOrderUpdate) -> None:
    """Set the order of a list's stops"""
    stops.reorder_stops(get_current_member(), path.id, body)
    db.session.commit()


@blueprint.post("/lists/<uuid:id>/stops", responses={204: None})
@requires(Access.MEMBER)
@max_body_size(1024 * 1024)
def add_stops(path: IdPath, body: NewStops) -> None:
    """Add stops: all of them, or none if they exceed the limit"""
    stops.add_stops(get_current_member(), path.id, body)
    db.session.commit()


@blueprint.put("/lists/<uuid:id>/status", responses={204: None})
@requires(Access.MEMBER)
def set_stop_status(path: IdPath, body: StopStatusUpdate) -> None:
    """Deliver, skip or reopen stops"""
    stops.set_stop_status(get_current_member(), path.id, body)
    db.session.commit()


@blueprint.patch("/lists/<uuid:id>/stops/<uuid:stop_id>", responses={204: None})
@requires(Access.MEMBER)
def set_stop_note(path: StopPath, body: StopNoteUpdate) -> None:
    """Set or clear a stop's note"""
    stops.set_stop_note(get_current_member(), path.id, path.stop_id, body)
    db.session.commit()


@blueprint.delete("/lists/<uuid:id>/stops/<uuid:stop_id>", responses={204: None})
@requires(Access.MEMBER)
def delete_stop(path: StopPath) -> None:
    """Delete a stop"""
    stops.delete_stop(get_current_member(), path.id, path.stop_id)
    db.session.commit()
