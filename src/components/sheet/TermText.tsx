import { use, type ReactNode } from 'react';

import { DefinitionContext } from '~/components/guides/DefinitionProvider';
import { AppText, type AppTextProps } from '~/components/ui/AppText';
import { InlineLink } from '~/components/ui/InlineLink';
import { splitAtTerms } from '~/lib/sheet/terms';

/** Inside a DefinitionProvider, each glossary term in `text` opens its definition. */
export function TermText({ text, ...textProps }: AppTextProps & { text: string }): ReactNode {
  const showDefinition = use(DefinitionContext);
  if (!showDefinition) return <AppText {...textProps}>{text}</AppText>;

  return (
    <AppText {...textProps}>
      {splitAtTerms(text).map(({ text: runText, glossaryId }, index) =>
        glossaryId ? (
          <InlineLink key={index} label={runText} onPress={() => showDefinition(glossaryId)} />
        ) : (
          runText
        ),
      )}
    </AppText>
  );
}
