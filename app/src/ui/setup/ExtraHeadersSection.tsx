import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_EXTRA_HEADER_COUNT } from '../../domain/extraHeaders';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { AddRow } from '../components/form/AddRow';
import { TextField } from '../components/form/TextField';
import { IconTile } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { spacing } from '../theme/tokens';
import type { ServerForm } from './setupValues';

export function ExtraHeadersSection({ form }: { form: ServerForm }) {
  const headers = form.values.extraHeaders;
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  return (
    <Section title="Advanced">
      <form.Field name="extraHeaders" mode="array">
        {(field) => (
          <RowGroup>
            <ListRow
              title="Extra headers"
              subtitle="Sent with every request, for a proxy such as Cloudflare Access."
              leading={<IconTile glyph={KeyRound} tone="neutral" />}
            />
            {headers.map((header, index) => (
              <HeaderFields
                // The form identifies the fields of an array by their index.
                key={index}
                form={form}
                index={index}
                isNew={index === addedIndex && header.name === ''}
                onRemove={() => field.removeValue(index)}
              />
            ))}
            {headers.length < MAX_EXTRA_HEADER_COUNT && (
              <AddRow
                label="Add header"
                onPress={() => {
                  setAddedIndex(headers.length);
                  field.pushValue({ name: '', value: '' }, { dontValidate: true });
                }}
              />
            )}
          </RowGroup>
        )}
      </form.Field>
    </Section>
  );
}

type HeaderFieldsProps = { form: ServerForm; index: number; isNew: boolean; onRemove: () => void };

function HeaderFields({ form, index, isNew, onRemove }: HeaderFieldsProps) {
  const title = `Header ${index + 1}`;
  const valueFieldName = `extraHeaders[${index}].value` as const;
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text variant="label">{title}</Text>
        <Button
          label="Remove"
          accessibilityLabel={`Remove ${title.toLowerCase()}`}
          variant="plain"
          tone="danger"
          isCompact
          onPress={onRemove}
        />
      </View>
      <form.Field name={`extraHeaders[${index}].name`}>
        {(field) => (
          <TextField
            field={field}
            label="Name"
            accessibilityLabel={`${title} name`}
            keyboardType="ascii-capable"
            autoFocus={isNew}
            nextFieldName={valueFieldName}
          />
        )}
      </form.Field>
      <form.Field name={valueFieldName}>
        {(field) => (
          <TextField field={field} label="Value" accessibilityLabel={`${title} value`} isSecret />
        )}
      </form.Field>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, padding: spacing.large, paddingTop: spacing.tiny },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.medium,
  },
});
