/** Why a match is declined or void, keyed by `close_reason`. */
export const CLOSE_REASONS = {
  declined: { title: 'Request declined', message: 'Try another format, or another opponent.' },
  cancelled: { title: 'Request cancelled', message: 'The challenger took the request back.' },
  expired: { title: 'Request expired', message: 'Nobody answered within 24 hours.' },
  abandoned: { title: 'Match abandoned', message: 'It doesn’t count towards any stats.' },
  admin_voided: { title: 'Match voided', message: 'It doesn’t count towards any stats.' },
  member_left: { title: 'Match voided', message: 'A player left the group.' },
  entrant_withdrawn: { title: 'Match voided', message: 'A player withdrew from the tournament.' },
  fixture_reset: { title: 'Match voided', message: 'An earlier tournament result was corrected.' },
  tournament_cancelled: { title: 'Match voided', message: 'The tournament was cancelled.' },
};
