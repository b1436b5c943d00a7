"""The expected access rule and one valid request for every route, by operation id.

The tests in tests/api and the route benchmark run over this table.
"""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import uuid4

from doorpath.auth.codes import add_code_request, draw_code
from doorpath.database import db
from doorpath.organizations.models import MembershipStatus, Role
from doorpath.routing import Access
from tests.scene import Scene, create_email


@dataclass
class SampleRequest:
    method: str
    path: str
    json: dict | None = None
    query: dict = field(default_factory=dict)
    form: dict | None = None

    def send(self, client):
        body = {"data": self.form} if self.json is None else {"json": self.json}
        return client.open(self.path, method=self.method, query_string=self.query, **body)


class Route(NamedTuple):
    access: Access
    prepare: Callable[[Scene], SampleRequest]


def prepare_static(method, path, json=None, **query):
    return lambda _scene: SampleRequest(method, path, json, query)


def prepare_code_request(_scene):
    return SampleRequest("POST", "/auth/email/request", {"email": create_email()})


def prepare_code_verification(_scene):
    sign_in_code = add_code_request(create_email())
    db.session.flush()
    body = {"email": sign_in_code.email, "code": draw_code(sign_in_code)}
    db.session.commit()
    return SampleRequest("POST", "/auth/email/verify", body)


def prepare_google_sign_in(_scene):
    return SampleRequest("POST", "/auth/google", {"idToken": uuid4().hex})


def prepare_account_deletion(scene):
    scene.create_member(role=Role.ADMIN)
    return SampleRequest("DELETE", "/me")


def prepare_invitation(_scene):
    return SampleRequest(
        "POST", "/organization/members", {"email": create_email(), "role": "courier"}
    )


def prepare_invitations(scene):
    emails = [create_email() for _ in range(scene.invitation_count)]
    return SampleRequest("POST", "/organization/invitations", {"emails": emails, "role": "courier"})


def prepare_for_member(method, suffix="", json=None, status=MembershipStatus.ACTIVE):
    return lambda scene: SampleRequest(
        method, f"/organization/members/{scene.create_member(status=status).user_id}{suffix}", json
    )


def prepare_search(scene):
    building = scene.get_building()
    query = {
        "q": f"{building.street} {building.house_number}",
        "lat": building.lat,
        "lng": building.lng,
    }
    return SampleRequest("GET", "/buildings/search", query=query)


def prepare_resolution(scene):
    return SampleRequest("POST", "/addresses/resolve", {"lines": scene.get_address_lines()})


def prepare_for_unlocked_building(method, suffix=""):
    return lambda scene: SampleRequest(
        method, f"/buildings/{scene.unlock(scene.get_building()).id}{suffix}"
    )


def prepare_unlock(scene):
    return SampleRequest("POST", f"/buildings/{scene.get_building().id}/unlock")


def prepare_for_list(method, json=None):
    return lambda scene: SampleRequest(method, scene.create_list()[0], json)


def prepare_new_stops(scene):
    path, _ = scene.create_list(has_stops=False)
    stops = [{"text": line, "note": "Fragile"} for line in scene.get_address_lines()]
    stops[0]["buildingId"] = str(scene.get_building().id)
    return SampleRequest("POST", f"{path}/stops", {"stops": stops})


def prepare_stop_order(scene):
    path, stop_ids = scene.create_list()
    return SampleRequest("PUT", f"{path}/order", {"stopIds": stop_ids[::-1]})


def prepare_stop_status(scene):
    path, stop_ids = scene.create_list()
    return SampleRequest("PUT", f"{path}/status", {"stopIds": stop_ids[:1], "status": "done"})


def prepare_for_stop(method, json=None):
    def prepare(scene):
        path, stop_ids = scene.create_list()
        return SampleRequest(method, f"{path}/stops/{stop_ids[0]}", json)

    return prepare


def prepare_submission(scene):
    return SampleRequest("POST", "/contributions", scene.build_own_contribution())


def prepare_contribution_list(scene):
    scene.submit_own_contribution()
    scope = "pending" if scene.owner.role is Role.ADMIN else "mine"
    return SampleRequest("GET", "/contributions", query={"scope": scope})


def prepare_for_own_contribution(method):
    return lambda scene: SampleRequest(method, f"/contributions/{scene.submit_own_contribution()}")


def prepare_review(action, json):
    return lambda scene: SampleRequest(
        "POST", f"/contributions/{scene.submit_colleague_edit()}/{action}", json
    )


