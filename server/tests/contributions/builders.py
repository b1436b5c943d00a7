"""Request bodies for contributions, and helpers that send them."""

from uuid import uuid4

from tests.factories import DEFAULT_LAT, DEFAULT_LNG


def build_marker(**fields):
    defaults = {"type": "door", "lat": DEFAULT_LAT, "lng": DEFAULT_LNG, "label": "Front door"}
    return {"id": str(uuid4())} | defaults | fields


def build_step(order=1, **fields):
    return {"id": str(uuid4()), "order": order, "kind": "door", "text": "Push the door"} | fields


def build_payload(markers=None, steps=None, **building_fields):
    building = {
        "street": "Mannerheimintie",
        "houseNumber": "5",
        "postcode": "00100",
        "city": "Helsinki",
        "lat": DEFAULT_LAT,
        "lng": DEFAULT_LNG,
    }
    return {
        "building": building | building_fields,
        "markers": [build_marker()] if markers is None else markers,
        "steps": [build_step()] if steps is None else steps,
    }


def build_new_building(**payload_fields):
    return {"id": str(uuid4()), "type": "new_building", "payload": build_payload(**payload_fields)}


def build_edit(building_id, base_version=1, **payload_fields):
    fields = {"type": "edit", "buildingId": str(building_id), "baseVersion": base_version}
    return build_new_building(**payload_fields) | fields


def build_request(building_id=None, **fields):
    subject = {"buildingId": str(building_id)} if building_id else {}
    return {"id": str(uuid4()), "type": "request"} | subject | fields


def submit_contribution(client, body):
    response = client.post("/contributions", json=body)
    assert response.status_code == 201, response.json
    return response.json["id"]


def post_approval(client, contribution_id, **body):
    return client.post(f"/contributions/{contribution_id}/approve", json=body)


def publish_contribution(admin_client, body, author_client=None):
    """Submit and approve `body`, and return the approved contribution."""
    contribution_id = submit_contribution(author_client or admin_client, body)
    response = post_approval(admin_client, contribution_id)
    assert response.status_code == 200, response.json
    return response.json
