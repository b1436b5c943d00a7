from doorpath.errors import ConflictError


class VersionConflictError(ConflictError):
    code = "version_conflict"
    message = "Data changed, re-review"


class AlreadyReviewedError(ConflictError):
    code = "already_reviewed"
    message = "This contribution is no longer pending"


class AddressTakenError(ConflictError):
    code = "address_taken"
    message = "Another building with directions already has this address"
