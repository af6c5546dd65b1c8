"""Mocks of the App Store Server API and the Google Play Developer API, from their documentation.

Both have `sell`, which returns a body for `POST /billing/purchases`, and `expire`.
"""

import json
import re
from datetime import timedelta

import jwt
from django.utils import timezone

from testing.mock_services.base import (
    APP_ID,
    EC_KEY,
    KEY_ID,
    RSA_KEY,
    MockService,
    encode_private_key,
)

BILLING_PERIOD = timedelta(days=30)


class MockAppStore(MockService):
    def __init__(self):
        super().__init__()
        self.items = {}
        self.unauthorized_environments = set()

    def configure(self, settings):
        settings.APP_STORE_API_URL = f"{self.url}/production"
        settings.APP_STORE_SANDBOX_API_URL = f"{self.url}/sandbox"
        settings.APP_STORE_ISSUER_ID = "issuer-1"
        settings.APP_STORE_KEY_ID = KEY_ID
        settings.APP_STORE_PRIVATE_KEY = encode_private_key(EC_KEY)
        settings.APPLE_BUNDLE_ID = APP_ID
        settings.BILLING_STORES = {
            **settings.BILLING_STORES,
            "app_store": "chalkup.billing.stores.app_store.fetch_app_store_purchase",
        }

    def sell(
        self,
        buyer,
        product_id="chalkup_player",
        *,
        token="1001",
        period=BILLING_PERIOD,
        status=1,
        environment="production",
        bundle_id=APP_ID,
        **renewal_fields,
    ):
        renewal = {"autoRenewStatus": 1, **renewal_fields}
        transaction = {
            "originalTransactionId": token,
            "bundleId": bundle_id,
            "productId": product_id,
            "expiresDate": int((timezone.now() + period).timestamp() * 1000),
            **({"appAccountToken": str(buyer.id)} if buyer else {}),
        }
        self.items[environment, token] = {
            "originalTransactionId": token,
            "status": status,
            "signedTransactionInfo": jwt.encode(transaction, jwt.Key.load(EC_KEY, "ES256")),
            "signedRenewalInfo": jwt.encode(renewal, jwt.Key.load(EC_KEY, "ES256")),
        }
        return {"store": "app_store", "purchase_token": token}

    def expire(self, purchase):
        self.items["production", purchase["purchase_token"]]["status"] = 2

    def handle_request(self, request):
        claims = jwt.decode(
            request.bearer_token,
            jwt.Key.load(EC_KEY.public_key(), "ES256"),
            audience="appstoreconnect-v1",
            issuer="issuer-1",
        )
        environment, token = re.fullmatch(
            r"/(\w+)/inApps/v1/subscriptions/(\d+)", request.path
        ).groups()
        if environment in self.unauthorized_environments or claims["bid"] != APP_ID:
            return 401, None
        if (environment, token) not in self.items:
            return 404, {"errorCode": 4040010}
        return 200, {"data": [{"lastTransactions": [self.items[environment, token]]}]}


class MockGooglePlay(MockService):
    def __init__(self):
        super().__init__()
        self.items = {}
        self.can_acknowledge = True

    def configure(self, settings):
        settings.GOOGLE_PLAY_API_URL = self.url
        settings.ANDROID_PACKAGE_NAME = APP_ID
        settings.GOOGLE_PLAY_SERVICE_ACCOUNT = json.dumps(
            {
                "client_email": "billing@example.com",
                "private_key": encode_private_key(RSA_KEY),
                "token_uri": f"{self.url}/token",
            }
        )
        settings.BILLING_STORES = {
            **settings.BILLING_STORES,
            "google_play": "chalkup.billing.stores.google_play.fetch_google_play_purchase",
        }

    def sell(
        self,
        buyer,
        product_id="chalkup_player",
        *,
        token="token.1",
        period=BILLING_PERIOD,
        state="ACTIVE",
        **fields,
    ):
        line_item = {"productId": product_id, "autoRenewingPlan": {}}
        if state == "ACTIVE":
            line_item["autoRenewingPlan"]["autoRenewEnabled"] = True
        if state != "PENDING":
            line_item["expiryTime"] = (timezone.now() + period).strftime("%Y-%m-%dT%H:%M:%S.%fZ")
        if buyer:
            fields["externalAccountIdentifiers"] = {"obfuscatedExternalAccountId": str(buyer.id)}
        self.items[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [line_item],
            **fields,
        }
        return {"store": "google_play", "purchase_token": token}

    def expire(self, purchase):
        self.items[purchase["purchase_token"]]["subscriptionState"] = "SUBSCRIPTION_STATE_EXPIRED"

    def is_acknowledged(self, purchase):
        state = self.items[purchase["purchase_token"]]["acknowledgementState"]
        return state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    def handle_request(self, request):
        if request.path == "/token":
            claims = jwt.decode(
                request.form["assertion"],
                jwt.Key.load(RSA_KEY.public_key(), "RS256"),
                options={"verify_aud": False},
            )
            return 200, {"access_token": claims["scope"], "expires_in": 3600}
        if request.bearer_token != "https://www.googleapis.com/auth/androidpublisher":
            return 401, None

        path = request.path.removeprefix(f"/androidpublisher/v3/applications/{APP_ID}/purchases/")
        if request.method == "GET":
            item = self.items.get(path.removeprefix("subscriptionsv2/tokens/"))
            return (200, item) if item else (400, {"error": {"message": "Invalid Value"}})

        if not self.can_acknowledge:
            return 503, None
        (token,) = re.fullmatch(r"subscriptions/chalkup_\w+/tokens/(.+):acknowledge", path).groups()
        self.items[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return 204, None
