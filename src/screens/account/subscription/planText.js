import { PLAN_NAMES } from '../../../config/plans';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/**
 * The comparison's rows, keyed by the server's `reason` for a refusal at that limit. `field` is the
 * limit's name in a plan, and `describe` words the refusal from the current plan's value.
 */
export const LIMITS = {
  matches: {
    label: 'Matches',
    field: 'max_match_count',
    describe: (count) => ({
      title: count ? `You’ve used your ${count} free matches` : 'Play without limits',
      subtitle: 'Subscribe to keep playing. Your results and stats stay either way.',
    }),
  },
  groups: {
    label: 'Groups',
    field: 'max_group_count',
    describe: (count) => ({
      title: count ? `Free covers ${formatCount(count, 'group')}` : 'Play in any group',
      subtitle: 'Subscribe to create or join as many as you like.',
    }),
  },
  tournaments: {
    label: 'Create tournaments',
    field: 'can_create_tournaments',
    describe: () => ({
      title: 'Run your own tournaments',
      subtitle: 'Creating one needs the Player or Club plan.',
    }),
  },
  members: { label: 'Members per group', field: 'max_member_count' },
  entrants: {
    label: 'Tournament entrants',
    field: 'max_entrant_count',
    describe: (count) => ({
      title: `Go beyond ${count} entrants`,
      subtitle: 'Club raises the limit in every group you own.',
    }),
  },
  export: {
    label: 'Export standings',
    field: 'can_export_standings',
    describe: () => ({
      title: 'Export your standings',
      subtitle: 'With Club, any leaderboard can be shared as a spreadsheet.',
    }),
  },
};

/** Returns the lowest plan that lifts the limit `reason`, or else the next plan up. */
export function findSuggestedPlan(plans, { currentPlan, reason }) {
  const field = LIMITS[reason]?.field ?? 'id';
  const higherPlans = plans.slice(plans.indexOf(currentPlan) + 1);
  return higherPlans.find((plan) => plan[field] !== currentPlan[field]) ?? plans.at(-1);
}

/** Returns, for example, "a month" for `P1M` and "every 3 months" for `P3M`. */
export function formatPeriod(period) {
  const count = Number(period.slice(1, -1));
  const unit = PERIOD_UNITS[period.at(-1)];
  return count === 1 ? `a ${unit}` : `every ${formatCount(count, unit)}`;
}

export function describeCurrentPlan({ plan, subscription }) {
  const title = PLAN_NAMES[plan];
  if (plan === 'free') return { title, subtitle: 'Try Chalkup, then subscribe to keep playing.' };
  if (!subscription) return { title };

  const date = formatDate(subscription.expires_at);
  return { title, subtitle: subscription.will_renew ? `Renews on ${date}` : `Ends on ${date}` };
}
