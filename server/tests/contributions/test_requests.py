from datetime import timedelta

import pytest
from sqlalchemy import update

from doorpath.contributions.models import Contribution
from doorpath.database import db, get_current_time
from doorpath.organizations.models import Role
from tests.contributions.builders import (
    build_edit,
    build_new_building,
    build_payload,
    build_request,
    post_approval,
    publish_contribution,
    submit_contribution,
)
from tests.factories import (
    create_available_building,
    create_building,
    create_membership,
    create_organization,
)
from tests.helpers import create_client


def list_requested(client):
    return client.get("/contributions/requested-addresses").json["addresses"]


def get_request_status(client, **subject):
    return client.get("/contributions/request-status", query_string=subject).json


def is_text_requested(client, text):
    return get_request_status(client, addressText=text)["isRequested"]


def reject_new_request(admin_client, author_client, **subject):
    request_id = submit_contribution(author_client, build_request(**subject))
    admin_client.post(f"/contributions/{request_id}/reject", json={"note": "Outside our area"})


def post_dismissal(client, requested_address):
    path = f"/contributions/requested-addresses/{requested_address['id']}/dismiss"
    return client.post(path, json={"note": "No such street"})


def test_building_is_requested_for_the_requester_only(organization, courier_client, admin_client):
    building_id = create_building(organization).id

    submit_contribution(courier_client, build_request(building_id))

    assert courier_client.get(f"/buildings/{building_id}").json["isRequested"] is True
    assert admin_client.get(f"/buildings/{building_id}").json["isRequested"] is False


def test_typed_address_is_requested_under_any_spelling(courier_client, admin_client):
    submit_contribution(courier_client, build_request(addressText="Hauptstraße 4, 10115 Berlin"))

    assert is_text_requested(courier_client, "hauptstr. 4")
    assert not is_text_requested(courier_client, "Hauptstraße 4a")
    assert not is_text_requested(courier_client, "Hauptstraße 4, 20095 Hamburg")
    assert not is_text_requested(admin_client, "Hauptstraße 4")


@pytest.mark.parametrize(
    "subject",
    [{"addressText": "mannerheimintie 5"}, {"payload": build_payload(markers=[], steps=[])}],
)
def test_address_with_a_record_links_to_it(organization, courier_client, subject):
    building_id = create_building(organization).id

    response = courier_client.post("/contributions", json=build_request(**subject))

    assert response.json["buildingId"] == str(building_id)


@pytest.mark.parametrize("fields", [{}, {"payload": build_payload()}])
def test_request_needs_a_subject_and_has_no_directions(courier_client, fields):
    assert courier_client.post("/contributions", json=build_request(**fields)).status_code == 422


def test_rejected_request_is_closed_with_its_note(courier_client, admin_client):
    reject_new_request(admin_client, courier_client, addressText="Satamakatu 4")

    status = get_request_status(courier_client, addressText="satamakatu 4")

    assert status == {"isRequested": False, "rejectionNote": "Outside our area"}


def test_rejection_note_is_for_the_requester_only(organization, courier_client, admin_client):
    building_id = str(create_building(organization).id)

    reject_new_request(admin_client, courier_client, buildingId=building_id)

    assert get_request_status(courier_client, buildingId=building_id)["rejectionNote"]
    assert get_request_status(admin_client, buildingId=building_id)["rejectionNote"] is None


def test_new_request_hides_the_rejection_note(courier_client, admin_client):
    reject_new_request(admin_client, courier_client, addressText="Satamakatu 4")

    submit_contribution(courier_client, build_request(addressText="Satamakatu 4"))

    status = get_request_status(courier_client, addressText="Satamakatu 4")
    assert status == {"isRequested": True, "rejectionNote": None}


def test_new_version_hides_the_rejection_note(organization, courier_client, admin_client):
    building_id = str(create_available_building(organization).id)
    reject_new_request(admin_client, courier_client, buildingId=building_id)

    publish_contribution(admin_client, build_edit(building_id))

    assert get_request_status(courier_client, buildingId=building_id)["rejectionNote"] is None


def test_rejection_note_expires(courier_client, admin_client):
    reject_new_request(admin_client, courier_client, addressText="Satamakatu 4")

    reviewed_at = get_current_time() - timedelta(days=31)
    db.session.execute(update(Contribution).values(reviewed_at=reviewed_at))
    db.session.commit()

    assert get_request_status(courier_client, addressText="Satamakatu 4")["rejectionNote"] is None


