"""What the members of a demo organization have been doing."""

from datetime import timedelta

from doorpath.auth.identity import Member
from doorpath.buildings.models import Unlock
from doorpath.buildings.unlocks import UNLOCK_DURATION
from doorpath.contributions.models import Contribution
from doorpath.contributions.review import approve_contribution, reject_contribution
from doorpath.contributions.schemas import RequestSubmission
from doorpath.contributions.submission import submit_contribution
from doorpath.database import db, get_current_time
from doorpath.stop_lists.models import Stop, StopList, StopStatus

from . import proposals
from .buildings import ALL_DIRECTIONS, propose_directions, publish_directions
from .team import Team

# Address, unit number, note and status.
STOPS = [
    ("Harbour Quay 1", None, None, StopStatus.DONE),
    ("Market Street 13", None, "3 boxes, signature needed", StopStatus.DONE),
    ("Linden Street 12", "24", "Fragile", StopStatus.PENDING),
    ("Linden Street 16", None, None, StopStatus.PENDING),
    ("Park Avenue 14", None, "Call on arrival", StopStatus.PENDING),
    ("Station Road 9", None, None, StopStatus.PENDING),
    ("Chapel Street 9", "B", None, StopStatus.PENDING),
    ("Market Street 30", None, "Before 14:00", StopStatus.PENDING),
]


def add_stop_list(team: Team) -> None:
    stops = [
        Stop(
            order=order,
            original_text=f"{address}, flat {unit_number}" if unit_number else address,
            unit_number=unit_number,
            building_id=team.building_ids[address],
            note=note,
            status=status,
        )
        for order, (address, unit_number, note, status) in enumerate(STOPS, start=1)
    ]
    db.session.add(
        StopList(
            user_id=team.courier.user_id,
            organization_id=team.organization.id,
            name="Morning round",
            stops=stops,
        )
    )


def add_unlocks(team: Team, member: Member, unlock_count: int) -> None:
    db.session.add_all(
        Unlock(
            user_id=member.user_id,
            organization_id=member.organization_id,
            building_id=team.building_ids[directions.address],
            expires_at=get_current_time() + UNLOCK_DURATION,
        )
        for directions in ALL_DIRECTIONS[:unlock_count]
    )


def _request_directions(team: Team, author: Member, address: str, note: str) -> Contribution:
    submission = RequestSubmission(
        type="request", building_id=team.building_ids[address], author_note=note
    )
    return submit_contribution(author, submission)


def add_contributions(team: Team, requester: Member) -> None:
    """Add an approved and a rejected proposal, an approved request, and four pending ones."""

    publish_directions(team, proposals.APPROVED_BUILDING)
    rejected = propose_directions(team, proposals.REJECTED_BUILDING)
    reject_contribution(
        team.admin, rejected.id, "The door marker is on the neighbour’s house. Please move it."
    )
    accepted = _request_directions(team, requester, "Birch Lane 7", "No bell on the street side.")
    approve_contribution(team.admin, accepted.id, expected_version=None)

    new_building = propose_directions(team, proposals.PENDING_BUILDING)
    edit = propose_directions(
        team, proposals.PENDING_EDIT, "The door was repainted and has a new code."
    )
    request = _request_directions(
        team, requester, "Weaver Street 16", "Two entrances, and neither has names on the bells."
    )
    report = _request_directions(team, requester, "Market Street 34", "The door code has changed.")
    ages_in_hours = [
        (rejected, 70),
        (accepted, 50),
        (edit, 26),
        (new_building, 5),
        (request, 2),
        (report, 1),
    ]
    for contribution, age_in_hours in ages_in_hours:
        contribution.created_at = get_current_time() - timedelta(hours=age_in_hours)
