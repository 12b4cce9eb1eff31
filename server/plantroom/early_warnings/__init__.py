"""Early warnings, found in the hourly history of points."""
