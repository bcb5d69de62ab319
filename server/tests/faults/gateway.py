import json
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        gateway = self.server
        status = gateway.status
        message = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        gateway.messages.append(message)
        gateway.is_responsive.wait()
        # The worker may have been killed while the response was held.
        with suppress(ConnectionError):
            self.send_response(status)
            self.end_headers()

    def log_message(self, *arguments):
        pass


class HttpGatewayServer(ThreadingHTTPServer):
    """Records each posted message. Clearing is_responsive makes requests hang."""

    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), GatewayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.messages = []
        self.is_responsive = threading.Event()
        self.restore_behavior()

    def restore_behavior(self):
        self.status = 204
        self.is_responsive.set()

    def list_pushes(self, user_id):
        return [message for message in self.messages if message.get("userId") == user_id]
