"""Mocks of Google's and Apple's sign-in endpoints, written from their documentation."""

import hashlib
import time
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives import serialization

from testing.mock_services.base import (
    APP_ID,
    EC_KEY,
    KEY_ID,
    RSA_KEY,
    MockService,
    encode_private_key,
)

NONCE = "nonce-of-this-sign-in"


def sign_id_token(claims, *, key):
    now = int(time.time())
    defaults = {"sub": "subject-1", "iat": now - 7200, "exp": now + 600, "email_verified": True}
    present_claims = {
        name: value for name, value in {**defaults, **claims}.items() if value is not None
    }
    return jwt.encode(present_claims, jwt.Key.load(key, "RS256"), headers={"kid": KEY_ID})


class MockGoogleSignIn(MockService):
    def configure(self, settings):
        settings.GOOGLE_CLIENT_IDS = ["web-client", "ios-client"]
        # The unique path keeps an earlier test's cached certificates out.
        settings.GOOGLE_CERTIFICATES_URL = f"{self.url}/certs/{uuid4()}"
        settings.IDENTITY_PROVIDERS = {
            **settings.IDENTITY_PROVIDERS,
            "google": "chalkup.accounts.providers.google.verify_google_identity",
        }

    def create_credentials(self, key=RSA_KEY, **claims):
        """Return a body for `POST /auth/social`. A claim that is None is left out."""
        defaults = {
            "iss": "https://accounts.google.com",
            "aud": "web-client",
            "email": "sam@gmail.com",
            "nonce": NONCE,
        }
        id_token = sign_id_token({**defaults, **claims}, key=key)
        return {"provider": "google", "id_token": id_token, "nonce": NONCE}

    def handle_request(self, request):
        public_key = RSA_KEY.public_key()
        pem = public_key.public_bytes(
            serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
        )
        return 200, {KEY_ID: pem.decode()}


class MockAppleSignIn(MockService):
    def __init__(self):
        super().__init__()
        self.id_token_by_code = {}
        self.valid_refresh_tokens = set()

    def configure(self, settings):
        settings.APPLE_ID_URL = self.url
        settings.APPLE_BUNDLE_ID = APP_ID
        settings.APPLE_TEAM_ID = "TEAM1"
        settings.APPLE_SIGN_IN_KEY_ID = KEY_ID
        settings.APPLE_SIGN_IN_PRIVATE_KEY = encode_private_key(EC_KEY)
        settings.IDENTITY_PROVIDERS = {
            **settings.IDENTITY_PROVIDERS,
            "apple": "chalkup.accounts.providers.apple.verify_apple_identity",
        }

    def create_credentials(self, key=RSA_KEY, **claims):
        """Return a body for `POST /auth/social`. A claim that is None is left out."""
        defaults = {
            "iss": "https://appleid.apple.com",
            "aud": APP_ID,
            "email": "sam@gmail.com",
            "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        }
        id_token = sign_id_token({**defaults, **claims}, key=key)
        code = str(uuid4())
        self.id_token_by_code[code] = id_token
        return {
            "provider": "apple",
            "id_token": id_token,
            "nonce": NONCE,
            "authorization_code": code,
        }

    def handle_request(self, request):
        if request.path == "/auth/keys":
            key = jwt.algorithms.RSAAlgorithm.to_jwk(RSA_KEY.public_key(), as_dict=True)
            return 200, {"keys": [{**key, "kid": KEY_ID, "use": "sig", "alg": "RS256"}]}

        jwt.decode(
            request.form["client_secret"],
            jwt.Key.load(EC_KEY.public_key(), "ES256"),
            audience="https://appleid.apple.com",
            issuer="TEAM1",
            subject=request.form["client_id"],
        )
        if request.path == "/auth/revoke":
            self.valid_refresh_tokens.discard(request.form["token"])
            return 200, None

        id_token = self.id_token_by_code.pop(request.form.get("code"), None)
        if id_token is None:
            return 400, {"error": "invalid_grant"}
        refresh_token = str(uuid4())
        self.valid_refresh_tokens.add(refresh_token)
        return 200, {"id_token": id_token, "refresh_token": refresh_token}
