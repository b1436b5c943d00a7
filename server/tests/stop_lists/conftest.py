import pytest

from tests.stop_lists.list_client import ListClient


@pytest.fixture
def stop_list(courier_client):
    """An empty list of the courier."""
    stop_list = ListClient(courier_client)
    assert stop_list.create().status_code == 201
    return stop_list
