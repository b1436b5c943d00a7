"""What each slice adds to the application. Importing a slice also registers its models."""

from doorpath.addresses import commands as address_commands
from doorpath.addresses import routes as address_routes
from doorpath.auth import routes as auth_routes
from doorpath.auth import tasks as auth_tasks
from doorpath.buildings import routes as building_routes
from doorpath.contributions import routes as contribution_routes
from doorpath.health import routes as health_routes
from doorpath.organizations import commands as organization_commands
from doorpath.organizations import routes as organization_routes
from doorpath.organizations import tasks as organization_tasks
from doorpath.photos import routes as photo_routes
from doorpath.photos import tasks as photo_tasks
from doorpath.stop_lists import routes as stop_list_routes

API_BLUEPRINTS = [
    health_routes.blueprint,
    auth_routes.blueprint,
    organization_routes.blueprint,
    building_routes.blueprint,
    address_routes.blueprint,
    stop_list_routes.blueprint,
    contribution_routes.blueprint,
    photo_routes.blueprint,
]

COMMAND_BLUEPRINTS = [organization_commands.blueprint, address_commands.blueprint]

BEAT_SCHEDULE = {
    **auth_tasks.BEAT_SCHEDULE,
    **organization_tasks.BEAT_SCHEDULE,
    **photo_tasks.BEAT_SCHEDULE,
}
