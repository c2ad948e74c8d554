import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Footer } from '@/components/ui/footer';
import { useIsOnline } from '@/lib/api/connectivity';

import { ReasonSheet, type ReasonSheetContent } from './reason-sheet';
import type { ReviewFlow } from './use-review-flow';

export interface SendBackAction {
  label: string;
  renderSheet: (sheetProps: { isOpen: boolean; onClose: () => void }) => ReactNode;
}

interface ReviewFooterProps {
  flow: ReviewFlow;
  approveLabel: string;
  /** Says how the item was decided, or is null while it awaits a decision. */
  decidedMessage: string | null;
  rejection: ReasonSheetContent;
  /** A third choice beside Approve and Reject. */
  sendBack?: SendBackAction;
  hint?: string;
}

/** Give it `key={itemId}`, so that a reason is never carried over to the next item. */
export function ReviewFooter(props: ReviewFooterProps) {
  const { flow, approveLabel, decidedMessage, rejection, sendBack, hint } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'reject' | 'send_back' | null>(null);
  const { pendingDecision } = flow;
  const isDisabled = !isOnline || flow.isInputLocked || pendingDecision !== undefined;

  function showSheet(sheet: typeof openSheet) {
    if (pendingDecision) return;
    flow.clearError();
    setOpenSheet(sheet);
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

  const approveButton = (
    <Button
      label={approveLabel}
      icon={CheckIcon}
      isDisabled={isDisabled}
      isPending={pendingDecision === 'approve'}
      onPress={() => flow.submitDecision({ type: 'approve' })}
    />
  );

  return (
    <>
      <Footer
        hint={isOnline ? hint : t('reviews.offline')}
        error={openSheet ? undefined : flow.errorMessage}
      >
        <ButtonRow>
          <Button
            label={t('reviews.reject')}
            variant="dangerTint"
            isDisabled={isDisabled}
            onPress={() => showSheet('reject')}
          />
          {sendBack ? (
            <Button
              label={sendBack.label}
              variant="secondary"
              isDisabled={isDisabled}
              onPress={() => showSheet('send_back')}
            />
          ) : (
            approveButton
          )}
        </ButtonRow>
        {sendBack && approveButton}
      </Footer>
      <ReasonSheet
        {...rejection}
        reasonLabel={t('reviews.reason.label')}
        submitButton={{ label: t('reviews.reason.submit'), variant: 'danger' }}
        isOpen={openSheet === 'reject'}
        isPending={pendingDecision === 'reject'}
        error={flow.errorMessage}
        onSubmit={(submitted) => flow.submitDecision({ type: 'reject', rejection: submitted })}
        onClose={() => showSheet(null)}
      />
      {sendBack?.renderSheet({ isOpen: openSheet === 'send_back', onClose: () => showSheet(null) })}
    </>
  );
}
