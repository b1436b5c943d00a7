from flask import Blueprint

blueprint = Blueprint("address_commands", __name__, cli_group=None)
