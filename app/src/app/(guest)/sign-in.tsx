import { CommunityLinks } from '@/components/community/CommunityLinks';
import { LanguageButton } from '@/components/community/LanguageButton';
import { LegalLinks } from '@/components/session/LegalLinks';
import { SignInForm } from '@/components/session/SignInForm';
import { WelcomePage } from '@/components/session/WelcomePage';

export default function SignInScreen() {
  return (
    <WelcomePage>
      <SignInForm />
      <CommunityLinks />
      <LanguageButton />
      <LegalLinks />
    </WelcomePage>
  );
}
