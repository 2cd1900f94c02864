// Explains why photos were not added, with one banner for each reason.

import type { ReactElement } from 'react';

import { MAX_ITEM_PHOTO_COUNT } from '../../constants/limits';
import type { IntakeFailure } from '../../core/photos/PhotoAttachments';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';

type Reason = IntakeFailure['reason'];

const DESCRIPTIONS: Record<Reason, { title: string; message: string }> = {
  cameraDenied: {
    title: 'Camera access is off – open Settings',
    message: 'Vitrine needs it to take photos. They stay on this phone.',
  },
  libraryDenied: {
    title: 'Photo access is off – open Settings',
    message: 'Vitrine needs it to add the photos you choose. They stay on this phone.',
  },
  pickerFailed: {
    title: 'Couldn’t get the photos from your library',
    message: 'Try again, or choose fewer at a time.',
  },
  storageFull: {
    title: 'Not enough storage',
    message: 'Free up some space, then add the missing photos again.',
  },
  limitReached: {
    title: `An item holds at most ${MAX_ITEM_PHOTO_COUNT} photos`,
    message: 'The rest weren’t added.',
  },
  unreadable: {
    title: 'Couldn’t read',
    message: 'The file may be damaged, or in a format that this phone can’t open.',
  },
};

interface IntakeFailuresProps {
  failures: readonly IntakeFailure[];
  onDismiss: () => void;
}

export function IntakeFailures({ failures, onDismiss }: IntakeFailuresProps): ReactElement[] {
  const { system } = useServices();
  const reasons = [...new Set(failures.map(({ reason }) => reason))];

  return reasons.map((reason) => {
    const { title, message } = DESCRIPTIONS[reason];
    if (reason === 'cameraDenied' || reason === 'libraryDenied') {
      return (
        <Banner
          key={reason}
          title={title}
          message={message}
          onPress={() => system.openSettings()}
        />
      );
    }
    return (
      <Banner
        key={reason}
        tint="red"
        title={reason === 'unreadable' ? `${title} ${listUnreadablePhotos(failures)}` : title}
        message={message}
        trailing={
          <IconButton icon="close" label="Dismiss message" background={null} onPress={onDismiss} />
        }
      />
    );
  });
}

function listUnreadablePhotos(failures: readonly IntakeFailure[]): string {
  const unreadablePhotos = failures.filter((failure) => failure.reason === 'unreadable');
  const names = unreadablePhotos.flatMap(({ fileName }) => (fileName ? [`“${fileName}”`] : []));
  const unnamedCount = unreadablePhotos.length - names.length;
  if (unnamedCount > 0) names.push(unnamedCount === 1 ? '1 photo' : `${unnamedCount} photos`);
  return names.join(', ');
}
