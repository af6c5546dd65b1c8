import pytest

from testing.clients import create_client, get_message
from testing.factories import ProfileFactory

pytestmark = pytest.mark.django_db


def patch_display_name(display_name):
    return create_client(ProfileFactory()).patch("/profile", {"display_name": display_name})


@pytest.mark.parametrize(
    "name", ["Jo", "x" * 24, "李明", "سارة", "🎱🎱", "👩‍🚀 Ana", "<b>O'Neil</b>"]
)
def test_name_in_any_script_is_kept(name):
    assert patch_display_name(name).json()["display_name"] == name


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [("  Sam \n Carter ", "Sam Carter"), ("Zoe\u0308", "Zoë"), ("\u202eSam\u2066", "Sam")],
)
def test_name_is_normalized(typed_name, expected_name):
    assert patch_display_name(typed_name).json()["display_name"] == expected_name


@pytest.mark.parametrize("name", ["", "   ", " J ", "x" * 25])
def test_name_needs_2_to_24_characters(name):
    assert get_message(patch_display_name(name)) == "Use 2 to 24 characters."


@pytest.mark.parametrize("name", ["\u200b\u200b", "\u3164\u3164", "\u2800\u2800", "Sam\x07"])
def test_invisible_name_is_refused(name):
    assert "can see" in get_message(patch_display_name(name))
