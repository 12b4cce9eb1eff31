"""Work orders and their timeline."""
