import pytest

from doorpath.photos.models import PhotoPurpose
from tests.factories import create_photo


def test_members_see_changed_settings(organization, admin_client, courier_client):
    changes = {
        "name": "Red Parcels",
        "logoPhotoId": str(create_photo(organization, purpose=PhotoPurpose.LOGO).id),
        "primaryColor": "#FF0000",
        "defaultLat": 52.52,
        "defaultLng": 13.4,
        "unlockPolicy": "quota",
        "monthlyQuota": 2,
        "timeZone": "Europe/Berlin",
    }

    admin_client.patch("/organization", json=changes)

    [membership] = courier_client.get("/me/memberships").json["memberships"]
    assert membership["organization"] == changes | {"id": str(organization.id), "country": "FI"}


def test_null_clears_the_logo_and_keeps_the_name(organization, admin_client):
    logo = create_photo(organization, purpose=PhotoPurpose.LOGO)
    admin_client.patch("/organization", json={"logoPhotoId": str(logo.id)})

    response = admin_client.patch("/organization", json={"logoPhotoId": None, "name": None})

    assert (response.json["logoPhotoId"], response.json["name"]) == (None, "Harbour Couriers")


def test_change_is_announced_to_the_organization(organization, admin_client, emitted_events):
    admin_client.patch("/organization", json={"primaryColor": "#FF0000"})

    expected_rooms = {f"organization:{organization.id}"}
    assert emitted_events == [("organization", str(organization.id), expected_rooms)]


@pytest.mark.parametrize(
    "changes",
    [
        {"unlockPolicy": "quota"},
        {"monthlyQuota": -1},
        {"primaryColor": "red"},
        {"timeZone": "../../etc/passwd"},
        {"defaultLat": 91},
        {"country": "US"},
    ],
)
def test_invalid_change_is_refused_whole(admin_client, changes):
    before = admin_client.get("/organization").json

    response = admin_client.patch("/organization", json={"name": "New name", **changes})

    assert response.status_code == 422
    assert admin_client.get("/organization").json == before


def test_building_photo_cannot_become_the_logo(organization, admin_client):
    changes = {"logoPhotoId": str(create_photo(organization).id)}

    assert admin_client.patch("/organization", json=changes).status_code == 422


def test_logo_of_another_organization_is_refused(other_organization, admin_client):
    changes = {"logoPhotoId": str(create_photo(other_organization, purpose=PhotoPurpose.LOGO).id)}

    assert admin_client.patch("/organization", json=changes).status_code == 422


def test_time_zones_have_a_country_and_an_offset(admin_client):
    time_zones = admin_client.get("/time-zones").json["timeZones"]

    assert {"name": "Asia/Kolkata", "countryName": "India", "utcOffsetMinutes": 330} in time_zones
