import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState, type PropsWithChildren} from 'react';
import {
  createPersistOptions,
  createQueryClient,
} from '../../services/queryCache';

/** Holds the query cache of one profile. Give it `profileId` as its key too. */
export function QueryProvider({
  profileId,
  children,
}: PropsWithChildren<{profileId: string | undefined}>) {
  const [client] = useState(createQueryClient);
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={createPersistOptions(profileId)}>
      {children}
    </PersistQueryClientProvider>
  );
}
