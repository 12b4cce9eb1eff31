"""The demo group: what it consists of, and the steps that seed it."""
