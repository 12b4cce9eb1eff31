"""Equipment import from, and export to, spreadsheets."""
