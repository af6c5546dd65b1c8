from contextlib import suppress

from celery import shared_task
from django.core.mail import send_mail
from django.utils import timezone

from chalkup.accounts.models import (
    SIGN_IN_CODE_LIFETIME,
    TOKEN_IDLE_LIFETIME,
    DeviceToken,
    PendingRevocation,
    SignInCode,
)
from chalkup.accounts.providers.apple import revoke_refresh_token
from chalkup.accounts.sign_in_codes import create_sign_in_code
from chalkup.core.external_services import ExternalServiceError


# `smtplib.SMTPException` is a subclass of `OSError`.
@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=3)
def send_sign_in_code(email: str) -> None:
    """Create the code in the worker, so that its plaintext never passes through the broker."""
    code = create_sign_in_code(email=email)
    lifetime_minutes = SIGN_IN_CODE_LIFETIME.seconds // 60
    send_mail(
        subject=f"{code} is your Chalkup code",
        message=(
            f"Your Chalkup sign-in code is {code}\n\n"
            f"It works once, for {lifetime_minutes} minutes. "
            "If you didn’t ask for it, you can ignore this e-mail.\n"
        ),
        from_email=None,
        recipient_list=[email],
    )


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lt=now).delete()
    DeviceToken.objects.filter(last_used_at__lt=now - TOKEN_IDLE_LIFETIME).delete()


@shared_task
def revoke_apple_tokens() -> None:
    for revocation in PendingRevocation.objects.all():
        # After a failure the row remains for the next scheduled run.
        with suppress(ExternalServiceError):
            revoke_refresh_token(revocation.refresh_token)
            revocation.delete()
