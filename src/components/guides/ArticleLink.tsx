import { use, type ReactNode } from 'react';

import { InlineLink } from '~/components/ui/InlineLink';
import { parseGuideLink } from '~/lib/guides/markdown';
import { useStackNavigation } from '~/navigation/routes';
import { FONT_FAMILIES, TYPE_STYLES } from '~/theme/typography';

import { DefinitionContext } from './DefinitionProvider';

const SPECIES_STYLE = { fontFamily: FONT_FAMILIES.serif, fontSize: TYPE_STYLES.species.fontSize };

export function ArticleLink({ url, label }: { url: string; label: string }): ReactNode {
  const navigation = useStackNavigation();
  const showDefinition = use(DefinitionContext);
  const { scheme, id } = parseGuideLink(url);

  function openLink(): void {
    if (scheme === 'species') navigation.navigate('SpeciesSheet', { speciesId: id });
    else if (scheme === 'glossary') showDefinition?.(id);
    else navigation.push('Article', { articleId: id });
  }

  const style = scheme === 'species' ? SPECIES_STYLE : undefined;
  return <InlineLink label={label} style={style} onPress={openLink} />;
}
