import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Footer } from '@/components/ui/footer';
import { useIsOnline } from '@/lib/api/connectivity';

import { type RejectionContent, RejectReasonSheet } from './reject-reason-sheet';
import type { ReviewFlow } from './use-review-flow';

interface ReviewFooterProps {
  flow: ReviewFlow;
  approveLabel: string;
  /** Says how the item was decided, or is null while it awaits a decision. */
  decidedMessage: string | null;
  rejection: RejectionContent;
}

/** Give it `key={itemId}`, so that a reason is never carried over to the next item. */
export function ReviewFooter({ flow, approveLabel, decidedMessage, rejection }: ReviewFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isRejecting, setIsRejecting] = useState(false);
  const { pendingDecision } = flow;
  const isDisabled = !isOnline || flow.isInputLocked || pendingDecision !== undefined;

  function toggleSheet(isOpen: boolean) {
    if (pendingDecision) return;
    flow.clearError();
    setIsRejecting(isOpen);
  }

  // It waits for a tap: changing the item unasked would redirect a tap meant for this one.
  if (decidedMessage !== null && !pendingDecision) {
    return (
      <Footer>
        <Banner tone="info" title={decidedMessage} />
        <Button
          label={t(flow.hasNextItem ? 'reviews.openNext' : 'common.done')}
          variant="secondary"
          onPress={flow.openNextItem}
        />
      </Footer>
    );
  }

  return (
    <>
      <Footer
        hint={isOnline ? undefined : t('reviews.offline')}
        error={isRejecting ? undefined : flow.errorMessage}
      >
        <ButtonRow>
          <Button
            label={t('reviews.reject')}
            variant="outline"
            isDisabled={isDisabled}
            onPress={() => toggleSheet(true)}
          />
          <Button
            label={approveLabel}
            icon={CheckIcon}
            isDisabled={isDisabled}
            isPending={pendingDecision === 'approve'}
            onPress={() => flow.submitDecision({ type: 'approve' })}
          />
        </ButtonRow>
      </Footer>
      <RejectReasonSheet
        {...rejection}
        isOpen={isRejecting}
        isPending={pendingDecision === 'reject'}
        error={flow.errorMessage}
        onSubmit={(submitted) => flow.submitDecision({ type: 'reject', rejection: submitted })}
        onClose={() => toggleSheet(false)}
      />
    </>
  );
}
