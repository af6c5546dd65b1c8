"""The Google Play Developer API. The purchase token is Google Play's own."""

import json
from datetime import datetime
from functools import cache, partial
from http import HTTPStatus
from typing import Any
from urllib.parse import quote
from uuid import UUID

from django.conf import settings
from django.utils import timezone
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from chalkup.billing.errors import UnknownPurchaseError
from chalkup.billing.purchases import PLAN_BY_PRODUCT_ID, StorePurchase, parse_buyer_id
from chalkup.core.external_services import (
    REQUEST_TIMEOUT_SECONDS,
    ExternalServiceError,
    call_service,
)

SERVICE_NAME = "Google Play"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ACTIVE_STATES = ("SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD")
CANCELLED_STATE = "SUBSCRIPTION_STATE_CANCELED"
UNACKNOWLEDGED_STATE = "ACKNOWLEDGEMENT_STATE_PENDING"


def fetch_google_play_purchase(*, purchase_token: str, profile_id: UUID) -> StorePurchase:
    call_api = partial(
        call_service, SERVICE_NAME, headers={"Authorization": f"Bearer {_fetch_access_token()}"}
    )
    _, body = call_api(
        "GET",
        _build_url("subscriptionsv2", purchase_token),
        expected_error_statuses=[HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE],
    )
    line_item = _select_line_item(body.get("lineItems", []))
    expiry_time = line_item.get("expiryTime")
    expires_at = datetime.fromisoformat(expiry_time) if expiry_time else None
    is_active = _grants_access(body["subscriptionState"], expires_at)

    subscription_url = _build_url(f"subscriptions/{line_item['productId']}", purchase_token)
    acknowledge = partial(call_api, "POST", f"{subscription_url}:acknowledge", json={})
    is_unacknowledged = body["acknowledgementState"] == UNACKNOWLEDGED_STATE
    account_identifiers = body.get("externalAccountIdentifiers", {})
    return StorePurchase(
        external_id=purchase_token,
        buyer_id=parse_buyer_id(account_identifiers.get("obfuscatedExternalAccountId")),
        plan=PLAN_BY_PRODUCT_ID[line_item["productId"]],
        is_active=is_active,
        will_renew=line_item.get("autoRenewingPlan", {}).get("autoRenewEnabled", False),
        expires_at=expires_at,
        # While a plan change awaits payment, the linked purchase still applies.
        replaced_external_id=body.get("linkedPurchaseToken") if is_active else None,
        acknowledge=acknowledge if is_active and is_unacknowledged else None,
    )


def _select_line_item(line_items: list[dict[str, Any]]) -> dict[str, Any]:
    """Return the item that is paid for. After a plan change, the other one is also listed."""
    plan_items = [item for item in line_items if item["productId"] in PLAN_BY_PRODUCT_ID]
    if not plan_items:
        raise UnknownPurchaseError
    return max(plan_items, key=lambda item: item.get("expiryTime", ""))


def _grants_access(state: str, expires_at: datetime | None) -> bool:
    if state == CANCELLED_STATE:
        return expires_at is not None and expires_at > timezone.now()
    return state in ACTIVE_STATES


def _build_url(resource_path: str, purchase_token: str) -> str:
    return (
        f"{settings.GOOGLE_PLAY_API_URL}/androidpublisher/v3/applications/"
        f"{settings.ANDROID_PACKAGE_NAME}/purchases/{resource_path}"
        f"/tokens/{quote(purchase_token, safe='')}"
    )


def _fetch_access_token() -> str:
    credentials = _load_credentials(settings.GOOGLE_PLAY_SERVICE_ACCOUNT)
    if not credentials.valid:
        try:
            credentials.refresh(partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS))
        except GoogleAuthError as error:
            raise ExternalServiceError(SERVICE_NAME, cause=error) from None
    return str(credentials.token)


@cache
def _load_credentials(service_account_json: str) -> Any:
    return Credentials.from_service_account_info(  # type: ignore[no-untyped-call]
        json.loads(service_account_json), scopes=[API_SCOPE]
    )
