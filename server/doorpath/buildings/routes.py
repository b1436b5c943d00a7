from doorpath.auth.access import get_current_member
from doorpath.buildings import service, unlocks
from doorpath.buildings.schemas import Building, UnlockQuota
from doorpath.database import db
from doorpath.routing import Access, create_blueprint, read_only, requires
from doorpath.schemas import ErrorResponse, IdPath

blueprint = create_blueprint("buildings", __name__)


@blueprint.get("/buildings/<uuid:id>", responses={200: Building})
@requires(Access.MEMBER)
@read_only
def get_building(path: IdPath) -> Building:
    """Get a building, with its directions if they are unlocked"""
    return service.get_building(get_current_member(), path.id)


@blueprint.post("/buildings/<uuid:id>/unlock", responses={200: Building, 402: ErrorResponse})
@requires(Access.MEMBER)
def unlock_building(path: IdPath) -> Building:
    """Unlock a building's directions for 30 days"""
    building = service.unlock_building(get_current_member(), path.id)
    db.session.commit()
    return building


@blueprint.post("/buildings/<uuid:id>/verify", responses={200: Building})
@requires(Access.MEMBER)
def verify_building(path: IdPath) -> Building:
    """Confirm that a building's directions are still correct"""
    building = service.verify_building(get_current_member(), path.id)
    db.session.commit()
    return building


@blueprint.get("/me/unlock-quota", responses={200: UnlockQuota})
@requires(Access.MEMBER)
@read_only
def get_unlock_quota() -> UnlockQuota:
    """Get the caller's unlocks in the organization's current month"""
    return unlocks.get_quota(get_current_member())
