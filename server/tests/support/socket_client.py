"""A blocking Socket.IO client. socketio.Client handles each event in its own thread, so it
cannot show in which order events arrived."""

from contextlib import closing, contextmanager

from socketio import packet
from websocket import create_connection

ENGINE_IO_MESSAGE_PREFIX = "4"


class SocketConnection:
    def __init__(self, websocket, token):
        self.websocket = websocket
        connect_packet = packet.Packet(packet.CONNECT, {"token": token})
        websocket.send(ENGINE_IO_MESSAGE_PREFIX + connect_packet.encode())
        self.handshake = self.receive_data()

    def receive_data(self):
        while not (frame := self.websocket.recv()).startswith(ENGINE_IO_MESSAGE_PREFIX):
            pass
        return packet.Packet(encoded_packet=frame.removeprefix(ENGINE_IO_MESSAGE_PREFIX)).data

    def receive_event(self):
        event_name, payload = self.receive_data()
        assert event_name == "project_changed"
        return payload


@contextmanager
def connect_socket(server_url, token):
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    with closing(create_connection(url, timeout=30, origin="https://example.com")) as websocket:
        yield SocketConnection(websocket, token)
