import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

/** The last row of a list that the user can extend. */
export function AddRow({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <ListRow
      title={label}
      titleTone="accent"
      leading={
        <View style={styles.icon}>
          <Icon glyph={Plus} color="accent" />
        </View>
      }
      onPress={onPress}
    />
  );
}

// As wide as an `IconTile`, so that the label lines up with the rows above.
const styles = StyleSheet.create({ icon: { width: 40, alignItems: 'center' } });
