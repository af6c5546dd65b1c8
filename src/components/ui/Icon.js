import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../../hooks/useTheme';

const GLYPH_BY_NAME = {
  abandon: 'stop-circle-outline',
  account: 'account-outline',
  add: 'plus',
  addMember: 'account-plus-outline',
  admin: 'shield-account-outline',
  arrowDown: 'arrow-down',
  arrowRight: 'arrow-right',
  arrowUp: 'arrow-up',
  back: 'chevron-left',
  blackBall: 'billiards',
  bracket: 'tournament',
  check: 'check',
  checkboxOff: 'checkbox-blank-outline',
  checkboxOn: 'checkbox-marked',
  chevronRight: 'chevron-right',
  clock: 'clock-outline',
  close: 'close',
  copy: 'content-copy',
  crown: 'crown',
  delete: 'trash-can-outline',
  dispute: 'scale-balance',
  document: 'file-document-outline',
  edit: 'pencil-outline',
  email: 'email-outline',
  error: 'alert-circle-outline',
  export: 'export-variant',
  externalLink: 'open-in-new',
  goldenBreak: 'flash',
  help: 'help-circle-outline',
  info: 'information-outline',
  joinCode: 'key-outline',
  leaderboard: 'podium',
  life: 'heart',
  lock: 'lock-outline',
  lossByDefault: 'flag-outline',
  match: 'billiards',
  medal: 'medal-outline',
  members: 'account-group-outline',
  more: 'dots-horizontal',
  notifications: 'bell-outline',
  organiser: 'clipboard-list-outline',
  offline: 'wifi-off',
  play: 'play',
  radioOff: 'radiobox-blank',
  radioOn: 'radiobox-marked',
  refresh: 'refresh',
  remove: 'minus',
  removeMember: 'account-remove-outline',
  search: 'magnify',
  settings: 'cog-outline',
  share: 'share-variant',
  signOut: 'logout',
  star: 'star-outline',
  stats: 'chart-line',
  success: 'check-circle-outline',
  sync: 'sync',
  tournament: 'trophy-outline',
  trophy: 'trophy',
  undo: 'undo',
  unlimited: 'infinity',
  void: 'cancel',
  whitewash: 'broom',
};

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      name={GLYPH_BY_NAME[name]}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
