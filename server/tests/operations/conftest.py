import pytest

from tests.stack import SocketClient


@pytest.fixture
def open_socket():
    """Return a function that connects a socket, which is closed after the test."""
    sockets = []

    def open_socket(url, auth):
        sockets.append(SocketClient().connect(url, auth))
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        socket.close()
