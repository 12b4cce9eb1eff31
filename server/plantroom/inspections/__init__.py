"""Inspection templates and their rounds."""
