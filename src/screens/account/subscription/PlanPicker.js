import { formatPeriod } from './planText';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Figure } from '../../../components/ui/Figure';
import { Icon } from '../../../components/ui/Icon';
import { Column, Fill, Row } from '../../../components/ui/Layout';
import { PLAN_NAMES } from '../../../config/plans';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createStylesHook } from '../../../hooks/useTheme';
import { getTint } from '../../../styles/themes';
import { spacing } from '../../../styles/tokens';

const TAGLINES = { player: 'Unlimited play', club: 'For bigger groups' };

/** The paid plans, each with the store's price once `offers` has it. */
export function PlanPicker({ offers, selectedPlanId, onSelect }) {
  const styles = useStyles();
  const Container = useIsLargeText() ? Column : Row;
  return (
    <Container role="radiogroup" aria-label="Plan" gap="sm" style={styles.picker}>
      {Object.keys(TAGLINES).map((planId) => (
        <PlanOption
          key={planId}
          planId={planId}
          offer={offers.find(({ id }) => id === planId)}
          isSelected={planId === selectedPlanId}
          onPress={() => onSelect(planId)}
        />
      ))}
    </Container>
  );
}

function PlanOption({ planId, offer, isSelected, onPress }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = PLAN_NAMES[planId];
  const period = offer && formatPeriod(offer.period);
  return (
    <Card
      role="radio"
      label={offer ? `${name}, ${offer.price} ${period}` : name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, !isLargeText && styles.cell, isSelected && styles.selectedOption]}
    >
      <Column gap="xs">
        <Row gap="xs">
          <Fill>
            <AppText variant="heading">{name}</AppText>
          </Fill>
          <Icon
            name={isSelected ? 'radioOn' : 'radioOff'}
            color={isSelected ? 'primary' : 'secondaryText'}
          />
        </Row>
        <AppText variant="caption" color="secondaryText">
          {TAGLINES[planId]}
        </AppText>
      </Column>
      <Row gap="xs" style={styles.price}>
        <Figure size={28} color={offer ? 'text' : 'secondaryText'}>
          {offer?.price ?? '–'}
        </Figure>
        <AppText variant="caption" color="secondaryText">
          {period}
        </AppText>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((theme) => ({
  picker: { alignItems: 'stretch' },
  cell: { flex: 1 },
  option: {
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 2,
  },
  selectedOption: { borderColor: theme.colors.primary, backgroundColor: getTint(theme, 'primary') },
  price: { flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0 },
}));
