from enum import StrEnum

from chalkup.core.errors import ConflictError, ForbiddenError, InvalidInputError


class LimitReason(StrEnum):
    """The plan limit behind a refusal. It selects the Subscription screen's wording."""

    MATCHES = "matches"
    GROUPS = "groups"
    TOURNAMENTS = "tournaments"
    ENTRANTS = "entrants"
    EXPORT = "export"


class SubscriptionRequiredError(ForbiddenError):
    code = "subscription_required"
    message = "Subscription required"

    def __init__(self, message: str | None = None, *, reason: LimitReason) -> None:
        super().__init__(message)
        self.reason = reason


class OpponentSubscriptionRequiredError(ForbiddenError):
    code = "opponent_subscription_required"

    def __init__(self, *, opponent_name: str) -> None:
        super().__init__(f"{opponent_name} has no free matches left and needs a subscription.")


class UnknownPurchaseError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("purchase_token", "The store doesn’t recognise this purchase.")


class PurchaseOwnershipError(ConflictError):
    code = "purchase_owned_by_other_profile"
    message = "This subscription belongs to another Chalkup account. Sign in to that one to use it."
