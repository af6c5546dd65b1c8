"""The serializer base class, and fields for text as people type it."""

import unicodedata
from typing import Any

from rest_framework import serializers

Serializer = serializers.Serializer[Any]

CONTROL_CATEGORY = "Cc"
# Unicode general categories that draw a glyph: letters, numbers, punctuation and symbols.
VISIBLE_CATEGORY_PREFIXES = ("L", "N", "P", "S")


class NameField(serializers.CharField):
    """A single-line name in any script, in NFC form, with runs of whitespace collapsed."""

    def __init__(self, *, min_length: int, max_length: int, **kwargs: Any) -> None:
        length_message = f"Use {min_length} to {max_length} characters."
        error_messages: dict[str, Any] = {
            "blank": length_message,
            "min_length": length_message,
            "max_length": length_message,
            "invisible": "Use letters, numbers or symbols that people can see.",
        }
        super().__init__(
            min_length=min_length, max_length=max_length, error_messages=error_messages, **kwargs
        )

    def to_internal_value(self, data: Any) -> str:
        name = unicodedata.normalize("NFC", " ".join(super().to_internal_value(data).split()))
        categories = {unicodedata.category(character) for character in name}
        is_visible = any(category.startswith(VISIBLE_CATEGORY_PREFIXES) for category in categories)
        if CONTROL_CATEGORY in categories or not is_visible:
            self.fail("invisible")
        return name


class EmailAddressField(serializers.EmailField):
    """An e-mail address, trimmed and in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        message = "Enter an e-mail address like name@example.com."
        error_messages: dict[str, Any] = {"blank": message, "invalid": message}
        super().__init__(max_length=254, error_messages=error_messages, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class CodeField(serializers.CharField):
    """A typed or pasted code: in NFKC form and upper case, without spaces or hyphens."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=64, error_messages={"blank": "Enter the code."}, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        code = unicodedata.normalize("NFKC", super().to_internal_value(data))
        return "".join(character for character in code if character.isalnum()).upper()
