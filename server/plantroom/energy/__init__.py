"""Consumption from meter counters, with cost and emissions."""
