from redis import Redis, RedisError
from sqlalchemy import select

from doorpath.config import REDIS_TIMEOUT_OPTIONS, get_settings
from doorpath.database import db
from doorpath.routing import Access, create_blueprint, read_only, requires
from doorpath.schemas import ResponseModel

blueprint = create_blueprint("health", __name__)


class Readiness(ResponseModel):
    is_redis_available: bool


def is_redis_available() -> bool:
    try:
        with Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUT_OPTIONS) as redis:
            return bool(redis.ping())
    except RedisError:
        return False


@blueprint.get("/health", responses={204: None})
@requires(Access.PUBLIC)
def check_health() -> None:
    """Answer while the process runs"""


@blueprint.get("/ready", responses={200: Readiness})
@requires(Access.PUBLIC)
@read_only
def check_readiness() -> Readiness:
    """Answer 503 while PostgreSQL is unreachable

    Couriers can work without Redis, so its state is reported without failing the check.
    """
    db.session.execute(select(1))
    return Readiness(is_redis_available=is_redis_available())
