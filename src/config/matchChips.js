// `Chip` props for the states of a match.

export const LIVE_MATCH_CHIP = { label: 'LIVE', tone: 'success', hasDot: true };

/** A confirmed match has no chip. */
export const CHIP_BY_ENDED_MATCH_STATE = {
  awaiting_confirm: { label: 'To confirm', tone: 'highlight' },
  disputed: { label: 'Disputed', tone: 'danger' },
  void: { label: 'Void' },
};
