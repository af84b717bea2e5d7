import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useUpdateTeacherProfileMutation } from '../../services/api/generatedApi';
import { APPEARANCE_BY_METHOD } from '../bookings/paymentMethods';
import { SwitchRow } from '../common/SwitchRow';
import { showErrorToast } from '../common/Toast';

export function CashRow(): ReactElement {
  const { teacherProfile } = useCurrentUser();
  const [acceptsCash, setAcceptsCash] = useState(teacherProfile.acceptsCash);
  const [updateTeacherProfile] = useUpdateTeacherProfileMutation();

  async function saveAcceptsCash(value: boolean): Promise<void> {
    setAcceptsCash(value);
    const { error } = await updateTeacherProfile({ body: { acceptsCash: value } });
    if (!error) return;
    setAcceptsCash(!value);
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
