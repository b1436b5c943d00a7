"""Factories that commit a valid row. Keyword arguments override its columns."""

from datetime import timedelta
from uuid import uuid4

from doorpath.addresses import identity
from doorpath.addresses.address import Address
from doorpath.auth.models import User
from doorpath.buildings.models import (
    BuildingStatus,
    Marker,
    MarkerType,
    Step,
    StepKind,
    Unlock,
)
from doorpath.database import db, get_current_time
from doorpath.organizations.models import Membership, MembershipStatus, Organization, Role
from doorpath.photos.models import Photo

DEFAULT_LAT = 60.1699
DEFAULT_LNG = 24.9384


def save(instance):
    db.session.add(instance)
    db.session.commit()
    return instance


def create_organization(**columns):
    defaults = {
        "name": "Harbour Couriers",
        "default_lat": DEFAULT_LAT,
        "default_lng": DEFAULT_LNG,
        "time_zone": "Europe/Helsinki",
        "country": "FI",
    }
    return save(Organization(**defaults | columns))


def create_user(**columns):
    defaults = {"email": f"{uuid4().hex[:12]}@example.com", "display_name": "Alex Virtanen"}
    return save(User(**defaults | columns))


def create_membership(organization, role=Role.COURIER, user=None, **columns):
    defaults = {"status": MembershipStatus.ACTIVE}
    user = user or create_user()
    return save(Membership(organization=organization, user=user, role=role, **defaults | columns))


def create_building(organization, street="Mannerheimintie", house_number="5", **columns):
    """Create a draft address record."""
    defaults = {
        "postcode": "00100",
        "city": "Helsinki",
        "lat": DEFAULT_LAT,
        "lng": DEFAULT_LNG,
    }
    parts = {name: columns.pop(name, value) for name, value in defaults.items()}
    building = identity.create_building(organization.id, Address(street, house_number, **parts))
    for name, value in columns.items():
        setattr(building, name, value)
    return save(building)


def create_available_building(organization, photo=None, **columns):
    """Create a building at version 1 with one door and one step, which both show `photo`."""
    defaults = {
        "status": BuildingStatus.AVAILABLE,
        "version": 1,
        "last_verified_at": get_current_time(),
    }
    building = create_building(organization, **defaults | columns)
    photo_id = photo.id if photo else None
    door = Marker(
        id=uuid4(),
        order=1,
        type=MarkerType.DOOR,
        lat=building.lat,
        lng=building.lng,
        label="Courtyard door",
        access_code="K4711#",
        access_hours="Weekdays until six",
        photo_id=photo_id,
    )
    step = Step(
        order=1,
        kind=StepKind.DOORBELL,
        text="Ring the top bell",
        doorbell_name="Korhonen",
        floor=3,
        marker_id=door.id,
        photo_id=photo_id,
    )
    building.markers.append(door)
    building.steps.append(step)
    return save(building)


def create_unlock(membership, building, created_at=None):
    created_at = created_at or get_current_time()
    return save(
        Unlock(
            user_id=membership.user_id,
            organization_id=membership.organization_id,
            building_id=building.id,
            created_at=created_at,
            expires_at=created_at + timedelta(days=30),
        )
    )


def create_photo(organization, **columns):
    """Create a photo row without a file."""
    defaults = {"storage_key": f"{uuid4()}.jpg", "width": 800, "height": 600}
    return save(Photo(organization_id=organization.id, **defaults | columns))
