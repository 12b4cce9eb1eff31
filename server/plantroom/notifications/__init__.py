"""Push tokens, and the delivery of pushes to sockets and to the operator's relay."""
