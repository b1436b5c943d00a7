"""The author's actions: submitting and withdrawing."""

from uuid import UUID

from sqlalchemy import delete, func, select

from doorpath.addresses.address import format_address
from doorpath.auth.identity import Member
from doorpath.buildings.models import Building
from doorpath.contributions.errors import AlreadyReviewedError
from doorpath.contributions.models import (
    Contribution,
    ContributionPhoto,
    ContributionStatus,
    ContributionType,
)
from doorpath.contributions.open_requests import list_typed_requests
from doorpath.contributions.reading import build_is_own
from doorpath.contributions.request_subjects import find_request_subject
from doorpath.contributions.schemas import DirectionsSubmission, RequestSubmission
from doorpath.contributions.targets import find_target_building, get_building
from doorpath.database import db, get_current_time
from doorpath.errors import ConflictError, ForbiddenError, NotFoundError, ValidationFailedError
from doorpath.photos.service import lock_readable_photos
from doorpath.realtime.events import emit_to_admins


def submit_contribution(
    member: Member, submission: DirectionsSubmission | RequestSubmission
) -> Contribution:
    """Store `submission`, or return the contribution that an earlier attempt stored."""
    if earlier_attempt := _find_earlier_attempt(member, submission.id):
        return earlier_attempt

    contribution = Contribution(
        id=submission.id,
        organization_id=member.organization_id,
        author_id=member.user_id,
        type=ContributionType(submission.type),
        author_note=submission.author_note,
    )
    if isinstance(submission, RequestSubmission):
        _add_request(member, contribution, submission)
    else:
        _add_proposal(member, contribution, submission)
    emit_to_admins(member.organization_id, "contribution", contribution.id, also_to=member.user_id)
    return contribution


def withdraw_contribution(member: Member, contribution_id: UUID) -> None:
    """Erase the content of a pending contribution. Withdrawing again changes nothing."""
    contribution = db.session.scalar(
        select(Contribution)
        .where(Contribution.id == contribution_id, build_is_own(member))
        .with_for_update()
    )
    if contribution is None:
        raise NotFoundError
    if contribution.reviewed_at is not None:
        raise AlreadyReviewedError

    contribution.status = ContributionStatus.WITHDRAWN
    contribution.payload = None
    contribution.author_note = None
    db.session.execute(
        delete(ContributionPhoto).where(ContributionPhoto.contribution_id == contribution.id)
    )
    emit_to_admins(member.organization_id, "contribution", contribution.id, also_to=member.user_id)


def _find_earlier_attempt(member: Member, contribution_id: UUID) -> Contribution | None:
    # The lock makes a retry wait for an attempt that is still running.
    lock_id = func.hashtextextended(f"contribution:{contribution_id}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_id)))
    contribution = db.session.get(Contribution, contribution_id)
    if contribution and (
        contribution.author_id != member.user_id
        or contribution.organization_id != member.organization_id
    ):
        raise ConflictError("This contribution id is already in use")
    return contribution


def _add_request(member: Member, contribution: Contribution, submission: RequestSubmission) -> None:
    subject = find_request_subject(member, submission)
    if isinstance(subject, Building):
        contribution.building_id = subject.id
        contribution.formatted_address = subject.formatted_address
        if subject.version > 0 and submission.base_version == 0:
            contribution.base_version = 0
            contribution.resolved_at = get_current_time()
        else:
            contribution.base_version = subject.version
    else:
        earlier_requests = list_typed_requests(member.organization_id, subject.address)
        contribution.typed_address_id = (
            earlier_requests[0].typed_address_id if earlier_requests else contribution.id
        )
        contribution.formatted_address = subject.text
        contribution.street_key = subject.address.street_key
        contribution.number_key = subject.address.number_key
        contribution.postcode = subject.address.postcode
        contribution.city = subject.address.city
    db.session.add(contribution)


def _add_proposal(
    member: Member, contribution: Contribution, submission: DirectionsSubmission
) -> None:
    if not member.is_contributor:
        raise ForbiddenError
    payload = submission.payload
    address = payload.building.to_address()

    if submission.building_id:
        building = get_building(member.organization_id, submission.building_id)
        contribution.building_id = building.id
        if contribution.type is ContributionType.EDIT:
            contribution.base_version = _get_base_version(submission, building)
    if target := find_target_building(contribution, address):
        contribution.building_id = target.id
    lock_readable_photos(member, payload.photo_ids)

    contribution.formatted_address = format_address(address, member.country)
    contribution.payload = payload.model_dump(mode="json", by_alias=True)
    db.session.add(contribution)
    db.session.flush()
    db.session.add_all(
        ContributionPhoto(contribution_id=contribution.id, photo_id=photo_id)
        for photo_id in payload.photo_ids
    )


def _get_base_version(submission: DirectionsSubmission, building: Building) -> int:
    if submission.base_version is None:
        return building.version
    if submission.base_version > building.version:
        raise ValidationFailedError("This edit is based on a version that doesn't exist")
    return submission.base_version
