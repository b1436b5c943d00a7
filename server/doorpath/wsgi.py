"""Entry point for Gunicorn and the Flask command line."""

from doorpath.app import create_app

app = create_app()
