from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from doorpath.background import build_schedule_entry
from doorpath.mail import send_text_mail
from doorpath.organizations.models import Membership, Role
from doorpath.outbox import process_due_rows_exclusively

ROLE_DESCRIPTIONS = {
    Role.COURIER: "a courier",
    Role.CONTRIBUTOR: "a contributor",
    Role.ADMIN: "an admin",
}

INVITATION_MAIL_BODY = """\
{organization_name} has invited you to Doorpath as {role}.

Doorpath shows couriers the way from the street to the right door.

To join, open the Doorpath app and sign in with {email}.
"""


def send_invitation_mail(membership: Membership) -> None:
    organization_name = " ".join(membership.organization.name.split())
    email = membership.user.email
    body = INVITATION_MAIL_BODY.format(
        organization_name=organization_name, role=ROLE_DESCRIPTIONS[membership.role], email=email
    )
    message_key = f"{membership.organization_id}/{email}/{membership.invitation_due_at}"
    send_text_mail(email, f"Join {organization_name} on Doorpath", body, message_key)
    membership.invitation_due_at = None


@shared_task
def send_invitations() -> None:
    due_invitations = (
        select(Membership)
        .where(Membership.invitation_due_at.is_not(None))
        .order_by(Membership.invitation_due_at)
    )
    process_due_rows_exclusively(due_invitations, send_invitation_mail, lock_name="invitations")


BEAT_SCHEDULE = {
    "send-invitations": build_schedule_entry(send_invitations, timedelta(minutes=1)),
}
