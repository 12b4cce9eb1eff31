"""Development tooling: the demo seed and the device simulator. Not part of the wheel."""
