from flask import current_app
from kombu.exceptions import OperationalError as BrokerError

from doorpath.auth import codes, schemas, service
from doorpath.auth.access import get_current_identity
from doorpath.auth.deletion import request_account_deletion
from doorpath.auth.google import GoogleIdentity, GoogleTokenVerifier
from doorpath.auth.models import User
from doorpath.auth.tasks import erase_deleted_accounts, send_sign_in_codes
from doorpath.auth.users import get_or_create_user
from doorpath.background import enqueue_after_commit
from doorpath.database import db
from doorpath.rate_limits import limit_code_requests, limit_sign_in_requests
from doorpath.routing import Access, create_blueprint, read_only, requires

blueprint = create_blueprint("auth", __name__)


def verify_google_token(token: str) -> GoogleIdentity:
    verify: GoogleTokenVerifier = current_app.extensions["verify_google_token"]
    return verify(token)


def complete_sign_in(user: User) -> schemas.Session:
    token = service.sign_in(user)
    db.session.commit()
    return schemas.Session(token=token, user=schemas.User.model_validate(user))


@blueprint.post("/auth/email/request", responses={204: None})
@requires(Access.PUBLIC)
def request_sign_in_code(body: schemas.CodeRequest) -> None:
    """Mail a sign-in code, which replaces any earlier one"""
    limit_sign_in_requests()
    limit_code_requests(body.email)
    sign_in_code = codes.add_code_request(body.email)
    db.session.commit()
    try:
        send_sign_in_codes.delay()
    except BrokerError:
        # The user is waiting for this mail, so refuse now rather than send it late.
        db.session.delete(sign_in_code)
        db.session.commit()
        raise


@blueprint.post("/auth/email/verify", responses={200: schemas.Session})
@requires(Access.PUBLIC)
def verify_sign_in_code(body: schemas.CodeVerification) -> schemas.Session:
    """Sign in with a mailed code"""
    limit_sign_in_requests()
    google_identity = verify_google_token(body.google_id_token) if body.google_id_token else None
    if not codes.redeem_code(body.email, body.code):
        db.session.commit()
        raise codes.InvalidCodeError
    user = get_or_create_user(body.email)
    if google_identity is not None:
        service.link_google_identity(user, google_identity)
    return complete_sign_in(user)


@blueprint.post("/auth/google", responses={200: schemas.Session})
@requires(Access.PUBLIC)
def sign_in_with_google(body: schemas.GoogleCredentials) -> schemas.Session:
    """Sign in with a Google ID token"""
    limit_sign_in_requests()
    return complete_sign_in(service.get_or_link_google_user(verify_google_token(body.id_token)))


@blueprint.post("/auth/signout", responses={204: None})
@requires(Access.SIGNED_IN)
def sign_out() -> None:
    """Revoke the caller's session token"""
    service.end_session(get_current_identity().session_id)
    db.session.commit()


@blueprint.get("/me", responses={200: schemas.User})
@requires(Access.SIGNED_IN)
@read_only
def get_user() -> schemas.User:
    """Get the caller's account"""
    return schemas.User.model_validate(db.session.get_one(User, get_current_identity().user_id))


@blueprint.patch("/me", responses={200: schemas.User})
@requires(Access.SIGNED_IN)
def update_user(body: schemas.UserChanges) -> schemas.User:
    """Change the caller's name or preferences"""
    user = db.session.get_one(User, get_current_identity().user_id)
    for name, value in body.model_dump(exclude_none=True).items():
        setattr(user, name, value)
    db.session.commit()
    return schemas.User.model_validate(user)


@blueprint.delete("/me", responses={204: None})
@requires(Access.SIGNED_IN)
def delete_account() -> None:
    """End the caller's sessions and memberships, and have the account erased"""
    request_account_deletion(get_current_identity().user_id)
    enqueue_after_commit(erase_deleted_accounts)
    db.session.commit()
