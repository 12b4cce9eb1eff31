"""Socket.IO events, carried between server processes by LISTEN/NOTIFY."""
