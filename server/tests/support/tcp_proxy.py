import select
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from sqlalchemy import make_url


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with socket.create_connection(self.server.target_address) as upstream, suppress(OSError):
            peers = {self.request: upstream, upstream: self.request}
            while True:
                for source in select.select(peers, [], [])[0]:
                    data = source.recv(65536)
                    if not data:
                        return
                    peers[source].sendall(data)


class TcpProxy(ThreadingTCPServer):
    """Forwards to the server in target_url, so that a test can cut only its own connections."""

    daemon_threads = True

    def __init__(self, target_url, default_port):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        url = make_url(target_url)
        self.target_address = (url.host or "127.0.0.1", url.port or default_port)
        self.url = url.set(host="127.0.0.1", port=self.server_address[1]).render_as_string(
            hide_password=False
        )
        self.connections = []
        self.is_available = True

    def verify_request(self, request, client_address):
        self.connections.append(request)
        return self.is_available

    @contextmanager
    def simulate_outage(self):
        self.is_available = False
        for connection in self.connections:
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)
        try:
            yield
        finally:
            self.is_available = True


@contextmanager
def run_tcp_proxy(target_url, default_port):
    with TcpProxy(target_url, default_port) as proxy:
        Thread(target=proxy.serve_forever).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