def prepare_dismissal(scene):
    building_id = scene.create_approved_request()
    path = f"/contributions/requested-addresses/{building_id}/dismiss"
    return SampleRequest("POST", path, {"note": "No such street"})


def prepare_request_status(scene):
    query = {"addressText": scene.get_building().formatted_address}
    return SampleRequest("GET", "/contributions/request-status", query=query)


def prepare_upload(scene):
    return SampleRequest("POST", "/photos", form=scene.build_upload())


def prepare_download(scene):
    photo_id = scene.create_step_photo(scene.unlock(scene.get_building()))
    return SampleRequest("GET", f"/photos/{photo_id}", query={"size": "full"})


ORGANIZATION_CHANGES = {"name": "Harbour Couriers", "monthlyQuota": 100_000, "defaultLat": 60.17}

PUBLIC_ROUTES = {
    "checkHealth": prepare_static("GET", "/health"),
    "checkReadiness": prepare_static("GET", "/ready"),
    "requestSignInCode": prepare_code_request,
    "verifySignInCode": prepare_code_verification,
    "signInWithGoogle": prepare_google_sign_in,
}

SIGNED_IN_ROUTES = {
    "signOut": prepare_static("POST", "/auth/signout"),
    "getUser": prepare_static("GET", "/me"),
    "updateUser": prepare_static("PATCH", "/me", {"displayName": "Maria", "units": "imperial"}),
    "deleteAccount": prepare_account_deletion,
    "listMemberships": prepare_static("GET", "/me/memberships"),
    "listTimeZones": prepare_static("GET", "/time-zones"),
}

MEMBER_ROUTES = {
    "getOrganization": prepare_static("GET", "/organization"),
    "getUnlockQuota": prepare_static("GET", "/me/unlock-quota"),
    "searchBuildings": prepare_search,
    "resolveAddresses": prepare_resolution,
    "getBuilding": prepare_for_unlocked_building("GET"),
    "unlockBuilding": prepare_unlock,
    "verifyBuilding": prepare_for_unlocked_building("POST", "/verify"),
    "getPhoto": prepare_download,
    "getStopLists": prepare_static("GET", "/lists"),
    "createStopList": prepare_static("POST", "/lists", {"name": "Late round"}),
    "getStopList": prepare_for_list("GET"),
    "renameStopList": prepare_for_list("PATCH", {"name": "Late round"}),
    "deleteStopList": prepare_for_list("DELETE"),
    "addStops": prepare_new_stops,
    "reorderStops": prepare_stop_order,
    "setStopStatus": prepare_stop_status,
    "setStopNote": prepare_for_stop("PATCH", {"note": "Ring twice"}),
    "deleteStop": prepare_for_stop("DELETE"),
    "submitContribution": prepare_submission,
    "listContributions": prepare_contribution_list,
    "getContribution": prepare_for_own_contribution("GET"),
    "withdrawContribution": prepare_for_own_contribution("DELETE"),
    "getRequestStatus": prepare_request_status,
}

CONTRIBUTOR_ROUTES = {
    "uploadPhoto": prepare_upload,
    "listRequestedAddresses": prepare_static("GET", "/contributions/requested-addresses"),
}

ADMIN_ROUTES = {
    "updateOrganization": prepare_static("PATCH", "/organization", ORGANIZATION_CHANGES),
    "listMembers": prepare_static("GET", "/organization/members", q="ab", limit=50),
    "inviteMember": prepare_invitation,
    "inviteMembers": prepare_invitations,
    "resendInvitation": prepare_for_member(
        "POST", "/resend-invitation", status=MembershipStatus.INVITED
    ),
    "updateMember": prepare_for_member("PATCH", json={"role": "contributor"}),
    "removeMember": prepare_for_member("DELETE"),
    "approveContribution": prepare_review("approve", {}),
    "rejectContribution": prepare_review("reject", {"note": "Wrong door"}),
    "dismissRequestedAddress": prepare_dismissal,
}

ROUTES = {
    operation_id: Route(access, prepare)
    for access, routes in [
        (Access.PUBLIC, PUBLIC_ROUTES),
        (Access.SIGNED_IN, SIGNED_IN_ROUTES),
        (Access.MEMBER, MEMBER_ROUTES),
        (Access.CONTRIBUTOR, CONTRIBUTOR_ROUTES),
        (Access.ADMIN, ADMIN_ROUTES),
    ]
    for operation_id, prepare in routes.items()
}
