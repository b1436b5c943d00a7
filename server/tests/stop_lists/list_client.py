from datetime import datetime, timedelta
from uuid import uuid4

from doorpath.database import get_current_time


def create_id():
    return str(uuid4())


def get_time_in(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def parse_time(text):
    return datetime.fromisoformat(text)


def build_stops(*texts):
    return [{"id": create_id(), "text": text} for text in texts]


def build_numbered_stops(stop_count):
    return build_stops(*(f"Mannerheimintie {number}" for number in range(1, stop_count + 1)))


class ListClient:
    """The routes of one list, called through `client`."""

    def __init__(self, client, list_id=None):
        self.client = client
        self.id = list_id or create_id()
        self.path = f"/lists/{self.id}"

    def create(self, name="Monday", **fields):
        return self.client.post("/lists", json={"id": self.id, "name": name, **fields})

    def get(self):
        return self.client.get(self.path)

    def rename(self, name, **fields):
        return self.client.patch(self.path, json={"name": name, **fields})

    def delete(self):
        return self.client.delete(self.path)

    def post_stops(self, stops, **fields):
        return self.client.post(f"{self.path}/stops", json={"stops": stops, **fields})

    def add_stops(self, *texts):
        stops = build_stops(*texts)
        assert self.post_stops(stops).status_code == 204
        return [stop["id"] for stop in stops]

    def reorder(self, stop_ids, **fields):
        return self.client.put(f"{self.path}/order", json={"stopIds": stop_ids, **fields})

    def set_status(self, stop_ids, status, **fields):
        body = {"stopIds": stop_ids, "status": status, **fields}
        return self.client.put(f"{self.path}/status", json=body)

    def set_note(self, stop_id, note, **fields):
        return self.client.patch(f"{self.path}/stops/{stop_id}", json={"note": note, **fields})

    def delete_stop(self, stop_id):
        return self.client.delete(f"{self.path}/stops/{stop_id}")

    def get_stops(self):
        return self.get().json["stops"]

    def get_values(self, field):
        return [stop[field] for stop in self.get_stops()]
