"""The Doorpath server. `doorpath.app.create_app` builds the application."""
