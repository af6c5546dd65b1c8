import csv
import io
import unicodedata

from chalkup.stats.leaderboards import Leaderboard

COLUMN_TITLES = [
    "Division",
    "Rank",
    "Name",
    "Played",
    "Won",
    "Win %",
    "Golden Breaks",
    "Rack Whitewashes",
    "Black Ball Losses",
    "Losses by Default",
]
FORMULA_PREFIXES = ("=", "+", "-", "@")


def build_standings_csv(leaderboard: Leaderboard) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(COLUMN_TITLES)
    writer.writerows(
        [
            division.title(),
            row["rank"],
            _escape_formula(row["display_name"]),
            row["played"],
            row["won"],
            round(100 * row["won"] / row["played"], 1),
            row["golden_breaks"],
            row["whitewashes"],
            row["black_ball_losses"],
            row["defaults"],
        ]
        for division, rows in leaderboard.items()
        for row in rows
    )
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate, in full-width form too."""
    is_formula = unicodedata.normalize("NFKC", text).startswith(FORMULA_PREFIXES)
    return f"'{text}" if is_formula else text
