from chalkup.core.errors import ForbiddenError


class SubscriptionRequiredError(ForbiddenError):
    code = "subscription_required"
    message = "Subscription required"


class OpponentSubscriptionRequiredError(ForbiddenError):
    code = "opponent_subscription_required"

    def __init__(self, *, opponent_name: str) -> None:
        super().__init__(f"{opponent_name} has no free matches left and needs a subscription.")
