"""Entry point for Gunicorn and the Flask command line."""

import gc

# Start-up objects never become garbage. Scanning them would slow the start and pause requests.
gc.disable()

from doorpath.app import create_app  # noqa: E402

app = create_app()

gc.freeze()
gc.enable()
