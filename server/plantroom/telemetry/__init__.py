"""Reading ingest, storage and trends."""
