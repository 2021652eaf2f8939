import { DARK_PALETTE } from '@lintel/theme';
import { ThemeProvider } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  useWindowDimensions,
} from 'react-native';
import { ThemedText } from '../../src/components';
import { getErrorMessage } from '../../src/services/logger';
import { DARK_THEME, PRESSED_OPACITY, RADIUS, SPACING, TEXT_STYLES } from '../../src/themes';
import { TEST_LOGINS } from '../test-logins';

type Action = () => void | Promise<void>;

export interface PanelChoice {
  title: string;
  /** The first one is selected at the start. */
  options: string[];
  onSelect: (option: string) => void | Promise<void>;
}

interface DevPanelProps {
  choices: PanelChoice[];
  enrollFaceInView: (name: string) => Promise<void>;
  actions?: Record<string, Action>;
  /** The app. */
  children: ReactNode;
}

function Chip(props: { label: string; isSelected?: boolean; onPress: Action }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={props.onPress}
      style={({ pressed }) => [
        styles.chip,
        props.isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <ThemedText variant="caption" color={props.isSelected ? 'background' : 'text'}>
        {props.label}
      </ThemedText>
    </Pressable>
  );
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <ThemedText variant="caption" color="secondaryText" selectable style={styles.groupTitle}>
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

/** Developer controls beside the app. */
export function DevPanel({
  choices,
  enrollFaceInView,
  actions = {},
  children,
}: DevPanelProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [isOpen, setIsOpen] = useState(true);
  const [selections, setSelections] = useState<Record<string, string>>({});
  const [name, setName] = useState('Sam Rivera');
  const [message, setMessage] = useState('');

  async function runAction(action: Action, successMessage = ''): Promise<void> {
    try {
      await action();
      setMessage(successMessage);
    } catch (error) {
      setMessage(getErrorMessage(error));
    }
  }

  function renderChoice({ title, options, onSelect }: PanelChoice): ReactElement {
    return (
      <Group key={title} title={title}>
        {options.map(option => (
          <Chip
            key={option}
            label={option}
            isSelected={option === (selections[title] ?? options[0])}
            onPress={() => {
              setSelections({ ...selections, [title]: option });
              return runAction(() => onSelect(option));
            }}
          />
        ))}
      </Group>
    );
  }

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={styles.fill}>{children}</View>
      <ThemeProvider value={DARK_THEME}>
        {isOpen ? (
          <ScrollView
            style={[styles.panel, isLandscape ? styles.side : styles.bottom]}
            contentContainerStyle={styles.content}
          >
            {choices.map(renderChoice)}
            <Group title="Enroll the face in view as">
              <TextInput
                aria-label="Name to enroll"
                value={name}
                onChangeText={setName}
                style={[styles.chip, styles.input]}
              />
              <Chip
                label="Enroll"
                onPress={() => runAction(() => enrollFaceInView(name), `Enrolled ${name}`)}
              />
            </Group>
            {message !== '' && (
              <ThemedText variant="caption" color="warning">
                {message}
              </ThemedText>
            )}
            <Group
              title={`Hold the clock for 3 s. PIN ${TEST_LOGINS.adminPin}, camera code ${TEST_LOGINS.cameraCode}`}
            >
              {Object.entries(actions).map(([label, action]) => (
                <Chip key={label} label={label} onPress={() => runAction(action)} />
              ))}
              <Chip label="Hide panel" onPress={() => setIsOpen(false)} />
            </Group>
          </ScrollView>
        ) : (
          <View style={styles.tab}>
            <Chip label="Dev" onPress={() => setIsOpen(true)} />
          </View>
        )}
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { flexGrow: 0, backgroundColor: DARK_PALETTE.row },
  side: { width: 260 },
  bottom: { maxHeight: '22%' },
  content: { padding: 12, gap: 12 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny },
  groupTitle: { width: '100%' },
  chip: {
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: DARK_PALETTE.divider,
  },
  selected: { backgroundColor: DARK_PALETTE.text },
  pressed: { opacity: PRESSED_OPACITY },
  input: { ...TEXT_STYLES.caption, flex: 1, minWidth: 0, color: DARK_PALETTE.text },
  tab: {
    position: 'absolute',
    right: 0,
    top: '40%',
    backgroundColor: DARK_PALETTE.row,
    borderRadius: RADIUS.input,
  },
});
