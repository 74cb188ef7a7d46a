import type { ReactNode } from 'react';
import { SyncNotices } from '../components/SyncNotices';
import { TabNoticeContext } from '../design-system';
import { VerificationReminder } from '../screens/auth/VerificationReminder';
import type { TabParamList } from './routes';

const TABS_WITH_REMINDER: (keyof TabParamList)[] = ['Dashboard', 'Settings'];

interface TabNoticesProps {
  tabName: keyof TabParamList;
  children: ReactNode;
}

/** Fills the notice slot of the `TabScreen` in `children`. */
export function TabNotices({ tabName, children }: TabNoticesProps): ReactNode {
  const notices = (
    <>
      <SyncNotices />
      {TABS_WITH_REMINDER.includes(tabName) && <VerificationReminder />}
    </>
  );
  return <TabNoticeContext value={notices}>{children}</TabNoticeContext>;
}
