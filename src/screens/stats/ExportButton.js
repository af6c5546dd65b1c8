import { ActivityIndicator } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { useExportStandings } from '../../hooks/queries/exports';
import { useIsSlow } from '../../hooks/useIsSlow';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE } from '../../styles/tokens';

/** Shares the leaderboard of `format` as a CSV file. Without Club, it opens the paywall. */
export function ExportButton({ groupId, format }) {
  const { colors } = useTheme();
  const exportMutation = useExportStandings(groupId);
  const isSlow = useIsSlow(exportMutation.isPending);

  if (isSlow) {
    const style = { width: MIN_TOUCH_SIZE };
    return <ActivityIndicator aria-label="Exporting" color={colors.primary} style={style} />;
  }
  return (
    <IconButton
      icon="export"
      label="Export standings"
      isDisabled={exportMutation.isPending}
      onPress={() => exportMutation.mutate(format)}
    />
  );
}
