import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../contexts/EnvironmentContext';
import type { ClassDetail } from '../../services/api/generatedApi';
import { createCalendarFile } from '../../services/calendar/calendarEvent';
import { addCalendarEvent } from '../../services/calendar/calendarSync';
import { selectCalendarEntry } from '../../store/calendarSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { LabelButton } from '../common/LabelButton';
import { showToast } from '../common/Toast';

interface AddToCalendarButtonProps {
  yogaClass: ClassDetail;
  variant: 'text' | 'tint';
  grow?: number;
}

export function AddToCalendarButton({
  yogaClass,
  ...appearance
}: AddToCalendarButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { calendar, fileSharing } = useAdapters();
  const eventId = useAppSelector((state) => selectCalendarEntry(state, yogaClass.id)?.eventId);
  const [isExportOffered, setIsExportOffered] = useState(false);

  function exportFile(): void {
    fileSharing
      .shareFile(createCalendarFile(yogaClass))
      .catch(() => showToast('danger', 'We couldn’t export the file'));
  }

  function offerExport(cause: string): void {
    setIsExportOffered(true);
    showToast('danger', cause, 'Tap to export the class as a calendar file instead.', exportFile);
  }

  async function addToCalendar(): Promise<void> {
    if (!(await calendar.requestAccess())) {
      offerExport('Calendar access is off');
      return;
    }
    await dispatch(addCalendarEvent(yogaClass)).then(
      () => showToast('success', 'Added to your calendar', 'We’ll update it if the class changes.'),
      () => offerExport('We couldn’t write to your calendar'),
    );
  }

  const buttonProps = { ...appearance, size: 'compact' } as const;
  if (eventId) {
    return (
      <LabelButton
        {...buttonProps}
        label="In your calendar"
        icon="checkmark-circle-outline"
        onPress={addToCalendar}
      />
    );
  }
  if (isExportOffered) {
    return (
      <LabelButton
        {...buttonProps}
        label="Export calendar file"
        icon="share-outline"
        onPress={exportFile}
      />
    );
  }
  return (
    <LabelButton
      {...buttonProps}
      label="Add to calendar"
      icon="calendar-clear-outline"
      onPress={addToCalendar}
    />
  );
}
