import secrets

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from chalkup.accounts.models import SIGN_IN_CODE_LIFETIME, Profile, SignInCode
from chalkup.accounts.profiles import get_or_create_profile
from chalkup.core.errors import InvalidInputError

CODE_LENGTH = 6
MAX_ATTEMPT_COUNT = 5


def create_sign_in_code(*, email: str) -> str:
    """Return a new code for `email`, which replaces any earlier one."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "digest": _hash_code(email, code),
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + SIGN_IN_CODE_LIFETIME,
        },
    )
    return code


def sign_in_with_code(*, email: str, code: str) -> Profile:
    with transaction.atomic():
        usable_codes = SignInCode.objects.filter(
            expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_ATTEMPT_COUNT
        )
        stored_code = usable_codes.select_for_update().filter(email=email).first()
        if stored_code is None:
            raise InvalidInputError("code", "That code no longer works. Ask for a new one.")

        if constant_time_compare(stored_code.digest, _hash_code(email, code)):
            stored_code.delete()
            return get_or_create_profile(email=email, auth_subject=f"email:{email}")

        stored_code.failed_attempt_count += 1
        stored_code.save(update_fields=["failed_attempt_count"])

    # Raised outside the transaction, so that the failed attempt is committed.
    raise InvalidInputError("code", "That code isn’t right. Check the latest e-mail we sent.")


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
