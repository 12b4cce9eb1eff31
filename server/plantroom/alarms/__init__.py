"""Threshold evaluation, offline detection and the alarm lifecycle."""
