import { useMemo, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { DeciderBanner } from './DeciderBanner';
import { GroupTables } from './GroupTables';
import { NextStepBar } from './NextStepBar';
import { Placings } from './Placings';
import { TournamentHero } from './TournamentHero';
import { usePageScroll } from './usePageScroll';
import { BracketTree } from '../../components/tournaments/BracketTree';
import { ChampionBanner } from '../../components/tournaments/ChampionBanner';
import { RoundHeadings } from '../../components/tournaments/RoundHeadings';
import { Hint } from '../../components/ui/Hint';
import { Column } from '../../components/ui/Layout';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { useRefreshControl } from '../../components/ui/useRefreshControl';
import { createStylesHook } from '../../hooks/useTheme';
import { spacing } from '../../styles/tokens';
import { getBracketMetrics } from '../../utils/bracketLayout';
import { findOpeningTab, listTournamentTabs } from '../../utils/tournamentTabs';

const STICKY_HEADER_INDICES = [1];

function getTabHint(tab, { state, fixtures, group_tables: tables, next_step: nextStep }) {
  // For `wait_for_groups`, the hero already says when the knockout is drawn.
  if (state !== 'running' || nextStep?.kind === 'wait_for_groups') return null;
  if (tab.value === 'final' && !fixtures.at(-1).is_decider) {
    return 'If the lower bracket’s winner takes the final, a deciding match follows.';
  }
  if (tab.value === 'knockout' && tables.some((table) => !table.is_final)) {
    return 'The knockout is drawn when every group has finished.';
  }
  return null;
}

function useBracketMetrics(columnCount) {
  const { width: viewportWidth, fontScale } = useWindowDimensions();
  return useMemo(
    () => columnCount && getBracketMetrics({ viewportWidth, columnCount, fontScale }),
    [viewportWidth, columnCount, fontScale],
  );
}

/** A started tournament: the hero, and tabs with its trees, group tables and placings. */
export function TournamentBoard({ tournament, isAdmin, onRefresh }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const page = usePageScroll(scrollRef);
  const scrollX = useSharedValue(0);

  const tabs = useMemo(() => listTournamentTabs(tournament), [tournament]);
  const [tabValue, setTabValue] = useState(() => findOpeningTab(tabs, tournament).value);
  const tab = tabs.find(({ value }) => value === tabValue);
  const metrics = useBracketMetrics(tab.columns?.length);
  const treeProps = { columns: tab.columns, metrics, scrollX };
  const hint = getTabHint(tab, tournament);

  function selectTab(value) {
    setTabValue(value);
    if (page.getOffset() > 0) page.scrollTo(0);
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        stickyHeaderIndices={STICKY_HEADER_INDICES}
        refreshControl={useRefreshControl(onRefresh)}
        scrollEventThrottle={16}
        onScroll={page.handleScroll}
        onLayout={(event) => page.handleLayout('scrollView', event)}
        contentContainerStyle={styles.content}
      >
        <Column onLayout={(event) => page.handleLayout('hero', event)} style={styles.section}>
          {tournament.state === 'finished' ? (
            <ChampionBanner tournament={tournament} />
          ) : (
            <TournamentHero tournament={tournament} isAdmin={isAdmin}>
              <DeciderBanner tournament={tournament} />
            </TournamentHero>
          )}
        </Column>
        <View onLayout={(event) => page.handleLayout('stickyBar', event)} style={styles.stickyBar}>
          {tabs.length > 1 && (
            <View style={styles.section}>
              <SegmentedTabs options={tabs} value={tabValue} onChange={selectTab} />
            </View>
          )}
          {hint && (
            <View style={styles.section}>
              <Hint>{hint}</Hint>
            </View>
          )}
          {tab.columns && <RoundHeadings {...treeProps} />}
        </View>
        {tab.columns ? (
          <BracketTree key={tabValue} tournament={tournament} page={page} {...treeProps} />
        ) : (
          <Column style={styles.section}>
            {tabValue === 'group' && <GroupTables tournament={tournament} />}
            {tabValue === 'placings' && <Placings tournament={tournament} />}
          </Column>
        )}
      </ScrollView>
      {page.isHeroHidden && tournament.next_step?.fixture && (
        <NextStepBar tournament={tournament} />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The bottom padding clears `NextStepBar`.
  content: { flexGrow: 1, paddingBottom: 88 },
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  stickyBar: { backgroundColor: colors.background },
}));
