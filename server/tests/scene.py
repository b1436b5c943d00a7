"""The rows and clients that a sample request needs."""

from functools import cached_property
from io import BytesIO
from itertools import count
from uuid import uuid4

from PIL import Image

from doorpath.auth.google import GoogleIdentity
from doorpath.database import db
from doorpath.organizations.models import Role
from tests import factories
from tests.helpers import create_client

HOUSE_NUMBERS = count(1)


def accept_google_token(token):
    return GoogleIdentity(token, f"{token}@gmail.com", name=None, is_email_authoritative=True)


def create_email():
    return f"{uuid4().hex}@example.com"


def encode_image(size):
    buffer = BytesIO()
    Image.radial_gradient("L").resize(size).convert("RGB").save(buffer, "JPEG")
    return buffer.getvalue()


def send_setup_request(client, method, path, **options):
    response = client.open(path, method=method, **options)
    assert response.status_code < 300, response.json
    return response.json


class Scene:
    """Prepares data that `owner`, an active membership, is allowed to use."""

    stop_count = 2
    invitation_count = 2
    image_size = (64, 48)

    def __init__(self, owner):
        self.owner = owner
        self.organization = owner.organization
        self.client = create_client(owner)

    @cached_property
    def contributor_client(self):
        return create_client(factories.create_membership(self.organization, Role.CONTRIBUTOR))

    def get_building(self):
        """Return a building with directions, which is locked for `owner`."""
        house_number = str(next(HOUSE_NUMBERS))
        return factories.create_available_building(self.organization, house_number=house_number)

    def get_address_lines(self):
        return [self.get_building().formatted_address for _ in range(self.stop_count)]

    def unlock(self, building):
        factories.create_unlock(self.owner, building)
        return building

    def create_member(self, **columns):
        return factories.create_membership(self.organization, **columns)

    def create_list(self, has_stops=True):
        """Return the path of a new stop list, and the ids of its stops."""
        stop_list = send_setup_request(self.client, "POST", "/lists", json={"name": "Early round"})
        path = f"/lists/{stop_list['id']}"
        if not has_stops:
            return path, []
        stops = [{"id": str(uuid4()), "text": line} for line in self.get_address_lines()]
        send_setup_request(self.client, "POST", f"{path}/stops", json={"stops": stops})
        return path, [stop["id"] for stop in stops]

    def build_upload(self):
        return {"id": str(uuid4()), "file": (BytesIO(encode_image(self.image_size)), "door.jpg")}

    def create_step_photo(self, building):
        photo = send_setup_request(
            self.contributor_client, "POST", "/photos", data=self.build_upload()
        )
        building.steps[0].photo_id = photo["id"]
        db.session.commit()
        return photo["id"]

    def build_edit(self):
        building = self.get_building()
        position = {"lat": building.lat, "lng": building.lng}
        address = {"street": building.street, "houseNumber": building.house_number}
        door = {"id": str(uuid4()), "type": "door", "label": "Side door", "accessCode": "2580"}
        step = {"order": 1, "kind": "door", "text": "Go in", "floor": 1, "markerId": door["id"]}
        return {
            "type": "edit",
            "buildingId": str(building.id),
            "baseVersion": building.version,
            "authorNote": "The door has moved",
            "payload": {
                "building": {
                    **address,
                    **position,
                    "postcode": building.postcode,
                    "city": building.city,
                },
                "markers": [door | position],
                "steps": [step],
            },
        }

    def build_own_contribution(self):
        """Return the largest kind of contribution that the owner's role may submit."""
        if self.owner.role is Role.COURIER:
            return {"type": "request", "buildingId": str(self.get_building().id)}
        return self.build_edit()

    def submit_own_contribution(self):
        body = self.build_own_contribution()
        return send_setup_request(self.client, "POST", "/contributions", json=body)["id"]

    def submit_colleague_edit(self):
        body = self.build_edit()
        return send_setup_request(self.contributor_client, "POST", "/contributions", json=body)[
            "id"
        ]

    def create_approved_request(self):
        """Return the id of a building that has an approved request."""
        building_id = str(self.get_building().id)
        body = {"type": "request", "buildingId": building_id}
        request = send_setup_request(self.contributor_client, "POST", "/contributions", json=body)
        admin_client = create_client(self.create_member(role=Role.ADMIN))
        send_setup_request(admin_client, "POST", f"/contributions/{request['id']}/approve", json={})
        return building_id
