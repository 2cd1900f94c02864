// The frame of one question, and its list of choices.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'tamagui';

import { Card, Separator } from '../../components/Group';
import { Row } from '../../components/Row';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface QuestionText {
  title: string;
  message: string;
}

export function QuestionCard({
  title,
  message,
  children,
}: QuestionText & { children: ReactNode }): ReactElement {
  return (
    <Card>
      <View paddingHorizontal={16} paddingVertical={14} gap={2}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" isSecondary>
          {message}
        </Text>
      </View>
      <Separator />
      {children}
    </Card>
  );
}

interface ChoiceCardProps<Value> extends QuestionText {
  choices: readonly { value: Value; label: string; subtitle?: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function ChoiceCard<Value>({
  choices,
  selectedValue,
  onSelect,
  ...text
}: ChoiceCardProps<Value>): ReactElement {
  return (
    <QuestionCard {...text}>
      <View role="radiogroup" aria-label={text.title}>
        {choices.map(({ value, label, subtitle }, index) => (
          <Touchable
            key={label}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
          >
            {index > 0 && <Separator />}
            <Row
              title={label}
              subtitle={subtitle}
              leading={<SelectionMark isSelected={value === selectedValue} />}
            />
          </Touchable>
        ))}
      </View>
    </QuestionCard>
  );
}
