"""Maps between the engine's bracket, which knows seeds, and the rows, which know profiles."""

from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID, uuid4

from chalkup.tournaments.engine import types as engine
from chalkup.tournaments.engine.advancement import create_bracket
from chalkup.tournaments.engine.layout import build_layout
from chalkup.tournaments.engine.types import FixtureKey, Placeholder, Slot, TournamentType
from chalkup.tournaments.models import Fixture, Invitation, SlotState, Tournament


class MatchSummary(NamedTuple):
    """The `Match` columns that a bracket shows."""

    state: str
    score_a: int
    score_b: int
    by_default: bool
    confirmed_a: bool
    confirmed_b: bool
    revision: int
    score_revision: int


@dataclass
class StoredBracket:
    tournament: Tournament
    bracket: engine.Bracket
    entrant_by_seed: dict[int, Invitation]
    # In the order of `bracket.fixtures`.
    row_by_key: dict[FixtureKey, Fixture]
    # The matches that the rows had when they were loaded, and still have.
    match_by_key: dict[FixtureKey, MatchSummary]
    # Whether the rows have yet to be inserted.
    is_new: bool = False

    def get_profile_id(self, slot: Slot) -> UUID | None:
        return self.entrant_by_seed[slot].profile_id if isinstance(slot, int) else None

    def get_key(self, fixture_id: UUID | None) -> FixtureKey:
        return next(key for key, row in self.row_by_key.items() if row.id == fixture_id)

    def get_columns(self, key: FixtureKey) -> dict[str, object]:
        """Return the column values that store the engine's fixture at `key`."""
        fixture = self.bracket.fixtures[key]
        slot_a, slot_b = fixture.slots
        return {
            "slot_a_state": _get_slot_state(slot_a),
            "slot_a": self.get_profile_id(slot_a),
            "slot_b_state": _get_slot_state(slot_b),
            "slot_b": self.get_profile_id(slot_b),
            "decision": fixture.decision or "",
            "winner_id": self.get_profile_id(fixture.winner),
        }


def create_stored_bracket(tournament: Tournament, entrants: list[Invitation]) -> StoredBracket:
    """Return a new bracket with unsaved, empty rows. `entrants` have their seeds."""
    entrant_by_seed = _index_by_seed(entrants)
    layout = _get_layout(tournament, len(entrant_by_seed))
    id_by_key = {spec.key: uuid4() for spec in layout.specs}
    row_by_key = {
        spec.key: Fixture(
            id=id_by_key[spec.key],
            tournament_id=tournament.id,
            bracket=spec.key.section,
            round=spec.key.round,
            fixture_index=spec.key.fixture_index,
            group_label=spec.group_label or "",
            next_win_fixture=id_by_key[spec.next_win.fixture_key] if spec.next_win else None,
            next_loss_fixture=id_by_key[spec.next_loss.fixture_key] if spec.next_loss else None,
        )
        for spec in layout.specs
    }
    return StoredBracket(
        tournament, create_bracket(layout), entrant_by_seed, row_by_key, {}, is_new=True
    )


def restore_bracket(
    tournament: Tournament,
    invitations: list[Invitation],
    rows: list[tuple[Fixture, MatchSummary | None]],
) -> StoredBracket:
    entrant_by_seed = _index_by_seed(invitations)
    seed_by_profile_id = {entrant.profile_id: seed for seed, entrant in entrant_by_seed.items()}
    layout = _get_layout(tournament, len(entrant_by_seed))
    bracket = engine.Bracket(
        layout,
        fixtures={},
        withdrawn_seeds={seed for seed, entrant in entrant_by_seed.items() if entrant.is_withdrawn},
        excluded_seeds={
            seed for seed, entrant in entrant_by_seed.items() if entrant.is_excluded_from_table
        },
    )
    stored = StoredBracket(tournament, bracket, entrant_by_seed, {}, {})

    def get_slot(profile_id: UUID | None, *, is_bye: bool) -> Slot:
        if profile_id:
            return seed_by_profile_id[profile_id]
        return Placeholder.BYE if is_bye else Placeholder.PENDING

    row_and_match_by_key = {row.key: (row, match) for row, match in rows}
    for spec in layout.specs:
        row, match = row_and_match_by_key[spec.key]
        fixture = engine.Fixture(
            spec,
            slots=(
                get_slot(row.slot_a, is_bye=row.slot_a_state == Placeholder.BYE),
                get_slot(row.slot_b, is_bye=row.slot_b_state == Placeholder.BYE),
            ),
        )
        if row.decision:
            fixture.decision = engine.Decision(row.decision)
            fixture.winner = get_slot(row.winner_id, is_bye=True)
        if match:
            fixture.scores = (match.score_a, match.score_b)
            stored.match_by_key[spec.key] = match
        bracket.fixtures[spec.key] = fixture
        stored.row_by_key[spec.key] = row
    return stored


def _index_by_seed(invitations: list[Invitation]) -> dict[int, Invitation]:
    return {invitation.seed: invitation for invitation in invitations if invitation.seed}


def _get_layout(tournament: Tournament, entrant_count: int) -> engine.Layout:
    return build_layout(TournamentType(tournament.type), entrant_count, tournament.group_size)


def _get_slot_state(slot: Slot) -> str:
    return SlotState.PLAYER if isinstance(slot, int) else slot
