import click
from flask import Blueprint
from pydantic import ValidationError

from doorpath.database import db
from doorpath.errors import ApiError, describe_validation_error
from doorpath.organizations import service
from doorpath.organizations.schemas import NewOrganization

blueprint = Blueprint("organization_commands", __name__, cli_group=None)


@blueprint.cli.command("create-organization")
@click.option("--name", required=True)
@click.option("--admin-email", required=True, help="Receives the first invitation.")
@click.option("--time-zone", required=True, help="An IANA name such as Europe/Helsinki.")
@click.option("--lat", required=True, type=float, help="Latitude of the default map centre.")
@click.option("--lng", required=True, type=float, help="Longitude of the default map centre.")
@click.option("--country", help="A two-letter code. Defaults to the time zone's country.")
def create_organization(**options: object) -> None:
    """Create an organization and invite its first admin. The last line is its id."""
    try:
        details = NewOrganization.model_validate(options)
        organization = service.create_organization(details)
    except ValidationError as error:
        raise click.UsageError(describe_validation_error(error)) from None
    except ApiError as error:
        raise click.UsageError(error.message) from None
    db.session.commit()
    click.echo(f"Created {organization.name} and invited {details.admin_email} as its admin.")
    click.echo(organization.id)
