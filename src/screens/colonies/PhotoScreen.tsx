import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { JournalPhotoViewer } from '~/components/journal/JournalPhotoViewer';
import { SharePhotoButton } from '~/components/journal/PhotoActions';
import { PhotoPager } from '~/components/journal/PhotoPager';
import { BottomBar } from '~/components/ui/BottomBar';
import { StackScreen } from '~/components/ui/Screen';
import { SystemBars } from '~/components/ui/SystemBars';
import { ThemeScope } from '~/components/ui/ThemeScope';
import { useCloseWhenDeleted } from '~/hooks/useCloseWhenDeleted';
import { useStoredPhotoUri } from '~/hooks/usePhotoUri';
import { useColonyStore } from '~/hooks/useStores';
import { t } from '~/i18n';
import type { StackRoutes, StackScreenProps } from '~/navigation/routes';
import { selectColony } from '~/stores/colonyStore';

/** Has no Share button, because a picked file still has its location data. */
function FormPhotoViewer({ uri }: { uri: string }): ReactNode {
  return (
    <StackScreen>
      <PhotoPager photos={[{ kind: 'picked', uri, caption: null }]} />
    </StackScreen>
  );
}

function CoverViewer({ colonyId }: { colonyId: string }): ReactNode {
  const path = useColonyStore((state) => selectColony(state, colonyId)?.coverPhotoPath ?? null);
  const uri = useStoredPhotoUri(path);
  useCloseWhenDeleted(path === null);

  if (path === null) return null;

  return (
    <StackScreen title={t('journal.viewer.cover')}>
      <PhotoPager photos={[{ kind: 'stored', path, caption: null }]} />
      <BottomBar>{uri !== null && <SharePhotoButton uri={uri} />}</BottomBar>
    </StackScreen>
  );
}

function renderViewer(params: StackRoutes['Photo']): ReactNode {
  if ('uri' in params) return <FormPhotoViewer uri={params.uri} />;
  if (params.entryId === undefined) return <CoverViewer colonyId={params.colonyId} />;
  return <JournalPhotoViewer colonyId={params.colonyId} initialEntryId={params.entryId} />;
}

export function PhotoScreen({ route }: StackScreenProps<'Photo'>): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark" className="flex-1">
      {isFocused && <SystemBars scheme="dark" />}
      {renderViewer(route.params)}
    </ThemeScope>
  );
}
