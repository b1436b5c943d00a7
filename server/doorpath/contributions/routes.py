from doorpath.auth.access import get_current_member
from doorpath.contributions import open_requests, reading, request_subjects, review, submission
from doorpath.contributions.schemas import (
    Approval,
    Contribution,
    ContributionDetail,
    ContributionListQuery,
    ContributionPage,
    Rejection,
    RequestedAddressList,
    RequestStatus,
    RequestStatusQuery,
    Submission,
)
from doorpath.database import db
from doorpath.routing import Access, create_blueprint, read_only, requires
from doorpath.schemas import ErrorResponse, IdPath

blueprint = create_blueprint("contributions", __name__)


@blueprint.post("/contributions", responses={201: Contribution})
@requires(Access.MEMBER)
def submit_contribution(body: Submission) -> tuple[Contribution, int]:
    """Submit a new building, an edit or a request"""
    member = get_current_member()
    contribution = submission.submit_contribution(member, body.root)
    db.session.commit()
    return reading.serialize_contribution(member, contribution), 201


@blueprint.get("/contributions", responses={200: ContributionPage})
@requires(Access.MEMBER)
@read_only
def list_contributions(query: ContributionListQuery) -> ContributionPage:
    """List the caller's contributions, or the review queue"""
    return reading.list_contributions(get_current_member(), query)


@blueprint.get("/contributions/requested-addresses", responses={200: RequestedAddressList})
@requires(Access.CONTRIBUTOR)
@read_only
def list_requested_addresses() -> RequestedAddressList:
    """List the 100 most requested addresses"""
    organization_id = get_current_member().organization_id
    return RequestedAddressList(addresses=open_requests.list_requested_addresses(organization_id))


@blueprint.post("/contributions/requested-addresses/<uuid:id>/dismiss", responses={204: None})
@requires(Access.ADMIN)
def dismiss_requested_address(path: IdPath, body: Rejection) -> None:
    """Reject the approved requests for an address with a note"""
    review.dismiss_requested_address(get_current_member(), path.id, body.note)
    db.session.commit()


@blueprint.get("/contributions/request-status", responses={200: RequestStatus})
@requires(Access.MEMBER)
@read_only
def get_request_status(query: RequestStatusQuery) -> RequestStatus:
    """Get the status of the caller's requests for a building or a typed address"""
    return request_subjects.get_request_status(get_current_member(), query)


@blueprint.get("/contributions/<uuid:id>", responses={200: ContributionDetail})
@requires(Access.MEMBER)
@read_only
def get_contribution(path: IdPath) -> ContributionDetail:
    """Get a contribution with the building versions to compare it with"""
    return reading.get_contribution_detail(get_current_member(), path.id)


@blueprint.delete("/contributions/<uuid:id>", responses={204: None, 409: ErrorResponse})
@requires(Access.MEMBER)
def withdraw_contribution(path: IdPath) -> None:
    """Withdraw one of the caller's pending contributions"""
    submission.withdraw_contribution(get_current_member(), path.id)
    db.session.commit()


@blueprint.post(
    "/contributions/<uuid:id>/approve", responses={200: Contribution, 409: ErrorResponse}
)
@requires(Access.ADMIN)
def approve_contribution(path: IdPath, body: Approval) -> Contribution:
    """Approve a pending contribution"""
    member = get_current_member()
    contribution = review.approve_contribution(member, path.id, body.expected_version)
    db.session.commit()
    return reading.serialize_contribution(member, contribution)


@blueprint.post(
    "/contributions/<uuid:id>/reject", responses={200: Contribution, 409: ErrorResponse}
)
@requires(Access.ADMIN)
def reject_contribution(path: IdPath, body: Rejection) -> Contribution:
    """Reject a pending contribution with a note"""
    member = get_current_member()
    contribution = review.reject_contribution(member, path.id, body.note)
    db.session.commit()
    return reading.serialize_contribution(member, contribution)
