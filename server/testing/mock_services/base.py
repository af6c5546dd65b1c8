"""An HTTP server on loopback, and the keys with which the mocks sign and verify tokens."""

import json
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, unquote

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

APP_ID = "com.example.chalkup"
KEY_ID = "KEY1"
EC_KEY = ec.generate_private_key(ec.SECP256R1())
RSA_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


@dataclass(frozen=True)
class MockRequest:
    method: str
    path: str
    bearer_token: str
    form: dict


class MockService:
    """Subclasses define `handle_request`, which returns a status code and a JSON body or None."""

    def __init__(self):
        self.is_down = False
        self.server = HTTPServer(("127.0.0.1", 0), RequestHandler)
        self.server.service = self
        self.url = f"http://127.0.0.1:{self.server.server_port}"

    def __enter__(self):
        Thread(target=self.server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        return self

    def __exit__(self, *exception_info):
        self.server.shutdown()
        self.server.server_close()


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        request = MockRequest(
            method=self.command,
            path=unquote(self.path),
            bearer_token=self.headers.get("Authorization", "").removeprefix("Bearer "),
            form=dict(
                parse_qsl(self.rfile.read(int(self.headers["Content-Length"] or 0)).decode())
            ),
        )
        service = self.server.service
        status_code, body = (502, None) if service.is_down else service.handle_request(request)
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(b"" if body is None else json.dumps(body).encode())

    def do_POST(self):
        self.do_GET()

    def log_message(self, *arguments):
        pass
