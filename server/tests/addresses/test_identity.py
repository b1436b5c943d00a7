import pytest

from doorpath.addresses import identity
from doorpath.addresses.address import Address
from doorpath.addresses.identity import (
    change_address,
    find_building,
    lock_addresses,
    merge_draft,
)
from doorpath.addresses.models import FormerAddress
from doorpath.buildings.models import Building
from doorpath.database import db
from tests.factories import create_available_building, create_building
from tests.helpers import count_rows, run_concurrently

ADDRESS = Address("Erlenstraße", "1-3", "00100", "Aubach", 60.17, 24.94)
WITHOUT_POSITION = ADDRESS._replace(lat=None, lng=None)


@pytest.mark.parametrize(
    ("address", "is_same"),
    [
        (ADDRESS._replace(street="erlen str.", house_number="1 – 3"), True),
        (ADDRESS._replace(lat=60.1717, city="Oberdorf"), True),
        (ADDRESS._replace(lat=60.1719), False),
        (ADDRESS._replace(house_number="13"), False),
        (WITHOUT_POSITION._replace(postcode="", city=""), True),
        (WITHOUT_POSITION._replace(city="Aubach am See"), True),
        (WITHOUT_POSITION._replace(city="Oberdorf"), False),
        (WITHOUT_POSITION._replace(postcode="00200"), False),
    ],
)
def test_finds_a_building_by_identity(organization, address, is_same):
    building = identity.create_building(organization.id, ADDRESS)

    assert (find_building(organization.id, address) is building) == is_same


def test_the_address_lock_prevents_a_duplicate_building(app, organization):
    organization_id = organization.id

    def find_or_create():
        with app.app_context():
            lock_addresses(organization_id)
            building = find_building(organization_id, ADDRESS)
            building = building or identity.create_building(organization_id, ADDRESS)
            db.session.commit()
            return building.id

    assert len(set(run_concurrently([find_or_create] * 6))) == 1


def test_search_follows_a_changed_address(organization, courier_client):
    building = create_building(organization, "Lindenhof", "5")

    change_address(building, ADDRESS)
    db.session.commit()

    def search(text):
        return courier_client.get("/buildings/search", query_string={"q": text}).json["results"][0]

    assert search("Elrenstraße 1-3")["formattedAddress"] == "Erlenstraße 1-3, 00100 Aubach"
    assert search("Lindenhof 5")["buildingId"] is None


def test_a_merged_draft_remains_as_a_former_address(organization):
    draft = create_building(organization, "Lindenhof", "5")
    target = create_available_building(organization)

    merge_draft(draft, target)

    assert count_rows(Building) == 1
    assert count_rows(FormerAddress, FormerAddress.building_id == target.id) == 1


def test_refuses_to_merge_a_contributed_building(organization):
    contributed = create_available_building(organization, street="Lindenhof")

    with pytest.raises(ValueError, match="is no draft"):
        merge_draft(contributed, create_available_building(organization))
