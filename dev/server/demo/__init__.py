"""Demo organizations, their members and their data."""
