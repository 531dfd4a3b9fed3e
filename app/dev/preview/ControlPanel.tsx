import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, TextInput, View } from 'react-native';

import { SCENARIOS } from '../scenarios';
import type { ControlGroup } from './previewHandle';

export const PANEL_COLORS = {
  backdrop: '#101412',
  panel: '#1B211E',
  chip: '#2B332F',
  text: '#F1F5F2',
  secondaryText: '#A5B1AA',
  accent: '#43D6A0',
};

type ChipProps = { label: string; isSelected?: boolean; onPress: () => void };

function Chip({ label, isSelected = false, onPress }: ChipProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      hitSlop={4}
      style={({ pressed }) => [styles.chip, (isSelected || pressed) && styles.activeChip]}
    >
      {({ pressed }) => (
        <Text style={[styles.chipText, (isSelected || pressed) && styles.activeChipText]}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text style={styles.sectionTitle}>{title}</Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

type ControlPanelProps = {
  scenarioName: string;
  controlGroups: ControlGroup[];
  onScenarioSelect: (name: string) => void;
};

export function ControlPanel({ scenarioName, controlGroups, onScenarioSelect }: ControlPanelProps) {
  const [filter, setFilter] = useState('');
  const scenarios = SCENARIOS.filter(({ name }) => name.includes(filter.trim().toLowerCase()));
  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <Text role="heading" style={styles.title}>
        Simulated phone
      </Text>
      {controlGroups.map(({ title, controls }) => (
        <Section key={title} title={title}>
          {controls.map(({ label, run }) => (
            <Chip key={label} label={label} onPress={run} />
          ))}
        </Section>
      ))}
      <Section title="Scenario">
        <TextInput
          aria-label="Filter scenarios"
          placeholder={`Filter ${SCENARIOS.length} scenarios`}
          placeholderTextColor={PANEL_COLORS.secondaryText}
          autoCapitalize="none"
          value={filter}
          onChangeText={setFilter}
          style={styles.filter}
        />
        {scenarios.map(({ name }) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === scenarioName}
            onPress={() => onScenarioSelect(name)}
          />
        ))}
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: 20, backgroundColor: PANEL_COLORS.panel },
  content: { gap: 16, padding: 20 },
  title: { fontSize: 20, fontWeight: '700', color: PANEL_COLORS.text },
  section: { gap: 8 },
  sectionTitle: { fontSize: 13, fontWeight: '600', color: PANEL_COLORS.secondaryText },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 10,
    backgroundColor: PANEL_COLORS.chip,
  },
  activeChip: { backgroundColor: PANEL_COLORS.accent },
  chipText: { fontSize: 13, color: PANEL_COLORS.text },
  activeChipText: { color: PANEL_COLORS.backdrop },
  filter: {
    width: '100%',
    padding: 12,
    borderRadius: 10,
    backgroundColor: PANEL_COLORS.backdrop,
    color: PANEL_COLORS.text,
  },
});
