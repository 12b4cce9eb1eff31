"""The Plantroom server."""
