import { Card } from './Card';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Decoration, Row } from './Layout';
import { RowText } from './RowText';

/** A card that opens another screen. Other props go to `Card`. */
export function LinkCard({ icon, title, subtitle, ...props }) {
  return (
    <Card {...props}>
      <Row>
        <Decoration>
          <IconCircle icon={icon} tone="highlight" />
        </Decoration>
        <RowText title={title} subtitle={subtitle} />
        <Icon name="chevronRight" color="secondaryText" />
      </Row>
    </Card>
  );
}
