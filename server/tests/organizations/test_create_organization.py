from uuid import UUID

import pytest

from doorpath.database import db
from doorpath.organizations.models import Organization
from tests.helpers import count_rows, sign_in

OPTIONS = {
    "--name": "Harbour Couriers",
    "--admin-email": "Admin@example.com",
    "--time-zone": "Europe/Helsinki",
    "--lat": "60.17",
    "--lng": "24.94",
}


@pytest.fixture
def run_command(app):
    def run(overrides=()):
        options = OPTIONS | dict(overrides)
        arguments = [f"{name}={value}" for name, value in options.items()]
        return app.test_cli_runner().invoke(args=["create-organization", *arguments])

    return run


def read_organization(result):
    return db.session.get_one(Organization, UUID(result.stdout.splitlines()[-1]))


def test_first_admin_can_sign_in(run_command, anonymous_client, inbox):
    organization = read_organization(run_command())

    token = sign_in(anonymous_client, inbox, "admin@example.com").json["token"]

    headers = {"Authorization": f"Bearer {token}", "X-Organization-Id": str(organization.id)}
    assert anonymous_client.get("/organization/members", headers=headers).status_code == 200


def test_country_defaults_to_that_of_the_time_zone(run_command):
    assert read_organization(run_command()).country == "FI"


def test_country_can_be_given(run_command):
    assert read_organization(run_command({"--time-zone": "UTC", "--country": "gb"})).country == "GB"


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"--admin-email": "admin"}, "valid email"),
        ({"--time-zone": "Helsinki"}, "time zone"),
        ({"--time-zone": "UTC"}, "country"),
        ({"--country": "XX"}, "country"),
        ({"--lat": "nan"}, "lat"),
    ],
)
def test_invalid_option_is_explained(run_command, overrides, expected_message):
    result = run_command(overrides)

    assert result.exit_code == 2
    assert expected_message in result.stderr.splitlines()[-1]
    assert count_rows(Organization) == 0
