import pytest

from doorpath.database import db
from doorpath.realtime.rooms import get_member_room
from doorpath.stop_lists import service
from doorpath.stop_lists.models import Stop, StopList
from tests.factories import create_membership
from tests.helpers import count_rows, create_client, run_concurrently
from tests.stop_lists.list_client import (
    ListClient,
    build_stops,
    create_id,
    get_time_in,
    parse_time,
)

OPERATIONS = {
    "rename": lambda stop_list, stop_id: stop_list.rename("Tuesday"),
    "delete": lambda stop_list, stop_id: stop_list.delete(),
    "add_stops": lambda stop_list, stop_id: stop_list.post_stops(build_stops("B")),
    "reorder": lambda stop_list, stop_id: stop_list.reorder([stop_id]),
    "set_status": lambda stop_list, stop_id: stop_list.set_status([stop_id], "done"),
    "set_note": lambda stop_list, stop_id: stop_list.set_note(stop_id, "Ring twice"),
    "delete_stop": lambda stop_list, stop_id: stop_list.delete_stop(stop_id),
}
for_each_operation = pytest.mark.parametrize("operation", OPERATIONS.values(), ids=OPERATIONS)


def get_names(client):
    return [summary["name"] for summary in client.get("/lists").json["lists"]]


def test_list_without_an_id_gets_one(courier_client):
    created = courier_client.post("/lists", json={"name": " Monday "}).json
    assert ListClient(courier_client, created["id"]).get().json["name"] == "Monday"


@pytest.mark.parametrize("name", ["", "   ", "x" * 61, "a\x00b", None])
def test_invalid_name_is_refused(courier_client, name):
    assert ListClient(courier_client).create(name).status_code == 422


def test_list_created_offline_keeps_its_creation_time(courier_client):
    created_at = get_time_in(days=-2)
    created = ListClient(courier_client).create(createdAt=created_at).json
    assert parse_time(created["createdAt"]) == parse_time(created_at)


def test_newest_list_comes_first(courier_client):
    ListClient(courier_client).create("New")
    ListClient(courier_client).create("Old", createdAt=get_time_in(days=-1))
    assert get_names(courier_client) == ["New", "Old"]


def test_summary_counts_stops_by_status(courier_client, stop_list):
    stop_ids = stop_list.add_stops("A", "B", "C", "D")
    stop_list.set_status(stop_ids[:2], "done")
    stop_list.set_status(stop_ids[2:3], "skipped")
    for body in (courier_client.get("/lists").json["lists"][0], stop_list.get().json):
        assert (body["stopCount"], body["doneCount"], body["skippedCount"]) == (4, 2, 1)


def test_empty_list_counts_no_stops(courier_client, stop_list):
    assert courier_client.get("/lists").json["lists"][0]["stopCount"] == 0


def test_rename(courier_client, stop_list):
    assert stop_list.rename("Tuesday").status_code == 204
    assert get_names(courier_client) == ["Tuesday"]


def test_deleting_a_list_erases_its_name_and_stops(courier_client, stop_list):
    stop_list.add_stops("A", "B")
    assert stop_list.delete().status_code == 204
    assert get_names(courier_client) == []
    assert stop_list.get().json["code"] == "stop_list_deleted"
    assert count_rows(Stop) == count_rows(StopList, StopList.name != "") == 0


def test_list_limit_holds_under_concurrency(courier_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_LIST_COUNT", 2)
    responses = run_concurrently([ListClient(courier_client).create for _ in range(5)])
    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409, 409]


def test_deleted_list_does_not_count_towards_the_limit(courier_client, stop_list, monkeypatch):
    monkeypatch.setattr(service, "MAX_LIST_COUNT", 1)
    stop_list.delete()
    assert ListClient(courier_client).create().status_code == 201


@for_each_operation
def test_change_notifies_only_the_owner(courier, stop_list, emitted_events, operation):
    [stop_id] = stop_list.add_stops("A")
    emitted_events.clear()
    operation(stop_list, stop_id)
    room = get_member_room(courier.organization_id, courier.user_id)
    assert emitted_events == [("stop_list", stop_list.id, {room})]


def test_refused_change_notifies_nobody(stop_list, emitted_events):
    stop_list.set_status([create_id()], "done")
    assert emitted_events == []


@for_each_operation
def test_admin_cannot_change_a_couriers_list(admin_client, stop_list, operation):
    [stop_id] = stop_list.add_stops("A")
    expected = stop_list.get().json
    assert operation(ListClient(admin_client, stop_list.id), stop_id).status_code == 404
    assert stop_list.get().json == expected


def test_admin_cannot_read_a_couriers_list(admin_client, stop_list):
    assert get_names(admin_client) == []
    assert ListClient(admin_client, stop_list.id).get().status_code == 404


def test_creating_with_another_users_id_reveals_nothing(admin_client, stop_list):
    response = ListClient(admin_client, stop_list.id).create("Mine")
    assert (response.status_code, set(response.json)) == (409, {"error", "code"})
    assert stop_list.get().json["name"] == "Monday"


def test_list_is_absent_from_the_owners_other_organization(courier, other_organization, stop_list):
    client = create_client(create_membership(other_organization, user=courier.user))
    assert get_names(client) == []
    assert ListClient(client, stop_list.id).get().status_code == 404


def test_stop_cannot_be_reached_through_another_list(admin_client, stop_list):
    [stop_id] = stop_list.add_stops("A")
    other_list = ListClient(admin_client)
    other_list.create()
    assert other_list.delete_stop(stop_id).status_code == 404
    assert stop_list.get_values("id") == [stop_id]


def test_deleting_the_user_deletes_their_lists(courier, stop_list):
    stop_list.add_stops("A")
    db.session.delete(courier.user)
    db.session.commit()
    assert count_rows(StopList) == count_rows(Stop) == 0
