"""Equipment, its points and their thresholds."""
