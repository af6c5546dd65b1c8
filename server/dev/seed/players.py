from dataclasses import dataclass

from chalkup.accounts.identities import ProviderCredentials, sign_in_with_provider
from chalkup.accounts.models import Plan, Profile
from chalkup.billing.services import record_purchase
from chalkup.workflows.profile_renaming import rename_profile


@dataclass(frozen=True)
class SamplePlayer:
    display_name: str
    # A player wins a rack with probability `skill / (skill + the opponent's skill)`.
    skill: float = 1.0
    # The relative probability of being drawn for a match.
    match_weight: float = 1.0
    plan: Plan = Plan.PLAYER


# The key is the player's username: "sam" signs in as sam@example.com.
SAMPLE_PLAYER_BY_USERNAME = {
    "sam": SamplePlayer("Sam Carter", skill=2.2, match_weight=3.0, plan=Plan.CLUB),
    "priya": SamplePlayer("Priya Shah", skill=2.1, match_weight=2.5),
    "mia": SamplePlayer("Mia Wong", skill=2.8, match_weight=2.5, plan=Plan.CLUB),
    "tom": SamplePlayer("Tom Reid", skill=1.2, match_weight=2.0),
    "jo": SamplePlayer("Jo Evans", skill=2.0, match_weight=2.0),
    "leo": SamplePlayer("Leo Park", skill=1.3, match_weight=1.5),
    "ava": SamplePlayer("Ava Cole", match_weight=1.5),
    "raj": SamplePlayer("Raj Patel", match_weight=1.5),
    "yuki": SamplePlayer("田中 ゆき", skill=1.1),
    "olena": SamplePlayer("Олена Коваль"),
    "omar": SamplePlayer("عمر حداد"),
    "zoe": SamplePlayer("Zoë O’Brien", skill=0.8),
    "dan": SamplePlayer("Dan Foster"),
    "nikos": SamplePlayer("Νίκος Παππάς", skill=1.6),
    "minh": SamplePlayer("Nguyễn Minh Anh", skill=1.4),
    "alexandra": SamplePlayer("Alexandra Featherstone"),
    "kofi": SamplePlayer("Kofi Mensah", skill=1.8),
    "ines": SamplePlayer("Inês Araújo"),
    "lukasz": SamplePlayer("Łukasz Nowak", skill=1.5),
    "grace": SamplePlayer("Grace Okafor", skill=1.7),
    "finn": SamplePlayer("Finn Murphy"),
    "hana": SamplePlayer("김하나", skill=1.3),
    "ben": SamplePlayer("Ben Hughes"),
    "carmen": SamplePlayer("Carmen Ruiz"),
    "ellie": SamplePlayer("Ellie Shaw"),
}


def get_email(username: str) -> str:
    return f"{username}@example.com"


def get_player(username: str) -> Profile:
    return Profile.objects.get(email=get_email(username))


def get_sample_player(profile: Profile) -> SamplePlayer:
    return SAMPLE_PLAYER_BY_USERNAME[profile.email.partition("@")[0]]


def create_players() -> None:
    for username, sample_player in SAMPLE_PLAYER_BY_USERNAME.items():
        credentials = ProviderCredentials(id_token=get_email(username))
        profile = sign_in_with_provider(provider="dev", credentials=credentials)
        rename_profile(profile=profile, display_name=sample_player.display_name)
        record_purchase(profile=profile, store="dev", purchase_token=sample_player.plan)
