import type { InfoSection } from '../components/InfoSections';
import type { StorageProblem } from '../database/storageProblem';

interface StorageProblemTexts {
  title: string;
  message: string;
  remedy: InfoSection;
}

export const MEMORY_ONLY_SECTION: InfoSection = {
  icon: 'book-open',
  title: 'The guides still work',
  text: 'Until this is fixed nothing is saved: new ticks, notes and results last only until the app closes.',
};

export const STORAGE_PROBLEM_TEXTS: Record<StorageProblem, StorageProblemTexts> = {
  damaged: {
    title: 'Your saved data is damaged',
    message: 'Part of the file that holds your progress and notes cannot be read. It has been left as it is.',
    remedy: {
      icon: 'life-buoy',
      title: 'Recover to save again',
      text: 'What can still be read is copied to a new file, and the damaged one stays on this device. If you have a backup, restore it in Settings afterwards.',
    },
  },
  newer: {
    title: 'Update the app',
    message:
      'Your progress and notes were saved by a newer version of this app. They have been left as they are.',
    remedy: {
      icon: 'circle-arrow-up',
      title: 'An update brings them back',
      text: 'Install the latest version from the store. Do not uninstall the app first, because that deletes your data.',
    },
  },
  unavailable: {
    title: 'Your saved data did not open',
    message: 'The file that holds your progress and notes could not be opened. Nothing has been deleted.',
    remedy: {
      icon: 'hard-drive',
      title: 'Check the free storage',
      text: 'A full phone is the usual cause. Free some space, then close the app and open it again.',
    },
  },
};
