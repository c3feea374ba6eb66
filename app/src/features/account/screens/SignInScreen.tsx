import { Button } from '../../../components/Button';
import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { Words } from '../../../components/Words';
import { CompanyFields } from '../components/CompanyFields';
import { LeftWork } from '../components/LeftWork';
import { ServerField } from '../components/ServerField';
import { Welcome } from '../components/Welcome';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen() {
  const { step, emailStep, codeForm, companyForm, ...view } = useSignIn();

  if (step === 'company') {
    return (
      <FormScreen
        key={step}
        title="Create company"
        subtitle={view.email}
        onBack={view.startAgain}
        form={companyForm}
        submitLabel="Create company"
      >
        {view.owner && <LeftWork {...view.owner} />}
        {view.needsSetupCode && (
          <FormField
            form={companyForm}
            name="setupCode"
            hint="Twelve digits, which the server prints when it starts."
            input={{ inputMode: 'numeric' }}
          />
        )}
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
        key={step}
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
    <FormScreen title="Sign in" form={emailStep.form} submitLabel="Send code">
      <Welcome />
      {emailStep.asksForServer && <ServerField {...emailStep} />}
      <FormField
        form={emailStep.form}
        name="email"
        hint="You get a one-time code. There is no password."
        input={{ onSubmitEditing: emailStep.form.submit }}
      />
    </FormScreen>
  );
}
