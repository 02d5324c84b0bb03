import { Button, Footer, Screen, ScrollBody } from '../../components';
import { BrandHeader } from './components/BrandHeader';
import { SignInNotice } from './components/SignInNotice';
import { CodeStep, EmailStep } from './components/SignInSteps';
import { useSignInForm } from './useSignInForm';

/** `linkState` comes from `useSignInLinks`, which must outlive this screen. */
export function SignInScreen({ linkState }) {
  const form = useSignInForm();

  function requestLink() {
    linkState.dismiss();
    form.requestLink();
  }

  function submitCode() {
    linkState.dismiss();
    form.submitCode();
  }

  const action =
    form.isLinkSent || linkState.isVerifying
      ? { title: 'Sign in', onPress: submitCode }
      : { title: 'Email me a link', onPress: requestLink };

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <Footer>
          <Button
            {...action}
            isLoading={form.isBusy || linkState.isVerifying}
          />
        </Footer>
      }
    >
      <ScrollBody>
        <SignInNotice linkState={linkState} />
        {form.isLinkSent ? (
          <CodeStep form={form} onResend={requestLink} />
        ) : (
          <EmailStep form={form} onSubmit={requestLink} />
        )}
      </ScrollBody>
    </Screen>
  );
}
