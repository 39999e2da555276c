import type { ReactElement } from 'react';

import { BrandHeader } from './BrandHeader';
import { SignInForm } from './SignInForm';
import { SignInLayout } from './SignInLayout';

export function SignInScreen(): ReactElement {
  return (
    <SignInLayout>
      <BrandHeader />
      <SignInForm />
    </SignInLayout>
  );
}
