import type { ReactElement } from 'react';
import { getErrorMessage, type RequestError } from '../../services/api/errorMessages';
import { ErrorText } from './ErrorText';
import { LabelButton } from './LabelButton';

interface InlineErrorProps {
  error: RequestError;
  onRetry: () => void;
}

/** A failed query inside a card or a sheet, where an ErrorState would not fit. */
export function InlineError({ error, onRetry }: InlineErrorProps): ReactElement {
  return (
    <>
      <ErrorText message={getErrorMessage(error)} />
      <LabelButton
        label="Try again"
        icon="refresh"
        variant="tint"
        size="compact"
        onPress={onRetry}
      />
    </>
  );
}
