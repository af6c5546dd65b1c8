from chalkup.accounts.models import Plan, Profile
from chalkup.core.errors import InvalidInputError

PLAN_BY_PURCHASE_TOKEN = {"player": Plan.PLAYER, "club": Plan.CLUB, "expired": Plan.FREE}


def verify_dev_purchase(*, profile: Profile, purchase_token: str) -> Plan:
    if purchase_token not in PLAN_BY_PURCHASE_TOKEN:
        raise InvalidInputError("purchase_token", "The store doesn’t recognise this purchase.")
    return PLAN_BY_PURCHASE_TOKEN[purchase_token]
