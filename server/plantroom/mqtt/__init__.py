"""The bridge from an MQTT broker to ingest."""
