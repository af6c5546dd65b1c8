import { Banner } from '../../components/ui/Banner';

const DESCRIPTION_BY_ACTION = {
  started: 'started this match',
  scored: 'scored this match',
  confirmed: 'confirmed this result for both players',
  reopened: 'reopened this match',
  voided: 'voided this match',
};

export function AdminActionNote({ match }) {
  if (!match.admin) return null;
  const title = `${match.admin.display_name} ${DESCRIPTION_BY_ACTION[match.admin_action]}`;
  return <Banner tone="secondaryText" icon="admin" title={title} />;
}
