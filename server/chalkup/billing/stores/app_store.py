"""The App Store Server API. The purchase token is a transaction id."""

from datetime import UTC, datetime
from http import HTTPStatus
from typing import Any
from uuid import UUID

import jwt
from django.conf import settings

from chalkup.billing.errors import UnknownPurchaseError
from chalkup.billing.purchases import PLAN_BY_PRODUCT_ID, StorePurchase, parse_buyer_id
from chalkup.core.apple_jwt import sign_apple_jwt
from chalkup.core.external_services import ExternalServiceError, call_service

SERVICE_NAME = "the App Store"
ACTIVE_STATUS = 1
GRACE_PERIOD_STATUS = 4
AUTO_RENEW_ON = 1


def fetch_app_store_purchase(*, purchase_token: str, profile_id: UUID) -> StorePurchase:
    if not (purchase_token.isascii() and purchase_token.isdigit()):
        raise UnknownPurchaseError

    purchases = [
        purchase
        for subscription_group in _fetch_statuses(purchase_token)["data"]
        for item in subscription_group["lastTransactions"]
        if (purchase := _parse_item(item))
    ]
    if not purchases:
        raise UnknownPurchaseError
    # The response lists all of the customer's subscriptions in this app.
    return max(
        purchases,
        key=lambda item: (item.buyer_id == profile_id, item.is_active, item.expires_at),
    )


def _fetch_statuses(transaction_id: str) -> dict[str, Any]:
    """Ask production, then the sandbox, where App Review and TestFlight buy."""
    status_codes = []
    for api_url in (settings.APP_STORE_API_URL, settings.APP_STORE_SANDBOX_API_URL):
        status_code, body = call_service(
            SERVICE_NAME,
            "GET",
            f"{api_url}/inApps/v1/subscriptions/{transaction_id}",
            headers={"Authorization": f"Bearer {_create_api_token()}"},
            # Production answers 401 until the app's first release.
            expected_error_statuses=[
                HTTPStatus.BAD_REQUEST,
                HTTPStatus.UNAUTHORIZED,
                HTTPStatus.NOT_FOUND,
            ],
        )
        if status_code == HTTPStatus.OK:
            return body
        status_codes.append(status_code)

    if HTTPStatus.UNAUTHORIZED in status_codes:
        raise ExternalServiceError(SERVICE_NAME, cause=f"statuses {status_codes}")
    raise UnknownPurchaseError


def _parse_item(item: dict[str, Any]) -> StorePurchase | None:
    transaction = _decode_payload(item["signedTransactionInfo"])
    plan = PLAN_BY_PRODUCT_ID.get(transaction["productId"])
    if plan is None or transaction["bundleId"] != settings.APPLE_BUNDLE_ID:
        return None

    renewal = _decode_payload(item["signedRenewalInfo"])
    # During a grace period, the transaction's own expiry has already passed.
    expires_at_ms = max(transaction["expiresDate"], renewal.get("gracePeriodExpiresDate", 0))
    return StorePurchase(
        external_id=transaction["originalTransactionId"],
        buyer_id=parse_buyer_id(transaction.get("appAccountToken")),
        plan=plan,
        is_active=item["status"] in (ACTIVE_STATUS, GRACE_PERIOD_STATUS),
        will_renew=renewal["autoRenewStatus"] == AUTO_RENEW_ON,
        expires_at=datetime.fromtimestamp(expires_at_ms / 1000, UTC),
    )


def _decode_payload(signed_payload: str) -> dict[str, Any]:
    # The payload came from Apple's server over TLS, never through the app.
    return jwt.decode(signed_payload, options={"verify_signature": False})


def _create_api_token() -> str:
    return sign_apple_jwt(
        {
            "iss": settings.APP_STORE_ISSUER_ID,
            "aud": "appstoreconnect-v1",
            "bid": settings.APPLE_BUNDLE_ID,
        },
        private_key=settings.APP_STORE_PRIVATE_KEY,
        key_id=settings.APP_STORE_KEY_ID,
    )
