import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcceptTimelineRules, usePublisherProfile } from '../../hooks/usePublishing';
import { NicknameDialog } from './NicknameDialog';
import { PublicFieldList, RuleList } from './PublishingTerms';

interface PublishConsentProps {
  onConsent: () => void;
  children: (requestConsent: () => void) => ReactElement;
}

/** The first `requestConsent` asks for a nickname and the rules. Later ones call `onConsent` at once. */
export function PublishConsent({ onConsent, children }: PublishConsentProps): ReactElement {
  const { t } = useTranslation();
  const profileQuery = usePublisherProfile();
  const acceptMutation = useAcceptTimelineRules();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function requestConsent(): Promise<void> {
    const profile = profileQuery.data ?? (await profileQuery.refetch()).data;
    if (profile?.hasAcceptedRules) onConsent();
    else setIsDialogOpen(true);
  }

  return (
    <>
      {children(() => void requestConsent())}
      {isDialogOpen && (
        <NicknameDialog
          title={t('publishing.firstPublish.title')}
          confirmLabel={t('publishing.firstPublish.confirm')}
          cancelLabel={t('publishing.firstPublish.cancel')}
          initialNickname={profileQuery.data?.nickname ?? null}
          saveMutation={acceptMutation}
          onSaved={onConsent}
          onClose={() => setIsDialogOpen(false)}
        >
          <PublicFieldList />
          <RuleList title={t('publishing.rules.title')} />
        </NicknameDialog>
      )}
    </>
  );
}
