"""The development server: stand-ins, test logins and demo data."""
