import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/review/reason-sheet';
import type { ReviewFlow } from '@/components/review/use-review-flow';
import { type ReportReview, requestCorrection } from '@/lib/api/generated';

import { PhotoMarks, StepMarks } from './correction-marks';

const PRESET_IDS = ['retake', 'addPhoto', 'finish'] as const;

interface CorrectionSheetProps {
  review: ReportReview;
  flow: ReviewFlow;
  isOpen: boolean;
  onClose: () => void;
}

/** The marks are kept while the sheet is closed, until the component unmounts. */
export function CorrectionSheet({ review, flow, isOpen, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation();
  const [markedSteps, setMarkedSteps] = useState<number[]>([]);
  const [markedPaths, setMarkedPaths] = useState<string[]>([]);
  const hasMark = markedSteps.length > 0 || markedPaths.length > 0;

  function submitRequest(reason: string) {
    const body = { reason, steps: markedSteps, photo_paths: markedPaths };
    flow.submitDecision({
      type: 'send_back',
      sendRequest: () => requestCorrection({ path: { report_id: review.report.id }, body }),
      successMessage: t('correctionReview.requested', { title: review.assignment.title }),
    });
  }

  return (
    <ReasonSheet
      isOpen={isOpen}
      title={t('correctionReview.sheet.title')}
      message={t('correctionReview.sheet.message', { count: review.remaining_correction_count })}
      leadingFields={
        <>
          <PhotoMarks
            photos={review.report.photos}
            markedPaths={markedPaths}
            onChange={setMarkedPaths}
          />
          <StepMarks
            steps={review.manual_steps}
            markedSteps={markedSteps}
            onChange={setMarkedSteps}
          />
        </>
      }
      leadingFieldsError={hasMark ? undefined : t('correctionReview.sheet.markRequired')}
      presets={PRESET_IDS.map((id) => ({
        id,
        label: t(`correctionReview.sheet.presets.${id}.label`),
        text: t(`correctionReview.sheet.presets.${id}.text`),
      }))}
      reasonLabel={t('correctionReview.sheet.reasonLabel')}
      submitButton={{ label: t('correctionReview.sheet.submit'), variant: 'primary' }}
      isPending={flow.pendingDecision === 'send_back'}
      error={flow.errorMessage}
      onSubmit={({ reason }) => submitRequest(reason)}
      onClose={onClose}
    />
  );
}
