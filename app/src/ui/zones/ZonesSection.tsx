import Shield from 'lucide-react-native/icons/shield';

import { RowGroup } from '../components/Card';
import { AddRow } from '../components/form/AddRow';
import { IconTile } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { formatNumber, joinDetails, joinQuantity } from '../format/numbers';
import { useAppNavigation } from '../navigation/routes';
import { useStatus } from '../state/appState';
import { useLocale } from '../state/uiPorts';

export function ZonesSection() {
  const { zones, currentZone } = useStatus();
  const navigation = useAppNavigation();
  const locale = useLocale();
  return (
    <Section title="Private zones" count={zones.length || undefined}>
      <RowGroup>
        {zones.length === 0 && (
          <ListRow
            title="Keep places to yourself"
            subtitle="No location inside a zone, such as around your home, is sent to your server."
            leading={<IconTile glyph={Shield} tone="accent" />}
          />
        )}
        {zones.map(({ id, name, radiusM }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={joinDetails([
              `${joinQuantity({ value: formatNumber(radiusM, locale), unit: 'm' })} radius`,
              id === currentZone?.id && 'You are here',
            ])}
            leading={<IconTile glyph={Shield} tone="accent" />}
            hasChevron
            onPress={() => navigation.navigate('Zone', { zoneId: id })}
          />
        ))}
        <AddRow label="Add private zone" onPress={() => navigation.navigate('Zone', {})} />
      </RowGroup>
    </Section>
  );
}
