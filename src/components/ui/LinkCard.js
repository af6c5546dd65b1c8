import { Card } from './Card';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Layout';
import { RowText } from './RowText';

/** A card that opens another screen. Other props go to `Card`. */
export function LinkCard({ icon, title, subtitle, ...props }) {
  return (
    <Card {...props}>
      <Row>
        <IconCircle icon={icon} tone="highlight" />
        <RowText title={title} subtitle={subtitle} />
        <Icon name="chevronRight" color="secondaryText" />
      </Row>
    </Card>
  );
}
