from unittest.mock import Mock

import pytest
from redis.exceptions import ConnectionError, TimeoutError

from doorpath.realtime.publisher import SUSPENSION_SECONDS, EventPublisher


@pytest.fixture
def publisher():
    publisher = EventPublisher("redis://127.0.0.1", "events")
    publisher.redis = Mock()
    return publisher


def emit_event(publisher):
    publisher.emit("building", {"id": "1"}, to=["room"])


@pytest.mark.parametrize(
    ("error", "expected_call_count"), [(TimeoutError, 1), (ConnectionError, 2)]
)
def test_only_a_timeout_suspends_publishing(publisher, error, expected_call_count):
    publisher.redis.publish.side_effect = error

    emit_event(publisher)
    emit_event(publisher)

    assert publisher.redis.publish.call_count == expected_call_count


def test_publishing_resumes_after_the_suspension(publisher):
    publisher.redis.publish.side_effect = [TimeoutError, 1]
    emit_event(publisher)

    publisher.suspended_until -= SUSPENSION_SECONDS
    emit_event(publisher)

    assert publisher.redis.publish.call_count == 2
