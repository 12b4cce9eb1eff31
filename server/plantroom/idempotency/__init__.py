"""Replay protection for writes that carry an Idempotency-Key header."""
