"""The search index and the aliases of building records."""
