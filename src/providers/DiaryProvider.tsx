import { createContext, type ReactNode, useEffect, useState } from 'react';

import { type Diary, openDiary } from './diary';
import { QueryProvider } from './QueryProvider';
import { useServices } from './ServicesContext';
import type { Session } from './session';
import { useRequiredContext } from './useRequiredContext';

const DiaryContext = createContext<Diary | null>(null);

interface DiaryProviderProps {
  user: Session['user'];
  children: ReactNode;
}

/** Keeps the diary of `user` open, with a query cache that no other account shares. */
export function DiaryProvider({
  user: { id, authSubject },
  children,
}: DiaryProviderProps): ReactNode {
  const services = useServices();
  const [diary, setDiary] = useState<Diary | null>(null);
  const [openError, setOpenError] = useState<unknown>(null);

  useEffect(() => {
    const openedDiary = openDiary(services, { id, authSubject });
    openedDiary.then(setDiary, setOpenError);
    return () => {
      openedDiary.then(({ database }) => database.close()).catch(() => undefined);
    };
  }, [services, id, authSubject]);

  if (openError) throw openError;
  if (diary?.userId !== id) return null;
  return (
    <DiaryContext value={diary}>
      <QueryProvider>{children}</QueryProvider>
    </DiaryContext>
  );
}

export function useDiary(): Diary {
  return useRequiredContext(DiaryContext, 'DiaryProvider');
}
