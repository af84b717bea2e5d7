import type { ReactElement } from 'react';
import { getErrorMessage, type RequestError } from '../../services/api/errorMessages';
import { LabelButton } from './LabelButton';
import { StateView } from './StateView';

interface ErrorStateProps {
  title: string;
  error: RequestError;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <StateView
      illustration={{ icon: 'warning-outline', tone: 'accent' }}
      title={title}
      message={getErrorMessage(error)}
    >
      {error.code !== 'not_found' && (
        <LabelButton label="Try again" icon="refresh" onPress={onRetry} />
      )}
    </StateView>
  );
}
