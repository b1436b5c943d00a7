"""The invented district in which the demo organizations deliver."""
