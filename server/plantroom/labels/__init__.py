"""Printable QR labels for equipment."""
