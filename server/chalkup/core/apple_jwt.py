import time

import jwt

TOKEN_LIFETIME_SECONDS = 5 * 60


def sign_apple_jwt(claims: dict[str, str], *, private_key: str, key_id: str) -> str:
    """Return a short-lived ES256 token, with which this server authenticates to an Apple API."""
    issued_at = int(time.time())
    return jwt.encode(
        {**claims, "iat": issued_at, "exp": issued_at + TOKEN_LIFETIME_SECONDS},
        jwt.Key.load(private_key, "ES256"),
        headers={"kid": key_id},
    )