def test_request_status_needs_a_subject(courier_client):
    assert get_request_status(courier_client)["code"] == "validation_failed"


def test_approving_a_problem_report_leaves_the_building_unchanged(
    organization, courier_client, admin_client
):
    building_id = create_available_building(organization).id
    report = build_request(building_id, authorNote="The code changed")
    report_id = submit_contribution(courier_client, report)
    publish_contribution(admin_client, build_edit(building_id))
    expected_building = admin_client.get(f"/buildings/{building_id}").json

    response = post_approval(admin_client, report_id)

    [listed] = list_requested(admin_client)
    assert response.status_code == 200
    assert admin_client.get(f"/buildings/{building_id}").json == expected_building
    assert (listed["hasDirections"], listed["notes"]) == (True, ["The code changed"])


def test_approved_requests_are_listed_by_number_of_requesters(
    organization, courier_client, contributor_client, admin_client
):
    colleague_client = create_client(create_membership(organization))
    building_id = create_building(organization).id
    for client, text in [(courier_client, "Satamakatu 4"), (colleague_client, "SATAMAKATU 4")]:
        publish_contribution(admin_client, build_request(addressText=text), client)
    for _ in range(3):
        publish_contribution(admin_client, build_request(building_id), courier_client)
    submit_contribution(courier_client, build_request(addressText="Pendingkatu 1"))

    addresses = list_requested(contributor_client)

    assert [(row["buildingId"], row["requesterCount"]) for row in addresses] == [
        (None, 2),
        (str(building_id), 1),
    ]


def test_approved_directions_close_the_requests(courier_client, admin_client):
    publish_contribution(admin_client, build_request(addressText="Mannerheimintie 5"))
    submit_contribution(courier_client, build_request(addressText="Mannerheimintie 5, Helsinki"))

    publish_contribution(admin_client, build_new_building())

    assert list_requested(admin_client) == []
    assert not is_text_requested(courier_client, "Mannerheimintie 5")


def test_courier_cannot_list_requested_addresses(courier_client):
    assert courier_client.get("/contributions/requested-addresses").status_code == 403


def test_pending_request_is_resolved_by_approved_directions(courier_client, admin_client):
    request_id = submit_contribution(courier_client, build_request(addressText="Mannerheimintie 5"))

    publish_contribution(admin_client, build_new_building())

    assert admin_client.get(f"/contributions/{request_id}").json["resolvedAt"] is not None


def test_request_that_arrives_after_the_directions_is_resolved(organization, courier_client):
    building = create_available_building(organization)
    request = build_request(buildingId=str(building.id), baseVersion=0)

    contribution = courier_client.post("/contributions", json=request).json

    assert contribution["baseVersion"] == 0
    assert contribution["resolvedAt"] is not None


def test_dismissal_removes_only_that_address(organization, courier_client, admin_client):
    building_id = create_building(organization).id
    publish_contribution(admin_client, build_request(building_id), courier_client)
    for client in (courier_client, admin_client):
        publish_contribution(admin_client, build_request(addressText="Satamaktu 4"), client)

    response = post_dismissal(admin_client, list_requested(admin_client)[0])

    assert response.status_code == 204
    assert [row["buildingId"] for row in list_requested(admin_client)] == [str(building_id)]


def test_requester_reads_the_dismissal_note(organization, courier_client, admin_client):
    building_id = create_building(organization).id
    publish_contribution(admin_client, build_request(building_id), courier_client)

    post_dismissal(admin_client, list_requested(admin_client)[0])

    status = get_request_status(courier_client, buildingId=building_id)
    assert status == {"isRequested": False, "rejectionNote": "No such street"}


def test_dismissal_leaves_approved_directions_approved(admin_client):
    published = publish_contribution(admin_client, build_new_building())
    publish_contribution(admin_client, build_request(published["buildingId"], authorNote="Locked"))

    post_dismissal(admin_client, list_requested(admin_client)[0])

    assert admin_client.get(f"/contributions/{published['id']}").json["status"] == "approved"


def test_another_organization_cannot_dismiss(courier_client, admin_client):
    publish_contribution(admin_client, build_request(addressText="Satamakatu 4"), courier_client)
    other_admin_client = create_client(create_membership(create_organization(), role=Role.ADMIN))

    post_dismissal(other_admin_client, list_requested(admin_client)[0])

    assert len(list_requested(admin_client)) == 1
