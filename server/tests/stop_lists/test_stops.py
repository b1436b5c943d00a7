from functools import partial

import pytest

from doorpath.database import get_current_time
from tests.helpers import run_concurrently
from tests.stop_lists.list_client import (
    build_numbered_stops,
    build_stops,
    create_id,
    get_time_in,
    parse_time,
)


def test_stops_are_appended_in_order(stop_list):
    stop_list.add_stops("A", "B")
    stop_list.add_stops("C")
    assert stop_list.get_values("text") == ["A", "B", "C"]


def test_stop_is_inserted_before_the_named_stop(stop_list):
    stop_ids = stop_list.add_stops("A", "C")
    stop_list.post_stops(build_stops("B"), beforeStopId=stop_ids[1])
    assert stop_list.get_values("text") == ["A", "B", "C"]


def test_stop_can_be_added_with_its_status_and_note(stop_list):
    fields = {"status": "skipped", "skipReason": "Closed", "note": "Fragile"}
    stop_list.post_stops([{"text": "A", **fields}])
    assert stop_list.get_stops()[0].items() >= fields.items()


def test_id_repeated_in_one_request_adds_one_stop(stop_list):
    stop_list.post_stops(build_stops("A") * 2)
    assert stop_list.get_values("text") == ["A"]


@pytest.mark.parametrize("text", ["", " ", "x" * 301, "a\x00b"])
def test_invalid_text_adds_no_stop_of_the_request(stop_list, text):
    assert stop_list.post_stops(build_stops("A", text)).status_code == 422
    assert stop_list.get_stops() == []


def test_request_past_the_limit_adds_nothing(stop_list):
    stop_list.post_stops(build_numbered_stops(199))
    response = stop_list.post_stops(build_stops("A", "B"))
    assert response.status_code == 409
    assert response.json == {"error": "A list holds up to 200 stops", "code": "stop_limit_reached"}
    assert len(stop_list.get_stops()) == 199


def test_stop_limit_holds_under_concurrency(stop_list):
    stop_list.post_stops(build_numbered_stops(198))
    requests = [partial(stop_list.post_stops, build_stops("A")) for _ in range(6)]
    statuses = sorted(response.status_code for response in run_concurrently(requests))
    assert statuses == [204, 204, 409, 409, 409, 409]
    assert len(stop_list.get_stops()) == 200


def test_order_has_no_gap_after_a_deletion(stop_list):
    stop_ids = stop_list.add_stops("A", "B", "C")
    stop_list.delete_stop(stop_ids[1])
    assert stop_list.get_values("order") == [1, 2]


def test_reorder(stop_list):
    a, b, c = stop_list.add_stops("A", "B", "C")
    assert stop_list.reorder([c, a, b]).status_code == 204
    assert stop_list.get_values("text") == ["C", "A", "B"]


def test_reorder_that_lacks_a_new_stop_keeps_it_in_position(stop_list):
    a, _, c, _ = stop_list.add_stops("A", "New", "C", "Newer")
    stop_list.reorder([c, a])
    assert stop_list.get_values("text") == ["C", "New", "A", "Newer"]


def test_reorder_ignores_unknown_and_repeated_ids(stop_list):
    a, b = stop_list.add_stops("A", "B")
    stop_list.reorder([b, create_id(), b, a])
    assert stop_list.get_values("text") == ["B", "A"]


def test_several_stops_are_delivered_together(stop_list):
    stop_ids = stop_list.add_stops("A", "B", "C")
    stop_list.set_status(stop_ids[:2], "done")
    assert stop_list.get_values("status") == ["done", "done", "pending"]


def test_status_keeps_the_devices_time(stop_list):
    delivered_at = get_time_in(days=-29)
    stop_list.set_status(stop_list.add_stops("A"), "done", statusChangedAt=delivered_at)
    assert parse_time(stop_list.get_stops()[0]["statusChangedAt"]) == parse_time(delivered_at)


def test_future_status_time_is_capped_at_server_time(stop_list):
    stop_list.set_status(stop_list.add_stops("A"), "done", statusChangedAt="9999-12-31T23:59:59Z")
    assert parse_time(stop_list.get_stops()[0]["statusChangedAt"]) <= get_current_time()


def test_status_time_before_the_epoch_leaves_the_list_readable(stop_list):
    stop_list.set_status(stop_list.add_stops("A"), "done", statusChangedAt="0001-01-01T00:00+14:00")
    assert stop_list.get_values("statusChangedAt") == ["1970-01-01T00:00:00Z"]


def test_reopening_clears_the_skip_reason(stop_list):
    stop_ids = stop_list.add_stops("A")
    stop_list.set_status(stop_ids, "skipped", skipReason="Nobody home")
    assert stop_list.get_values("skipReason") == ["Nobody home"]
    stop_list.set_status(stop_ids, "pending", skipReason="Nobody home")
    assert stop_list.get_values("skipReason") == [None]


def test_status_of_an_unknown_stop_changes_no_other(stop_list):
    response = stop_list.set_status([*stop_list.add_stops("A"), create_id()], "done")
    assert response.status_code == 404
    assert stop_list.get_values("status") == ["pending"]


@pytest.mark.parametrize(("note", "expected"), [("<b>'; --", "<b>'; --"), ("", None), (None, None)])
def test_note_is_replaced(stop_list, note, expected):
    [stop_id] = stop_list.add_stops("A")
    stop_list.set_note(stop_id, "Ring twice")
    stop_list.set_note(stop_id, note)
    assert stop_list.get_values("note") == [expected]


def test_full_list_of_the_longest_texts_is_accepted(stop_list):
    assert len(stop_list.add_stops(*["街" * 300] * 200)) == len(stop_list.get_stops())
