import { codeCheckFields, type SignInReply } from '@site-records/domain';
import { useState } from 'react';
import { tell, useAction } from '../../../hooks/useAction';
import { useBackButton } from '../../../hooks/useBackButton';
import { useSession } from '../../../hooks/useDevice';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { accountOf, askForCode, checkCode } from '../application/signIn';
import { useCompanyForm } from './useCompanyForm';
import { useEmailStep, type CodeSent } from './useEmailStep';

/** Email, then the code, then for someone new their company. */
export function useSignIn() {
  const { platform, enter } = useSession();
  const [sent, setSent] = useState<CodeSent | null>(null);
  const [newcomer, setNewcomer] = useState<SignInReply | null>(null);
  const { serverUrl = '', email = '' } = sent ?? {};

  async function admit(reply: SignInReply) {
    const account = accountOf(serverUrl, reply);
    await (account ? enter(account) : setNewcomer(reply));
  }

  const emailStep = useEmailStep(setSent);

  const codeForm = useFieldsForm({
    fields: codeCheckFields,
    initial: { code: '' },
    onSubmit: async ({ code }) =>
      admit(await checkCode(platform, serverUrl, email, code)),
  });

  const companyForm = useCompanyForm(serverUrl, newcomer?.token ?? '', admit);

  const resend = useAction(async () => {
    await askForCode(platform, serverUrl, email);
    tell('A new code is on its way.');
  });

  function startAgain() {
    setSent(null);
    setNewcomer(null);
    codeForm.setAll({ code: '' });
  }
  useBackButton(sent && startAgain);

  const afterEmail = newcomer ? 'company' : 'code';
  return {
    step: sent ? afterEmail : 'email',
    email,
    needsSetupCode: newcomer?.needsSetupCode,
    owner: newcomer && {
      installationId: newcomer.installationId,
      email: email.toLowerCase(),
      companyIds: [],
    },
    emailStep,
    codeForm,
    companyForm,
    resend,
    startAgain,
  };
}
