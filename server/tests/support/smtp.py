from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.services import find_free_port


class RecordingSmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.is_rejecting = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_rejecting:
            return f"451 Cannot deliver to {envelope.rcpt_tos[0]}"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    server = RecordingSmtpServer()
    controller = Controller(
        server, hostname="127.0.0.1", port=server.port, ready_timeout=30, **options
    )
    controller.start()
    try:
        yield server
    finally:
        controller.stop()


def get_mail_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()
