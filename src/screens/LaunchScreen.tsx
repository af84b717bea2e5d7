import type { ReactElement } from 'react';
import LogoMark from '../assets/logo-mark.svg';
import { ErrorState } from '../components/common/ErrorState';
import { Column } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import type { RequestError } from '../services/api/errorMessages';

/** The size of the logo on the native launch screens, which this screen continues. */
const LOGO_SIZE = 120;

interface LaunchScreenProps {
  failure?: { error: RequestError; onRetry: () => unknown };
}

export function LaunchScreen({ failure }: LaunchScreenProps): ReactElement {
  return (
    <Screen>
      {failure ? (
        <ErrorState title="We couldn’t open Tadasa" {...failure} />
      ) : (
        <Column
          flex={1}
          align="center"
          justify="center"
          accessible
          role="progressbar"
          aria-label="Opening Tadasa"
        >
          <LogoMark width={LOGO_SIZE} height={LOGO_SIZE} />
        </Column>
      )}
    </Screen>
  );
}
