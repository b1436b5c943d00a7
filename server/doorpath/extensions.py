"""Flask extensions, bound to an application by `create_app`."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_login import LoginManager
from flask_migrate import Migrate

limiter = Limiter(get_remote_address)
login_manager = LoginManager()
migrate = Migrate()
