"""Gateways: API keys, last contact and rejected readings."""
