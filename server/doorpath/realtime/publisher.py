"""Publishes Socket.IO messages to Redis, from any process."""

import json
import time

import structlog
from redis import Redis, RedisError
from redis.exceptions import TimeoutError as RedisTimeoutError
from socketio import PubSubManager

from doorpath.config import REDIS_TIMEOUT_OPTIONS

SUSPENSION_SECONDS = 5

logger = structlog.get_logger()


class EventPublisher(PubSubManager):  # type: ignore[misc]
    """Drops messages while Redis fails.

    A timeout suspends publishing, because writes that each wait for a frozen Redis would
    occupy every API worker.
    """

    def __init__(self, url: str, channel: str) -> None:
        super().__init__(channel=channel, write_only=True)
        self.redis = Redis.from_url(url, **REDIS_TIMEOUT_OPTIONS)
        self.suspended_until = 0.0

    def _publish(self, data: dict[str, object]) -> None:
        if time.monotonic() < self.suspended_until:
            return
        try:
            self.redis.publish(self.channel, json.dumps(data))
        except RedisError as error:
            if isinstance(error, RedisTimeoutError):
                self.suspended_until = time.monotonic() + SUSPENSION_SECONDS
            logger.warning("event_dropped", reason=str(error))
