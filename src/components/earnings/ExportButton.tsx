import type { ReactElement } from 'react';
import { useAdapters } from '../../contexts/EnvironmentContext';
import { useLazyGetEarningsCsvQuery } from '../../services/api/generatedApi';
import { formatNumber } from '../../utils/textFormat';
import { LabelButton } from '../common/LabelButton';
import { showErrorToast, showToast } from '../common/Toast';

/** Excel needs it to read UTF-8, and some HTTP clients remove it from the response. */
const BYTE_ORDER_MARK = '\uFEFF';

interface ExportButtonProps {
  label: string;
  /** Names the file: `2027` or `2027-06`. */
  periodName: string;
  firstMonth: string;
  lastMonth: string;
}

export function ExportButton({ label, periodName, ...range }: ExportButtonProps): ReactElement {
  const { fileSharing } = useAdapters();
  const [fetchCsv, { isFetching }] = useLazyGetEarningsCsvQuery({
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });

  async function exportCsv(): Promise<void> {
    const decimalSeparator = formatNumber(0.5).includes(',') ? ',' : '.';
    const { data: csvText = '', error } = await fetchCsv({ ...range, decimalSeparator });
    if (error) {
      showErrorToast('We couldn’t export your earnings', error);
      return;
    }
    const content = csvText.startsWith(BYTE_ORDER_MARK) ? csvText : BYTE_ORDER_MARK + csvText;
    await fileSharing
      .shareFile({ name: `tadasa-earnings-${periodName}.csv`, mimeType: 'text/csv', content })
      .catch(() => showToast('danger', 'We couldn’t share the file', 'Try again.'));
  }

  return (
    <LabelButton
      label={label}
      accessibilityLabel={`Export ${label}`}
      icon="download-outline"
      variant="tint"
      size="compact"
      grow={1}
      isLoading={isFetching}
      onPress={exportCsv}
    />
  );
}
