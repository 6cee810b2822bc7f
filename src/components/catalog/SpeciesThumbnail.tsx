import type { ReactNode } from 'react';

import { Illustration } from '~/components/ui/Illustration';
import { SPECIES_THUMBNAILS } from '~/generated/images';
import { findSpecies } from '~/lib/catalog/catalog';

interface SpeciesThumbnailProps {
  speciesId: string | null;
  size: number;
}

export function SpeciesThumbnail({ speciesId, size }: SpeciesThumbnailProps): ReactNode {
  return (
    <Illustration
      source={SPECIES_THUMBNAILS[findSpecies(speciesId)?.id ?? 'unknown']}
      className="rounded-xl p-0.5"
      style={{ width: size, height: size }}
    />
  );
}
