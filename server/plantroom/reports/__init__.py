"""The monthly report of a project."""
