from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, exists, select

from doorpath.auth.codes import CODE_LIFETIME_MINUTES, draw_code
from doorpath.auth.deletion import erase_account
from doorpath.auth.models import SignInCode, User, UserSession
from doorpath.background import build_schedule_entry
from doorpath.database import db, get_current_time
from doorpath.mail import send_text_mail
from doorpath.organizations.models import Membership, MembershipStatus
from doorpath.outbox import process_due_rows

CODE_MAIL_BODY = """\
Your Doorpath sign-in code is {code}.

It works once, for {lifetime_minutes} minutes. If you didn't ask for it, ignore this email.
"""


def send_code_mail(sign_in_code: SignInCode) -> None:
    code = draw_code(sign_in_code)
    body = CODE_MAIL_BODY.format(code=code, lifetime_minutes=CODE_LIFETIME_MINUTES)
    send_text_mail(sign_in_code.email, f"{code} is your Doorpath code", body)


@shared_task
def send_sign_in_codes() -> None:
    due_codes = (
        select(SignInCode)
        .where(SignInCode.code_hash.is_(None), SignInCode.expires_at > get_current_time())
        .order_by(SignInCode.created_at)
    )
    process_due_rows(due_codes, send_code_mail)


@shared_task
def erase_deleted_accounts() -> None:
    deleted_users = select(User).where(User.deletion_requested_at.is_not(None))
    process_due_rows(deleted_users, erase_account)


@shared_task
def delete_expired_records() -> None:
    """Delete expired codes and sessions, and the accounts that only revoked invitations made."""
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    has_membership = exists().where(
        Membership.user_id == User.id, Membership.status != MembershipStatus.REMOVED
    )
    unused_user_ids = (
        select(User.id)
        .where(User.last_signed_in_at.is_(None), ~has_membership)
        .with_for_update(skip_locked=True)
    )
    db.session.execute(delete(User).where(User.id.in_(unused_user_ids)))
    db.session.commit()


BEAT_SCHEDULE = {
    "send-sign-in-codes": build_schedule_entry(send_sign_in_codes, timedelta(seconds=20)),
    "erase-deleted-accounts": build_schedule_entry(erase_deleted_accounts, timedelta(minutes=1)),
    "delete-expired-records": build_schedule_entry(delete_expired_records, timedelta(hours=1)),
}
