import { createContext, useState, type ReactNode } from 'react';

import { AppText } from '~/components/ui/AppText';
import { ModalPanel } from '~/components/ui/BottomPanel';
import { getGlossaryTerm } from '~/lib/guides/glossary';

/** Opens a glossary definition. Null outside a provider, as in an exported sheet. */
export const DefinitionContext = createContext<((glossaryId: string) => void) | null>(null);

export function DefinitionProvider({ children }: { children: ReactNode }): ReactNode {
  const [glossaryId, setGlossaryId] = useState<string | null>(null);
  const entry = glossaryId === null ? null : getGlossaryTerm(glossaryId);
  const closeDefinition = (): void => setGlossaryId(null);

  return (
    <DefinitionContext value={setGlossaryId}>
      {children}
      {entry && (
        <ModalPanel title={entry.term} onClose={closeDefinition}>
          <AppText variant="article">{entry.definition}</AppText>
        </ModalPanel>
      )}
    </DefinitionContext>
  );
}
