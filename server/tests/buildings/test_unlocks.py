from datetime import datetime, timedelta
from functools import partial

import pytest
import time_machine

from doorpath.buildings.models import Unlock
from doorpath.database import db, get_current_time
from doorpath.organizations.models import UnlockPolicy
from doorpath.organizations.time_zones import get_month_bounds
from tests.factories import (
    create_available_building,
    create_building,
    create_membership,
    create_organization,
    create_unlock,
)
from tests.helpers import count_rows, create_client, run_concurrently


@pytest.fixture
def organization(app):
    return create_organization(unlock_policy=UnlockPolicy.QUOTA, monthly_quota=2)


def create_unlock_urls(organization, count):
    buildings = [
        create_available_building(organization, house_number=str(index + 1))
        for index in range(count)
    ]
    return [f"/buildings/{building.id}/unlock" for building in buildings]


def test_unlock_returns_the_directions_for_30_days(organization, courier_client):
    [url] = create_unlock_urls(organization, 1)
    now = get_current_time()

    with time_machine.travel(now, tick=False):
        building = courier_client.post(url).json

    assert building["directions"]["steps"][0]["doorbellName"] == "Korhonen"
    assert datetime.fromisoformat(building["unlockExpiresAt"]) == now + timedelta(days=30)


def test_third_unlock_is_refused(organization, courier_client):
    responses = [courier_client.post(url) for url in create_unlock_urls(organization, 3)]

    assert [response.status_code for response in responses] == [200, 200, 402]
    assert responses[2].json["error"] == "Monthly unlock limit reached"
    assert count_rows(Unlock) == 2


def test_unlocking_again_is_free_at_the_limit(organization, courier_client):
    first_url, second_url = create_unlock_urls(organization, 2)

    responses = [courier_client.post(url) for url in (first_url, second_url, first_url)]

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert count_rows(Unlock) == 2


def test_expired_unlock_is_paid_again(organization, courier, courier_client):
    building = create_available_building(organization)
    create_unlock(courier, building, created_at=get_current_time() - timedelta(days=30))

    courier_client.post(f"/buildings/{building.id}/unlock")

    assert count_rows(Unlock) == 2


def test_20_concurrent_unlocks_under_quota_2_create_2(organization, courier_client):
    urls = create_unlock_urls(organization, 20)

    responses = run_concurrently([partial(courier_client.post, url) for url in urls])

    assert sorted(response.status_code for response in responses) == [200] * 2 + [402] * 18
    assert count_rows(Unlock) == 2


def test_concurrent_unlocks_of_one_building_create_1(organization, courier_client):
    [url] = create_unlock_urls(organization, 1)

    responses = run_concurrently([partial(courier_client.post, url)] * 8)

    assert {response.status_code for response in responses} == {200}
    assert count_rows(Unlock) == 1


def test_quota_lowered_below_the_count_refuses(organization, courier_client):
    *urls, last_url = create_unlock_urls(organization, 3)
    for url in urls:
        courier_client.post(url)
    organization.monthly_quota = 1
    db.session.commit()

    assert courier_client.post(last_url).status_code == 402


def test_unlimited_policy_ignores_the_stored_quota(organization, courier_client):
    organization.unlock_policy = UnlockPolicy.UNLIMITED
    urls = create_unlock_urls(organization, 3)

    assert {courier_client.post(url).status_code for url in urls} == {200}


def test_quota_counts_only_this_member_in_this_organization(
    organization, other_organization, courier, courier_client
):
    create_unlock(create_membership(organization), create_available_building(organization))
    other_membership = create_membership(other_organization, user=courier.user)
    create_unlock(other_membership, create_available_building(other_organization))

    assert courier_client.get("/me/unlock-quota").json["remaining"] == 2


def test_contributor_spends_no_unlock(organization, contributor_client):
    [url] = create_unlock_urls(organization, 1)

    assert contributor_client.post(url).json["availability"] == "unlocked"
    assert count_rows(Unlock) == 0


def test_building_without_directions_costs_nothing(organization, courier_client):
    response = courier_client.post(f"/buildings/{create_building(organization).id}/unlock")

    assert (response.status_code, response.json["code"]) == (409, "no_directions")
    assert count_rows(Unlock) == 0


@pytest.mark.parametrize(
    ("time_zone", "month_start"),
    [("Pacific/Auckland", "2030-01-31T11:00Z"), ("America/Los_Angeles", "2030-02-01T08:00Z")],
)
def test_month_turns_in_the_time_zone_of_the_organization(
    organization, courier, time_zone, month_start
):
    month_start = datetime.fromisoformat(month_start)
    organization.time_zone = time_zone
    urls = create_unlock_urls(organization, 3)

    with time_machine.travel(month_start - timedelta(seconds=1), tick=False) as clock:
        client = create_client(courier)
        assert [client.post(url).status_code for url in urls] == [200, 200, 402]
        resets_at = client.get("/me/unlock-quota").json["resetsAt"]
        assert datetime.fromisoformat(resets_at) == month_start
        clock.shift(1)
        assert client.post(urls[2]).status_code == 200


def test_december_ends_in_the_next_year():
    bounds = get_month_bounds(datetime.fromisoformat("2030-12-15T00:00Z"), "UTC")

    assert [bound.date().isoformat() for bound in bounds] == ["2030-12-01", "2031-01-01"]
