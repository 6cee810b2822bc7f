import type { ReactElement } from 'react';

import type { PhotoPicker } from '~/hooks/usePhotoPicker';
import { t } from '~/i18n';
import type { Journal } from '~/lib/journal/entries';
import type { EntryType } from '~/types/records';

import { CountFields } from './CountFields';
import { FeedingFields } from './FeedingFields';
import { PhotoField } from './PhotoField';
import { TextField } from './TextField';

interface EntryFieldsProps {
  type: EntryType;
  journal: Journal;
  photoPicker: PhotoPicker;
  /** Autofocuses the main field of a count, a move or a note. */
  isNew: boolean;
}

/** The return type excludes undefined, so an entry type without a case fails to compile. */
export function EntryFields({
  type,
  journal,
  photoPicker,
  isNew,
}: EntryFieldsProps): ReactElement | null {
  switch (type) {
    case 'feeding':
      return <FeedingFields journal={journal} />;
    case 'watering':
      return null;
    case 'count':
      return <CountFields autoFocus={isNew} />;
    case 'photo':
      return (
        <>
          <PhotoField photoPicker={photoPicker} />
          <TextField name="caption" isOptional />
        </>
      );
    case 'move':
      return (
        <>
          <TextField name="fromNest" placeholder={t('forms.placeholder.fromNest')} isOptional />
          <TextField name="toNest" placeholder={t('forms.placeholder.toNest')} autoFocus={isNew} />
        </>
      );
    case 'note':
      return (
        <TextField
          name="text"
          placeholder={t('forms.placeholder.text')}
          multiline
          autoFocus={isNew}
        />
      );
  }
}
