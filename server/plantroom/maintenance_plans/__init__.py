"""Preventive maintenance: plans that raise work orders on a schedule."""
