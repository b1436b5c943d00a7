"""The development server's command line: `python -m dev.server COMMAND`."""

import logging

import click
from flask_migrate import upgrade
from sqlalchemy import exists, select
from werkzeug.serving import is_running_from_reloader, run_simple

from doorpath.database import db
from doorpath.organizations.models import Organization

from . import services
from .app import create_development_app
from .demo.buildings import ALL_DIRECTIONS
from .demo.organizations import create_demo_organizations
from .demo.people import TEST_LOGINS
from .demo.photos import render_pictures
from .demo.proposals import ALL_PROPOSALS
from .settings import HOST, STATE_DIRECTORY, load_settings


@click.group()
def cli() -> None:
    """Run Doorpath's server with demo data and stand-ins for mail and Google."""


@cli.command("prepare")
@click.option("--seed/--no-seed", default=True, help="Add the demo data to an empty database.")
def prepare_database(seed: bool) -> None:
    """Create and migrate the database, and print the test logins."""
    settings = load_settings()
    services.check_redis(settings)
    services.create_database_if_missing(settings)
    click.echo("Preparing the demo district…")
    render_pictures([*ALL_DIRECTIONS, *ALL_PROPOSALS])
    with create_development_app().app_context():
        upgrade()
        if not seed:
            return
        if not db.session.scalar(select(exists(Organization))):
            create_demo_organizations()
            db.session.commit()
    click.echo("Test logins (their codes arrive in the preview's inbox):")
    for person, description in TEST_LOGINS.items():
        click.echo(f"  {person.email:<26}{description}")


@cli.command("api")
@click.option("--port", envvar="API_PORT", default=8000, show_envvar=True)
@click.option("--reload/--no-reload", default=True, help="Restart when a source file changes.")
def run_api(port: int, reload: bool) -> None:
    """Serve the API, its sockets and the mail inbox."""
    app = create_development_app()
    # The reloader's parent process only watches files, and must leave the SMTP port free.
    if is_running_from_reloader() or not reload:
        app.extensions["inbox"].start_smtp_server(load_settings().mail_port)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    run_simple(HOST, port, app, threaded=True, use_reloader=reload)


@cli.command("worker")
def run_worker() -> None:
    """Run the background tasks."""
    celery = create_development_app().extensions["celery"]
    celery.start(["--quiet", "worker", "--pool=threads", "--concurrency=2"])


@cli.command("beat")
def run_beat() -> None:
    """Enqueue the scheduled tasks."""
    STATE_DIRECTORY.mkdir(exist_ok=True)
    celery = create_development_app().extensions["celery"]
    celery.start(["--quiet", "beat", f"--schedule={STATE_DIRECTORY / 'beat-schedule'}"])


@cli.command("drop")
def drop_data() -> None:
    """Delete the database and the Redis keys. The next `prepare` seeds again."""
    settings = load_settings()
    services.drop_database(settings)
    services.delete_redis_keys(settings)


if __name__ == "__main__":
    cli()
