// Chooses which file of a split report to view and share.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Text } from '../../components/Text';
import type { ReportFile } from '../../core/reports/generateReport';
import type { FilePath } from '../../services/files';

interface PartSelectorProps {
  parts: readonly ReportFile[];
  selectedPath: FilePath;
  onSelect: (path: FilePath) => void;
}

export function PartSelector({ parts, selectedPath, onSelect }: PartSelectorProps): ReactElement {
  return (
    <View>
      <Text variant="caption" isSecondary paddingHorizontal="$screen" maxFontSizeMultiplier={1.5}>
        {`Split into ${parts.length} files. Share each one.`}
      </Text>
      <ChipRow>
        {parts.map(({ path }, index) => (
          <Chip
            key={path}
            label={`Part ${index + 1}`}
            isSelected={path === selectedPath}
            onPress={() => onSelect(path)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
