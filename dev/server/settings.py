"""Development defaults. An environment variable overrides each of them."""

import os
from pathlib import Path

from doorpath.config import Settings

HOST = "127.0.0.1"
STATE_DIRECTORY = Path(__file__).parents[2] / ".local"

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///doorpath_dev",
    "REDIS_URL": f"redis://{HOST}:6379/0",
    "REDIS_KEY_PREFIX": "doorpath_dev",
    "MEDIA_DIRECTORY": str(STATE_DIRECTORY / "media"),
    "SECRET_KEY": "development-only-key-that-protects-nothing",
    "MAIL_PORT": "8025",
    "MAIL_DEFAULT_SENDER": "Doorpath <doorpath@example.com>",
    "CODE_REQUEST_LIMIT_PER_EMAIL": "100 per 15 minutes",
    "SIGN_IN_LIMIT_PER_IP": "10000 per 15 minutes",
    "LOG_LEVEL": "WARNING",
}


def load_settings() -> Settings:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    # Mail always goes to the in-memory server, so no demo address receives any.
    return Settings(mail_server=HOST, mail_use_tls=False, mail_username=None, mail_password=None)
