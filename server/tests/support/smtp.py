from email import message_from_bytes, policy


class SmtpServer:
    """A minimal SMTP server, without STARTTLS, that records what it receives."""

    def __init__(self):
        self.port = None
        self.reset_state()

    def reset_state(self):
        self.messages = []
        self.commands = []
        self.is_available = True

    async def handle_connection(self, reader, writer):
        writer.write(b"220 ready\r\n" if self.is_available else b"421 unavailable\r\n")
        while self.is_available and (line := await reader.readline()):
            command = line[:4].upper().decode()
            self.commands.append(command)
            if command == "DATA":
                writer.write(b"354 continue\r\n")
                data = await reader.readline()
                while (line := await reader.readline()) not in (b".\r\n", b""):
                    data += line
                self.messages.append(message_from_bytes(data, policy=policy.default))
            writer.write(b"221 closing\r\n" if command == "QUIT" else b"250 ok\r\n")
        writer.close()
