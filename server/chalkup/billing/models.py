from django.db import models

from chalkup.accounts.models import Plan, Profile
from chalkup.core.models import BaseModel

PURCHASE_TOKEN_MAX_LENGTH = 2048


class Subscription(BaseModel):
    """A store subscription as of its last check. The active ones determine `Profile.plan`."""

    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="subscriptions")
    store = models.CharField(max_length=16)
    # The store's identifier, which stays the same across renewals.
    external_id = models.CharField(max_length=PURCHASE_TOKEN_MAX_LENGTH)
    purchase_token = models.CharField(max_length=PURCHASE_TOKEN_MAX_LENGTH)
    plan = models.CharField(max_length=8, choices=Plan)
    is_active = models.BooleanField()
    # Set once a later purchase supersedes this one, which then never grants a plan again.
    is_replaced = models.BooleanField(default=False)
    will_renew = models.BooleanField()
    # Null while the first payment is pending.
    expires_at = models.DateTimeField(null=True)
    checked_at = models.DateTimeField()
    # Null when the subscription can no longer become active by itself.
    next_check_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["store", "external_id"], name="subscription_unique_external_id"
            )
        ]
