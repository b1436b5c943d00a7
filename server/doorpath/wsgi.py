"""Entry point for Gunicorn and the Flask command line."""

import gc

from doorpath.app import create_app

app = create_app()

# Start-up objects never become garbage, and scanning them would pause requests.
gc.freeze()
