import HardHat from 'lucide-react-native/icons/hard-hat';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { Words } from '../../../components/Words';
import { CompanyFields } from '../components/CompanyFields';
import { LeftWork } from '../components/LeftWork';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen() {
  const { step, emailForm, codeForm, companyForm, ...view } = useSignIn();

  if (step === 'company') {
    return (
      <FormScreen
        title="Create company"
        subtitle={view.email}
        onBack={view.startAgain}
        form={companyForm}
        submitLabel="Create company"
      >
        {view.owner && <LeftWork {...view.owner} />}
        <CompanyFields form={companyForm} />
        <Words kind="small" ink="quiet">
          Joining a company that is already here? Ask its admin to invite this
          email, then sign in again.
        </Words>
      </FormScreen>
    );
  }

  if (step === 'code') {
    return (
      <FormScreen
        title="Enter your code"
        subtitle={view.email}
        onBack={view.startAgain}
        form={codeForm}
        submitLabel="Sign in"
      >
        <FormField
          form={codeForm}
          name="code"
          hint="Six digits, good for 10 minutes. Look in your email or, if this server sends no mail, ask the person who runs it."
          input={{
            autoFocus: true,
            inputMode: 'numeric',
            autoComplete: 'one-time-code',
            onSubmitEditing: codeForm.submit,
          }}
        />
        <Button
          kind="link"
          label="Send a new code"
          busy={view.resend.busy}
          onPress={view.resend.run}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen title="Sign in" form={emailForm} submitLabel="Send code">
      <RowCard
        icon={HardHat}
        title="Site Records"
        detail="Inspections and the site diary, with or without signal."
      />
      {view.asksForServer && (
        <FormField
          form={emailForm}
          name="server"
          hint="Your company's own, such as records.example.com."
          input={{
            inputMode: 'url',
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
        />
      )}
      <FormField
        form={emailForm}
        name="email"
        hint="You get a one-time code. There is no password."
        input={{ onSubmitEditing: emailForm.submit }}
      />
    </FormScreen>
  );
}
