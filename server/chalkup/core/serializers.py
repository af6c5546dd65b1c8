"""The serializer base class, and fields for text as people type it."""

import re
import unicodedata
from typing import Any

from rest_framework import serializers

Serializer = serializers.Serializer[Any]

CONTROL_CATEGORY = "Cc"
# Unicode general categories that draw a glyph: letters, numbers, punctuation and symbols.
VISIBLE_CATEGORY_PREFIXES = ("L", "N", "P", "S")
# Embeddings, overrides and isolates, which would reorder the text that follows a name.
BIDI_CONTROL_PATTERN = re.compile(r"[\u202a-\u202e\u2066-\u2069]")
# Whitespace, and the Hangul fillers and blank Braille pattern, which are drawn as whitespace.
WHITESPACE_PATTERN = re.compile(r"[\s\u115f\u1160\u2800\u3164\uffa0]+")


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
        text = BIDI_CONTROL_PATTERN.sub("", super().to_internal_value(data))
        name = unicodedata.normalize("NFC", WHITESPACE_PATTERN.sub(" ", text).strip())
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
        text = super().to_internal_value(data)
        # Validated before filtering, which would hide NUL characters and excess length.
        self.run_validators(text)
        code = unicodedata.normalize("NFKC", text)
        return "".join(character for character in code if character.isalnum()).upper()
