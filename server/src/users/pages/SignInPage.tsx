import type { ReactNode } from 'react';
import { Button } from '../../office/components/Button';
import { StandalonePage } from '../../office/components/Document';
import { InputField } from '../../office/components/Fields';
import { Form } from '../../office/components/Form';
import { usePage } from '../../office/page-context';

export function SignInPage(): ReactNode {
  return (
    <StandalonePage title="Sign in">
      <Form action={usePage().url} className="stack">
        <InputField name="email" label="Email" type="email" autoComplete="username" autoFocus />
        <InputField
          name="password"
          label="Password"
          type="password"
          autoComplete="current-password"
        />
        <Button variant="primary">Sign in</Button>
      </Form>
      <p className="caption">
        For an account or a new password, ask the person who runs this server.
      </p>
    </StandalonePage>
  );
}
