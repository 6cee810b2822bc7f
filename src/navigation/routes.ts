import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ColonyFormValues } from '~/lib/forms/colonyForm';
import type { EntryFormValues } from '~/lib/forms/entryForm';
import type { RoundFormValues } from '~/lib/forms/roundForm';
import type { DraftParams } from '~/types/formDraft';
import type { EntryType } from '~/types/records';

export type TabRoutes = {
  Colonies: undefined;
  Catalog: undefined;
  Guides: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SpeciesSheet: { speciesId: string };
  ShareCareSheet: { speciesId: string };
  /** Without `colonyId`, the form creates a colony. */
  ColonyForm: { colonyId?: string; speciesId?: string } & DraftParams<ColonyFormValues>;
  ColonyDetail: { colonyId: string };
  /** Without `entryId`, the form creates an entry. */
  EntryForm: {
    colonyId: string;
    entryId?: string;
    type?: EntryType;
  } & DraftParams<EntryFormValues>;
  Round: DraftParams<RoundFormValues>;
  /** A form's photo by `uri`; or a journal photo, which is the cover without `entryId`. */
  Photo: { uri: string } | { colonyId: string; entryId?: string };
  /** `heading` is the text of the section heading to open at. */
  Article: { articleId: string; heading?: string };
  Anatomy: undefined;
  WaistComparison: undefined;
  Glossary: undefined;
  About: undefined;
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
