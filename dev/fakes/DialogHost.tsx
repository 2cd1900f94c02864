// Draws the open fake dialog above its children, in the style of a system alert.

import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useObservable } from '../../hooks/useObservable';
import type { FakeDialogs, OpenDialog } from './fakeDialogs';

interface DialogHostProps {
  dialogs: FakeDialogs;
  children: ReactNode;
}

export function DialogHost({ dialogs, children }: DialogHostProps): ReactElement {
  const dialog = useObservable(dialogs.openDialog);
  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={dialog !== null}>
        {children}
      </View>
      {dialog && <Dialog dialog={dialog} />}
    </View>
  );
}

function Dialog({ dialog }: { dialog: OpenDialog }): ReactElement {
  const colors = useColors();
  const buttons = [
    ...dialog.choices,
    { value: null, label: dialog.cancelLabel, isDestructive: false },
  ];

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View
        role="alertdialog"
        aria-label={dialog.title}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <View style={styles.content}>
          <Text style={[styles.title, { color: colors.text }]}>{dialog.title}</Text>
          {dialog.message !== undefined && (
            <Text style={[styles.message, { color: colors.text }]}>{dialog.message}</Text>
          )}
        </View>
        {buttons.map(({ value, label, isDestructive }) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => dialog.answerDialog(value)}
            style={[styles.button, { borderColor: colors.border }]}
          >
            <Text style={[styles.title, { color: isDestructive ? colors.red : colors.blue }]}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#00000066' },
  dialog: { width: 280, borderRadius: 16 },
  content: { padding: 20, gap: 6 },
  title: { fontFamily: 'Inter-SemiBold', fontSize: 16, textAlign: 'center' },
  message: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18, textAlign: 'center' },
  button: { minHeight: 46, justifyContent: 'center', borderTopWidth: 1 },
});
