// A centered picture, title and message for empty, failed and finished states.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'tamagui';

import { type Tint, TINTS } from '../constants/colors';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { BrandMark } from './BrandMark';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Without an icon, the brand mark shows. */
  icon?: IconName;
  /** `red` marks an error, which screen readers announce. */
  tint?: Tint;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tint = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const { foreground, background } = TINTS[tint];
  const diameter = icon ? 104 : 148;
  useAnnouncement(tint === 'red' ? title : undefined);

  return (
    <View
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      paddingTop={16}
      paddingBottom={40}
    >
      <View
        width={diameter}
        height={diameter}
        borderRadius="$full"
        alignItems="center"
        justifyContent="center"
        backgroundColor={tint === 'accent' ? '$accentSubtle' : `$${background}`}
      >
        {icon ? <Icon name={icon} size={44} color={foreground} /> : <BrandMark size={80} />}
      </View>
      <View maxWidth={320} marginTop={20} gap={8}>
        <Text role="heading" variant="title" textAlign="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text isSecondary textAlign="center">
            {message}
          </Text>
        )}
      </View>
      {children !== undefined && (
        <View marginTop={24} gap={4} maxWidth={260} style={{ width: '100%' }}>
          {children}
        </View>
      )}
    </View>
  );
}
