import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';

export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <ListRow
      title={label}
      trailing={
        <Text color="neutral" isTabular selectable>
          {value}
        </Text>
      }
    />
  );
}
