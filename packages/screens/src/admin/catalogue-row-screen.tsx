import type { CatalogueName, Catalogues } from '@fsc/domain/catalogues/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChoiceField, Fields } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useDraftedForm } from '../forms/use-drafted-form';
import { useNewId } from '../forms/use-new-id';
import { showToast } from '../kit/show-toast';
import { useSession } from '../session/context';
import { NotSyncedYet } from '../session/not-synced-yet';
import { useCatalogue, useHasCache } from '../session/state';
import { NotFoundScreen } from '../shell/not-found-screen';
import { Screen } from '../shell/screen';
import { useGoBack } from '../shell/use-go-back';
import { ConnectionNotice } from './connection-notice';
import type { CatalogueProps } from './for-catalogue';

const states = [
  { value: false, label: 'In use' },
  { value: true, label: 'Archived' },
];

function Editor({ section, row }: CatalogueProps & { row?: Catalogues[CatalogueName] }): ReactNode {
  const { send } = useSession();
  const id = useNewId();
  const goBack = useGoBack();
  const form = useDraftedForm({
    draft: `${section.command}/${row?.id ?? 'new'}`,
    defaults: row ?? { id },
    send: (values) => send(section.command, section.toInput?.(values) ?? values),
    onSaved() {
      showToast('success', 'Saved');
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={row ? section.describe(row).label : (section.addLabel ?? section.title)}
      subtitle={section.title}
      header={<ConnectionNotice />}
    >
      <Fields>
        {section.fields}
        {row && 'archived' in row && (
          <ChoiceField
            name="archived"
            label="Status"
            hint="Once archived it cannot be picked. Records that name it keep it."
            options={states}
          />
        )}
      </Fields>
    </FormScreen>
  );
}

export function CatalogueRowScreen({ section }: CatalogueProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const row = useCatalogue(section.catalogue).get(id);
  const hasCache = useHasCache();
  const isNew = id === 'new' && section.addLabel !== undefined;

  if (row || isNew) return <Editor key={id} section={section} row={row} />;
  if (hasCache) return <NotFoundScreen />;
  return (
    <Screen title={section.title}>
      <NotSyncedYet />
    </Screen>
  );
}
