"""Drawn pictures that stand in for photos and logos."""
