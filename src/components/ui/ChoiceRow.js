import { CardRow } from './Card';
import { Icon } from './Icon';
import { Decoration } from './Layout';
import { RowText } from './RowText';

const ICONS_BY_ROLE = {
  radio: { checked: 'radioOn', unchecked: 'radioOff' },
  checkbox: { checked: 'checkboxOn', unchecked: 'checkboxOff' },
};

/**
 * A radio button or checkbox, as row `index` of `count` in a card. With `disabledReason` it is
 * disabled and shows that instead of `description`.
 */
export function ChoiceRow({
  role = 'radio',
  label,
  description,
  disabledReason,
  leading,
  isChecked,
  ...props
}) {
  const icon = ICONS_BY_ROLE[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <CardRow
      role={role}
      label={label}
      accessibilityHint={disabledReason ?? description}
      aria-checked={isChecked}
      isDisabled={Boolean(disabledReason)}
      {...props}
    >
      <Decoration>{leading}</Decoration>
      <RowText
        title={label}
        subtitle={disabledReason ?? description}
        color={disabledReason ? 'secondaryText' : 'text'}
        numberOfLines={3}
      />
      <Icon
        name={disabledReason ? 'lock' : icon}
        size={24}
        color={isChecked ? 'primary' : 'secondaryText'}
      />
    </CardRow>
  );
}
