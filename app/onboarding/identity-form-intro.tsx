import { useTranslation } from 'react-i18next';

import { SupportLink } from '@/components/support/support-link';
import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/layout';
import { PageIntro } from '@/components/ui/page-intro';
import { useMe } from '@/lib/api/me';

/** Says why the worker is asked for an ID. */
export function IdentityFormIntro() {
  const { t } = useTranslation();
  const { identity_status: status, identity_rejection_reason: reason } = useMe();

  if (status === 'rejected') {
    return (
      <Column>
        <PageIntro
          title={t('onboarding.identity.rejected.title')}
          subtitle={t('onboarding.identity.rejected.message')}
        />
        {reason && (
          <Banner tone="danger" title={t('onboarding.identity.rejected.reason')} message={reason} />
        )}
        <SupportLink />
      </Column>
    );
  }
  const messageGroup = status === 'superseded' ? 'superseded' : 'first';
  return (
    <PageIntro
      title={t(`onboarding.identity.${messageGroup}.title`)}
      subtitle={t(`onboarding.identity.${messageGroup}.message`)}
    />
  );
}
