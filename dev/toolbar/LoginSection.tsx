import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useSessionStore } from '@/store/sessionStore';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import testData from '../test-data.json';

export function LoginSection({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const signIn = useSessionStore((session) => session.signIn);
  const mutation = useMutation({ mutationFn: signIn, onSuccess: onSignedIn });
  return (
    <>
      <SectionHeader title="Test logins" />
      <ListCard>
        {testData.logins.map(({ email, password, description }) => (
          <ListRow
            key={email}
            title={description}
            subtitle={email}
            isDisabled={mutation.isPending}
            onPress={() => mutation.mutate({ email, password })}
          />
        ))}
      </ListCard>
      {mutation.error && <Text color="danger">Sign-in failed: {mutation.error.message}</Text>}
    </>
  );
}
