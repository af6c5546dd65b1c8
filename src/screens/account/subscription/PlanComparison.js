import { View } from 'react-native';

import { LIMITS } from './planText';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Figure } from '../../../components/ui/Figure';
import { Icon } from '../../../components/ui/Icon';
import { PLAN_NAMES } from '../../../config/plans';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createStylesHook } from '../../../hooks/useTheme';
import { getTint } from '../../../styles/themes';
import { spacing } from '../../../styles/tokens';

// The limits that are not a number.
const SYMBOL_BY_VALUE = new Map([
  [null, { icon: 'unlimited', color: 'text', text: 'unlimited' }],
  [true, { icon: 'check', color: 'success', text: 'yes' }],
  [false, { icon: 'remove', color: 'secondaryText', text: 'no' }],
]);

/**
 * Every limit of every plan. The selected plan's column and the row of `reason` stand out. With
 * large text each cell names its plan, because a heading row would scroll away.
 */
export function PlanComparison({ plans, currentPlanId, selectedPlanId, reason }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const currentPlanLabel = `Your plan is ${PLAN_NAMES[currentPlanId]}`;
  const renderCells = (renderContent) => (
    <View style={styles.row}>
      {plans.map((plan) => (
        <View
          key={plan.id}
          style={[
            styles.cell,
            isLargeText && styles.wideCell,
            plan.id === selectedPlanId && styles.selectedCell,
          ]}
        >
          {renderContent(plan)}
        </View>
      ))}
    </View>
  );

  return (
    <Card style={styles.table}>
      {isLargeText ? (
        <AppText variant="captionStrong" color="success" style={styles.stackedLabel}>
          {currentPlanLabel}
        </AppText>
      ) : (
        <View accessible aria-label={currentPlanLabel} style={styles.row}>
          <AppText variant="label" color="secondaryText" style={styles.rowLabel}>
            Compare
          </AppText>
          {renderCells((plan) => (
            <PlanHeading planId={plan.id} isCurrent={plan.id === currentPlanId} />
          ))}
        </View>
      )}
      {Object.entries(LIMITS).map(([key, limit]) => (
        <View
          key={key}
          accessible
          aria-label={describeRow(limit, plans)}
          style={[!isLargeText && styles.row, styles.limitRow]}
        >
          <AppText
            variant={key === reason ? 'captionStrong' : 'caption'}
            color={key === reason ? 'highlight' : 'text'}
            style={isLargeText ? styles.stackedLabel : styles.rowLabel}
          >
            {limit.label}
          </AppText>
          {renderCells((plan) => (
            <>
              {isLargeText && <PlanHeading planId={plan.id} />}
              <LimitValue value={plan[limit.field]} />
            </>
          ))}
        </View>
      ))}
    </Card>
  );
}

function describeRow({ label, field }, plans) {
  const values = plans.map(
    (plan) => `${PLAN_NAMES[plan.id]} ${SYMBOL_BY_VALUE.get(plan[field])?.text ?? plan[field]}`,
  );
  return `${label}: ${values.join(', ')}`;
}

function PlanHeading({ planId, isCurrent }) {
  return (
    <>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
        {PLAN_NAMES[planId]}
      </AppText>
      {isCurrent && (
        <AppText variant="small" color="success" maxFontSizeMultiplier={1.2}>
          Current
        </AppText>
      )}
    </>
  );
}

function LimitValue({ value }) {
  const symbol = SYMBOL_BY_VALUE.get(value);
  if (symbol) return <Icon name={symbol.icon} color={symbol.color} />;
  return <Figure size={18}>{value}</Figure>;
}

const useStyles = createStylesHook((theme) => ({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
  row: { minHeight: 40, flexDirection: 'row' },
  limitRow: { borderTopWidth: 1, borderColor: theme.colors.border },
  rowLabel: { flex: 1, alignSelf: 'center', paddingLeft: 14, paddingVertical: spacing.xs },
  stackedLabel: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  cell: { width: 58, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  wideCell: { flex: 1 },
  selectedCell: { backgroundColor: getTint(theme, 'primary') },
}));
