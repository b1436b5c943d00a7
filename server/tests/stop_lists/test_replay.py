"""A device repeats a request whose response was lost, or sends a change late."""

from functools import partial

import pytest

from tests.helpers import run_concurrently
from tests.stop_lists.list_client import (
    ListClient,
    build_numbered_stops,
    build_stops,
    create_id,
    get_time_in,
)


def rename(stop_list, stop_ids, version, time, **fields):
    stop_list.rename(["First", "Second"][version], changedAt=time, **fields)


def reorder(stop_list, stop_ids, version, time, **fields):
    stop_list.reorder([stop_ids, stop_ids[::-1]][version], changedAt=time, **fields)


def set_status(stop_list, stop_ids, version, time, **fields):
    stop_list.set_status(stop_ids, ["done", "skipped"][version], statusChangedAt=time, **fields)


def set_note(stop_list, stop_ids, version, time, **fields):
    stop_list.set_note(stop_ids[0], ["First", "Second"][version], changedAt=time, **fields)


for_each_update = pytest.mark.parametrize("update", [rename, reorder, set_status, set_note])


def get_content(stop_list):
    body = stop_list.get().json
    return body["name"], body["stops"]


@for_each_update
def test_earlier_change_that_arrives_late_is_ignored(stop_list, update):
    stop_ids = stop_list.add_stops("A", "B")
    update(stop_list, stop_ids, 1, get_time_in(minutes=-1))
    expected = get_content(stop_list)
    update(stop_list, stop_ids, 0, get_time_in(minutes=-5))
    assert get_content(stop_list) == expected


@for_each_update
def test_change_from_a_fast_clock_does_not_block_later_changes(stop_list, update):
    stop_ids = stop_list.add_stops("A", "B")
    update(stop_list, stop_ids, 0, get_time_in(days=365))
    previous = get_content(stop_list)
    update(stop_list, stop_ids, 1, get_time_in())
    assert get_content(stop_list) != previous


@for_each_update
def test_repeat_from_a_fast_clock_does_not_undo_a_later_change(stop_list, update):
    stop_ids = stop_list.add_stops("A", "B")
    send = partial(update, stop_list, stop_ids, 0, get_time_in(days=365), mutationId=create_id())
    send()
    update(stop_list, stop_ids, 1, get_time_in())
    expected = get_content(stop_list)
    send()
    assert get_content(stop_list) == expected


def test_repeated_creation_keeps_a_later_name(stop_list):
    stop_list.rename("Tuesday")
    response = stop_list.create("Monday")
    assert (response.status_code, response.json["name"]) == (201, "Tuesday")


def test_concurrent_repeats_create_one_list(courier_client):
    responses = run_concurrently([ListClient(courier_client).create] * 4)
    assert {response.status_code for response in responses} == {201}
    assert len(courier_client.get("/lists").json["lists"]) == 1


def test_repeated_creation_does_not_recreate_a_deleted_list(courier_client, stop_list):
    stop_list.delete()
    assert stop_list.create().status_code == 410
    assert courier_client.get("/lists").json["lists"] == []


def test_stops_cannot_be_added_to_a_deleted_list(stop_list):
    stop_list.delete()
    assert stop_list.post_stops(build_stops("A")).json["code"] == "stop_list_deleted"


def test_repeated_deletions_succeed(stop_list):
    [stop_id] = stop_list.add_stops("A")
    assert [stop_list.delete_stop(stop_id).status_code for _ in range(2)] == [204, 204]
    assert [stop_list.delete().status_code for _ in range(2)] == [204, 204]


def test_concurrent_repeats_add_each_stop_once(stop_list):
    run_concurrently([partial(stop_list.post_stops, build_stops("A", "B"))] * 4)
    assert stop_list.get_values("text") == ["A", "B"]


def test_repeated_addition_keeps_a_later_status(stop_list):
    stops = build_stops("A")
    stop_list.post_stops(stops)
    stop_list.set_status([stops[0]["id"]], "done")
    stop_list.post_stops(stops)
    assert stop_list.get_values("status") == ["done"]


def test_repeated_addition_to_a_full_list_succeeds(stop_list):
    stops = build_numbered_stops(200)
    assert [stop_list.post_stops(stops).status_code for _ in range(2)] == [204, 204]


def test_repeated_addition_does_not_recreate_a_deleted_stop(stop_list):
    stops = build_stops("A", "B")
    stop_list.post_stops(stops)
    stop_list.delete_stop(stops[0]["id"])
    assert stop_list.post_stops(stops).status_code == 204
    assert stop_list.get_values("text") == ["B"]


def test_status_change_skips_a_deleted_stop(stop_list):
    stop_ids = stop_list.add_stops("A", "B")
    stop_list.delete_stop(stop_ids[0])
    assert stop_list.set_status(stop_ids, "done").status_code == 204
    assert stop_list.get_values("status") == ["done"]


def test_refused_mutation_can_be_sent_again(stop_list):
    stops = build_stops("A")
    deliver = partial(stop_list.set_status, [stops[0]["id"]], "done", mutationId=create_id())
    assert deliver().status_code == 404
    stop_list.post_stops(stops)
    deliver()
    assert stop_list.get_values("status") == ["done"]
