import type { ReactElement } from 'react';
import { useAdapters } from '../../contexts/EnvironmentContext';
import { api } from '../../services/api/generatedApi';
import { autoAddChanged } from '../../store/calendarSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { showToast } from '../common/Toast';

export function CalendarSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const { calendar } = useAdapters();
  const isAutoAddEnabled = useAppSelector((state) => state.calendar.isAutoAddEnabled);

  async function changeAutoAdd(isEnabled: boolean): Promise<void> {
    if (isEnabled && !(await calendar.requestAccess())) {
      showToast(
        'danger',
        'Calendar access is off',
        'Allow it in your phone’s settings to use auto-add.',
      );
      return;
    }
    dispatch(autoAddChanged(isEnabled));
    // Refetching the classes that are already booked adds them too.
    if (isEnabled) dispatch(api.util.invalidateTags(['Classes']));
  }

  return (
    <Section title="Calendar">
      <ListCard>
        <SwitchRow
          icon="calendar-clear-outline"
          title="Calendar auto-add"
          description="Add each class you book"
          value={isAutoAddEnabled}
          onChange={changeAutoAdd}
        />
      </ListCard>
    </Section>
  );
}
