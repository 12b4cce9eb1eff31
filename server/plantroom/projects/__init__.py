"""Projects and their buildings."""
