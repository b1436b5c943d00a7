import pytest

from doorpath.organizations.models import Role
from tests.contributions.builders import (
    build_edit,
    build_new_building,
    post_approval,
    submit_contribution,
)
from tests.factories import create_available_building, create_membership, save
from tests.helpers import create_client, record_statements


def get_page(client, scope, **query):
    return client.get("/contributions", query_string={"scope": scope, **query}).json


def list_ids(page):
    return [contribution["id"] for contribution in page["contributions"]]


def submit_buildings(client, count):
    return [submit_contribution(client, build_new_building()) for _ in range(count)]


def test_own_contributions_are_paginated_newest_first(contributor_client, admin_client):
    ids = submit_buildings(contributor_client, 21)
    submit_buildings(admin_client, 1)

    first_page = get_page(contributor_client, "mine")
    second_page = get_page(contributor_client, "mine", cursor=first_page["nextCursor"])

    assert list_ids(first_page) + list_ids(second_page) == ids[::-1]
    assert (len(list_ids(first_page)), second_page["nextCursor"]) == (20, None)


def test_review_between_pages_skips_nothing(contributor_client, admin_client):
    ids = submit_buildings(contributor_client, 22)
    first_page = get_page(admin_client, "pending")

    post_approval(admin_client, ids[0])
    second_page = get_page(admin_client, "pending", cursor=first_page["nextCursor"])

    assert list_ids(first_page) + list_ids(second_page) == ids
    assert (first_page["pendingCount"], second_page["pendingCount"]) == (22, 21)


def test_queue_has_the_data_that_an_edit_replaces(organization, admin_client):
    submit_contribution(admin_client, build_edit(create_available_building(organization).id))

    [contribution] = get_page(admin_client, "pending")["contributions"]

    assert contribution["current"]["steps"][0]["text"] == "Ring the top bell"


def test_queue_query_count_is_constant(organization, admin_client):
    query_counts = []
    for house_number in "123":
        building = create_available_building(organization, house_number=house_number)
        author_client = create_client(create_membership(organization, Role.CONTRIBUTOR))
        submit_contribution(author_client, build_edit(building.id))
        with record_statements() as statements:
            get_page(admin_client, "pending")
        query_counts.append(len(statements))

    assert len(set(query_counts)) == 1


def test_queue_is_for_admins(contributor_client):
    assert get_page(contributor_client, "pending")["code"] == "forbidden"


@pytest.mark.parametrize("cursor", ["x", "1_2", f"{'9' * 18}_{'0' * 32}"])
def test_malformed_cursor_is_refused(admin_client, cursor):
    assert get_page(admin_client, "mine", cursor=cursor)["code"] == "validation_failed"


def test_contribution_is_hidden_from_colleagues_and_other_organizations(
    contributor_client, admin_client, other_organization
):
    url = f"/contributions/{submit_contribution(admin_client, build_new_building())}"
    other_admin_client = create_client(create_membership(other_organization, Role.ADMIN))

    assert contributor_client.get(url).status_code == 404
    assert other_admin_client.get(url).status_code == 404
    assert list_ids(get_page(other_admin_client, "pending")) == []


def test_demoted_author_gets_no_directions(organization, contributor, contributor_client):
    body = build_edit(create_available_building(organization).id)
    submit_contribution(contributor_client, body)
    contributor.role = Role.COURIER
    save(contributor)

    responses = [
        *get_page(contributor_client, "mine")["contributions"],
        contributor_client.get(f"/contributions/{body['id']}").json,
        contributor_client.post("/contributions", json=body).json,
    ]

    assert [(row["payload"], row.get("current")) for row in responses] == [(None, None)] * 3
