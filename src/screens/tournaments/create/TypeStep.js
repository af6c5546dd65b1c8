import { TypeDiagram } from '../../../components/tournaments/TypeDiagram';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Column, Decoration, Fill } from '../../../components/ui/Layout';
import { ScreenContent } from '../../../components/ui/Screen';
import { TextField } from '../../../components/ui/TextField';
import { TOURNAMENT_TYPES } from '../../../config/tournaments';
import { createStylesHook } from '../../../hooks/useTheme';
import { joinDetails } from '../../../utils/text';
import { createNameRules } from '../../../utils/validation';

const NAME_RULES = createNameRules(3, 40);

function describeLimits({ min_entrant_count: minCount, max_entrant_count: maxCount, ...limits }) {
  const clubMaxCount = limits.club_max_entrant_count;
  return joinDetails(
    `${minCount}–${maxCount} players`,
    clubMaxCount > maxCount && `${clubMaxCount} with Club`,
  );
}

export function TypeStep({ header, control, draft, options, onChange }) {
  return (
    <ScreenContent>
      {header}
      <TextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label="Tournament name"
        placeholder="Winter Cup"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <Column role="radiogroup" aria-label="Type" gap="sm">
        {options.types.map((option) => (
          <TypeCard
            key={option.type}
            option={option}
            isSelected={option.type === draft.type}
            onSelect={() => onChange('type', option.type)}
          />
        ))}
      </Column>
    </ScreenContent>
  );
}

function TypeCard({ option, isSelected, onSelect }) {
  const styles = useStyles();
  const { description } = TOURNAMENT_TYPES[option.type];
  const limits = describeLimits(option);
  return (
    <Card
      role="radio"
      label={option.name}
      accessibilityHint={`${description} ${limits}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Decoration>
        <TypeDiagram type={option.type} size={60} />
      </Decoration>
      <Fill style={styles.text}>
        <AppText variant="bodyStrong">{option.name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
        <AppText variant="captionStrong" color="primary">
          {limits}
        </AppText>
      </Fill>
      <Icon
        name={isSelected ? 'radioOn' : 'radioOff'}
        size={24}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5 },
  selected: { borderColor: colors.primary },
  text: { gap: 2 },
}));
