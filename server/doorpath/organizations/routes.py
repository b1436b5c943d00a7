from doorpath.auth.access import get_current_identity, get_current_member
from doorpath.auth.service import extend_session
from doorpath.database import db, get_current_time
from doorpath.organizations import directory, invitations, members, schemas, service
from doorpath.organizations.models import Organization
from doorpath.organizations.time_zones import (
    get_country_by_time_zone,
    get_country_names,
    get_utc_offset_minutes,
)
from doorpath.rate_limits import limit_invitation_mails
from doorpath.routing import Access, create_blueprint, read_only, requires
from doorpath.schemas import IdPath

blueprint = create_blueprint("organizations", __name__)


def get_current_organization() -> Organization:
    return db.session.get_one(Organization, get_current_member().organization_id)


@blueprint.get("/me/memberships", responses={200: schemas.MembershipList})
@requires(Access.SIGNED_IN)
def list_memberships() -> schemas.MembershipList:
    """List the caller's organizations

    The app calls this whenever it opens, so it also accepts invitations and extends the session.
    """
    identity = get_current_identity()
    extend_session(identity.session_id)
    invitations.accept_invitations(identity.user_id)
    memberships = service.list_active_memberships(identity.user_id)
    db.session.commit()
    return schemas.MembershipList.model_validate({"memberships": memberships})


@blueprint.get("/organization", responses={200: schemas.Organization})
@requires(Access.MEMBER)
@read_only
def get_organization() -> schemas.Organization:
    """Get the organization's settings"""
    return schemas.Organization.model_validate(get_current_organization())


@blueprint.patch("/organization", responses={200: schemas.Organization})
@requires(Access.ADMIN)
def update_organization(body: schemas.OrganizationChanges) -> schemas.Organization:
    """Change the organization's settings"""
    organization = members.lock_organization(get_current_member())
    service.update_organization(organization, body)
    db.session.commit()
    return schemas.Organization.model_validate(organization)


@blueprint.get("/time-zones", responses={200: schemas.TimeZoneList})
@requires(Access.SIGNED_IN)
@read_only
def list_time_zones() -> schemas.TimeZoneList:
    """List every country's time zones, with their current offsets"""
    now = get_current_time()
    return schemas.TimeZoneList(
        time_zones=[
            schemas.TimeZone(
                name=name,
                country_name=get_country_names()[country],
                utc_offset_minutes=get_utc_offset_minutes(now, name),
            )
            for name, country in sorted(get_country_by_time_zone().items())
        ]
    )


@blueprint.get("/organization/members", responses={200: schemas.MemberPage})
@requires(Access.ADMIN)
@read_only
def list_members(query: schemas.MemberQuery) -> schemas.MemberPage:
    """List active and invited members by email"""
    return directory.list_members(get_current_organization(), query)


@blueprint.post("/organization/members", responses={201: schemas.Member})
@requires(Access.ADMIN)
def invite_member(body: schemas.NewMember) -> tuple[schemas.Member, int]:
    """Invite one email address"""
    admin = get_current_member()
    limit_invitation_mails(admin.organization_id, mail_count=1)
    organization = members.lock_organization(admin)
    invitations.invite_user(organization.id, body.email, body.role)
    member = directory.get_member(organization, body.email)
    db.session.commit()
    return member, 201


@blueprint.post("/organization/invitations", responses={200: schemas.InvitationResultList})
@requires(Access.ADMIN)
def invite_members(body: schemas.NewInvitations) -> schemas.InvitationResultList:
    """Invite a list of email addresses, with one result for each"""
    admin = get_current_member()
    limit_invitation_mails(admin.organization_id, mail_count=len(body.emails))
    organization = members.lock_organization(admin)
    results = invitations.invite_pasted_emails(organization.id, body.emails, body.role)
    db.session.commit()
    return schemas.InvitationResultList(results=results)


@blueprint.post("/organization/members/<uuid:id>/resend-invitation", responses={204: None})
@requires(Access.ADMIN)
def resend_invitation(path: IdPath) -> None:
    """Mail the invitation of the user `id` again"""
    admin = get_current_member()
    limit_invitation_mails(admin.organization_id, mail_count=1)
    invitations.resend_invitation(members.lock_membership(admin, path.id))
    db.session.commit()


@blueprint.patch("/organization/members/<uuid:id>", responses={200: schemas.Member})
@requires(Access.ADMIN)
def update_member(path: IdPath, body: schemas.MemberChanges) -> schemas.Member:
    """Set the role of the user `id`"""
    membership = members.lock_membership(get_current_member(), path.id)
    members.set_role(membership, body.role)
    member = directory.get_member(membership.organization, membership.user.email)
    db.session.commit()
    return member


@blueprint.delete("/organization/members/<uuid:id>", responses={204: None})
@requires(Access.ADMIN)
def remove_member(path: IdPath) -> None:
    """Remove the user `id`, or revoke that user's invitation"""
    members.end_membership(members.lock_membership(get_current_member(), path.id))
    db.session.commit()
