from datetime import timedelta
from uuid import UUID

import pytest

from doorpath.database import db, get_current_time
from doorpath.organizations.models import Role
from doorpath.photos.models import Photo
from tests.contributions.builders import build_new_building, build_step, submit_contribution
from tests.factories import create_available_building, create_membership, create_unlock, save
from tests.helpers import create_client
from tests.photos.images import upload_photo


def get_status(client, photo_id):
    return client.get(f"/photos/{photo_id}").status_code


@pytest.fixture
def photo(admin_client):
    return db.session.get(Photo, UUID(upload_photo(admin_client)))


@pytest.fixture
def building(organization, photo):
    return create_available_building(organization, photo=photo)


@pytest.fixture
def proposed_photo_id(contributor_client):
    photo_id = upload_photo(contributor_client)
    body = build_new_building(steps=[build_step(photoId=photo_id)])
    submit_contribution(contributor_client, body)
    return photo_id


def test_courier_with_an_unlock_sees_the_photo(courier, courier_client, building, photo):
    create_unlock(courier, building)

    assert get_status(courier_client, photo.id) == 200


def test_other_unlocks_do_not_reveal_the_photo(
    organization, courier, courier_client, building, photo
):
    create_unlock(create_membership(organization), building)
    create_unlock(courier, create_available_building(organization, house_number="7"))

    assert get_status(courier_client, photo.id) == 404


def test_expired_unlock_does_not_reveal_the_photo(courier, courier_client, building, photo):
    create_unlock(courier, building, created_at=get_current_time() - timedelta(days=31))

    assert get_status(courier_client, photo.id) == 404


@pytest.mark.usefixtures("building")
def test_contributor_needs_no_unlock(contributor_client, photo):
    assert get_status(contributor_client, photo.id) == 200


def test_proposed_photo_is_for_its_author_and_admins(
    organization, contributor_client, admin_client, courier_client, proposed_photo_id
):
    colleague_client = create_client(create_membership(organization, Role.CONTRIBUTOR))

    assert get_status(contributor_client, proposed_photo_id) == 200
    assert get_status(admin_client, proposed_photo_id) == 200
    assert get_status(colleague_client, proposed_photo_id) == 404
    assert get_status(courier_client, proposed_photo_id) == 404


def test_demoted_author_loses_access(contributor, contributor_client, proposed_photo_id):
    contributor.role = Role.COURIER
    save(contributor)

    assert get_status(contributor_client, proposed_photo_id) == 404


def test_logo_is_for_every_member(organization, admin_client, courier_client):
    organization.logo_photo_id = UUID(upload_photo(admin_client, purpose="logo"))
    save(organization)

    assert get_status(courier_client, organization.logo_photo_id) == 200


def test_admin_of_another_organization_has_no_access(other_organization, photo):
    client = create_client(create_membership(other_organization, Role.ADMIN))

    assert get_status(client, photo.id) == 404
