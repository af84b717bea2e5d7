import type { ReactElement } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { api, useUpdateTeacherProfileMutation } from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { APPEARANCE_BY_METHOD } from '../bookings/paymentMethods';
import { SwitchRow } from '../common/SwitchRow';
import { showErrorToast } from '../common/Toast';

export function CashRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { acceptsCash } = useCurrentUser().teacherProfile;
  const [updateTeacherProfile] = useUpdateTeacherProfileMutation();

  async function saveAcceptsCash(value: boolean): Promise<void> {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getMe', undefined, (cachedUser) => {
        cachedUser.teacherProfile.acceptsCash = value;
      }),
    );
    const { error } = await updateTeacherProfile({ body: { acceptsCash: value } });
    if (!error) return;
    optimisticUpdate.undo();
    showErrorToast('Cash wasn’t changed', error);
  }

  return (
    <SwitchRow
      {...APPEARANCE_BY_METHOD.cash}
      description="Students pay at class"
      value={acceptsCash}
      onChange={saveAcceptsCash}
    />
  );
}
