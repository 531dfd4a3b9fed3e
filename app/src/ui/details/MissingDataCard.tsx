import { Card } from '../components/Card';
import { IconTile, type IconGlyph } from '../components/Icon';
import { ListRow } from '../components/ListRow';

type MissingDataCardProps = { icon: IconGlyph; title: string; reason: string };

/** Replaces a map or a chart that has nothing to draw. */
export function MissingDataCard({ icon, title, reason }: MissingDataCardProps) {
  return (
    <Card isFlush>
      <ListRow title={title} subtitle={reason} leading={<IconTile glyph={icon} tone="neutral" />} />
    </Card>
  );
}
