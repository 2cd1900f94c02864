// The rows of a group: a plain or pressable row, and a row with a switch.

import type { ReactElement, ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';
import { View, XStack } from 'tamagui';

import type { Tint } from '../constants/colors';
import { useColors } from '../hooks/useColors';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tint?: Tint;
  /** Replaces the icon, for example with a thumbnail. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  icon,
  tint = 'gray',
  leading,
  value,
  trailing,
  isDestructive = false,
  onPress,
}: RowProps): ReactElement {
  const hasChevron = trailing === undefined && onPress !== undefined && !isDestructive;
  const content = (
    <XStack minHeight={54} paddingHorizontal={16} paddingVertical={9} gap={12} alignItems="center">
      {leading ?? (icon && <IconTile icon={icon} tint={isDestructive ? 'red' : tint} />)}
      <View flex={1}>
        <Text variant="label" color={isDestructive ? '$red' : '$text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" isSecondary>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text isSecondary textAlign="right" style={{ maxWidth: '50%' }}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : trailing}
    </XStack>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tint'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const switchControl = (
    <Switch
      aria-label={rowProps.title}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ true: colors.switchOn, false: colors.switchOff }}
      thumbColor={colors.textOnScrim}
    />
  );
  return (
    // The system switch is smaller than a touch target, so the whole row toggles it.
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <Row {...rowProps} trailing={switchControl} />
    </Pressable>
  );
}
