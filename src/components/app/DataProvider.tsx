import { useState, type ReactNode } from 'react';

import { SyncEngineContext } from '~/hooks/useAutoSync';
import { DayStartContext, useDayStartClock } from '~/hooks/useClock';
import { ServicesContext } from '~/hooks/useServices';
import { RepositoryContext } from '~/hooks/useStores';
import type { Services } from '~/services/services';
import { createRepository } from '~/stores/repository';
import { createSyncEngine } from '~/sync/syncEngine';

interface DataProviderProps {
  services: Services;
  children: ReactNode;
}

/** Builds the repository and the sync engine once, and provides them with `services`. */
export function DataProvider({ services, children }: DataProviderProps): ReactNode {
  const { cloudStore } = services;
  const [repository] = useState(() => createRepository(services));
  const [syncEngine] = useState(
    () => cloudStore && createSyncEngine(repository, { ...services, cloudStore }),
  );
  const dayStart = useDayStartClock();

  return (
    <ServicesContext value={services}>
      <RepositoryContext value={repository}>
        <SyncEngineContext value={syncEngine}>
          <DayStartContext value={dayStart}>{children}</DayStartContext>
        </SyncEngineContext>
      </RepositoryContext>
    </ServicesContext>
  );
}
