import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../kit/button';
import { Page } from '../kit/page';
import { EmptyState } from '../kit/states';
import { Detail } from '../kit/text';
import { Screen } from './screen';

function Advice({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="This screen could not be shown"
      text="Your saved work is safe. If it happens again, send your admin the words below."
    >
      <Button label="Try again" look="filled" onPress={retry} />
      <Detail selectable centred>
        {String(error)}
      </Detail>
    </EmptyState>
  );
}

/** Stands in for one screen that threw. Back, the navigation and sync go on working. */
export function ScreenCrash(props: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title="Something went wrong">
      <Advice {...props} />
    </Screen>
  );
}

/** The last resort, for a fault in what surrounds the screens. */
export function AppCrash(props: ErrorBoundaryProps): ReactNode {
  return (
    <Page>
      <Advice {...props} />
    </Page>
  );
}
