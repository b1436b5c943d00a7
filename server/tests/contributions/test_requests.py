import pytest

from tests.contributions.builders import (
    build_edit,
    build_new_building,
    build_payload,
    build_request,
    post_approval,
    publish_contribution,
    submit_contribution,
)
from tests.factories import create_available_building, create_building, create_membership
from tests.helpers import create_client


def list_requested(client):
    return client.get("/contributions/requested-addresses").json["addresses"]


def is_text_requested(client, text):
    response = client.get("/contributions/request-status", query_string={"addressText": text})
    return response.json["isRequested"]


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


def test_rejected_request_is_no_longer_open(courier_client, admin_client):
    request_id = submit_contribution(courier_client, build_request(addressText="Satamakatu 4"))

    admin_client.post(f"/contributions/{request_id}/reject", json={"note": "Outside our area"})

    assert not is_text_requested(courier_client, "Satamakatu 4")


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
