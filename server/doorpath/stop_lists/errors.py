from http import HTTPStatus

from doorpath.errors import ApiError, ConflictError, NotFoundError
from doorpath.stop_lists.limits import MAX_LIST_COUNT, MAX_STOP_COUNT


class StopListNotFoundError(NotFoundError):
    message = "This list doesn't exist"


class StopNotFoundError(NotFoundError):
    message = "This stop isn't in the list"


class StopListDeletedError(ApiError):
    status = HTTPStatus.GONE
    code = "stop_list_deleted"
    message = "This list was deleted"


class StopLimitReachedError(ConflictError):
    code = "stop_limit_reached"
    message = f"A list holds up to {MAX_STOP_COUNT} stops"


class ListLimitReachedError(ConflictError):
    code = "list_limit_reached"
    message = f"You can keep up to {MAX_LIST_COUNT:,} lists. Delete an old one first."
