import { useNavigation } from '@react-navigation/native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCapture } from '@/components/photos/photo-capture';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Footer } from '@/components/ui/footer';
import type { AssignmentDetail } from '@/lib/api/generated';
import { getOpenCorrection } from '@/lib/assignments/corrections';
import { countDraftPhotos, MAX_REPORT_PHOTOS } from '@/lib/assignments/report-rules';

import { formatCount } from '../count-badge';
import { useDraftEditor } from '../use-draft-editor';
import { StartButton } from './start-button';

/** Start is optional, so Report completion is offered before it too. */
export function ActiveTaskFooter({ assignment }: { assignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, pickerId, addPhoto } = useDraftEditor(assignment.id);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isCorrection = getOpenCorrection(assignment) !== null;
  const isStarted = assignment.started_at !== null || isCorrection;
  const remainingPhotoCount = MAX_REPORT_PHOTOS - countDraftPhotos(draft);
  const progress = t('assignments.active.progress', {
    steps: formatCount(draft.checkedSteps.length, assignment.manual_steps.length),
    photos: formatCount(countDraftPhotos(draft), assignment.min_photos),
  });

  return (
    <Footer hint={isStarted ? progress : t('assignments.active.startHint')}>
      <ButtonRow>
        {!isStarted && <StartButton assignment={assignment} />}
        {isStarted && remainingPhotoCount > 0 && (
          <Button
            variant="secondary"
            icon={CameraIcon}
            label={t('assignments.active.takePhoto')}
            onPress={() => setIsCameraOpen(true)}
          />
        )}
        <Button
          variant={isStarted ? 'primary' : 'secondary'}
          label={t(isCorrection ? 'workerCorrections.review' : 'assignments.active.report')}
          onPress={() => navigation.navigate('CompletionReport', { assignmentId: assignment.id })}
        />
      </ButtonRow>
      <PhotoCapture
        pickerId={`${pickerId}:footer`}
        isOpen={isCameraOpen}
        maxCount={remainingPhotoCount}
        onPhoto={addPhoto}
        onClose={() => setIsCameraOpen(false)}
      />
    </Footer>
  );
}
