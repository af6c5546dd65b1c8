from typing import Any

from chalkup.tournaments.engine.advancement import is_group_stage_open
from chalkup.tournaments.engine.labels import get_fixture_names, get_slot_sources
from chalkup.tournaments.engine.tables import build_group_tables, list_qualifying_rows
from chalkup.tournaments.engine.types import DECIDER_KEY, FixtureKey, Placeholder, SlotKey
from chalkup.tournaments.storage import StoredBracket

Json = dict[str, Any]


class BracketPresenter:
    """Builds plain dictionaries, which costs a fraction of nested DRF serializers."""

    def __init__(self, stored: StoredBracket) -> None:
        self.stored = stored
        self.fixtures = stored.bracket.fixtures
        self.names = get_fixture_names(stored.bracket.layout)
        self.sources = get_slot_sources(stored.bracket.layout)
        # The decider's row always exists, and stays hidden until it has players.
        self.fixture_ids = {
            key: str(row.id)
            for key, row in stored.row_by_key.items()
            if key != DECIDER_KEY or row.player_ids
        }
        self.player_slots: dict[int, Json] = {
            seed: {
                "state": "player",
                "profile_id": str(entrant.profile_id),
                "label": entrant.display_name,
                "seed": seed,
                "is_withdrawn": entrant.is_withdrawn,
            }
            for seed, entrant in stored.entrant_by_seed.items()
        }

    def describe_fixtures(self) -> list[Json]:
        return [self.describe_fixture(key) for key in self.fixture_ids]

    def describe_fixture(self, key: FixtureKey) -> Json:
        fixture, names = self.fixtures[key], self.names[key]
        spec, winner = fixture.spec, fixture.winner
        return {
            "id": self.fixture_ids[key],
            "bracket": key.section,
            "round": key.round,
            "fixture_index": key.fixture_index,
            "group_label": spec.group_label,
            "round_name": names.round_name,
            "label": names.label,
            "code": names.code,
            "is_decider": key == DECIDER_KEY,
            "slot_a": self.describe_slot(key, 0),
            "slot_b": self.describe_slot(key, 1),
            "decision": fixture.decision,
            "winner_id": self.player_slots[winner]["profile_id"]
            if isinstance(winner, int)
            else None,
            "match": self.describe_match(key),
            "next_win_fixture": spec.next_win and self.fixture_ids.get(spec.next_win.fixture_key),
            "next_loss_fixture": spec.next_loss
            and self.fixture_ids.get(spec.next_loss.fixture_key),
        }

    def describe_slot(self, key: FixtureKey, slot_index: int) -> Json:
        slot = self.fixtures[key].slots[slot_index]
        if isinstance(slot, int):
            return self.player_slots[slot]
        is_bye = slot == Placeholder.BYE
        return {
            "state": slot,
            "profile_id": None,
            "label": "Bye" if is_bye else self.sources[SlotKey(key, slot_index)].label,
            "seed": None,
            "is_withdrawn": False,
        }

    def describe_match(self, key: FixtureKey) -> Json | None:
        match = self.stored.match_by_key.get(key)
        return match and {"id": str(self.stored.row_by_key[key].match_id), **match._asdict()}

    def describe_group_tables(self) -> list[Json]:
        is_final = not is_group_stage_open(self.stored.bracket)
        return [
            {
                "label": label,
                "is_final": is_final,
                "rows": [
                    {
                        "profile_id": self.player_slots[row.seed]["profile_id"],
                        "display_name": self.player_slots[row.seed]["label"],
                        "played": row.played,
                        "won": row.won,
                        "rack_difference": row.rack_difference,
                        "points": row.points,
                        "is_withdrawn": self.player_slots[row.seed]["is_withdrawn"],
                        "is_qualifying": row in list_qualifying_rows(table),
                    }
                    for row in table
                ],
            }
            for label, table in build_group_tables(self.stored.bracket).items()
        ]
